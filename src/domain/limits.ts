const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  nameLength: 60,
  contactsPerList: 250_000,
  fieldsPerList: 200,
  choicesPerField: 500,
  notesLength: 100_000,
  sortLevels: 5,
  conditionsPerSearch: 30,
  minColumnWidth: 60,
  maxColumnWidth: 600,
  importFileBytes: 500 * MEGABYTE,
  unpackedArchiveBytes: 2048 * MEGABYTE,
  photoPixels: 512,
  photoBytes: 150 * KILOBYTE,
  /** Below the server's 1 MB per record, which also covers the envelope and a conflict's wrapper. */
  recordBytes: 900_000,
  retentionDays: 30,
} as const;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const RETENTION_MS = LIMITS.retentionDays * DAY_MS;

/** Returns the number of days, rounded up, until a record deleted at `deletedAt` is purged. */
export function countDaysLeft(deletedAt: number, now: number): number {
  const dayCount = Math.ceil((deletedAt + RETENTION_MS - now) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), LIMITS.retentionDays);
}
