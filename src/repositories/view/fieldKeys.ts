// The SQL expressions of a field's keys, over `contact_keys k` and `contact_text t`.
import type { SqlExecutor } from '../../database/Database';
import { getFieldSlots, SLOT_COLUMNS } from '../../database/fieldSlots';
import { VALUE_SEPARATOR } from '../../database/searchKeys';
import { BuiltInFieldKey, Field, isBuiltInFieldKey } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { buildSql, SqlFragment } from './SqlFragment';

const KEY_COLUMNS_BY_FIELD: Record<BuiltInFieldKey, string> = {
  name: 'k.name',
  givenName: 'k.given_name',
  middleName: 'k.middle_name',
  familyName: 'k.family_name',
  company: 'k.company',
  title: 'k.title',
  phone: 'k.phone',
  email: 'k.email',
  url: 'k.url',
  address: 'k.address',
  city: 'k.city',
  region: 'k.region',
  postcode: 'k.postcode',
  country: 'k.country',
  groups: 'NULL',
  notes: 't.notes',
  createdAt: 'k.created_at',
  updatedAt: 'k.updated_at',
};

const METHOD_FIELD_KEYS: string[] = [
  'phone',
  'email',
  'url',
  'address',
  'city',
  'region',
  'postcode',
  'country',
] satisfies BuiltInFieldKey[];

export const PHONE_DIGITS_KEY = buildSql`k.phone_digits`;

/** Returns whether the key of `field` holds one value per contact method. */
export function isMethodField(field: Field): boolean {
  return METHOD_FIELD_KEYS.includes(field.key);
}

export interface KeyedField extends Field {
  /** The typed key: folded text, a number, or null for an empty value. Groups has none. */
  keySql: SqlFragment;
}

export interface KeyedSchema extends ListSchema {
  fields: KeyedField[];
}

function buildKey(field: Field, slot: number | undefined): SqlFragment {
  if (isBuiltInFieldKey(field.key)) {
    return new SqlFragment(KEY_COLUMNS_BY_FIELD[field.key]);
  }
  return slot === undefined
    ? buildSql`(k.custom ->> ${`$.${JSON.stringify(field.key)}`})`
    : new SqlFragment(`k.${SLOT_COLUMNS[slot]}`);
}

export async function getKeyedSchema(
  sql: SqlExecutor,
  schema: ListSchema,
): Promise<KeyedSchema> {
  const slots = await getFieldSlots(sql, schema.list.id);
  const fields = schema.fields.map(field => ({
    ...field,
    keySql: buildKey(field, slots.get(field.key)),
  }));
  return { ...schema, fields };
}

/** Returns the text in which a quick search that is limited to `field` looks. */
export function buildTextKey(field: KeyedField): SqlFragment {
  const key = field.keySql;
  switch (field.type) {
    case 'number':
      return buildSql`iif(${key} IS NULL, NULL, printf('%.15g', ${key}))`;
    case 'bool':
      return buildSql`iif(${key}, 'yes', 'no')`;
    case 'datetime':
      return buildSql`strftime('%Y-%m-%d %H:%M', ${key} / 1000.0, 'unixepoch', 'localtime')`;
    default:
      return key;
  }
}

/** Returns the preferred value of a method field's `key`, or null when that value is empty. */
export function buildPreferredKey(key: SqlFragment): SqlFragment {
  return buildSql`nullif(substr(${key}, 1, instr(${key} || ${VALUE_SEPARATOR}, ${VALUE_SEPARATOR}) - 1), '')`;
}
