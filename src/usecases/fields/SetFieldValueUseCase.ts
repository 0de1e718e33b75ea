import { getPayload } from '../../database/recordQueries';
import { CustomValue, readCustomValue } from '../../domain/customField';
import { UserError } from '../../domain/errors';
import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';
import {
  createCustomValuePatch,
  patchContacts,
} from '../contacts/patchContacts';

/** Gives every contact of `contactIds` the same value of a custom field, or clears it for null. */
export function setFieldValue(
  services: Services,
  contactIds: string[],
  fieldId: string,
  value: CustomValue | null,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const field = await getPayload(transaction, 'custom_field', fieldId);
    if (
      !field ||
      (value !== null &&
        readCustomValue({ ...field, id: fieldId }, { [fieldId]: value }) ===
          null)
    ) {
      throw new UserError('This field has changed. Choose the value again.');
    }
    await patchContacts(
      transaction,
      contactIds,
      contact => createCustomValuePatch(contact, fieldId, value),
      control,
    );
  });
}
