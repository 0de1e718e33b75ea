import { useCallback, useState } from 'react';
import type { SqlExecutor } from '../../database/Database';
import type { Conflict } from '../../domain/conflicts/conflict';
import type { CustomField } from '../../domain/customField';
import type { ListSchema } from '../../domain/list';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  getConflictIds,
  getConflicts,
} from '../../repositories/ConflictRepository';
import {
  getCustomFields,
  getListSchema,
} from '../../repositories/ListRepository';
import {
  addOwners,
  RecordOwner,
} from '../../repositories/RecordOwnerRepository';

const PAGE_SIZE = 25;

export interface ListDefinitions {
  customFields: CustomField[];
  /** Null for a deleted list. */
  schema: ListSchema | null;
}

export interface ConflictEntry extends ListDefinitions {
  conflict: Conflict;
  /** Set on the first conflict of each contact or list. */
  owner: RecordOwner | null;
}

function getOwnerId(conflict: Conflict): string | null {
  return conflict.contactId ?? conflict.listId;
}

async function getEntries(sql: SqlExecutor, ids: string[]) {
  const conflicts = await addOwners(sql, await getConflicts(sql, ids));
  const definitionsByListId = new Map<string, ListDefinitions>();
  const entries: ConflictEntry[] = [];
  for (const [index, { owner, ...conflict }] of conflicts.entries()) {
    const listId = conflict.listId ?? '';
    const definitions = definitionsByListId.get(listId) ?? {
      customFields: await getCustomFields(sql, listId),
      schema: await getListSchema(sql, listId),
    };
    definitionsByListId.set(listId, definitions);
    const isFirst =
      index === 0 || getOwnerId(conflicts[index - 1]) !== getOwnerId(conflict);
    entries.push({ ...definitions, conflict, owner: isFirst ? owner : null });
  }
  return entries;
}

/** The ids of all conflicts, and the entries of as many as the user has scrolled to. */
export function useConflicts(contactId?: string) {
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    useCallback(
      async sql => {
        const ids = await getConflictIds(sql, contactId);
        const entries = await getEntries(sql, ids.slice(0, entryLimit));
        return { ids, entries };
      },
      [contactId, entryLimit],
    ),
    [
      'conflict',
      'contact',
      'contact_method',
      'contact_list',
      'custom_field',
      'group',
      'saved_search',
    ],
  );

  function loadNextPage() {
    if (query.data && !query.isStale && query.data.ids.length > entryLimit) {
      setEntryLimit(entryLimit + PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}
