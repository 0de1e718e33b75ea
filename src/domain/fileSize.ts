import { formatNumber, Locale } from './locale';

const UNITS = ['KB', 'MB', 'GB'];

/** Returns "12 KB" or "3.4 MB", in the decimal units that iOS and Android show. */
export function formatFileSize(byteCount: number, locale: Locale): string {
  let value = Math.max(byteCount / 1000, 1);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const roundedValue = Number(value.toFixed(unitIndex === 0 ? 0 : 1));
  return `${formatNumber(roundedValue, locale)} ${UNITS[unitIndex]}`;
}
