import sortBy from 'lodash/sortBy';
import type { SqlExecutor } from '../database/Database';
import {
  flattenRecord,
  getAllRecords,
  getListRecords,
  getPayload,
} from '../database/recordQueries';
import type { CustomField } from '../domain/customField';
import { listFields } from '../domain/field';
import type { ContactList, Group, ListSchema } from '../domain/list';
import { compareByName } from '../domain/names';
import { countContacts } from './ContactRepository';

export interface ListSummary extends ContactList {
  contactCount: number;
}

/** Returns all lists, deleted ones included, oldest first. */
export async function getListSummaries(
  sql: SqlExecutor,
): Promise<ListSummary[]> {
  const lists = (await getAllRecords(sql, 'contact_list')).map(flattenRecord);
  const summaries: ListSummary[] = [];
  for (const list of sortBy(lists, ['createdAt', 'id'])) {
    summaries.push({
      ...list,
      contactCount: await countContacts(sql, list.id),
    });
  }
  return summaries;
}

export async function getCustomFields(
  sql: SqlExecutor,
  listId: string,
): Promise<CustomField[]> {
  const records = await getListRecords(sql, 'custom_field', listId);
  return sortBy(records.map(flattenRecord), ['order', 'id']);
}

export async function getGroups(
  sql: SqlExecutor,
  listId: string,
): Promise<Group[]> {
  return (await getListRecords(sql, 'group', listId))
    .map(flattenRecord)
    .sort(compareByName);
}

/** Returns null when the list does not exist or is deleted. */
export async function getListSchema(
  sql: SqlExecutor,
  listId: string,
): Promise<ListSchema | null> {
  const list = await getPayload(sql, 'contact_list', listId);
  if (list === null || list.deletedAt !== null) {
    return null;
  }
  const customFields = await getCustomFields(sql, listId);
  const savedSearches = await getListRecords(sql, 'saved_search', listId);
  return {
    list: { ...list, id: listId },
    customFields,
    fields: listFields(customFields),
    groups: await getGroups(sql, listId),
    savedSearches: savedSearches.map(flattenRecord).sort(compareByName),
  };
}
