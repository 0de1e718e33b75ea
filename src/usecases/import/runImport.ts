import uniq from 'lodash/uniq';
import { hasRequiredName } from '../../domain/contact';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { createValueConventions } from '../../domain/parseCustomValue';
import type { DateOrder } from '../../domain/parseDate';
import { reportProgress, TaskControl } from '../../domain/progress';
import { BIRTHDAY_FIELD } from '../../formats/records/addValues';
import type { FieldDefinition } from '../../formats/records/ImportRecord';
import { getListSchema } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';
import { requireListCapacity } from '../contacts/AddContactsUseCase';
import { createUniqueListName } from '../lists/createUniqueListName';
import { ContactConverter } from './ContactConverter';
import { createLayoutWrites } from './createLayoutWrites';
import { ExistingContacts } from './ExistingContacts';
import { ImportJob, SourceRecord } from './ImportJob';
import { ImportSchema } from './ImportSchema';
import type { ImportSummary } from './ImportSummary';
import { ImportWriter, NewList } from './ImportWriter';

export interface ImportOptions {
  /** Without it, the import creates a list. */
  listId?: string;
  shouldSkipIdentical?: boolean;
  /** Defaults to the locale's. */
  dateOrder?: DateOrder;
}

export interface ImportSource {
  /** The name of a list that the import creates. */
  name: string;
  recordCount: number;
  /** The fields that the source defines, in order. */
  fields: FieldDefinition[];
  hasBirthdays: boolean;
  /** True when no record can have a company, as in a spreadsheet without that column. */
  lacksCompany?: boolean;
  hasUndecodableText: boolean;
  readRecords(
    onRecords: (records: SourceRecord[]) => Promise<void>,
  ): Promise<void>;
}

/** Returns the list's schema with the fields of `source`. Throws a `UserError` when they do not fit. */
async function prepareSchema(
  services: Services,
  source: ImportSource,
  listId: string | undefined,
): Promise<ImportSchema> {
  const list =
    listId === undefined
      ? undefined
      : await getListSchema(services.database, listId);
  if (list === null) {
    throw new UserError('This list was deleted, so nothing was imported.');
  }
  const createSchema = (definitions: FieldDefinition[]) => {
    const schema = new ImportSchema(
      listId ?? services.createId(),
      list?.customFields ?? [],
      list?.groups ?? [],
      services.createId,
    );
    definitions.forEach(definition => schema.resolveField(definition));
    return schema;
  };
  if (source.hasBirthdays) {
    // The birthday field is created by the first readable date, so its room is checked on a discarded schema.
    createSchema([...source.fields, BIRTHDAY_FIELD]);
  }
  return createSchema(source.fields);
}

async function prepareNewList(
  { database }: Services,
  source: ImportSource,
  schema: ImportSchema,
): Promise<NewList> {
  const name = source.name.trim() || 'Imported contacts';
  const fields = source.fields.map(field => schema.resolveField(field));
  return {
    name: await createUniqueListName(database, name),
    layoutWrites: source.lacksCompany
      ? createLayoutWrites(schema.listId, uniq(fields))
      : [],
  };
}

function createConverter(
  { adapters }: Services,
  schema: ImportSchema,
  { dateOrder }: ImportOptions,
): ContactConverter {
  const now = adapters.clock.now();
  const conventions = createValueConventions(adapters.locale, now);
  conventions.dateOrder = dateOrder ?? conventions.dateOrder;
  return new ContactConverter(schema, conventions, new Date(now).getFullYear());
}

/** Reads all of `source`, writing nothing, and returns the number of its contacts that the list lacks. */
async function countNewContacts(
  services: Services,
  source: ImportSource,
  options: ImportOptions,
  existingContacts: ExistingContacts,
  { signal }: TaskControl,
): Promise<number> {
  const converter = createConverter(
    services,
    await prepareSchema(services, source, options.listId),
    options,
  );
  let contactCount = 0;
  await source.readRecords(async records => {
    reportProgress({ signal }, 0, 1);
    contactCount += records.filter(
      ({ record }) =>
        record.type === 'contact' &&
        hasRequiredName(record) &&
        !existingContacts.hasSystemContact(record.systemContactId) &&
        !(
          options.shouldSkipIdentical &&
          existingContacts.hasIdenticalContact(
            converter.convertContact(record),
            record.photo !== null,
          )
        ),
    ).length;
  });
  return contactCount;
}

/**
 * Imports the records of `source`. It rejects, with nothing changed, when the source exceeds a limit.
 * Once it has started to write it resolves: the summary of a cancelled or failed import has a `stopError`.
 */
export async function runImport(
  services: Services,
  source: ImportSource,
  options: ImportOptions,
  control: TaskControl,
): Promise<ImportSummary> {
  const { database } = services;
  const { listId, shouldSkipIdentical = false } = options;
  const schema = await prepareSchema(services, source, listId);
  const existingContacts = await ExistingContacts.load(
    database,
    schema.listId,
    control.signal,
  );
  const isOverCapacity =
    existingContacts.count + source.recordCount > LIMITS.contactsPerList;
  const mayFitAfterSkipping =
    isOverCapacity && source.recordCount <= LIMITS.contactsPerList;
  await requireListCapacity(
    database,
    schema.listId,
    mayFitAfterSkipping
      ? await countNewContacts(
          services,
          source,
          options,
          existingContacts,
          control,
        )
      : source.recordCount,
  );
  const writer = new ImportWriter(
    services,
    schema,
    listId === undefined
      ? await prepareNewList(services, source, schema)
      : null,
  );
  const job = new ImportJob({
    photos: services.photos,
    converter: createConverter(services, schema, options),
    writer,
    existingContacts,
    shouldSkipIdentical,
    recordCount: source.recordCount,
    control,
  });

  let stopError: Error | null = null;
  try {
    await source.readRecords(records => job.addRecords(records));
    await job.finish();
  } catch (error) {
    stopError = error instanceof Error ? error : new Error(String(error));
  }
  const addedCount = writer.contactIds.length;
  return {
    listId: listId ?? (addedCount > 0 ? schema.listId : null),
    recordCount: source.recordCount,
    addedCount,
    skippedRecords: job.skippedRecords,
    unreadCount: source.recordCount - addedCount - job.skippedRecords.length,
    stopError,
    reportedValues: job.reportedValues,
    detailContactCount: job.detailContactCount,
    hasUndecodableText: source.hasUndecodableText,
    receipt: await writer.createReceipt(),
  };
}
