import { lightFormat } from 'date-fns/lightFormat';

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const ISO_TIMESTAMP = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Returns whether `text` is a valid time in the form of `Date.toISOString`. */
export function isIsoTimestamp(text: string): boolean {
  return ISO_TIMESTAMP.test(text) && new Date(text).toJSON() === text;
}

/** Returns whether `text` is an existing calendar date in the form `YYYY-MM-DD`. */
export function isIsoDate(text: string): boolean {
  // A day past the end of its month makes the date invalid or rolls it over, depending on the engine.
  return (
    ISO_DATE.test(text) && new Date(text).getUTCDate() === Number(text.slice(8))
  );
}

/** Returns the `YYYY-MM-DD` date of `time` in the device's time zone. */
export function formatLocalIsoDate(time: Date | string | number): string {
  return lightFormat(new Date(time), 'yyyy-MM-dd');
}

/** Returns `YYYY-MM-DD HH:mm` of `time` in the device's time zone. */
export function formatLocalIsoDateTime(time: Date | string | number): string {
  return lightFormat(new Date(time), 'yyyy-MM-dd HH:mm');
}

/** Returns the first instant of a `YYYY-MM-DD` date in the device's time zone. */
export function getStartOfLocalDate(isoDate: string): Date {
  return new Date(`${isoDate}T00:00:00`);
}
