import type { SqlExecutor } from '../../database/Database';
import { getListRecords, getPayload } from '../../database/recordQueries';
import { UserError } from '../../domain/errors';
import { requireValidName } from '../../domain/names';
import type { RecordChange } from '../../domain/record';
import type { ConditionSet, SavedSearchPayload } from '../../domain/view';
import type { Services } from '../../services/Services';

async function requireUniqueName(
  sql: SqlExecutor,
  listId: string,
  searchId: string,
  name: string,
): Promise<void> {
  const searches = await getListRecords(sql, 'saved_search', listId);
  requireValidName(
    name,
    searches
      .filter(search => search.id !== searchId)
      .map(search => search.payload.name),
  );
}

async function requireSavedSearch(
  sql: SqlExecutor,
  searchId: string,
): Promise<SavedSearchPayload> {
  const search = await getPayload(sql, 'saved_search', searchId);
  if (!search) {
    throw new UserError('This saved search was deleted.');
  }
  return search;
}

/** Returns the id of the new saved search. */
export async function createSavedSearch(
  services: Services,
  listId: string,
  name: string,
  { match, conditions }: ConditionSet,
): Promise<string> {
  const id = services.createId();
  await services.records.runTransaction(async transaction => {
    await requireUniqueName(transaction, listId, id, name);
    const payload = { listId, name: name.trim(), match, conditions };
    await transaction.write([{ type: 'saved_search', id, payload }]);
  });
  return id;
}

export function renameSavedSearch(
  services: Services,
  id: string,
  name: string,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const { listId } = await requireSavedSearch(transaction, id);
    await requireUniqueName(transaction, listId, id, name);
    await transaction.write([
      { type: 'saved_search', id, patch: { name: name.trim() } },
    ]);
  });
}

/** Replaces the conditions of a saved search. */
export function updateSavedSearch(
  services: Services,
  id: string,
  { match, conditions }: ConditionSet,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    await requireSavedSearch(transaction, id);
    await transaction.write([
      { type: 'saved_search', id, patch: { match, conditions } },
    ]);
  });
}

export function deleteSavedSearch(
  services: Services,
  id: string,
): Promise<RecordChange[]> {
  return services.records.write([{ type: 'saved_search', id, payload: null }]);
}
