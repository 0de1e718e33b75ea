import type { CustomField, FieldType } from './customField';

/** The type of a column: a custom field's type, or one that only built-in fields have. */
export type ColumnType =
  | FieldType
  | 'name'
  | 'phone'
  | 'email'
  | 'url'
  | 'address'
  | 'groups'
  | 'notes';

const BUILT_IN_FIELD_DEFINITIONS = {
  name: { label: 'Name', type: 'name' },
  givenName: { label: 'First name', type: 'text' },
  middleName: { label: 'Middle name', type: 'text' },
  familyName: { label: 'Last name', type: 'text' },
  company: { label: 'Company', type: 'text' },
  title: { label: 'Title', type: 'text' },
  phone: { label: 'Phone', type: 'phone' },
  email: { label: 'E-mail', type: 'email' },
  url: { label: 'Website', type: 'url' },
  address: { label: 'Address', type: 'address' },
  city: { label: 'City', type: 'text' },
  region: { label: 'Region', type: 'text' },
  postcode: { label: 'Postcode', type: 'text' },
  country: { label: 'Country', type: 'text' },
  groups: { label: 'Groups', type: 'groups' },
  notes: { label: 'Notes', type: 'notes' },
  createdAt: { label: 'Created', type: 'datetime' },
  updatedAt: { label: 'Modified', type: 'datetime' },
} as const;

export type BuiltInFieldKey = keyof typeof BUILT_IN_FIELD_DEFINITIONS;

/** A built-in or custom field that can be shown, searched and sorted. */
export interface Field {
  /** A `BuiltInFieldKey` or the id of a custom field. */
  key: string;
  label: string;
  type: ColumnType;
  /** Null for a built-in field. */
  customField: CustomField | null;
}

const BUILT_IN_FIELDS: Field[] = Object.entries(BUILT_IN_FIELD_DEFINITIONS).map(
  ([key, definition]) => ({ key, ...definition, customField: null }),
);

export function isBuiltInFieldKey(key: string): key is BuiltInFieldKey {
  return Object.hasOwn(BUILT_IN_FIELD_DEFINITIONS, key);
}

/** Returns the built-in fields followed by `customFields`. */
export function listFields(customFields: CustomField[]): Field[] {
  return [
    ...BUILT_IN_FIELDS,
    ...customFields.map(customField => ({
      key: customField.id,
      label: customField.name,
      type: customField.type,
      customField,
    })),
  ];
}

export function findField<ListedField extends Field>(
  fields: ListedField[],
  fieldKey: string | null,
): ListedField | undefined {
  return fields.find(field => field.key === fieldKey);
}
