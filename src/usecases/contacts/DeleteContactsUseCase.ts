import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';

/** Moves the contacts to Recently deleted. Their methods and memberships stay. */
export function deleteContacts(
  services: Services,
  contactIds: string[],
): Promise<RecordChange[]> {
  const deletedAt = services.adapters.clock.now();
  return services.records.write(
    contactIds.map(id => ({ type: 'contact', id, patch: { deletedAt } })),
  );
}
