import type { SqlExecutor } from '../../database/Database';
import { isNarrowerWord } from '../../domain/quickSearch';
import type { ViewState } from '../../domain/view';
import { buildConditionSetPredicate } from './conditionPredicates';
import type { KeyedSchema } from './fieldKeys';
import { listQuickSearchFilters, SearchAdapters } from './quickSearchFilters';
import { buildSql, SqlFragment } from './SqlFragment';
import { buildMembershipPredicate } from './textPredicates';

/** One test that a contact must pass. A view's filters run one after another, each on the rows that are left. */
export interface ViewFilter {
  /** Equal for two filters that differ at most in `word`. */
  key: string;
  /** The word of a quick search filter, otherwise empty. */
  word: string;
  buildPredicate(): SqlFragment;
}

export function listViewFilters(
  schema: KeyedSchema,
  view: ViewState,
  adapters: SearchAdapters,
): ViewFilter[] {
  const { groupId, markedOnly, advancedSearch } = view;
  const filters: ViewFilter[] = [];
  if (markedOnly) {
    filters.push({
      key: 'marked',
      word: '',
      buildPredicate: () =>
        buildSql`k.contact_id IN (SELECT id FROM records INDEXED BY records_by_list
          WHERE list_id = ${schema.list.id} AND type = 'contact_mark')`,
    });
  }
  if (groupId !== null) {
    filters.push({
      key: `group ${groupId}`,
      word: '',
      buildPredicate: () =>
        buildMembershipPredicate(
          schema.groups.filter(group => group.id === groupId),
        ),
    });
  }
  if (advancedSearch !== null && advancedSearch.conditions.length > 0) {
    filters.push({
      key: `conditions ${JSON.stringify(advancedSearch)}`,
      word: '',
      buildPredicate: () => buildConditionSetPredicate(schema, advancedSearch),
    });
  }
  return [...filters, ...listQuickSearchFilters(schema, view, adapters)];
}

/** Returns whether every contact that passes `filter` also passes `otherFilter`. */
export function impliesFilter(
  filter: ViewFilter,
  otherFilter: ViewFilter,
): boolean {
  return (
    filter.key === otherFilter.key &&
    isNarrowerWord(filter.word, otherFilter.word)
  );
}

async function applyFilter(
  sql: SqlExecutor,
  listId: string,
  filter: ViewFilter,
  candidateRowIds: number[] | null,
): Promise<number[]> {
  const predicate = filter.buildPredicate();
  // `IS TRUE` keeps the planner from splitting the predicate, so the rows are read once, in storage order.
  const matches = candidateRowIds
    ? buildSql`SELECT candidates.value AS row_id
        FROM json_each(${JSON.stringify(candidateRowIds)}) candidates
        LEFT JOIN contact_keys k ON k.row_id = candidates.value
        LEFT JOIN contact_text t ON t.row_id = candidates.value
        WHERE (${predicate}) IS TRUE`
    : buildSql`SELECT k.row_id
        FROM contact_keys k INDEXED BY contact_keys_by_list
        LEFT JOIN contact_text t ON t.row_id = k.row_id
        WHERE k.list_id = ${listId} AND k.deleted_at IS NULL AND (${predicate}) IS TRUE`;
  // SQLite omits the left joins that the predicate does not read, but not in an aggregate query.
  // The LIMIT keeps the subquery from being merged into one.
  const statement = buildSql`SELECT json_group_array(row_id) AS rowIds FROM (${matches} LIMIT -1)`;
  const [{ rowIds }] = await sql.query<{ rowIds: string }>(
    statement.text,
    statement.parameters,
  );
  return JSON.parse(rowIds);
}

/**
 * Returns the `row_id`s among `candidateRowIds` that pass all `filters`.
 * Null, as the argument or the result, stands for every contact of the list that is not deleted.
 */
export async function applyFilters(
  sql: SqlExecutor,
  listId: string,
  filters: ViewFilter[],
  candidateRowIds: number[] | null = null,
): Promise<number[] | null> {
  let rowIds = candidateRowIds;
  for (const filter of filters) {
    if (rowIds?.length === 0) {
      break;
    }
    rowIds = await applyFilter(sql, listId, filter, rowIds);
  }
  return rowIds;
}
