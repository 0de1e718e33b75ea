import { Locale, parseNumber } from './locale';
import { createValueConventions } from './parseCustomValue';
import { parseDate } from './parseDate';

/** A number or a `YYYY-MM-DD` date that a quick search names in the format of the user's region. */
export type FormattedValue =
  | { type: 'number'; value: string; isExact: boolean }
  | { type: 'date'; value: string };

const TWO_DIGIT_GROUPS = /\d\D+\d/;

/** Returns the value that all of `searchText` names, or null when there is none or the text is its stored form. */
export function parseFormattedValue(
  searchText: string,
  locale: Locale,
  now: number,
): FormattedValue | null {
  const text = searchText.trim();
  if (!TWO_DIGIT_GROUPS.test(text)) {
    return null;
  }
  const number = parseNumber(text, locale);
  if (number !== null) {
    // As a substring, the "5" of "5.00" would also find 57.
    const isExact =
      text.includes(locale.decimalSeparator) && text.endsWith('0');
    const value = String(number);
    return value === text ? null : { type: 'number', value, isExact };
  }
  const date = parseDate(text, createValueConventions(locale, now));
  return date === null || date === text ? null : { type: 'date', value: date };
}
