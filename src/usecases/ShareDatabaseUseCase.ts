import { FILE_CHUNK_BYTES } from '../platform/FileSystem';
import type { PlatformAdapters } from '../platform/PlatformAdapters';

/** Hands a copy of the database file to the share sheet. It works while the database cannot be opened. */
export async function shareDatabaseFile({
  files,
  sql,
  sharer,
}: PlatformAdapters): Promise<void> {
  const copyPath = `${files.cacheDirectory}/kithbook.sqlite`;
  const size = await files.getSize(sql.databasePath);
  await files.writeFile(copyPath, '');
  for (let offset = 0; offset < size; offset += FILE_CHUNK_BYTES) {
    await files.appendFile(
      copyPath,
      await files.readChunk(sql.databasePath, offset, FILE_CHUNK_BYTES),
    );
  }
  await sharer.shareFile(copyPath, 'application/vnd.sqlite3');
}
