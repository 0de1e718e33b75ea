import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';
import { writeInBatches } from '../writeInBatches';

/** Moves the contacts to Recently deleted. Their methods and memberships stay. */
export function deleteContacts(
  services: Services,
  contactIds: string[],
  control: TaskControl = {},
): Promise<RecordChange[]> {
  const deletedAt = services.adapters.clock.now();
  return writeInBatches(
    services,
    contactIds,
    id => ({ type: 'contact', id, patch: { deletedAt } }),
    control,
  );
}
