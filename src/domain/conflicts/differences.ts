// A conflict's fields are its payload keys and, for a contact, the ids of its custom values.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import union from 'lodash/union';
import { CustomField, CustomValues, readCustomValue } from '../customField';
import type { MethodPayload } from '../method';
import { METHOD_KIND_NAMES } from '../methodLabels';
import type { Payload } from '../record';
import { ComparableConflict, KEY_LABELS } from './conflict';

/** The key of the only difference between a record and its deletion. */
export const WHOLE_RECORD_KEY = 'record';

/** Payload keys that are valid only together with the key that names their field. */
const DEPENDENT_KEYS: Partial<Record<string, string[]>> = {
  type: ['choices'],
  conditions: ['match'],
};

export interface ConflictField {
  key: string;
  label: string;
  /** Set for a custom value: its definition, or null when that was deleted. */
  customField?: CustomField | null;
}

export interface Difference extends ConflictField {
  /** False for a custom value whose field was deleted, or no longer accepts it. */
  isRestorable: boolean;
}

export function getCustomValues(payload: Payload | null): CustomValues {
  return (payload?.custom ?? {}) as CustomValues;
}

function pickField(payload: Payload, key: string): Payload {
  return pick(payload, [key, ...(DEPENDENT_KEYS[key] ?? [])]);
}

function getComparisonValue(field: ConflictField, payload: Payload): unknown {
  if (field.customField !== undefined) {
    return getCustomValues(payload)[field.key] ?? null;
  }
  return field.key === 'deletedAt'
    ? payload.deletedAt !== null
    : pickField(payload, field.key);
}

function isRestorable({ key, customField }: ConflictField, payload: Payload) {
  if (customField === undefined) {
    return true;
  }
  const values = getCustomValues(payload);
  const value = values[key] ?? null;
  if (value === null || customField === null) {
    return value === null;
  }
  const readValue = readCustomValue(customField, values);
  return Array.isArray(value) && Array.isArray(readValue)
    ? readValue.length === value.length
    : readValue !== null;
}

/** Returns the fields of either version, in the order of the card. */
export function listConflictFields(
  { recordType, current, overwritten }: ComparableConflict,
  customFields: CustomField[],
): ConflictField[] {
  const fields = Object.entries(KEY_LABELS[recordType]).map(([key, label]) => ({
    key,
    label,
  }));
  if (recordType === 'contact_method') {
    const { kind } = (current.payload ?? overwritten.payload) as MethodPayload;
    return fields.map(field =>
      field.key === 'value'
        ? { ...field, label: METHOD_KIND_NAMES[kind] }
        : field,
    );
  }
  if (recordType !== 'contact') {
    return fields;
  }
  // A value that only the current version has for a deleted field is hidden, and nothing was lost.
  const fieldIds = union(
    customFields.map(field => field.id),
    Object.keys(getCustomValues(overwritten.payload)),
  );
  const usedValues = {
    ...getCustomValues(current.payload),
    ...getCustomValues(overwritten.payload),
  };
  const valueFields = fieldIds
    .filter(key => Object.hasOwn(usedValues, key))
    .map(key => {
      const customField = customFields.find(({ id }) => id === key) ?? null;
      return { key, label: customField?.name ?? 'Deleted field', customField };
    });
  return [...fields, ...valueFields];
}

/** Returns the fields in which the overwritten version differs from the current one. */
export function listDifferences(
  conflict: ComparableConflict,
  customFields: CustomField[],
): Difference[] {
  const current = conflict.current.payload;
  const overwritten = conflict.overwritten.payload;
  if (current === null || overwritten === null) {
    const isDeletedInBoth =
      overwritten === null &&
      (current === null || typeof current.deletedAt === 'number');
    return isDeletedInBoth
      ? []
      : [{ key: WHOLE_RECORD_KEY, label: 'Status', isRestorable: true }];
  }
  return listConflictFields(conflict, customFields)
    .filter(
      field =>
        !isEqual(
          getComparisonValue(field, current),
          getComparisonValue(field, overwritten),
        ),
    )
    .map(field => ({
      ...field,
      isRestorable: isRestorable(field, overwritten),
    }));
}

function copyField(field: ConflictField, source: Payload, target: Payload) {
  if (field.customField === undefined) {
    return { ...target, ...pickField(source, field.key) };
  }
  const custom = {
    ...omit(getCustomValues(target), [field.key]),
    ...pick(getCustomValues(source), [field.key]),
  };
  return { ...target, custom };
}

/**
 * Returns the current payload with the overwritten values of `differences`. A contact or a list whose
 * deletion is taken back goes to Recently deleted as of `now`, so that no purge follows at once.
 */
export function createRestoredPayload(
  conflict: ComparableConflict,
  differences: Difference[],
  now: number,
): Payload | null {
  const current = conflict.current.payload;
  const overwritten = conflict.overwritten.payload;
  if (overwritten === null) {
    return current && 'deletedAt' in current
      ? { ...current, deletedAt: now }
      : null;
  }
  const restored =
    current === null
      ? overwritten
      : differences.reduce(
          (payload, field) => copyField(field, overwritten, payload),
          current,
        );
  const isNewlyDeleted =
    typeof restored.deletedAt === 'number' &&
    restored.deletedAt !== current?.deletedAt;
  return isNewlyDeleted ? { ...restored, deletedAt: now } : restored;
}
