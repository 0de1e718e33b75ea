import type { SqlExecutor } from '../database/Database';
import { getPayload } from '../database/recordQueries';
import type { ColumnSetting, WidthClass } from '../domain/layout';
import { getLayoutId } from '../domain/recordWrites';

/** Returns the stored column settings, which are empty until the user changes a column. */
export async function getColumnSettings(
  sql: SqlExecutor,
  listId: string,
  widthClass: WidthClass,
): Promise<ColumnSetting[]> {
  const layoutId = getLayoutId(listId, widthClass);
  return (await getPayload(sql, 'list_layout', layoutId))?.columns ?? [];
}
