// The raw records of a list, for copying it whole.
import type { SqlExecutor } from '../database/Database';
import {
  getContactRecords,
  getListRecords,
  getRecords,
  LiveRecord,
} from '../database/recordQueries';
import type { ListChildRecord, ListChildType } from '../domain/RecordRemapper';

const DEFINITION_TYPES = [
  'custom_field',
  'group',
  'saved_search',
  'list_layout',
  'dismissed_duplicate',
] as const;
const CONTACT_CHILD_TYPES = [
  'contact_method',
  'contact_mark',
  'group_membership',
] as const;

function addType<Type extends ListChildType>(
  type: Type,
  records: LiveRecord<Type>[],
): ListChildRecord[] {
  return records.map(
    ({ id, payload }) => ({ type, id, payload } as ListChildRecord),
  );
}

/** Returns the records of the list that belong to no contact. */
export async function getDefinitionRecords(
  sql: SqlExecutor,
  listId: string,
): Promise<ListChildRecord[]> {
  let records: ListChildRecord[] = [];
  for (const type of DEFINITION_TYPES) {
    records = records.concat(
      addType(type, await getListRecords(sql, type, listId)),
    );
  }
  return records;
}

/** Returns the contacts with their methods, marks and memberships. */
export async function getContactsWithChildRecords(
  sql: SqlExecutor,
  contactIds: string[],
): Promise<ListChildRecord[]> {
  let records = addType(
    'contact',
    await getRecords(sql, 'contact', contactIds),
  );
  for (const type of CONTACT_CHILD_TYPES) {
    records = records.concat(
      addType(type, await getContactRecords(sql, type, contactIds)),
    );
  }
  return records;
}
