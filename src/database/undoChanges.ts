import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { UserError } from '../domain/errors';
import type { RecordChange, RecordWrite } from '../domain/record';
import { formatRecordKey, getOwnerKeys } from '../domain/recordOwners';
import type { SqlExecutor } from './Database';
import { getLiveIds, getRecords } from './recordQueries';
import type { RecordTransaction } from './RecordTransaction';

const BATCH_SIZE = 1000;

export interface UndoOptions {
  /** Rejects when any record cannot be reverted. For changes that move values between records. */
  isAtomic?: boolean;
}

/** Returns one change per record of `changes`, which are all of one type, from its first state to its last. */
function collapseChanges(changes: RecordChange[]): RecordChange[] {
  const changesById = new Map<string, RecordChange>();
  for (const change of changes) {
    const firstChange = changesById.get(change.id);
    changesById.set(
      change.id,
      firstChange ? { ...firstChange, payload: change.payload } : change,
    );
  }
  return [...changesById.values()];
}

/** Returns the `changes`, all of one type, whose record still has the payload that they wrote. */
async function filterCurrentChanges(
  sql: SqlExecutor,
  changes: RecordChange[],
): Promise<RecordChange[]> {
  const records = await getRecords(
    sql,
    changes[0].type,
    changes.map(change => change.id),
  );
  const payloads = new Map(records.map(record => [record.id, record.payload]));
  return changes.filter(change =>
    isEqual(payloads.get(change.id) ?? null, change.payload),
  );
}

/** Returns the owners of the record that `change` removed; none when it removed no record. */
function getRemovedRecordOwners({
  type,
  payload,
  previousPayload,
}: RecordChange) {
  return payload === null && previousPayload !== null
    ? getOwnerKeys(type, previousPayload)
    : [];
}

/** Returns `changes` without those that removed a record of a contact or list that has been purged since. */
async function omitOrphanChanges(
  sql: SqlExecutor,
  changes: RecordChange[],
): Promise<RecordChange[]> {
  const liveOwnerKeys = new Set<string>();
  const ownersByType = groupBy(
    changes.flatMap(getRemovedRecordOwners),
    owner => owner.type,
  );
  for (const [type, owners] of Object.entries(ownersByType)) {
    const ownerIds = [...new Set(owners.map(owner => owner.id))];
    for (const id of await getLiveIds(sql, type, ownerIds)) {
      liveOwnerKeys.add(formatRecordKey({ type, id }));
    }
  }
  return changes.filter(change =>
    getRemovedRecordOwners(change).every(owner =>
      liveOwnerKeys.has(formatRecordKey(owner)),
    ),
  );
}

/** Writes the previous payload of each of `changes` that can still be reverted. */
export async function undoChanges(
  transaction: RecordTransaction,
  changes: RecordChange[],
  { isAtomic }: UndoOptions,
): Promise<void> {
  const batches = Object.values(
    groupBy(changes, change => change.type),
  ).flatMap(typeChanges => chunk(collapseChanges(typeChanges), BATCH_SIZE));
  for (const batch of batches) {
    const revertibleChanges = await omitOrphanChanges(
      transaction,
      await filterCurrentChanges(transaction, batch),
    );
    if (isAtomic && revertibleChanges.length < batch.length) {
      throw new UserError(
        'This can’t be undone, because a contact has been changed or deleted since.',
      );
    }
    await transaction.write(
      revertibleChanges.map(
        ({ type, id, previousPayload }) =>
          ({ type, id, payload: previousPayload } as RecordWrite),
      ),
    );
  }
}
