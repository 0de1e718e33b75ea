import {
  ComparableConflict,
  isComparable,
} from '../../domain/conflicts/conflict';
import {
  createRestoredPayload,
  listDifferences,
} from '../../domain/conflicts/differences';
import type { CustomField, CustomFieldPayload } from '../../domain/customField';
import { UserError } from '../../domain/errors';
import { createFieldDraft, FieldDraft } from '../../domain/fieldDraft';
import type { TaskControl } from '../../domain/progress';
import type { RecordChange, RecordWrite } from '../../domain/record';
import { getConflicts } from '../../repositories/ConflictRepository';
import { getCustomFields } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';
import { writeFieldUpdate } from '../fields/UpdateFieldUseCase';
import { requireValidRestore } from './requireValidRestore';

/** Returns the change of a custom field's type or choices that restoring `keys` makes, which converts its values. */
export function getFieldConversion(
  { recordType, recordId: id, current, overwritten }: ComparableConflict,
  keys: string[],
): { field: CustomField; draft: FieldDraft } | null {
  if (recordType !== 'custom_field' || !keys.includes('type')) {
    return null;
  }
  const field = { ...(current.payload as CustomFieldPayload), id };
  const { name, type, choices } = overwritten.payload as CustomFieldPayload;
  const draft = createFieldDraft({
    ...field,
    name: keys.includes('name') ? name : field.name,
    type,
    choices,
  });
  return { field, draft };
}

/**
 * Copies the overwritten values of the differences named by `keys` onto the record as it is now.
 * The conflict ends with its last difference.
 */
export function restoreConflict(
  services: Services,
  conflictId: string,
  keys: string[],
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const [conflict] = await getConflicts(transaction, [conflictId]);
    if (!conflict || !isComparable(conflict)) {
      throw new UserError('This edit was already dealt with.');
    }
    const differences = listDifferences(
      conflict,
      await getCustomFields(transaction, conflict.listId ?? ''),
    );
    const restoredDifferences = differences.filter(
      ({ key, isRestorable }) => isRestorable && keys.includes(key),
    );
    if (restoredDifferences.length === 0) {
      throw new UserError('This has changed in the meantime. Check it again.');
    }
    const payload = createRestoredPayload(
      conflict,
      restoredDifferences,
      services.adapters.clock.now(),
    );
    if (payload !== null) {
      await requireValidRestore(transaction, conflict, payload);
    }
    const conversion = getFieldConversion(
      conflict,
      restoredDifferences.map(({ key }) => key),
    );
    if (conversion) {
      const { field, draft } = conversion;
      await writeFieldUpdate(services, transaction, field, draft, control);
    }
    const { recordType: type, recordId: id } = conflict;
    await transaction.write([{ type, id, payload } as RecordWrite]);
    if (restoredDifferences.length === differences.length) {
      await transaction.write([
        { type: 'conflict', id: conflictId, payload: null },
      ]);
    }
  });
}
