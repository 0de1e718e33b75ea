import type { RecordChange } from '../../domain/record';
import { createMembershipWrite } from '../../domain/recordWrites';
import type { Services } from '../../services/Services';

/** Adds the contacts to the group, or removes them. Returns one change per contact that was affected. */
export function setMemberships(
  services: Services,
  groupId: string,
  contactIds: string[],
  isMember: boolean,
): Promise<RecordChange[]> {
  return services.records.write(
    contactIds.map(id => createMembershipWrite(groupId, id, isMember)),
  );
}
