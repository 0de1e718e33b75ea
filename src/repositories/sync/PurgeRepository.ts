import { queryJsonElements, SqlExecutor } from '../../database/Database';
import type { RecordType } from '../../domain/record';

export interface PurgeKey {
  type: RecordType;
  id: string;
}

export type OwnerType = 'contact_list' | 'contact';

const KEY_JSON = "json_object('type', type, 'id', id)";
const OWNER_COLUMNS = { contact_list: 'list_id', contact: 'contact_id' };

/** The deleted lists and contacts. The join on the lists makes each list a range of an index. */
const DELETED_RECORDS = `(
  SELECT type, id, payload ->> 'deletedAt' AS deleted_at, pending, stored_at FROM records
  WHERE type = 'contact_list' AND live = 1 AND deleted_at IS NOT NULL
  UNION ALL
  SELECT r.type, r.id, k.deleted_at, r.pending, r.stored_at FROM records l
  CROSS JOIN contact_keys k ON k.list_id = l.id AND k.deleted_at IS NOT NULL
  CROSS JOIN records r ON r.type = 'contact' AND r.id = k.contact_id
  WHERE l.type = 'contact_list')`;

/** Returns deleted lists and contacts that the server stored at or before `cutoff`, by its clock. */
export function findExpiredByStoredAt(
  sql: SqlExecutor,
  cutoff: number,
  limit: number,
): Promise<PurgeKey[]> {
  return queryJsonElements(
    sql,
    KEY_JSON,
    `(SELECT * FROM ${DELETED_RECORDS} WHERE pending = 0 AND stored_at <= ? LIMIT ?)`,
    [cutoff, limit],
  );
}

export function findExpiredByDeletedAt(
  sql: SqlExecutor,
  cutoff: number,
  limit: number,
): Promise<PurgeKey[]> {
  return queryJsonElements(
    sql,
    KEY_JSON,
    `(SELECT * FROM ${DELETED_RECORDS} WHERE deleted_at <= ? LIMIT ?)`,
    [cutoff, limit],
  );
}

/** Returns the earliest `storedAt` of a deleted list or contact that is not pending. */
export async function getEarliestDeletionStoredAt(
  sql: SqlExecutor,
): Promise<number | null> {
  const [{ storedAt }] = await sql.query<{ storedAt: number | null }>(
    `SELECT min(stored_at) AS storedAt FROM ${DELETED_RECORDS} WHERE pending = 0`,
  );
  return storedAt;
}

/** Matches the row `owner` when it is a tombstone whose children can be purged. */
function matchTombstone(includesPending: boolean): string {
  return `owner.payload IS NULL ${
    includesPending ? '' : 'AND owner.pending = 0'
  }`;
}

/** Returns the ids of the tombstones of `ownerType` that live records belong to. It scans the type. */
export function findTombstonesWithChildren(
  sql: SqlExecutor,
  ownerType: OwnerType,
  includesPending: boolean,
): Promise<string[]> {
  return queryJsonElements(
    sql,
    'json_quote(owner.id)',
    `records owner WHERE owner.type = ? AND ${matchTombstone(includesPending)}
       AND EXISTS (SELECT 1 FROM records WHERE ${
         OWNER_COLUMNS[ownerType]
       } = owner.id)`,
    [ownerType],
  );
}

/** Returns children of the tombstones among `ownerIds`. A conflict outlives a tombstone that Undo wrote. */
export function findChildrenOfTombstones(
  sql: SqlExecutor,
  ownerType: OwnerType,
  ownerIds: string[],
  includesPending: boolean,
  limit: number,
): Promise<PurgeKey[]> {
  return queryJsonElements(
    sql,
    KEY_JSON,
    `(SELECT child.type, child.id FROM json_each(?) ids
      CROSS JOIN records owner ON owner.type = ? AND owner.id = ids.value
      CROSS JOIN records child ON child.${OWNER_COLUMNS[ownerType]} = owner.id
      WHERE ${matchTombstone(includesPending)}
        AND (owner.purged = 1 OR child.type <> 'conflict') LIMIT ?)`,
    [JSON.stringify(ownerIds), ownerType, limit],
  );
}

/** Returns orphans whose owner only their payload names: dismissed pairs, and conflicts that hold a deletion. */
export function findUnindexedOrphans(
  sql: SqlExecutor,
  includesPending: boolean,
  limit: number,
): Promise<PurgeKey[]> {
  return queryJsonElements(
    sql,
    KEY_JSON,
    `(SELECT child.type, child.id FROM records child CROSS JOIN records owner
        ON owner.type = 'contact' AND owner.id IN (child.payload ->> 'contactIdA', child.payload ->> 'contactIdB')
      WHERE child.type = 'dismissed_duplicate' AND child.live = 1
        AND ${matchTombstone(includesPending)}
      UNION
      SELECT child.type, child.id FROM records child CROSS JOIN records owner
        ON owner.type = child.payload ->> 'recordType' AND owner.id = child.payload ->> 'recordId'
      WHERE child.type = 'conflict' AND child.live = 1 AND child.payload ->> 'payload' IS NULL
        AND owner.purged = 1 AND ${matchTombstone(includesPending)}
      LIMIT ?)`,
    [limit],
  );
}

export function findConflictsOfOwners(
  sql: SqlExecutor,
  ownerType: OwnerType,
  ownerIds: string[],
): Promise<PurgeKey[]> {
  return queryJsonElements(
    sql,
    KEY_JSON,
    `records WHERE type = 'conflict' AND live = 1
       AND (${OWNER_COLUMNS[ownerType]} IN (SELECT value FROM json_each(?1)) OR contact_id IN (
         SELECT contact_id FROM contact_keys WHERE list_id IN (SELECT value FROM json_each(?1))))`,
    [JSON.stringify(ownerIds)],
  );
}
