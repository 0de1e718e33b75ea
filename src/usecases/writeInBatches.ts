import chunk from 'lodash/chunk';
import { reportProgress, TaskControl } from '../domain/progress';
import type { RecordChange, RecordWrite } from '../domain/record';
import type { Services } from '../services/Services';

const BATCH_SIZE = 2000;

/** Commits one write per id in a single transaction, with progress. Cancelling writes none of them. */
export function writeInBatches(
  services: Services,
  ids: string[],
  createWrite: (id: string) => RecordWrite,
  control: TaskControl,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    // Ids ascend in storage order, so sorted batches touch few pages each.
    const batches = chunk([...ids].sort(), BATCH_SIZE);
    for (const [index, batchIds] of batches.entries()) {
      reportProgress(control, index, batches.length);
      await transaction.write(batchIds.map(createWrite));
    }
  });
}
