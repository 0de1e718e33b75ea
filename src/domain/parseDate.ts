import memoize from 'lodash/memoize';
import { isIsoDate } from './dates';
import { foldText } from './text';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateConventions {
  /** The order of a date written in digits, unless it starts with a four-digit year. */
  dateOrder: DateOrder;
  /** Month names are read in this language and in English. */
  languageTag: string;
  /** A two-digit year is the latest matching year up to this one. */
  maxYear: number;
}

/** Returns the order in which `languageTag` writes a date in digits. */
export function getDateOrder(languageTag: string): DateOrder {
  const text = new Intl.DateTimeFormat(`${languageTag}-u-nu-latn-ca-gregory`, {
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  if (text.indexOf('33') < text.indexOf('11')) {
    return 'ymd';
  }
  return text.indexOf('22') < text.indexOf('11') ? 'dmy' : 'mdy';
}

const MONTH_WORD = /[^\d\s.,/-]{3,}/g;

/** Returns the month number by folded name, full and abbreviated. */
const getMonthsByName = memoize((languageTag: string) => {
  const monthsByName = new Map([['sept', 9]]);
  for (const tag of ['en', languageTag]) {
    for (const month of ['long', 'short'] as const) {
      // With a day, languages that inflect month names give the form used in a date.
      const format = new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, {
        day: 'numeric',
        month,
        timeZone: 'UTC',
      });
      for (let index = 0; index < 12; index += 1) {
        const text = foldText(format.format(Date.UTC(2033, index, 1)));
        monthsByName.set(text.match(MONTH_WORD)?.[0] ?? '', index + 1);
      }
    }
  }
  return monthsByName;
});

const TIME_SUFFIX =
  /(?:T|,? +(?:at )?)(\d{1,2}):?(\d\d)(?::?(\d\d)(\.\d+)?)?\s?([ap]\.?m\.?)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const NUMERIC_DATE =
  /^(\d{1,4})(?:[./ -]|\. |年)(\d{1,2})(?:[./ -]|\. |月)(\d{1,4})[.日]?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY = /^([^\d\s]+,|(mon|tue|wed|thu|fri|sat|sun)[a-z]*) /;
const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;

/** Returns the year, month and day of `text` as written. */
function splitDate(
  text: string,
  conventions: DateConventions,
): string[] | null {
  const match = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) {
    const [, first, second, third] = match;
    if (
      first.length === 4 ||
      (conventions.dateOrder === 'ymd' && third.length < 4)
    ) {
      return [first, second, third];
    }
    // No locale writes the month first between full stops, so 24.03.1984 has one reading.
    return conventions.dateOrder === 'dmy' ||
      (Number(first) > MONTH_COUNT && text[first.length] === '.')
      ? [third, second, first]
      : [third, first, second];
  }
  const foldedText = foldText(text);
  const monthsByName = getMonthsByName(conventions.languageTag);
  const [monthName = '', ...otherWords] =
    foldedText.replace(WEEKDAY, '').match(MONTH_WORD) ?? [];
  const month = monthsByName.get(monthName);
  const numbers = foldedText.match(/\d+/g) ?? [];
  // Another word, or a sign of doubt, says more than the date does.
  if (
    !month ||
    otherWords.length > 0 ||
    numbers.length !== 2 ||
    /[?~]/.test(text)
  ) {
    return null;
  }
  const [day, year] =
    numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return [year, String(month), day];
}

function parseDateOnly(
  text: string,
  conventions: DateConventions,
): string | null {
  const parts = splitDate(text, conventions);
  if (parts === null) {
    return null;
  }
  const [year, month, day] = parts;
  const { maxYear } = conventions;
  const fullYear =
    year.length === 2 ? maxYear - ((maxYear - Number(year)) % 100) : year;
  const isoDate = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(
    2,
    '0',
  )}`;
  return isIsoDate(isoDate) ? isoDate : null;
}

/** Returns the date of `text` and the match of the time that follows it, if any. */
function splitDateTime(text: string, conventions: DateConventions) {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const time = /:|\dT\d/.test(text) ? TIME_SUFFIX.exec(text) : null;
  const date = parseDateOnly(text.slice(0, time?.index), conventions);
  return date === null ? null : { date, time };
}

/** Returns the `YYYY-MM-DD` of the calendar date as written, whatever time and zone follow it, or null. */
export function parseDate(
  text: string,
  conventions: DateConventions,
): string | null {
  return isIsoDate(text)
    ? text
    : splitDateTime(text.trim(), conventions)?.date ?? null;
}

/** Returns the ISO timestamp of `text`, or null. A time without a zone is in the device's. */
export function parseDateTime(
  text: string,
  conventions: DateConventions,
): string | null {
  const parts = splitDateTime(text.trim(), conventions);
  if (parts === null) {
    return null;
  }
  const [
    ,
    hours = '0',
    minutes = '00',
    seconds = '00',
    fraction = '.',
    period,
    zone = '',
  ] = parts.time ?? [];
  if (period && Number(hours) > 12) {
    return null;
  }
  const hour = period
    ? (Number(hours) % 12) + (/p/i.test(period) ? 12 : 0)
    : hours;
  const offset = /^[+-]/.test(zone)
    ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`
    : zone && 'Z';
  const time = `${String(hour).padStart(2, '0')}:${minutes}:${seconds}${fraction
    .padEnd(4, '0')
    .slice(0, 4)}`;
  return new Date(`${parts.date}T${time}${offset}`).toJSON();
}
