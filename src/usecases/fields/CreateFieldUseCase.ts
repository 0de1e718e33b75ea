import type { CustomField, CustomFieldPayload } from '../../domain/customField';
import { UserError } from '../../domain/errors';
import {
  FieldDraft,
  normalizeFieldDraft,
  validateFieldDraft,
} from '../../domain/fieldDraft';
import { LIMITS } from '../../domain/limits';
import { getCustomFields } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';

/** Returns the definition that `draft` describes. Throws a `UserError` when it is invalid. */
export function parseFieldDraft(
  draft: FieldDraft,
  otherFields: CustomField[],
): Pick<CustomFieldPayload, 'name' | 'type' | 'choices'> {
  const errors = validateFieldDraft(draft, otherFields);
  const message = errors.name ?? errors.choices;
  if (message) {
    throw new UserError(message);
  }
  const { name, type, choices } = normalizeFieldDraft(draft);
  return { name, type, choices: choices.map(choice => choice.name) };
}

/** Adds a custom field after the list's others and returns its id. */
export async function createField(
  services: Services,
  listId: string,
  draft: FieldDraft,
): Promise<string> {
  const id = services.createId();
  await services.records.runTransaction(async transaction => {
    const fields = await getCustomFields(transaction, listId);
    if (fields.length >= LIMITS.fieldsPerList) {
      throw new UserError(
        `A list holds up to ${LIMITS.fieldsPerList} custom fields.`,
      );
    }
    const order = Math.max(-1, ...fields.map(field => field.order)) + 1;
    await transaction.write([
      {
        type: 'custom_field',
        id,
        payload: { ...parseFieldDraft(draft, fields), listId, order },
      },
    ]);
  });
  return id;
}
