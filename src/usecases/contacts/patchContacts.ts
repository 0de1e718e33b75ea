import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import { getRecords } from '../../database/recordQueries';
import type { RecordTransaction } from '../../database/RecordTransaction';
import type { ContactPayload } from '../../domain/contact';
import type { CustomValue } from '../../domain/customField';
import { reportProgress, TaskControl } from '../../domain/progress';

const BATCH_SIZE = 500;

/** Applies the patch that `createPatch` derives from each contact's current payload. */
export async function patchContacts(
  transaction: RecordTransaction,
  contactIds: string[],
  createPatch: (
    contact: ContactPayload,
    contactId: string,
  ) => Partial<ContactPayload>,
  control: TaskControl,
): Promise<void> {
  const batches = chunk([...contactIds].sort(), BATCH_SIZE);
  for (const [index, batchIds] of batches.entries()) {
    reportProgress(control, index, batches.length);
    const contacts = await getRecords(transaction, 'contact', batchIds);
    await transaction.write(
      contacts.map(({ id, payload }) => ({
        type: 'contact',
        id,
        patch: createPatch(payload, id),
      })),
    );
  }
}

/** Returns the patch that sets one custom value of `contact`, or clears it for null. */
export function createCustomValuePatch(
  contact: ContactPayload,
  fieldId: string,
  value: CustomValue | null,
): Partial<ContactPayload> {
  return {
    custom:
      value === null
        ? omit(contact.custom, [fieldId])
        : { ...contact.custom, [fieldId]: value },
  };
}
