import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CustomValueInput } from '../../components/fields/CustomValueInput';
import {
  Button,
  EmptyState,
  Section,
  SelectRow,
  Sheet,
} from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { validateCustomValue } from '../../domain/contactValidation';
import type { CustomField, CustomValue } from '../../domain/customField';
import type { ListSchema } from '../../domain/list';
import { isBlank } from '../../domain/text';

interface SetFieldSheetProps {
  visible: boolean;
  schema: ListSchema;
  /** For example "214 contacts". */
  countText: string;
  onClose(): void;
  /** `value` is null to clear the field. */
  onSubmit(field: CustomField, value: CustomValue | null): void;
}

export function SetFieldSheet({
  visible,
  schema,
  countText,
  onClose,
  onSubmit,
}: SetFieldSheetProps) {
  const locale = useLocale();
  const navigation = useNavigation();
  const [fieldId, setFieldId] = useState<string>();
  const [enteredValue, setEnteredValue] = useState<CustomValue | null>(null);
  const [error, setError] = useState<string | null>(null);
  const { customFields, list } = schema;
  const field: CustomField | undefined =
    customFields.find(({ id }) => id === fieldId) ?? customFields[0];
  const value =
    typeof enteredValue === 'string' && isBlank(enteredValue)
      ? null
      : enteredValue;

  function changeValue(newValue: CustomValue | null) {
    setEnteredValue(newValue);
    setError(null);
  }

  function submitValue(selectedField: CustomField) {
    const message = validateCustomValue(selectedField, value, locale);
    setError(message);
    if (message === null) {
      onSubmit(selectedField, value);
    }
  }

  function openFieldEditor() {
    onClose();
    navigation.navigate('FieldEditor', { listId: list.id });
  }

  return (
    <Sheet
      title="Set field"
      doneLabel="Cancel"
      visible={visible}
      onClose={onClose}
      onDismissed={() => changeValue(null)}
      footer={
        field && (
          <Button
            size="large"
            variant={value === null ? 'tinted' : 'primary'}
            label={`${value === null ? 'Clear' : 'Set'} for ${countText}`}
            onPress={() => submitValue(field)}
          />
        )
      }
    >
      {field ? (
        <Section
          footer={`This replaces “${field.name}” for the ${countText} showing. You can undo it.`}
        >
          <SelectRow
            title="Field"
            variant="field"
            options={customFields.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={field.id}
            onChange={id => {
              setFieldId(id);
              changeValue(null);
            }}
          />
          <CustomValueInput
            key={field.id}
            field={field}
            value={enteredValue}
            error={error}
            onChange={changeValue}
          />
        </Section>
      ) : (
        <EmptyState
          icon="form-textbox"
          title="No custom fields yet"
          message="Add a field, then set it for everyone showing."
          action={{ label: 'New custom field', onPress: openFieldEditor }}
        />
      )}
    </Sheet>
  );
}
