import type { ColumnSetting, WidthClass } from '../../domain/layout';
import type { RecordChange } from '../../domain/record';
import { createLayoutWrite } from '../../domain/recordWrites';
import type { Services } from '../../services/Services';

/** Replaces the layout of one width class. Empty `settings` restore the defaults. */
export function saveColumnSettings(
  services: Services,
  listId: string,
  widthClass: WidthClass,
  settings: ColumnSetting[],
): Promise<RecordChange[]> {
  return services.records.write([
    createLayoutWrite(listId, widthClass, settings),
  ]);
}
