import { UserError } from '../../domain/errors';
import { createUniqueName } from '../../domain/names';
import { createValueConventions } from '../../domain/parseCustomValue';
import type { DateOrder } from '../../domain/parseDate';
import type { TaskControl } from '../../domain/progress';
import { BIRTHDAY_FIELD } from '../../formats/records/addValues';
import type { FieldDefinition } from '../../formats/records/ImportRecord';
import {
  getListSchema,
  getListSummaries,
} from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';
import { requireListCapacity } from '../contacts/AddContactsUseCase';
import { ContactConverter } from './ContactConverter';
import { ExistingContacts } from './ExistingContacts';
import { ImportJob, SourceRecord } from './ImportJob';
import { ImportSchema } from './ImportSchema';
import type { ImportSummary } from './ImportSummary';
import { ImportWriter } from './ImportWriter';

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

async function createListName(
  services: Services,
  name: string,
): Promise<string> {
  const lists = await getListSummaries(services.database);
  return createUniqueName(
    name.trim() || 'Imported contacts',
    lists.filter(list => list.deletedAt === null).map(list => list.name),
  );
}

/**
 * Imports the records of `source`. It rejects, with nothing changed, when the source exceeds a limit.
 * Once it has started to write it resolves: the summary of a cancelled or failed import has a `stopError`.
 */
export async function runImport(
  services: Services,
  source: ImportSource,
  { listId, shouldSkipIdentical = false, dateOrder }: ImportOptions,
  control: TaskControl,
): Promise<ImportSummary> {
  const { database, adapters } = services;
  const schema = await prepareSchema(services, source, listId);
  await requireListCapacity(database, schema.listId, source.recordCount);
  const conventions = createValueConventions(
    adapters.locale,
    adapters.clock.now(),
  );
  conventions.dateOrder = dateOrder ?? conventions.dateOrder;
  const writer = new ImportWriter(
    services,
    schema,
    listId === undefined ? await createListName(services, source.name) : null,
  );
  const job = new ImportJob({
    photos: services.photos,
    converter: new ContactConverter(
      schema,
      conventions,
      new Date(adapters.clock.now()).getFullYear(),
    ),
    writer,
    existingContacts: await ExistingContacts.load(
      database,
      schema.listId,
      control.signal,
    ),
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
