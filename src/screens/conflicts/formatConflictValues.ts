import type { ComparableConflict } from '../../domain/conflicts/conflict';
import {
  ConflictField,
  getCustomValues,
  listConflictFields,
  WHOLE_RECORD_KEY,
} from '../../domain/conflicts/differences';
import {
  CustomFieldPayload,
  FIELD_TYPE_LABELS,
  formatCustomValue,
  readCustomValue,
} from '../../domain/customField';
import { findField, listFields } from '../../domain/field';
import type { ListPayload } from '../../domain/list';
import { formatCount, Locale } from '../../domain/locale';
import { formatMethodValue, MethodPayload } from '../../domain/method';
import type { Payload } from '../../domain/record';
import { joinParts } from '../../domain/text';
import type { SavedSearchPayload } from '../../domain/view';
import { extractPlainText } from '../../formats/notes/plainText';
import { describeConditions } from '../search/describeConditions';
import type { ListDefinitions } from './useConflicts';

export interface FormatContext extends ListDefinitions {
  locale: Locale;
}

/** Keys that say nothing in the summary of a whole record. */
const UNSUMMARIZED_KEYS = ['deletedAt', 'photoRef', 'order'];

/** Returns a value whose type is unknown as text. */
export function formatRawValue(value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(formatRawValue).join(', ');
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : String(value ?? '');
}

function formatValue(
  { key, customField }: ConflictField,
  payload: Payload,
  { customFields, schema, locale }: FormatContext,
): string {
  if (customField !== undefined) {
    const values = getCustomValues(payload);
    const value = customField && readCustomValue(customField, values);
    return customField && value !== null && !Array.isArray(value)
      ? formatCustomValue(customField.type, value, locale)
      : formatRawValue(values[key]);
  }
  switch (key) {
    case 'deletedAt':
      return payload.deletedAt === null ? 'Kept' : 'Deleted';
    case 'notesRich':
      return extractPlainText(String(payload.notesRich));
    case 'preferred':
      return payload.preferred ? 'Yes' : 'No';
    case 'order':
      return String(Number(payload.order) + 1);
    case 'type': {
      const { type, choices } = payload as CustomFieldPayload;
      return joinParts([FIELD_TYPE_LABELS[type], choices.join(', ')], '\n');
    }
    case 'sortLevels':
      return (payload as ListPayload).sortLevels
        .map(({ fieldKey, direction }) => {
          const field = findField(listFields(customFields), fieldKey);
          const order = direction === 'asc' ? 'ascending' : 'descending';
          return `${field?.label ?? 'Deleted field'}, ${order}`;
        })
        .join('\n');
    case 'conditions': {
      const search = payload as SavedSearchPayload;
      return schema
        ? describeConditions(schema, search, locale)
        : formatCount(search.conditions.length, locale, 'condition');
    }
    default:
      return formatRawValue(payload[key]);
  }
}

function summarizeRecord(
  conflict: ComparableConflict,
  payload: Payload | null,
  context: FormatContext,
): string {
  if (payload === null) {
    return 'Deleted';
  }
  if (conflict.recordType === 'contact_method') {
    return formatMethodValue(payload as MethodPayload);
  }
  // The current version can be opened, so only an overwritten one needs its values listed.
  if (payload === conflict.current.payload) {
    return 'Kept';
  }
  return joinParts(
    listConflictFields(conflict, context.customFields)
      .filter(field => !UNSUMMARIZED_KEYS.includes(field.key))
      .map(field => {
        const text = formatValue(field, payload, context);
        return text && `${field.label}: ${text}`;
      }),
    '\n',
  );
}

/** Returns the current and the overwritten value of `field` as the user reads them. */
export function formatConflictValues(
  conflict: ComparableConflict,
  field: ConflictField,
  context: FormatContext,
): [string, string] {
  const current = conflict.current.payload;
  const overwritten = conflict.overwritten.payload;
  if (field.key === WHOLE_RECORD_KEY || !current || !overwritten) {
    return [
      summarizeRecord(conflict, current, context),
      summarizeRecord(conflict, overwritten, context),
    ];
  }
  const currentText = formatValue(field, current, context);
  const overwrittenText = formatValue(field, overwritten, context);
  // Notes that differ only in bold or italic show their markers.
  return field.key === 'notesRich' && currentText === overwrittenText
    ? [String(current.notesRich), String(overwritten.notesRich)]
    : [currentText, overwrittenText];
}
