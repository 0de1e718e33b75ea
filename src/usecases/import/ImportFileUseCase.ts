import type { TaskControl } from '../../domain/progress';
import type { ColumnMapping } from '../../formats/csv/ColumnMapping';
import { createRowReader } from '../../formats/csv/createRowReader';
import { CsvReader } from '../../formats/csv/CsvReader';
import { readCard } from '../../formats/vcard/readCard';
import { Card, VcardParser } from '../../formats/vcard/VcardParser';
import type { Services } from '../../services/Services';
import type { ImportSummary } from './ImportSummary';
import { parseFile } from './parseFile';
import type { CsvPreview, VcardPreview } from './PreviewFileUseCase';
import { ImportOptions, ImportSource, runImport } from './runImport';

function describeSource({
  file,
  recordCount,
  hasUndecodableText,
}: VcardPreview | CsvPreview) {
  return {
    name: file.name.replace(/\.\w+$/, ''),
    recordCount,
    hasUndecodableText,
  };
}

export function importVcard(
  services: Services,
  preview: VcardPreview,
  options: ImportOptions = {},
  control: TaskControl = {},
): Promise<ImportSummary> {
  const source: ImportSource = {
    ...describeSource(preview),
    fields: preview.fields,
    hasBirthdays: preview.hasBirthdays,
    readRecords(onRecords) {
      let cardCount = 0;
      const readNextCard = (card: Card) => {
        cardCount += 1;
        return { record: readCard(card), location: `Card ${cardCount}` };
      };
      return parseFile(
        services.adapters.files,
        preview.file.path,
        new VcardParser(preview.encoding),
        cards => onRecords(cards.map(readNextCard)),
      );
    },
  };
  return runImport(services, source, options, control);
}

/** `mappings` has one element for each of `preview.columns`. */
export function importCsv(
  services: Services,
  preview: CsvPreview,
  mappings: ColumnMapping[],
  options: ImportOptions = {},
  control: TaskControl = {},
): Promise<ImportSummary> {
  const { file, encoding, layout, columns } = preview;
  const readRow = createRowReader(columns, mappings);
  const source: ImportSource = {
    ...describeSource(preview),
    fields: mappings.flatMap(mapping =>
      mapping.target === 'field' ? mapping.field : [],
    ),
    hasBirthdays: mappings.some(
      ({ target }, index) =>
        (target === 'birthday' || target === 'birthYear') &&
        columns[index].samples.length > 0,
    ),
    lacksCompany: !mappings.some(
      ({ target }, index) =>
        target === 'company' && columns[index].samples.length > 0,
    ),
    readRecords: onRecords =>
      parseFile(
        services.adapters.files,
        file.path,
        new CsvReader(encoding, layout),
        rows =>
          onRecords(
            rows.map(({ cells, rowNumber }) => ({
              record: readRow(cells),
              location: `Row ${rowNumber}`,
            })),
          ),
      ),
  };
  return runImport(services, source, options, control);
}
