import { Section, SegmentedControl } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { CustomField } from '../../domain/customField';
import { hasChoices } from '../../domain/fieldDraft';
import { formatCount, formatDate } from '../../domain/locale';
import {
  createValueConventions,
  parseCustomValue,
  ValueConventions,
} from '../../domain/parseCustomValue';
import { DateOrder, parseDate } from '../../domain/parseDate';
import { joinParts } from '../../domain/text';
import type { ColumnMapping } from '../../formats/csv/ColumnMapping';
import type { CsvColumn } from '../../formats/csv/CsvColumn';
import { BIRTHDAY_FIELD } from '../../formats/records/addValues';
import type { FieldDefinition } from '../../formats/records/ImportRecord';
import { ColumnRow } from './ColumnRow';
import type { ImportSettings } from './ImportStep';

const DATE_ORDER_OPTIONS: {
  value: DateOrder;
  label: string;
  detail: string;
}[] = [
  { value: 'mdy', label: 'Month first', detail: '12/31/1990' },
  { value: 'dmy', label: 'Day first', detail: '31/12/1990' },
  { value: 'ymd', label: 'Year first', detail: '90/12/31' },
];

const TYPE_HINT =
  'Make a field Yes/no, Number or Date to search and sort by its value.';

interface MappingSectionsProps {
  columns: CsvColumn[];
  fields: CustomField[];
  settings: ImportSettings;
  onChange(changes: Partial<ImportSettings>): void;
}

/** Returns the field to whose type the user's locale converts the column, if any. */
function getConvertedField(mapping: ColumnMapping): FieldDefinition | null {
  if (mapping.target === 'birthday') {
    return BIRTHDAY_FIELD;
  }
  return mapping.target === 'field' && !mapping.isCanonical
    ? mapping.field
    : null;
}

function findUnconvertedSample(
  column: CsvColumn,
  mapping: ColumnMapping,
  conventions: ValueConventions,
): string | undefined {
  const field = getConvertedField(mapping);
  // A new choice field takes its choices from the cells.
  if (
    field === null ||
    (hasChoices(field.type) && field.choices.length === 0)
  ) {
    return undefined;
  }
  return column.samples.find(
    sample => parseCustomValue(field, sample, conventions) === null,
  );
}

/** The columns of a CSV file with their targets, and the order of its dates. */
export function MappingSections({
  columns,
  fields,
  settings,
  onChange,
}: MappingSectionsProps) {
  const { locale, clock } = useServices().adapters;
  const { mappings, dateOrder } = settings;
  const conventions = {
    ...createValueConventions(locale, clock.now()),
    dateOrder,
  };
  const filledColumns = columns
    .map((column, index) => ({ column, index, mapping: mappings[index] }))
    .filter(({ column }) => column.samples.length > 0);
  const emptyCount = columns.length - filledColumns.length;
  const dateSamples = filledColumns
    .filter(({ mapping }) =>
      getConvertedField(mapping)?.type.startsWith('date'),
    )
    .flatMap(({ column }) => column.samples);
  const example = dateSamples.find(sample =>
    /^\d\d?\W+\d\d?\W+\d{4}/.test(sample),
  );
  const exampleDate = example && parseDate(example, conventions);

  const hasTextField = filledColumns.some(
    ({ mapping }) => getConvertedField(mapping)?.type === 'text',
  );
  const emptyText = formatCount(
    emptyCount,
    locale,
    'empty column is',
    'empty columns are',
  );
  const footer = joinParts(
    [
      hasTextField ? TYPE_HINT : '',
      emptyCount > 0 ? `${emptyText} not shown.` : '',
    ],
    ' ',
  );

  function changeMapping(changedIndex: number, changedMapping: ColumnMapping) {
    onChange({
      mappings: mappings.map((mapping, index) =>
        index === changedIndex ? changedMapping : mapping,
      ),
    });
  }

  return (
    <>
      <Section title="Columns" footer={footer || undefined}>
        {filledColumns.map(({ column, index, mapping }) => (
          <ColumnRow
            key={index}
            column={column}
            mapping={mapping}
            fields={fields}
            unconvertedSample={findUnconvertedSample(
              column,
              mapping,
              conventions,
            )}
            onChange={changedMapping => changeMapping(index, changedMapping)}
          />
        ))}
      </Section>
      {dateSamples.length > 0 && (
        <Section
          isPlain
          title="Dates in this file"
          footer={
            exampleDate
              ? `“${example}” is read as ${formatDate(exampleDate, locale)}.`
              : undefined
          }
        >
          <SegmentedControl
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={value => onChange({ dateOrder: value })}
          />
        </Section>
      )}
    </>
  );
}
