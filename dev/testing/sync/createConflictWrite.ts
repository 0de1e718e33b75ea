import { randomUUID } from 'node:crypto';
import type { Payload, RecordWrite } from '../../../src/domain/record';

/** Returns the `conflict` record that the server inserts when `payload`, written on another device, loses. */
export function createConflictWrite(
  recordType: string,
  recordId: string,
  payload: Payload | null,
): RecordWrite {
  return {
    type: 'conflict',
    id: randomUUID(),
    payload: {
      recordType,
      recordId,
      payload,
      updatedAt: Date.now() - 60 * 60_000,
      deviceId: 'other-device',
      versions: { 'other-device': 1 },
    },
  };
}
