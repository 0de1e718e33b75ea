import { LIMITS } from '../../domain/limits';
import { ArchiveError } from './archiveErrors';
import { MANIFEST_NAME } from './manifest';
import { DEFLATE_METHOD, STORED_METHOD } from './readZipEntry';
import type { ZipEntry } from './zipDirectory';

/** An absolute path, a drive letter or a `..` segment. */
function isUnsafePath(name: string): boolean {
  return /^(\/|[a-z]:\/)/i.test(name) || `/${name}/`.includes('/../');
}

/** Matches the manifest in any directory. Its macOS metadata entry, `._kithbook.json`, does not match. */
export function isManifestEntry({ name }: ZipEntry): boolean {
  return name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`);
}

function findRootDirectory(entries: ZipEntry[]): string {
  const manifests = entries.filter(isManifestEntry);
  if (manifests.length === 0) {
    const hasZip = entries.some(({ name }) => /\.zip$/i.test(name));
    throw new ArchiveError(
      hasZip ? 'nestedZip' : 'noManifest',
      `no ${MANIFEST_NAME}`,
    );
  }
  if (manifests.length > 1) {
    throw new ArchiveError('severalManifests', manifests[1].name);
  }
  return manifests[0].name.slice(0, -MANIFEST_NAME.length);
}

function checkEntries(entries: ZipEntry[]): void {
  let totalSize = 0;
  for (const { name, size } of entries) {
    if (isUnsafePath(name)) {
      throw new ArchiveError('unsafePath', name);
    }
    totalSize += size;
  }
  if (totalSize > LIMITS.unpackedArchiveBytes) {
    throw new ArchiveError('oversized', `entries have ${totalSize} bytes`);
  }
}

/**
 * Returns the entries in the manifest's directory by their name relative to it, so an archive that was
 * unpacked and zipped again inside a directory reads the same.
 */
export function findArchiveEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  checkEntries(entries);
  const rootDirectory = findRootDirectory(entries);
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const { name, compressionMethod: method } = entry;
    if (!name.startsWith(rootDirectory)) {
      continue;
    }
    if (entry.isEncrypted) {
      throw new ArchiveError('encrypted', name);
    }
    if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
      throw new ArchiveError('unknownCompression', `${name}: method ${method}`);
    }
    const relativeName = name.slice(rootDirectory.length);
    if (entriesByName.has(relativeName)) {
      throw new ArchiveError('damaged', `${name} occurs twice`);
    }
    entriesByName.set(relativeName, entry);
  }
  return entriesByName;
}
