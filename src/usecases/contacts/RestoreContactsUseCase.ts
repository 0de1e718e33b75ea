import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';
import { writeInBatches } from '../writeInBatches';
import { requireListCapacity } from './AddContactsUseCase';

/** Takes the contacts out of Recently deleted, with the methods and memberships that they kept. */
export async function restoreContacts(
  services: Services,
  listId: string,
  contactIds: string[],
  control: TaskControl = {},
): Promise<RecordChange[]> {
  await requireListCapacity(services.database, listId, contactIds.length);
  return writeInBatches(
    services,
    contactIds,
    id => ({ type: 'contact', id, patch: { deletedAt: null } }),
    control,
  );
}
