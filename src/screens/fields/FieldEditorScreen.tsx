import { useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/ui';
import type { CustomField } from '../../domain/customField';
import { useListSchema } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { FieldForm } from './FieldForm';

export function FieldEditorScreen({
  navigation,
  route,
}: ScreenProps<'FieldEditor'>) {
  const { listId, fieldId } = route.params;
  const schemaQuery = useListSchema(listId);
  // The form keeps the fields that it opened with; the use case validates against the current ones.
  const [fields, setFields] = useState<CustomField[]>();
  if (!fields && schemaQuery.data) {
    setFields(schemaQuery.data.customFields);
  }

  if (!fields) {
    return (
      <Screen
        title={fieldId ? 'Edit field' : 'New field'}
        dialogSize="medium"
        onCancel={navigation.goBack}
      >
        <QueryContent query={schemaQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <FieldForm
      listId={listId}
      field={fields.find(field => field.id === fieldId)}
      otherFields={fields.filter(field => field.id !== fieldId)}
      onCancel={navigation.goBack}
    />
  );
}
