// The SQL expressions of a field's keys, over `contact_keys k` and `contact_text t`.
import { VALUE_SEPARATOR } from '../../database/searchKeys';
import type { BuiltInFieldKey, Field } from '../../domain/field';
import { buildSql, SqlFragment } from './SqlFragment';

type StoredFieldKey = Exclude<BuiltInFieldKey, 'groups'>;

const KEY_COLUMNS_BY_FIELD: Record<StoredFieldKey, string> = {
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

function getJsonPath(field: Field): string {
  return `$.${JSON.stringify(field.key)}`;
}

/** Returns the typed key of any field but Groups: folded text, a number, or null when it is empty. */
export function buildKey(field: Field): SqlFragment {
  return field.customField
    ? buildSql`(k.custom ->> ${getJsonPath(field)})`
    : new SqlFragment(KEY_COLUMNS_BY_FIELD[field.key as StoredFieldKey]);
}

/** Returns the text in which a quick search that is limited to `field` looks. */
export function buildTextKey(field: Field): SqlFragment {
  const key = buildKey(field);
  switch (field.type) {
    case 'number':
      // `->` keeps the text that JavaScript wrote, which SQLite's own formatting would round.
      return buildSql`(k.custom -> ${getJsonPath(field)})`;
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
