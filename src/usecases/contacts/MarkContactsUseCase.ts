import type { RecordChange } from '../../domain/record';
import { createMarkWrite } from '../../domain/recordWrites';
import type { Services } from '../../services/Services';

export function setContactsMarked(
  services: Services,
  listId: string,
  contactIds: string[],
  isMarked: boolean,
): Promise<RecordChange[]> {
  return services.records.write(
    contactIds.map(id => createMarkWrite(listId, id, isMarked)),
  );
}
