import { getListRecords } from '../../database/recordQueries';
import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import { createMarkWrite } from '../../domain/recordWrites';
import type { Services } from '../../services/Services';
import { writeInBatches } from '../writeInBatches';

export function setContactsMarked(
  services: Services,
  listId: string,
  contactIds: string[],
  isMarked: boolean,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return writeInBatches(
    services,
    contactIds,
    id => createMarkWrite(listId, id, isMarked),
    control,
  );
}

/** Clears every mark of the list, whether or not its contact is showing. */
export async function unmarkAllContacts(
  services: Services,
  listId: string,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  const marks = await getListRecords(services.database, 'contact_mark', listId);
  return setContactsMarked(
    services,
    listId,
    marks.map(mark => mark.id),
    false,
    control,
  );
}
