import { DateOrder, getDateOrder } from '../../domain/parseDate';
import type { CsvColumn } from './CsvColumn';

const NUMERIC_DATE = /^\d\d?[./-] ?\d\d?[./-] ?(\d\d){1,2}$/;
/** 24.03.1984 or 3.4.84, but not 03.24.1984. */
const DOTTED_DAY_FIRST_DATE = /^[0-3]?\d\. ?(0?\d|1[0-2])\. ?(\d\d){1,2}$/;

/** Returns day first when the sampled dates all have full stops, and otherwise the order of `languageTag`. */
export function suggestDateOrder(
  columns: CsvColumn[],
  languageTag: string,
): DateOrder {
  const localeOrder = getDateOrder(languageTag);
  const dates = columns
    .flatMap(column => column.samples)
    .filter(sample => NUMERIC_DATE.test(sample));
  const hasDottedDates =
    dates.length > 0 && dates.every(date => DOTTED_DAY_FIRST_DATE.test(date));
  return localeOrder === 'mdy' && hasDottedDates ? 'dmy' : localeOrder;
}
