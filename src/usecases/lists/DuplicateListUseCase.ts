import chunk from 'lodash/chunk';
import { getPayload } from '../../database/recordQueries';
import { UserError } from '../../domain/errors';
import { requireValidName } from '../../domain/names';
import { reportProgress, TaskControl } from '../../domain/progress';
import { ListChildRecord, RecordRemapper } from '../../domain/RecordRemapper';
import { getAllContactIds } from '../../repositories/ContactRepository';
import {
  getContactsWithChildRecords,
  getDefinitionRecords,
} from '../../repositories/ListContentRepository';
import type { Services } from '../../services/Services';
import { buildStagedList } from './buildStagedList';

const BATCH_SIZE = 250;

/** Copies the whole list under new ids and returns the id of the copy. */
export async function duplicateList(
  services: Services,
  listId: string,
  name: string,
  control: TaskControl = {},
): Promise<string> {
  requireValidName(name);
  const { database, records, createId, adapters } = services;
  const list = await getPayload(database, 'contact_list', listId);
  if (list === null) {
    throw new UserError('This list no longer exists.');
  }
  const remapper = new RecordRemapper(createId(), createId);
  const writeCopies = (sourceRecords: ListChildRecord[]) =>
    records.runTransaction(transaction =>
      transaction.insert(
        sourceRecords.map(record => remapper.remapRecord(record)),
      ),
    );

  const copy = {
    ...remapper.remapList(list),
    name: name.trim(),
    createdAt: adapters.clock.now(),
  };
  await buildStagedList(services, remapper.listId, copy, async () => {
    await writeCopies(
      await database.read(sql => getDefinitionRecords(sql, listId)),
    );
    const batches = chunk(await getAllContactIds(database, listId), BATCH_SIZE);
    for (const [index, contactIds] of batches.entries()) {
      reportProgress(control, index, batches.length);
      await writeCopies(
        await database.read(sql =>
          getContactsWithChildRecords(sql, contactIds),
        ),
      );
    }
  });
  return remapper.listId;
}
