import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import type { SqlExecutor } from '../../database/Database';
import { getListRecords } from '../../database/recordQueries';
import type { RecordTransaction } from '../../database/RecordTransaction';
import {
  CustomField,
  CustomValue,
  readCustomValue,
} from '../../domain/customField';
import { UserError } from '../../domain/errors';
import {
  createValueConverter,
  formatValueAsText,
  renameChoicesInConditions,
} from '../../domain/fieldConversion';
import type { FieldDraft } from '../../domain/fieldDraft';
import { LIMITS } from '../../domain/limits';
import type { Locale } from '../../domain/locale';
import {
  createValueConventions,
  ValueConventions,
} from '../../domain/parseCustomValue';
import type { TaskControl } from '../../domain/progress';
import type { RecordChange } from '../../domain/record';
import { foldText } from '../../domain/text';
import { getStoredCustomValues } from '../../repositories/CustomValueRepository';
import { getCustomFields } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';
import {
  createCustomValuePatch,
  patchContacts,
} from '../contacts/patchContacts';
import { parseFieldDraft } from './CreateFieldUseCase';
import { countAffectedContacts, ValueLoss } from './ValueLoss';

interface FieldValue {
  contactId: string;
  isDeleted: boolean;
  value: CustomValue;
}

function getConventions({ adapters }: Services): ValueConventions {
  return createValueConventions(adapters.locale, adapters.clock.now());
}

async function getFieldValues(
  sql: SqlExecutor,
  field: CustomField,
): Promise<FieldValue[]> {
  return (await getStoredCustomValues(sql, field)).flatMap(storedValue => {
    const value = readCustomValue(field, { [field.id]: storedValue.value });
    return value === null ? [] : { ...storedValue, value };
  });
}

/** Returns the distinct values of `field` as the choices that keep them, or none when they exceed the limit. */
export async function suggestChoices(
  sql: SqlExecutor,
  field: CustomField,
  locale: Locale,
): Promise<string[]> {
  const values = new Set(
    (await getFieldValues(sql, field)).map(({ value }) => value),
  );
  const choices = uniqBy(
    [...values].map(value =>
      formatValueAsText(field.type, value, locale).trim(),
    ),
    foldText,
  );
  return choices.length <= LIMITS.choicesPerField ? choices.sort() : [];
}

/** Returns how many contacts lose all or part of their value when `field` becomes `draft`. */
export async function getUpdateLoss(
  services: Services,
  field: CustomField,
  draft: FieldDraft,
): Promise<ValueLoss> {
  const convertValue = createValueConverter(
    field,
    draft,
    getConventions(services),
  );
  return countAffectedContacts(
    (await getFieldValues(services.database, field)).filter(
      ({ value }) => convertValue(value).isLossy,
    ),
  );
}

/** Changes the definition, converts the values, and follows renamed choices in the saved searches. */
export async function writeFieldUpdate(
  services: Services,
  transaction: RecordTransaction,
  { id, listId }: CustomField,
  draft: FieldDraft,
  control: TaskControl,
): Promise<void> {
  const fields = await getCustomFields(transaction, listId);
  const field = fields.find(candidate => candidate.id === id);
  if (!field) {
    throw new UserError('This field was deleted on another device.');
  }
  const patch = parseFieldDraft(
    draft,
    fields.filter(other => other !== field),
  );
  await transaction.write([{ type: 'custom_field', id, patch }]);

  const convertValue = createValueConverter(
    field,
    draft,
    getConventions(services),
  );
  const changedValues = new Map<string, CustomValue | null>();
  for (const { contactId, value } of await getFieldValues(transaction, field)) {
    const convertedValue = convertValue(value).value;
    if (!isEqual(convertedValue, value)) {
      changedValues.set(contactId, convertedValue);
    }
  }
  await patchContacts(
    transaction,
    [...changedValues.keys()],
    (contact, contactId) =>
      createCustomValuePatch(contact, id, changedValues.get(contactId) ?? null),
    control,
  );

  const savedSearches = await getListRecords(
    transaction,
    'saved_search',
    listId,
  );
  await transaction.write(
    savedSearches.map(search => ({
      type: 'saved_search',
      id: search.id,
      patch: {
        conditions: renameChoicesInConditions(
          search.payload.conditions,
          id,
          draft,
        ),
      },
    })),
  );
}

export function updateField(
  services: Services,
  field: CustomField,
  draft: FieldDraft,
  control: TaskControl = {},
): Promise<RecordChange[]> {
  return services.records.runTransaction(transaction =>
    writeFieldUpdate(services, transaction, field, draft, control),
  );
}
