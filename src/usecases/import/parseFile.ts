import type { TaskControl } from '../../domain/progress';
import type { FileSystem } from '../../platform/FileSystem';
import { readFileChunks } from '../../services/readFileChunks';

/** A quarter of the usual chunk, because the JavaScript thread parses all of a chunk before the next read frees it. */
export const TEXT_CHUNK_BYTES = 64 * 1024;

export interface ChunkParser<Item> {
  parseChunk(bytes: Uint8Array): Item[];
  parseRemainder(): Item[];
}

/** Streams the file at `path` through `parser`. */
export async function parseFile<Item>(
  files: FileSystem,
  path: string,
  parser: ChunkParser<Item>,
  onItems: (items: Item[]) => void | Promise<void>,
  control: TaskControl = {},
): Promise<void> {
  await readFileChunks(
    files,
    path,
    bytes => onItems(parser.parseChunk(bytes)),
    control,
    TEXT_CHUNK_BYTES,
  );
  await onItems(parser.parseRemainder());
}
