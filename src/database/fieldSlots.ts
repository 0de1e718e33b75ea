// A custom field keeps its key in a `slot_N` column of `contact_keys`, which is several times faster to
// read than JSON. A field that was created while its list had no free slot keeps it in the `custom` JSONB.
import range from 'lodash/range';
import { getParentKeys, RecordChange } from '../domain/record';
import type { SqlExecutor } from './Database';

export const SLOT_COLUMNS = range(12).map(slot => `slot_${slot}`);

/** Returns the index in `SLOT_COLUMNS` of each field of the list that has a slot, by field id. */
export async function getFieldSlots(
  sql: SqlExecutor,
  listId: string,
): Promise<Map<string, number>> {
  const rows = await sql.query<{ fieldId: string; slot: number }>(
    'SELECT field_id AS fieldId, slot FROM field_slots WHERE list_id = ?',
    [listId],
  );
  return new Map(rows.map(row => [row.fieldId, row.slot]));
}

/**
 * Frees or assigns the slot of the custom field that `change` deleted or created.
 * The caller must rebuild the search rows of the contacts that hold a value for the field.
 */
export async function updateFieldSlot(
  sql: SqlExecutor,
  { type, id, previousPayload, payload }: RecordChange,
): Promise<void> {
  const { listId } = getParentKeys(type, payload);
  if (listId === undefined) {
    await sql.query('DELETE FROM field_slots WHERE field_id = ?', [id]);
  } else if (previousPayload === null) {
    const usedSlots = new Set((await getFieldSlots(sql, listId)).values());
    const slot = SLOT_COLUMNS.findIndex((_, index) => !usedSlots.has(index));
    if (slot >= 0) {
      await sql.query(
        'INSERT OR IGNORE INTO field_slots (field_id, list_id, slot) VALUES (?, ?, ?)',
        [id, listId, slot],
      );
    }
  }
}
