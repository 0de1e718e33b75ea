import type { Commit } from '../../database/RecordWriter';
import type { Contact } from '../../domain/contact';
import { getParentKeys } from '../../domain/record';
import type { Unsubscribe } from '../../platform/Network';
import { getContacts } from '../../repositories/ContactRepository';
import type { Services } from '../../services/Services';

const PAGE_SIZE = 40;
/** The pages that are loaded ahead on each side: one second of a hard fling. */
const PREFETCH_PAGE_COUNT = 2;
export const MAX_CACHED_ROW_COUNT = 10 * PAGE_SIZE;

/** The rows `startIndex` to `startIndex + rowCount - 1` of a view. */
export interface RowRange {
  contactIds: string[];
  startIndex: number;
  rowCount: number;
}

export interface RowCacheListener {
  onLoad(contacts: Contact[]): void;
  onError(error: unknown): void;
}

/** Returns the ids of the pages that `range` touches, and of `marginPageCount` more on each side. */
function getPageIds(range: RowRange, marginPageCount: number): string[] {
  const startPage = Math.floor(range.startIndex / PAGE_SIZE) - marginPageCount;
  const endPage =
    Math.ceil((range.startIndex + range.rowCount) / PAGE_SIZE) +
    marginPageCount;
  return range.contactIds.slice(
    Math.max(startPage, 0) * PAGE_SIZE,
    endPage * PAGE_SIZE,
  );
}

/**
 * Holds the contacts of the pages around the visible rows, by id, so a new sort or search reuses them.
 * A changed contact keeps its old content until the new one is loaded, and notifies only its own row.
 */
export class ContactRowCache {
  /** Oldest first. Null stands for a contact that no longer exists. */
  private readonly contacts = new Map<string, Contact | null>();
  private readonly staleIds = new Set<string>();
  private readonly rowListeners = new Map<string, Set<() => void>>();
  private visibleRange: RowRange = {
    contactIds: [],
    startIndex: 0,
    rowCount: 0,
  };
  private isRefreshQueued = false;

  constructor(
    private readonly services: Pick<Services, 'database' | 'records'>,
    private readonly listener: RowCacheListener,
  ) {}

  get size(): number {
    return this.contacts.size;
  }

  getContact(contactId: string): Contact | null {
    return this.contacts.get(contactId) ?? null;
  }

  /** Returns the loaded contacts of the pages around the visible rows. */
  getNearbyContacts(): Contact[] {
    return getPageIds(this.visibleRange, 1).flatMap(
      id => this.getContact(id) ?? [],
    );
  }

  /** Returns the index in `contactIds` of the first visible row, or its current index when it is not among them. */
  findFirstVisibleIndex(contactIds: string[]): number {
    const { contactIds: visibleIds, startIndex } = this.visibleRange;
    const index = contactIds.indexOf(visibleIds[startIndex]);
    return index === -1 ? startIndex : index;
  }

  subscribeToRow(contactId: string, listener: () => void): Unsubscribe {
    const listeners = this.rowListeners.get(contactId) ?? new Set();
    this.rowListeners.set(contactId, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        this.rowListeners.delete(contactId);
      }
    };
  }

  /** Keeps the cached contacts current until the returned function is called. */
  watchCommits(): Unsubscribe {
    return this.services.records.subscribe(commit => this.applyCommit(commit));
  }

  /** Loads the pages of `range` and their neighbours. Of several calls during one read, the last one counts. */
  setVisibleRange(range: RowRange): void {
    this.visibleRange = range;
    this.refreshVisibleRows();
  }

  /** Resolves once the rows of `range` are cached or the failure is reported. */
  async preloadRange(range: RowRange): Promise<void> {
    const ids = getPageIds(range, 0);
    if (ids.some(id => this.needsLoad(id))) {
      await this.loadRows(() => ids);
    }
  }

  private needsLoad(contactId: string): boolean {
    return !this.contacts.has(contactId) || this.staleIds.has(contactId);
  }

  private refreshVisibleRows(): void {
    const getIds = () => getPageIds(this.visibleRange, PREFETCH_PAGE_COUNT);
    if (!this.isRefreshQueued && getIds().some(id => this.needsLoad(id))) {
      this.isRefreshQueued = true;
      this.loadRows(() => {
        this.isRefreshQueued = false;
        return getIds();
      });
    }
  }

  // The rows are stored inside the read, so no commit falls between the query and the cache.
  private loadRows(getIds: () => string[]): Promise<void> {
    return this.services.database
      .read(async sql => {
        const ids = getIds();
        const missingIds = ids.filter(id => this.needsLoad(id));
        if (missingIds.length === 0) {
          return;
        }
        const contacts = await getContacts(sql, missingIds);
        const contactsById = new Map(contacts.map(row => [row.id, row]));
        this.listener.onLoad(contacts);
        for (const id of missingIds) {
          this.staleIds.delete(id);
          this.storeRow(id, contactsById.get(id) ?? null);
        }
        this.evictRows(
          new Set([
            ...ids,
            ...getPageIds(this.visibleRange, PREFETCH_PAGE_COUNT),
          ]),
        );
      })
      .catch(error => this.listener.onError(error));
  }

  private storeRow(contactId: string, contact: Contact | null): void {
    this.contacts.set(contactId, contact);
    this.rowListeners.get(contactId)?.forEach(listener => listener());
  }

  private evictRows(retainedIds: Set<string>): void {
    for (const id of this.contacts.keys()) {
      if (this.contacts.size <= MAX_CACHED_ROW_COUNT) {
        return;
      }
      if (!retainedIds.has(id) && !this.rowListeners.has(id)) {
        this.contacts.delete(id);
        this.staleIds.delete(id);
      }
    }
  }

  private applyCommit({ changes, changedTypes }: Commit): void {
    // A group that is deleted or restored changes the `groupIds` of its members.
    if (changedTypes.has('group')) {
      this.contacts.forEach((_contact, id) => this.staleIds.add(id));
    }
    for (const { type, id, payload, previousPayload } of changes) {
      const contactId =
        type === 'contact' || type === 'contact_mark'
          ? id
          : getParentKeys(type, payload ?? previousPayload).contactId;
      if (contactId === undefined || !this.contacts.has(contactId)) {
        continue;
      }
      const contact = this.contacts.get(contactId);
      if (type === 'contact_mark' && contact) {
        this.storeRow(contactId, { ...contact, marked: payload !== null });
      } else {
        this.staleIds.add(contactId);
      }
    }
    this.refreshVisibleRows();
  }
}
