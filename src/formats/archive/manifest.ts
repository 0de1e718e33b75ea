// The names and the manifest of an archive. See docs/formats.md.
import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { sortLevelSchema } from '../../domain/view';
import { ArchiveError } from './archiveErrors';

export const ARCHIVE_FORMAT = 'kithbook-archive';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_NAME = 'kithbook.json';
/** The size limit of each JSON entry. */
export const MAX_JSON_ENTRY_BYTES = 16 * 1024 * 1024;

/** The directories whose numbered entries, the pages, each hold a JSON array. */
export type PageDirectory = 'definitions' | 'contacts';

const countSchema = z.number().int().min(0);

const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.literal(ARCHIVE_VERSION),
  appVersion: z.string(),
  exportedAt: z.number(),
  list: z.object({
    name: z.string().trim().min(1),
    sortLevels: z.array(sortLevelSchema).max(LIMITS.sortLevels),
  }),
  definitionPageCount: countSchema,
  contactPageCount: countSchema,
  photoCount: countSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The keys that every version keeps. */
const manifestHeadSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.number(),
});

/** Returns `value` as `schema` reads it. Throws an `ArchiveError` when it does not fit. */
export function parseArchiveValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ArchiveError('damaged', result.error.message);
  }
  return result.data;
}

export function parseManifest(value: unknown): Manifest {
  const { version } = parseArchiveValue(manifestHeadSchema, value);
  if (version > ARCHIVE_VERSION) {
    throw new ArchiveError('newerVersion', `version is ${version}`);
  }
  return parseArchiveValue(manifestSchema, value);
}

/** `pageNumber` starts at 1. */
export function getPageName(
  directory: PageDirectory,
  pageNumber: number,
): string {
  return `${directory}/${String(pageNumber).padStart(5, '0')}.json`;
}

export function getPhotoName(photoRef: string): string {
  return `photos/${photoRef}.jpg`;
}
