import { Row, Section } from '../../components/ui';
import type { Field } from '../../domain/field';

export type CsvColumns = 'all' | 'visible';

interface CsvColumnsSectionProps {
  value: CsvColumns;
  visibleFields: Field[];
  onChange(value: CsvColumns): void;
}

export function CsvColumnsSection({
  value,
  visibleFields,
  onChange,
}: CsvColumnsSectionProps) {
  return (
    <Section
      title="Columns"
      footer={
        value === 'all'
          ? 'A CSV file can’t hold photos.'
          : 'Only the preferred phone, e-mail, website and address of each contact.'
      }
    >
      <Row
        control="radio"
        title="All fields"
        subtitle="Every phone, e-mail, address and custom field"
        isChecked={value === 'all'}
        onPress={() => onChange('all')}
      />
      <Row
        control="radio"
        title="Visible columns"
        subtitle={visibleFields.map(field => field.label).join(', ')}
        isChecked={value === 'visible'}
        onPress={() => onChange('visible')}
      />
    </Section>
  );
}
