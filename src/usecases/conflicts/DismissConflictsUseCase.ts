import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';
import { writeInBatches } from '../writeInBatches';

/** Discards the overwritten versions, on every device. The current versions stay. */
export function dismissConflicts(
  services: Services,
  conflictIds: string[],
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return writeInBatches(
    services,
    conflictIds,
    id => ({ type: 'conflict', id, payload: null }),
    control,
  );
}
