import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { RecordTransaction } from '../../database/RecordTransaction';
import type { Contact } from '../../domain/contact';
import { reportProgress, TaskControl } from '../../domain/progress';
import type { RecordWrite } from '../../domain/record';
import {
  createMarkWrite,
  createMembershipWrite,
} from '../../domain/recordWrites';
import { getContacts } from '../../repositories/ContactRepository';
import {
  getUnusedFieldIds,
  getUnusedGroupIds,
  hasAnyContact,
} from '../../repositories/ImportRepository';
import type { Services } from '../../services/Services';
import type { ImportReceipt, ImportSummary } from './ImportSummary';

const BATCH_SIZE = 200;

export interface UndoResult {
  removedCount: number;
  /** The contacts that stay because they were edited after the import. */
  editedCount: number;
}

function createRemovalWrites({
  id,
  listId,
  methods,
  groupIds,
}: Contact): RecordWrite[] {
  return [
    { type: 'contact', id, payload: null },
    createMarkWrite(listId, id, false),
    ...methods.map(
      method =>
        ({ type: 'contact_method', id: method.id, payload: null } as const),
    ),
    ...groupIds.map(groupId => createMembershipWrite(groupId, id, false)),
  ];
}

/**
 * Removes the groups and fields that the import created and nothing uses. An emptied new list moves to
 * Recently deleted with all of them instead, because another device can have added contacts to it.
 */
async function removeUnusedSchema(
  transaction: RecordTransaction,
  listId: string,
  receipt: ImportReceipt,
  deletedAt: number,
): Promise<void> {
  if (receipt.isNewList && !(await hasAnyContact(transaction, listId))) {
    await transaction.write([
      { type: 'contact_list', id: listId, patch: { deletedAt } },
    ]);
    return;
  }
  const groupIds = await getUnusedGroupIds(transaction, receipt.groupIds);
  const fieldIds = await getUnusedFieldIds(
    transaction,
    listId,
    receipt.fieldIds,
  );
  await transaction.write([
    ...groupIds.map(id => ({ type: 'group', id, payload: null } as const)),
    ...fieldIds.map(
      id => ({ type: 'custom_field', id, payload: null } as const),
    ),
  ]);
}

/** Removes what an import added, except the contacts edited since. After a failure, calling it again continues. */
export async function undoImport(
  services: Services,
  { listId, receipt }: ImportSummary,
  control: TaskControl = {},
): Promise<UndoResult> {
  const { contactIds, linkCounts, lastUpdatedAt } = receipt;
  const result = { removedCount: 0, editedCount: 0 };
  if (listId === null) {
    return result;
  }
  for (const indexes of chunk(range(contactIds.length), BATCH_SIZE)) {
    reportProgress(control, indexes[0], contactIds.length);
    const linkCountsById = new Map(
      indexes.map(index => [contactIds[index], linkCounts[index]]),
    );
    await services.records.runTransaction(async transaction => {
      const contacts = await getContacts(transaction, [
        ...linkCountsById.keys(),
      ]);
      // Removing a method or changing a membership leaves `updatedAt` as it was.
      const uneditedContacts = contacts.filter(
        ({ id, updatedAt, methods, groupIds }) =>
          updatedAt <= lastUpdatedAt &&
          methods.length + groupIds.length === linkCountsById.get(id),
      );
      await transaction.write(uneditedContacts.flatMap(createRemovalWrites));
      result.removedCount += uneditedContacts.length;
      result.editedCount += contacts.length - uneditedContacts.length;
    });
  }
  await services.records.runTransaction(transaction =>
    removeUnusedSchema(
      transaction,
      listId,
      receipt,
      services.adapters.clock.now(),
    ),
  );
  return result;
}
