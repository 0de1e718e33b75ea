import sortBy from 'lodash/sortBy';
import { queryJsonElements, SqlExecutor } from '../database/Database';
import type { Conflict } from '../domain/conflicts/conflict';

const WINNER_JOIN = `LEFT JOIN records winner
  ON winner.type = loser.payload ->> 'recordType' AND winner.id = loser.payload ->> 'recordId'`;
// A deletion that lost names no owner, so the winner supplies it.
const CONTACT_ID = 'coalesce(loser.contact_id, winner.contact_id)';
const OWNER_JOINS = `${WINNER_JOIN} LEFT JOIN contact_keys contact ON contact.contact_id = ${CONTACT_ID}`;
const LIST_ID = 'coalesce(contact.list_id, loser.list_id, winner.list_id)';

const CONFLICT_JSON = `json_object('id', loser.id,
  'recordType', loser.payload ->> 'recordType', 'recordId', loser.payload ->> 'recordId',
  'listId', ${LIST_ID}, 'contactId', ${CONTACT_ID}, 'overwritten', json(loser.payload),
  'current', json(iif(winner.id IS NULL, NULL, json_object(
    'payload', json(winner.payload), 'updatedAt', winner.updated_at, 'deviceId', winner.device_id))))`;

/**
 * Returns the ids of all conflicts, or of those of `contactId` and its methods. The conflicts of one owner
 * are adjacent, newest first: lists, then contacts by name.
 */
export async function getConflictIds(
  sql: SqlExecutor,
  contactId?: string,
): Promise<string[]> {
  // The first test of `contactId` skips other contacts' conflicts before the joins.
  const rows = await sql.query<{ id: string }>(
    `SELECT loser.id FROM records loser ${OWNER_JOINS}
     WHERE loser.type = 'conflict' AND loser.live = 1
       AND (?1 IS NULL OR coalesce(loser.contact_id, ?1) = ?1) AND (?1 IS NULL OR ${CONTACT_ID} = ?1)
     ORDER BY contact.sort_name, contact.tie_key, coalesce(${CONTACT_ID}, ${LIST_ID}),
       loser.payload ->> 'updatedAt' DESC, loser.id`,
    [contactId ?? null],
  );
  return rows.map(row => row.id);
}

/** Returns the conflicts that exist among `ids`, in that order. */
export async function getConflicts(
  sql: SqlExecutor,
  ids: string[],
): Promise<Conflict[]> {
  const conflicts = await queryJsonElements<Conflict>(
    sql,
    CONFLICT_JSON,
    `json_each(?) ids CROSS JOIN records loser ON loser.type = 'conflict' AND loser.id = ids.value
     ${OWNER_JOINS} WHERE loser.live = 1`,
    [JSON.stringify(ids)],
  );
  const indexesById = new Map(ids.map((id, index) => [id, index]));
  return sortBy(conflicts, conflict => indexesById.get(conflict.id));
}
