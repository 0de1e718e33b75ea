import type { ApiSchemas } from '../api/responseSchemas';
import type { RecordTransaction } from '../database/RecordTransaction';
import type { Envelope, RecordKey } from '../domain/record';
import {
  correctRecordDates,
  findRewrittenIndexes,
  markRecordsAccepted,
  markRecordsRejected,
  RecordRejection,
} from '../repositories/sync/PendingRepository';
import {
  RemoteRecord,
  replaceWithRemoteRecords,
  schedulePurge,
  storeRemoteRecords,
} from './storeRemoteRecords';

/** Applies each of `results` to the row of the envelope at its index. A row that was written since stays pending. */
export async function applyPushResults(
  transaction: RecordTransaction,
  envelopes: Envelope[],
  results: ApiSchemas['RecordResult'][],
): Promise<void> {
  const rewrittenIndexes = await findRewrittenIndexes(transaction, envelopes);
  const accepted: ApiSchemas['AcceptedResult'][] = [];
  const winners: RemoteRecord[] = [];
  const conflicts: RemoteRecord[] = [];
  const corrected: (RecordKey & { updatedAt: number })[] = [];
  const rejected: (RecordKey & RecordRejection)[] = [];

  results.forEach((result, index) => {
    if (result.status !== 'rejected' && result.conflict) {
      conflicts.push(result.conflict);
    }
    if (rewrittenIndexes.has(index)) {
      return;
    }
    if (result.status === 'accepted') {
      accepted.push(result);
    } else if (result.status === 'superseded') {
      winners.push(result.current);
    } else {
      const { type, id } = envelopes[index];
      const { code, message, correctedUpdatedAt } = result.error;
      if (code === 'invalid_record' || code === 'record_too_large') {
        rejected.push({ type, id, code, message });
      } else if (correctedUpdatedAt !== undefined) {
        corrected.push({ type, id, updatedAt: correctedUpdatedAt });
      }
    }
  });

  // Conflicts come first: a dismissal in this batch is still pending, so an older state cannot replace it.
  await storeRemoteRecords(transaction, conflicts);
  await markRecordsAccepted(transaction, accepted);
  await correctRecordDates(transaction, corrected);
  await markRecordsRejected(transaction, rejected);
  await replaceWithRemoteRecords(transaction, winners);
  await schedulePurge(transaction, winners);
}
