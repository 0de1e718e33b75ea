import isEqual from 'lodash/isEqual';
import type { SqlExecutor } from '../../database/Database';
import type { RecordWriter } from '../../database/RecordWriter';
import { createRailIndex, RailIndex } from '../../domain/rail';
import type { RecordType } from '../../domain/record';
import { getEffectiveSortLevels } from '../../domain/sortLevels';
import { DEFAULT_SORT_LEVELS, SortLevel, ViewState } from '../../domain/view';
import { getListSchema } from '../ListRepository';
import { getKeyedSchema, KeyedSchema } from './fieldKeys';
import type { SearchAdapters } from './quickSearchFilters';
import { getSortedRows, selectRows, SortedRows } from './sortedRows';
import {
  applyFilters,
  impliesFilter,
  listViewFilters,
  ViewFilter,
} from './viewFilters';

export interface CurrentView {
  /** The contacts showing, in their order. The array keeps its identity while its content is unchanged. */
  contactIds: string[];
  /** The sort in force. Never empty. */
  sortLevels: SortLevel[];
  railIndex: RailIndex;
}

const EMPTY_VIEW: CurrentView = {
  contactIds: [],
  sortLevels: DEFAULT_SORT_LEVELS,
  railIndex: {},
};

const DEFINITION_TYPES: RecordType[] = [
  'contact_list',
  'custom_field',
  'group',
];
const KEY_TYPES: RecordType[] = [
  ...DEFINITION_TYPES,
  'contact',
  'contact_method',
];
const FILTER_TYPES: RecordType[] = [...KEY_TYPES, 'group_membership'];

/** Enough to answer each backspace in a typed name. */
const MAX_CACHED_MATCHES = 16;

/** Returns the record types whose changes can change the contacts of `view`. */
export function listViewRecordTypes(view: ViewState): RecordType[] {
  return view.markedOnly ? [...FILTER_TYPES, 'contact_mark'] : FILTER_TYPES;
}

interface Match {
  filters: ViewFilter[];
  rowIds: number[];
}

/** What is known of one list. A commit replaces the object, so a running query cannot store a stale part. */
interface CacheEntry {
  listId: string;
  schema?: KeyedSchema;
  sorted?: { sortLevels: SortLevel[]; rows: SortedRows };
  /** The newest first. */
  matches: Match[];
  selected?: { rows: SortedRows; rowIds: number[] | null; view: CurrentView };
}

function impliesAll(filters: ViewFilter[], otherFilters: ViewFilter[]) {
  return otherFilters.every(otherFilter =>
    filters.some(filter => impliesFilter(filter, otherFilter)),
  );
}

/** Returns `previous` when it equals `next`. */
function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/**
 * Answers the current view of the open list from the sorted ids and the recent matches, so that a new
 * filter sorts nothing, a new sort filters nothing, and a growing search text reads only the previous result.
 */
export class ViewCache {
  private entry: CacheEntry | undefined;
  private previousView = EMPTY_VIEW;

  constructor(
    records: RecordWriter,
    private readonly adapters: SearchAdapters,
  ) {
    records.subscribe(({ changedTypes }) => this.invalidate(changedTypes));
  }

  /** `sql` must see committed data only: never pass a transaction. */
  async getCurrentView(
    sql: SqlExecutor,
    listId: string,
    view: ViewState,
  ): Promise<CurrentView> {
    if (this.entry?.listId !== listId) {
      this.entry = { listId, matches: [] };
    }
    const entry = this.entry;
    if (!entry.schema) {
      const listSchema = await getListSchema(sql, listId);
      if (listSchema === null) {
        return EMPTY_VIEW;
      }
      entry.schema = await getKeyedSchema(sql, listSchema);
    }
    const { schema } = entry;

    const sortLevels = getEffectiveSortLevels(schema, view);
    if (!entry.sorted || !isEqual(entry.sorted.sortLevels, sortLevels)) {
      const rows = await getSortedRows(
        sql,
        schema,
        sortLevels,
        entry.sorted?.rows,
      );
      entry.sorted = { sortLevels, rows };
    }
    const { rows } = entry.sorted;
    const rowIds = await this.match(
      sql,
      entry,
      listViewFilters(schema, view, this.adapters),
    );

    if (entry.selected?.rows !== rows || entry.selected.rowIds !== rowIds) {
      const { contactIds, initials } = selectRows(rows, rowIds);
      const previous = this.previousView;
      entry.selected = {
        rows,
        rowIds,
        view: keepIfEqual(previous, {
          contactIds: keepIfEqual(previous.contactIds, contactIds),
          sortLevels: keepIfEqual(previous.sortLevels, sortLevels),
          railIndex: keepIfEqual(previous.railIndex, createRailIndex(initials)),
        }),
      };
    }
    this.previousView = entry.selected.view;
    return entry.selected.view;
  }

  /** Applies `filters` to the smallest cached result that is a superset of theirs. */
  private async match(
    sql: SqlExecutor,
    entry: CacheEntry,
    filters: ViewFilter[],
  ): Promise<number[] | null> {
    const [superset] = entry.matches
      .filter(match => impliesAll(filters, match.filters))
      .sort((first, second) => first.rowIds.length - second.rowIds.length);
    const remainingFilters = filters.filter(
      filter => !impliesAll(superset?.filters ?? [], [filter]),
    );
    const rowIds = await applyFilters(
      sql,
      entry.listId,
      remainingFilters,
      superset?.rowIds,
    );
    if (rowIds !== null && remainingFilters.length > 0) {
      entry.matches = [{ filters, rowIds }, ...entry.matches].slice(
        0,
        MAX_CACHED_MATCHES,
      );
    }
    return rowIds;
  }

  private invalidate(changedTypes: Set<RecordType>): void {
    const { entry } = this;
    if (!entry || KEY_TYPES.some(type => changedTypes.has(type))) {
      this.entry = undefined;
    } else if (changedTypes.has('group_membership')) {
      const isSortedByGroups = entry.sorted?.sortLevels.some(
        level => level.fieldKey === 'groups',
      );
      const sorted = isSortedByGroups ? undefined : entry.sorted;
      this.entry = { ...entry, sorted, matches: [] };
    } else if (changedTypes.has('contact_mark')) {
      const matches = entry.matches.filter(
        match => !match.filters.some(filter => filter.key === 'marked'),
      );
      this.entry = { ...entry, matches };
    }
  }
}
