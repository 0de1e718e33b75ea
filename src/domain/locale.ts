import memoize from 'lodash/memoize';

export interface Locale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code of the user's region. */
  countryCode: string;
  decimalSeparator: string;
  groupingSeparator: string;
}

/** Returns the conventions of `languageTag` according to `Intl`. */
export function createLocale(languageTag: string): Locale {
  const separators = new Intl.NumberFormat(`${languageTag}-u-nu-latn`)
    .format(1234567.8)
    .replace(/\d/g, '');
  return {
    languageTag,
    countryCode: /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? 'US',
    decimalSeparator: separators[separators.length - 1],
    groupingSeparator: separators[0],
  };
}

/** The least number of fraction digits with which the table and the card show a fraction. */
export const PADDED_FRACTION_DIGITS = 2;

/** Formats `value` with grouping separators and all of its fraction digits. */
export function formatNumber(
  value: number,
  locale: Locale,
  minFractionDigits = 0,
): string {
  const text = String(value);
  if (text.includes('e')) {
    return text.replace('.', locale.decimalSeparator);
  }
  const [integerDigits, fractionDigits = ''] = text.split('.');
  const integer = integerDigits.replace(
    /\B(?=(\d{3})+$)/g,
    locale.groupingSeparator,
  );
  const fraction = fractionDigits.padEnd(minFractionDigits, '0');
  return fraction === ''
    ? integer
    : integer + locale.decimalSeparator + fraction;
}

/** Formats `count` with its noun: "1 contact", "3,128 contacts". */
export function formatCount(
  count: number,
  locale: Locale,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count, locale)} ${count === 1 ? singular : plural}`;
}

const MAX_EXACT_DIGITS = 15;

/**
 * Parses a number written with the separators of `locale`. Returns null for other text, for grouping
 * separators in the wrong position ("1,5" in English), and for more digits than a number holds exactly.
 */
export function parseNumber(text: string, locale: Locale): number | null {
  const [integer, fraction = '', ...remainder] = text
    .trim()
    .replace('−', '-')
    .split(locale.decimalSeparator);
  const groupedInteger = integer.replace(/[,\s'’.]/g, separator =>
    separator === locale.groupingSeparator || /[\s'’]/.test(separator)
      ? '_'
      : separator,
  );
  if (
    remainder.length > 0 ||
    !/^[+-]?(\d*|[1-9]\d{0,2}(_\d{2,3})*_\d{3})$/.test(groupedInteger) ||
    !/^\d*$/.test(fraction)
  ) {
    return null;
  }
  const plainText = `${groupedInteger.replace(/_/g, '')}.${fraction}`;
  const significantDigits = plainText
    .replace(/\.?0*$/, '')
    .replace(/\D/g, '')
    .replace(/^0+/, '');
  const value = Number(plainText);
  return Number.isFinite(value) && significantDigits.length <= MAX_EXACT_DIGITS
    ? value
    : null;
}

// A calendar date has no time zone, so it is formatted as midnight in UTC.
const getDateFormat = memoize(
  (languageTag: string) =>
    new Intl.DateTimeFormat(languageTag, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    }),
);

const getDateTimeFormat = memoize(
  (languageTag: string) =>
    new Intl.DateTimeFormat(languageTag, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
);

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(isoDate: string, locale: Locale): string {
  return getDateFormat(locale.languageTag).format(
    new Date(`${isoDate}T00:00:00Z`),
  );
}

/** Formats an ISO timestamp or epoch milliseconds in the device's time zone. */
export function formatDateTime(time: string | number, locale: Locale): string {
  return getDateTimeFormat(locale.languageTag).format(new Date(time));
}
