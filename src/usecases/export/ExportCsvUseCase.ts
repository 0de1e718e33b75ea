import type { Field } from '../../domain/field';
import type { TaskControl } from '../../domain/progress';
import { BYTE_ORDER_MARK, formatCsvRow } from '../../formats/csv/CsvWriter';
import {
  createFullTable,
  createVisibleTable,
} from '../../formats/csv/exportTables';
import { getMaxMethodCounts } from '../../repositories/ExportRepository';
import type { Services } from '../../services/Services';
import { createDatedName, createExportFile, ExportResult } from './exportFiles';
import type { ExportSource } from './ExportVcardUseCase';
import { readContactPages } from './readContactPages';

/** Writes one column for each of `visibleFields` or, when it is null, every method and custom field. */
export async function exportCsv(
  services: Services,
  { schema, contactIds }: ExportSource,
  visibleFields: Field[] | null,
  control: TaskControl = {},
): Promise<ExportResult> {
  const table = visibleFields
    ? createVisibleTable(schema, visibleFields)
    : createFullTable(
        schema,
        await getMaxMethodCounts(services.database, contactIds),
      );
  const baseName = createDatedName(services, schema.list.name);
  return createExportFile(services, 'csv', baseName, async writer => {
    let contactCount = 0;
    await writer.writeText(BYTE_ORDER_MARK + formatCsvRow(table.headers));
    await readContactPages(services, contactIds, control, contacts => {
      contactCount += contacts.length;
      return writer.writeText(
        contacts.map(contact => formatCsvRow(table.getCells(contact))).join(''),
      );
    });
    return { contactCount, missingPhotoCount: 0 };
  });
}
