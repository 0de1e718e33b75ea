import chunk from 'lodash/chunk';
import type { SqlExecutor } from '../../database/Database';
import { getRecords } from '../../database/recordQueries';
import type { ContactPayload } from '../../domain/contact';
import type { CustomField } from '../../domain/customField';
import {
  DuplicatePair,
  getPairKey,
} from '../../domain/duplicates/DuplicateFinder';
import {
  isConflicting,
  listMergeFields,
} from '../../domain/duplicates/mergeFields';
import {
  createMergeWrites,
  DEFAULT_MERGE_CHOICES,
  joinNotes,
} from '../../domain/duplicates/mergeWrites';
import { LIMITS } from '../../domain/limits';
import { reportProgress, TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import { getContacts } from '../../repositories/ContactRepository';
import {
  findDuplicates,
  getDismissals,
} from '../../repositories/DuplicateRepository';
import { getCustomFields } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';

const BATCH_SIZE = 100;

/** Contacts that merge into one without a choice, in ascending order of id. */
export type MergeSet = string[];

/**
 * Returns the sets that `pairs` connect through a shared name and a shared phone or e-mail address.
 * No two contacts of a set have a conflicting field or were dismissed as not duplicates.
 */
export async function findExactMatches(
  sql: SqlExecutor,
  listId: string,
  pairs: DuplicatePair[],
): Promise<MergeSet[]> {
  const fields = listMergeFields(await getCustomFields(sql, listId));
  const dismissals = await getDismissals(sql, listId);
  const setsByContactId = new Map<string, MergeSet>();
  const getSet = (contactId: string) =>
    setsByContactId.get(contactId) ?? [contactId];

  function canMerge(
    contacts: { id: string; payload: ContactPayload }[],
  ): boolean {
    return (
      contacts.map(({ payload }) => payload.notesRich).reduce(joinNotes, '')
        .length <= LIMITS.notesLength &&
      contacts.every((first, index) =>
        contacts
          .slice(index + 1)
          .every(
            second =>
              !dismissals.has(getPairKey(first.id, second.id)) &&
              !fields.some(field =>
                isConflicting(field, first.payload, second.payload),
              ),
          ),
      )
    );
  }

  const candidates = pairs.filter(
    ({ reasons }) => reasons.includes('name') && reasons.length > 1,
  );
  for (const batch of chunk(candidates, BATCH_SIZE)) {
    const batchIds = new Set(
      batch.flatMap(pair => pair.contactIds.flatMap(getSet)),
    );
    const records = new Map(
      (await getRecords(sql, 'contact', [...batchIds])).map(record => [
        record.id,
        record,
      ]),
    );
    for (const { contactIds } of batch) {
      const mergeSet = [...new Set(contactIds.flatMap(getSet))].sort();
      if (canMerge(mergeSet.flatMap(id => records.get(id) ?? []))) {
        mergeSet.forEach(id => setsByContactId.set(id, mergeSet));
      }
    }
  }
  return [...new Set(setsByContactId.values())];
}

/** Returns the number of contacts that merging `mergeSets` moves to Recently deleted. */
export function countMerges(mergeSets: MergeSet[]): number {
  return mergeSets.reduce(
    (mergeCount, mergeSet) => mergeCount + mergeSet.length - 1,
    0,
  );
}

async function createRoundWrites(
  sql: SqlExecutor,
  contactIdPairs: string[][],
  customFields: CustomField[],
  mergedAt: number,
) {
  const contacts = await getContacts(sql, contactIdPairs.flat());
  return chunk(contacts, 2).flatMap(([first, second]) =>
    createMergeWrites({
      contacts: [first, second],
      customFields,
      choices: DEFAULT_MERGE_CHOICES,
      mergedAt,
    }),
  );
}

/** Merges every exact match of the list in one transaction. */
export function mergeExactMatches(
  services: Services,
  listId: string,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const { pairs } = await findDuplicates(transaction, listId);
    const batches = chunk(
      await findExactMatches(transaction, listId, pairs),
      BATCH_SIZE,
    );
    const customFields = await getCustomFields(transaction, listId);
    const mergedAt = services.adapters.clock.now();
    for (const [batchIndex, mergeSets] of batches.entries()) {
      reportProgress(control, batchIndex, batches.length);
      // Round N merges the contact at index N of each set into the set's first.
      const roundCount = Math.max(
        ...mergeSets.map(mergeSet => mergeSet.length),
      );
      for (let round = 1; round < roundCount; round += 1) {
        const contactIdPairs = mergeSets
          .filter(ids => ids.length > round)
          .map(ids => [ids[0], ids[round]]);
        await transaction.write(
          await createRoundWrites(
            transaction,
            contactIdPairs,
            customFields,
            mergedAt,
          ),
        );
      }
    }
  });
}
