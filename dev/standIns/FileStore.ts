export interface StoredEntry {
  path: string;
  /** Null for a directory. */
  content: Blob | null;
  modifiedAt: number;
}

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
const OBJECT_STORE_NAME = 'entries';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Holds the preview's files. The document directory survives a reload; the cache directory does not. */
export class FileStore {
  private constructor(
    private readonly database: IDBDatabase,
    private readonly entries: Map<string, StoredEntry>,
  ) {}

  static async open(): Promise<FileStore> {
    const request = indexedDB.open('files');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'path' });
    const database = await waitForRequest(request);
    const storedEntries: StoredEntry[] = await waitForRequest(
      database
        .transaction(OBJECT_STORE_NAME)
        .objectStore(OBJECT_STORE_NAME)
        .getAll(),
    );
    const rootEntries = [DOCUMENT_DIRECTORY, CACHE_DIRECTORY].map(path => ({
      path,
      content: null,
      modifiedAt: 0,
    }));
    return new FileStore(
      database,
      new Map(
        [...rootEntries, ...storedEntries].map(entry => [entry.path, entry]),
      ),
    );
  }

  hasEntry(path: string): boolean {
    return this.entries.has(path);
  }

  getContent(path: string): Blob {
    const content = this.entries.get(path)?.content;
    if (!content) {
      throw new Error(`ENOENT: no such file, open '${path}'`);
    }
    return content;
  }

  listDescendants(directory: string): StoredEntry[] {
    return [...this.entries.values()].filter(({ path }) =>
      path.startsWith(`${directory}/`),
    );
  }

  async putEntry(path: string, content: Blob | null): Promise<void> {
    if (!this.hasEntry(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: no such directory, open '${path}'`);
    }
    const entry = { path, content, modifiedAt: Date.now() };
    this.entries.set(path, entry);
    await this.persistChange(path, store => store.put(entry));
  }

  async removeEntry(path: string): Promise<void> {
    this.entries.delete(path);
    await this.persistChange(path, store => store.delete(path));
  }

  /** Stores `content` under a unique name in the cache directory and returns its path. */
  async addCacheFile(content: Blob, extension: string): Promise<string> {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}${extension}`;
    await this.putEntry(path, content);
    return path;
  }

  private async persistChange(
    path: string,
    applyChange: (store: IDBObjectStore) => void,
  ): Promise<void> {
    if (!path.startsWith(DOCUMENT_DIRECTORY)) {
      return;
    }
    const transaction = this.database.transaction(
      OBJECT_STORE_NAME,
      'readwrite',
    );
    applyChange(transaction.objectStore(OBJECT_STORE_NAME));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
