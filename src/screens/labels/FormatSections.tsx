import { Row, Section, SelectRow, type Option } from '../../components/ui';
import type { CustomField } from '../../domain/customField';
import {
  LabelFormat,
  NAME_FORMATS,
  NameFormat,
} from '../../formats/labels/labelSettings';

const NAME_OPTIONS: Record<NameFormat, { label: string; detail: string }> = {
  firstLast: { label: 'First Last', detail: 'Priya Anand' },
  lastFirst: { label: 'Last, First', detail: 'Anand, Priya' },
  withCompany: { label: 'With company', detail: 'Name, company' },
  withTitle: { label: 'With title', detail: 'Name, title, company' },
  companyOnly: { label: 'Company only', detail: 'Or the name without one' },
};

const COUNTRY_OPTIONS: Option<LabelFormat['countryMode']>[] = [
  { value: 'abroad', label: 'Only when abroad' },
  { value: 'always', label: 'Always' },
  { value: 'never', label: 'Never' },
];

function findNameField(fields: CustomField[], format: LabelFormat) {
  return fields.find(field => field.id === format.nameFieldId);
}

export function describeNameFormat(
  fields: CustomField[],
  format: LabelFormat,
): string {
  return (
    findNameField(fields, format)?.name ?? NAME_OPTIONS[format.nameFormat].label
  );
}

interface FormatSectionsProps {
  fields: CustomField[];
  format: LabelFormat;
  onChange(changes: Partial<LabelFormat>): void;
}

/** The name and address options. */
export function FormatSections({
  fields,
  format,
  onChange,
}: FormatSectionsProps) {
  const nameField = findNameField(fields, format);
  const nameOptions: Option<string>[] = [
    ...NAME_FORMATS.map(value => ({ value, ...NAME_OPTIONS[value] })),
    ...fields
      .filter(({ type }) => ['text', 'multiline', 'single'].includes(type))
      .map(({ id, name }) => ({
        value: id,
        label: name,
        detail: 'Custom field',
      })),
  ];
  const selectName = (value: string) => {
    const nameFormat = NAME_FORMATS.find(candidate => candidate === value);
    onChange({
      nameFormat: nameFormat ?? 'firstLast',
      nameFieldId: nameFormat ? null : value,
    });
  };
  return (
    <Section
      footer={
        nameField && `Where “${nameField.name}” is empty, the name prints.`
      }
    >
      <SelectRow
        title="Name"
        options={nameOptions}
        value={nameField?.id ?? format.nameFormat}
        onChange={selectName}
      />
      <SelectRow
        title="Country"
        options={COUNTRY_OPTIONS}
        value={format.countryMode}
        onChange={countryMode => onChange({ countryMode })}
      />
      <Row
        title="Capitals"
        control="switch"
        isChecked={format.usesCapitals}
        onPress={() => onChange({ usesCapitals: !format.usesCapitals })}
      />
      <Row
        title="One label per household"
        subtitle="“Priya and Raj Anand”"
        control="switch"
        isChecked={format.mergesHouseholds}
        onPress={() => onChange({ mergesHouseholds: !format.mergesHouseholds })}
      />
    </Section>
  );
}
