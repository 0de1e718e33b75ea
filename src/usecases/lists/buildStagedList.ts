import type { ListPayload } from '../../domain/list';
import type { Services } from '../../services/Services';
import { deleteListPermanently } from '../purge/DeletePermanentlyUseCase';

/**
 * Creates a list that `writeContent` fills in many transactions, and that appears only when it is complete.
 * Until then it counts as deleted long ago, so the purge removes it if the app is killed.
 */
export async function buildStagedList(
  services: Services,
  listId: string,
  list: ListPayload,
  writeContent: () => Promise<void>,
): Promise<void> {
  const key = { type: 'contact_list', id: listId } as const;
  await services.records.write([
    { ...key, payload: { ...list, deletedAt: 0 } },
  ]);
  try {
    await writeContent();
    await services.records.write([{ ...key, patch: { deletedAt: null } }]);
  } catch (error) {
    // On a full disk this write fails too, which leaves the list to the purge.
    await deleteListPermanently(services, listId).catch(() => undefined);
    throw error;
  }
}
