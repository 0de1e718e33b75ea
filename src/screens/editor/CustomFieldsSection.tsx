import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { memo } from 'react';
import { CustomValueInput } from '../../components/fields/CustomValueInput';
import { Section } from '../../components/ui';
import { ContactEdit, getDraftCustomValue } from '../../domain/contactEdit';
import type { ContactErrors } from '../../domain/contactValidation';
import type { CustomField, CustomValue } from '../../domain/customField';
import { ErrorAnchor } from './ErrorAnchor';
import type { ChangeDraft } from './useDraft';

interface CustomFieldsSectionProps {
  fields: CustomField[];
  edit: ContactEdit;
  changeDraft: ChangeDraft;
  errors: ContactErrors;
}

export function CustomFieldsSection({
  fields,
  edit,
  changeDraft,
  errors,
}: CustomFieldsSectionProps) {
  if (fields.length === 0) {
    return null;
  }
  return (
    <Section title="Custom fields">
      {fields.map(field => (
        <MemoizedFieldRow
          key={field.id}
          field={field}
          value={getDraftCustomValue(edit, field)}
          error={errors[field.id]}
          changeDraft={changeDraft}
        />
      ))}
    </Section>
  );
}

interface FieldRowProps {
  field: CustomField;
  value: CustomValue | null;
  error: string | undefined;
  changeDraft: ChangeDraft;
}

function FieldRow({ changeDraft, ...inputProps }: FieldRowProps) {
  const { id } = inputProps.field;
  return (
    <ErrorAnchor errorKey={id}>
      <CustomValueInput
        {...inputProps}
        onChange={value =>
          changeDraft(({ custom }) => ({
            custom:
              value === null ? omit(custom, [id]) : { ...custom, [id]: value },
          }))
        }
      />
    </ErrorAnchor>
  );
}

// A keystroke renders one of up to 200 rows.
const MemoizedFieldRow = memo(FieldRow, isEqual);
