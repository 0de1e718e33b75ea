import { requireValidName } from '../../domain/names';
import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';

export async function renameList(
  services: Services,
  listId: string,
  name: string,
): Promise<RecordChange[]> {
  requireValidName(name);
  return services.records.write([
    { type: 'contact_list', id: listId, patch: { name: name.trim() } },
  ]);
}

/** Hides the list. Its content stays until the purge, so `restoreList` brings all of it back. */
export function deleteList(
  services: Services,
  listId: string,
): Promise<RecordChange[]> {
  return services.records.write([
    {
      type: 'contact_list',
      id: listId,
      patch: { deletedAt: services.adapters.clock.now() },
    },
  ]);
}

export function restoreList(
  services: Services,
  listId: string,
): Promise<RecordChange[]> {
  return services.records.write([
    { type: 'contact_list', id: listId, patch: { deletedAt: null } },
  ]);
}
