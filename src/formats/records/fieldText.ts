// The locale-independent text of custom values, shared by the vCard and CSV formats.
import type { CustomValue } from '../../domain/customField';
import { formatList } from '../../domain/listText';

/** Returns the text of `value` in an export. Import reads it as an `ImportedValue` with `isCanonical`. */
export function formatFieldText(value: CustomValue): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return Array.isArray(value) ? formatList(value) : String(value);
}

/** Returns the number whose `formatFieldText` is `text`, or null. */
export function parseCanonicalNumber(text: string): number | null {
  return /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text) &&
    Number.isFinite(Number(text))
    ? Number(text)
    : null;
}
