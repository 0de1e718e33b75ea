import type { SqlExecutor } from '../../database/Database';
import { requireValidName } from '../../domain/names';
import type { RecordChange } from '../../domain/record';
import { createMembershipWrite } from '../../domain/recordWrites';
import { getMemberIds } from '../../repositories/GroupRepository';
import { getGroups } from '../../repositories/ListRepository';
import type { Services } from '../../services/Services';

async function requireUniqueName(
  sql: SqlExecutor,
  listId: string,
  groupId: string,
  name: string,
): Promise<void> {
  const otherGroups = (await getGroups(sql, listId)).filter(
    group => group.id !== groupId,
  );
  requireValidName(
    name,
    otherGroups.map(group => group.name),
  );
}

/** Creates an empty group and returns its id. */
export async function createGroup(
  services: Services,
  listId: string,
  name: string,
): Promise<string> {
  const id = services.createId();
  await services.records.runTransaction(async transaction => {
    await requireUniqueName(transaction, listId, id, name);
    await transaction.write([
      { type: 'group', id, payload: { listId, name: name.trim() } },
    ]);
  });
  return id;
}

export function renameGroup(
  services: Services,
  listId: string,
  groupId: string,
  name: string,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    await requireUniqueName(transaction, listId, groupId, name);
    await transaction.write([
      { type: 'group', id: groupId, patch: { name: name.trim() } },
    ]);
  });
}

/** Deletes the group and its memberships. Its contacts stay. */
export function deleteGroup(
  services: Services,
  groupId: string,
): Promise<RecordChange[]> {
  return services.records.runTransaction(async transaction => {
    const memberIds = await getMemberIds(transaction, groupId);
    await transaction.write([
      { type: 'group', id: groupId, payload: null },
      ...memberIds.map(contactId =>
        createMembershipWrite(groupId, contactId, false),
      ),
    ]);
  });
}
