import type { SqlExecutor } from '../../database/Database';
import type { ListSchema } from '../../domain/list';
import { foldText } from '../../domain/text';
import type { ViewState } from '../../domain/view';
import type { SqlValue } from '../../platform/SqlDriver';

/** Returns the ids of the contacts in the current view, in its order. */
export async function getViewContactIds(
  sql: SqlExecutor,
  schema: ListSchema,
  view: ViewState,
): Promise<string[]> {
  const filters = ['k.list_id = ?', 'k.deleted_at IS NULL'];
  const parameters: SqlValue[] = [schema.list.id];
  if (view.groupId !== null) {
    filters.push(
      'k.contact_id IN (SELECT contact_id FROM records WHERE group_id = ?)',
    );
    parameters.push(view.groupId);
  }
  if (view.markedOnly) {
    filters.push(
      "k.contact_id IN (SELECT id FROM records WHERE list_id = ? AND type = 'contact_mark')",
    );
    parameters.push(schema.list.id);
  }
  for (const word of foldText(view.quickText).split(/\s+/).filter(Boolean)) {
    filters.push('(instr(t.fields, ?) OR instr(t.notes, ?))');
    parameters.push(word, word);
  }
  const rows = await sql.query<{ id: string }>(
    `SELECT k.contact_id AS id FROM contact_keys k JOIN contact_text t USING (row_id)
     WHERE ${filters.join(
       ' AND ',
     )} ORDER BY k.sort_name, k.family_name, k.given_name, k.contact_id`,
    parameters,
  );
  return rows.map(row => row.id);
}
