import { isReadablePayload, Payload, RecordType } from '../record';

export interface RecordVersion {
  /** Null for a deletion. */
  payload: Payload | null;
  updatedAt: number;
  deviceId: string;
}

/** A `conflict` record joined with the current version of the record that it names. */
export interface Conflict {
  id: string;
  recordType: string;
  recordId: string;
  listId: string | null;
  /** The contact that the record is, or belongs to. */
  contactId: string | null;
  overwritten: RecordVersion;
  /** Null while the winning version has yet to be pulled. */
  current: RecordVersion | null;
}

/** The labels of the payload keys that the user compares, by record type. */
export const KEY_LABELS = {
  contact: {
    deletedAt: 'Status',
    givenName: 'First name',
    middleName: 'Middle name',
    familyName: 'Last name',
    photoRef: 'Photo',
    company: 'Company',
    title: 'Title',
    notesRich: 'Notes',
  },
  contact_method: {
    label: 'Label',
    // Shown as the name of the method's kind.
    value: 'Value',
    street: 'Street',
    city: 'City',
    region: 'Region',
    postcode: 'Postcode',
    country: 'Country',
    preferred: 'Preferred',
    order: 'Position',
  },
  contact_list: { deletedAt: 'Status', name: 'Name', sortLevels: 'Sort order' },
  custom_field: { name: 'Name', type: 'Type and choices', order: 'Position' },
  group: { name: 'Name' },
  saved_search: { name: 'Name', conditions: 'Conditions' },
} satisfies Partial<Record<RecordType, Record<string, string>>>;

export interface ComparableConflict extends Conflict {
  recordType: keyof typeof KEY_LABELS;
  current: RecordVersion;
}

/** Returns whether both versions are here and this version of the app can read them. */
export function isComparable(
  conflict: Conflict,
): conflict is ComparableConflict {
  const { recordType, current, overwritten } = conflict;
  return (
    Object.hasOwn(KEY_LABELS, recordType) &&
    current !== null &&
    [current.payload, overwritten.payload].every(
      payload => payload === null || isReadablePayload(recordType, payload),
    )
  );
}
