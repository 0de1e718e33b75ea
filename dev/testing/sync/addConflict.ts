import { getPayload } from '../../../src/database/recordQueries';
import type { Payload, RecordType } from '../../../src/domain/record';
import type { Services } from '../../../src/services/Services';
import { createConflictWrite } from './createConflictWrite';

/** Stores a conflict whose loser is the current record with `changes`, or a deletion for null. Returns its id. */
export async function addConflict(
  services: Services,
  type: RecordType,
  id: string,
  changes: Payload | null,
): Promise<string> {
  const payload = await getPayload(services.database, type, id);
  const write = createConflictWrite(
    type,
    id,
    changes && { ...payload, ...changes },
  );
  await services.records.write([write]);
  return write.id;
}
