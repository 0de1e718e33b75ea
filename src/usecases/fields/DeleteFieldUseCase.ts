import type { SqlExecutor } from '../../database/Database';
import { CustomField, readCustomValue } from '../../domain/customField';
import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import { getStoredCustomValues } from '../../repositories/CustomValueRepository';
import type { Services } from '../../services/Services';
import {
  createCustomValuePatch,
  patchContacts,
} from '../contacts/patchContacts';
import { countAffectedContacts, ValueLoss } from './ValueLoss';

/** Returns how many contacts lose a value when `field` is deleted. */
export async function getDeletionLoss(
  sql: SqlExecutor,
  field: CustomField,
): Promise<ValueLoss> {
  const storedValues = await getStoredCustomValues(sql, field);
  return countAffectedContacts(
    storedValues.filter(
      ({ value }) => readCustomValue(field, { [field.id]: value }) !== null,
    ),
  );
}

/** Deletes the field and its values. */
export function deleteField(
  services: Services,
  field: CustomField,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const storedValues = await getStoredCustomValues(transaction, field);
    await transaction.write([
      { type: 'custom_field', id: field.id, payload: null },
    ]);
    await patchContacts(
      transaction,
      storedValues.map(storedValue => storedValue.contactId),
      contact => createCustomValuePatch(contact, field.id, null),
      control,
    );
  });
}
