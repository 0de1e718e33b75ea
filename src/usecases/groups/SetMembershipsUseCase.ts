import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import { createMembershipWrite } from '../../domain/recordWrites';
import type { Services } from '../../services/Services';
import { writeInBatches } from '../writeInBatches';

/** Adds the contacts to the group, or removes them. Returns one change per contact that was affected. */
export function setMemberships(
  services: Services,
  groupId: string,
  contactIds: string[],
  isMember: boolean,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return writeInBatches(
    services,
    contactIds,
    id => createMembershipWrite(groupId, id, isMember),
    control,
  );
}
