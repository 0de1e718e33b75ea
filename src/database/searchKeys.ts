// The content of the two search tables. Text is folded, and an empty value is null.
import { formatDisplayName, getSortName } from '../domain/contact';
import {
  CustomField,
  CustomValue,
  readCustomValue,
} from '../domain/customField';
import { formatLocalIsoDateTime } from '../domain/dates';
import { ContactMethod, formatMethodValue, MethodKind } from '../domain/method';
import { extractDigits, foldText } from '../domain/text';
import { extractPlainText } from '../formats/notes/plainText';
import type { SqlValue } from '../platform/SqlDriver';
import type { ContactWithMethods } from './contactQueries';
import { SLOT_COLUMNS } from './fieldSlots';

/** Separates the values of a multi-valued key, preferred value first. Folded text never contains it. */
export const VALUE_SEPARATOR = '\x1f';

const LAST_CODE_POINT = '\u{10ffff}';

/** The columns of `contact_keys`, in the order of `SearchRow.keys`. */
export const KEY_COLUMNS = [
  'contact_id',
  'list_id',
  'deleted_at',
  'created_at',
  'updated_at',
  'photo_ref',
  'sort_name',
  'tie_key',
  'name',
  'given_name',
  'middle_name',
  'family_name',
  'company',
  'title',
  'phone',
  'phone_digits',
  'email',
  'url',
  'address',
  'city',
  'region',
  'postcode',
  'country',
  'custom',
  ...SLOT_COLUMNS,
];

export interface IndexedField extends CustomField {
  /** See fieldSlots.ts. */
  slot: number | undefined;
}

export interface SearchRow {
  keys: SqlValue[];
  /** Every searchable value other than the notes. */
  fieldsText: string;
  notesText: string | null;
}

function createTextKey(text: string): string | null {
  return text === '' ? null : foldText(text) || null;
}

function joinValues(values: string[]): string | null {
  return values.some(Boolean) ? values.join(VALUE_SEPARATOR) : null;
}

function createMethodsKey(
  methods: ContactMethod[],
  part: 'value' | 'city' | 'region' | 'postcode' | 'country',
): string | null {
  return methods.length === 1
    ? createTextKey(methods[0][part])
    : joinValues(methods.map(method => foldText(method[part])));
}

function groupMethodsByKind(
  methods: ContactMethod[],
): Record<MethodKind, ContactMethod[]> {
  const methodsByKind: Record<MethodKind, ContactMethod[]> = {
    phone: [],
    email: [],
    url: [],
    address: [],
  };
  for (const method of methods) {
    if (method.preferred) {
      methodsByKind[method.kind].unshift(method);
    } else {
      methodsByKind[method.kind].push(method);
    }
  }
  return methodsByKind;
}

function createCustomKey(
  field: CustomField,
  value: CustomValue,
): string | number {
  if (Array.isArray(value)) {
    return value.map(foldText).join(VALUE_SEPARATOR);
  }
  if (typeof value !== 'string') {
    return Number(value);
  }
  if (field.type === 'datetime') {
    return Date.parse(value);
  }
  return field.type === 'date' ? value : foldText(value);
}

/** Returns a key that orders by family name, then by given name, each with an empty one last. */
function createTieKey(
  familyName: string | null,
  givenName: string | null,
): string {
  return `${familyName ?? LAST_CODE_POINT}\x01${givenName ?? LAST_CODE_POINT}`;
}

export function createSearchRow(
  contact: ContactWithMethods,
  customFields: IndexedField[],
): SearchRow {
  const { phone, email, url, address } = groupMethodsByKind(contact.methods);
  const name = createTextKey(formatDisplayName(contact));
  const givenName = createTextKey(contact.givenName);
  const familyName = createTextKey(contact.familyName);
  const middleName = createTextKey(contact.middleName);
  const company = createTextKey(contact.company);
  const title = createTextKey(contact.title);
  const phoneKey = createMethodsKey(phone, 'value');
  const emailKey = createMethodsKey(email, 'value');
  const urlKey = createMethodsKey(url, 'value');
  const addressKey = joinValues(
    address.map(method => foldText(formatMethodValue(method))),
  );
  const searchableValues: SqlValue[] = [
    name,
    middleName,
    company,
    title,
    phoneKey,
    emailKey,
    urlKey,
    addressKey,
  ];

  const slotKeys = new Array<SqlValue>(SLOT_COLUMNS.length).fill(null);
  let jsonKeys: Record<string, SqlValue> | null = null;
  for (const field of customFields) {
    const value = readCustomValue(field, contact.custom);
    if (value === null) {
      continue;
    }
    const key = createCustomKey(field, value);
    if (key === '') {
      continue;
    }
    if (field.slot === undefined) {
      jsonKeys ??= {};
      jsonKeys[field.id] = key;
    } else {
      slotKeys[field.slot] = key;
    }
    if (field.type !== 'bool') {
      searchableValues.push(
        field.type === 'datetime' ? formatLocalIsoDateTime(key) : key,
      );
    }
  }

  return {
    keys: [
      contact.id,
      contact.listId,
      contact.deletedAt,
      contact.createdAt,
      contact.updatedAt,
      contact.photoRef,
      createTextKey(getSortName(contact)),
      createTieKey(familyName, givenName),
      name,
      givenName,
      middleName,
      familyName,
      company,
      title,
      phoneKey,
      joinValues(phone.map(method => extractDigits(method.value))),
      emailKey,
      urlKey,
      addressKey,
      createMethodsKey(address, 'city'),
      createMethodsKey(address, 'region'),
      createMethodsKey(address, 'postcode'),
      createMethodsKey(address, 'country'),
      jsonKeys && JSON.stringify(jsonKeys),
      ...slotKeys,
    ],
    fieldsText: searchableValues
      .filter(value => value !== null)
      .join(VALUE_SEPARATOR),
    notesText: createTextKey(extractPlainText(contact.notesRich)),
  };
}
