import type { Contact } from '../../domain/contact';
import { reportProgress, TaskControl } from '../../domain/progress';
import { getContacts } from '../../repositories/ContactRepository';
import type { Services } from '../../services/Services';

/** Bounds the time for which one page occupies the JavaScript thread. */
const PAGE_SIZE = 200;

/** Calls `onPage` with the contacts of `contactIds` in order, and waits for it, so one page is in memory at a time. */
export async function readContactPages(
  { database }: Services,
  contactIds: string[],
  control: TaskControl,
  onPage: (contacts: Contact[]) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < contactIds.length; index += PAGE_SIZE) {
    reportProgress(control, index, contactIds.length);
    const pageIds = contactIds.slice(index, index + PAGE_SIZE);
    await onPage(await database.read(sql => getContacts(sql, pageIds)));
  }
  reportProgress(control, 1, 1);
}
