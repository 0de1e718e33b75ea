import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { SqlExecutor } from '../database/Database';
import { flattenRecord, getRecords } from '../database/recordQueries';
import type { ContactPayload } from '../domain/contact';
import type { ContactList } from '../domain/list';

/** The list and the contact that a record belongs to, also in Recently deleted. */
export interface RecordOwner {
  list?: ContactList;
  contact?: ContactPayload & { id: string };
}

interface OwnerIds {
  listId: string | null;
  contactId: string | null;
}

async function getRecordsById<Type extends 'contact' | 'contact_list'>(
  sql: SqlExecutor,
  type: Type,
  ids: (string | null)[],
) {
  const records = await getRecords(sql, type, uniq(compact(ids)));
  return new Map(records.map(record => [record.id, flattenRecord(record)]));
}

export async function addOwners<Item extends OwnerIds>(
  sql: SqlExecutor,
  items: Item[],
): Promise<(Item & { owner: RecordOwner })[]> {
  const listIds = items.map(item => item.listId);
  const contactIds = items.map(item => item.contactId);
  const lists = await getRecordsById(sql, 'contact_list', listIds);
  const contacts = await getRecordsById(sql, 'contact', contactIds);
  return items.map(item => ({
    ...item,
    owner: {
      list: lists.get(item.listId ?? ''),
      contact: contacts.get(item.contactId ?? ''),
    },
  }));
}
