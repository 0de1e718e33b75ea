import { z } from 'zod';
import { isIsoDate, isIsoTimestamp } from './dates';
import { formatDate, formatDateTime, formatNumber, Locale } from './locale';
import { isBlank } from './text';

export const FIELD_TYPES = [
  'text',
  'multiline',
  'number',
  'date',
  'datetime',
  'bool',
  'single',
  'multi',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  multiline: 'Multiline text',
  number: 'Number',
  date: 'Date',
  datetime: 'Date and time',
  bool: 'Yes/no',
  single: 'Single choice',
  multi: 'Multiple choice',
};

export const customFieldPayloadSchema = z.object({
  listId: z.string(),
  name: z.string(),
  type: z.enum(FIELD_TYPES),
  choices: z.array(z.string()),
  order: z.number(),
});
export type CustomFieldPayload = z.infer<typeof customFieldPayloadSchema>;

export interface CustomField extends CustomFieldPayload {
  id: string;
}

/** A `date` is `YYYY-MM-DD`, a `datetime` is `Date.toISOString()`, and a `multi` is an array of choices. */
export type CustomValue = string | number | boolean | string[];

/** Stored values by field id. Read them with `readCustomValue`. */
export type CustomValues = Record<string, unknown>;

/**
 * Returns the value of `field`, or null when it is empty. A stored value that does not fit the field
 * reads as empty and stays stored, because an offline device can still write the field's previous type.
 */
export function readCustomValue(
  field: Pick<CustomField, 'id' | 'type' | 'choices'>,
  values: CustomValues,
): CustomValue | null {
  const value = values[field.id];
  switch (field.type) {
    case 'text':
    case 'multiline':
      return typeof value === 'string' && !isBlank(value) ? value : null;
    case 'number':
      return typeof value === 'number' ? value : null;
    case 'date':
      return typeof value === 'string' && isIsoDate(value) ? value : null;
    case 'datetime':
      return typeof value === 'string' && isIsoTimestamp(value) ? value : null;
    case 'bool':
      return typeof value === 'boolean' ? value : null;
    case 'single':
      return typeof value === 'string' && field.choices.includes(value)
        ? value
        : null;
    case 'multi': {
      const choices = Array.isArray(value)
        ? field.choices.filter(choice => value.includes(choice))
        : [];
      return choices.length > 0 ? choices : null;
    }
  }
}

/** Formats a value that `readCustomValue` returned for a field of `type`. */
export function formatCustomValue(
  type: FieldType,
  value: CustomValue,
  locale: Locale,
): string {
  if (typeof value === 'number') {
    return formatNumber(value, locale);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (Array.isArray(value)) {
    return value.join(', ');
  }
  if (type === 'date') {
    return formatDate(value, locale);
  }
  return type === 'datetime' ? formatDateTime(value, locale) : value;
}
