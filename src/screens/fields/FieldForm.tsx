import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { TaskDialog } from '../../components/TaskDialog';
import { Button, Row, Screen, Section, TextField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { CustomField, FieldType } from '../../domain/customField';
import {
  createFieldDraft,
  hasChoices,
  normalizeFieldDraft,
  validateFieldDraft,
} from '../../domain/fieldDraft';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useTask } from '../../hooks/useTask';
import { suggestChoices } from '../../usecases/fields/UpdateFieldUseCase';
import { addChoiceKey, ChoicesSection } from './ChoicesSection';
import { FieldTypeGrid } from './FieldTypeGrid';
import { useFieldActions } from './useFieldActions';

interface FieldFormProps {
  listId: string;
  /** The field as it was when the form opened; undefined for a new one. */
  field?: CustomField;
  otherFields: CustomField[];
  onCancel(): void;
}

export function FieldForm({
  listId,
  field,
  otherFields,
  onCancel,
}: FieldFormProps) {
  const { database, adapters } = useServices();
  const task = useTask();
  const actions = useFieldActions(listId, task);
  const initialDraft = createFieldDraft(field);
  const [name, setName] = useState(initialDraft.name);
  const [type, setType] = useState(initialDraft.type);
  const [choices, setChoices] = useState(() =>
    initialDraft.choices.map(addChoiceKey),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = { name, type, choices };
  const errors = validateFieldDraft(draft, otherFields);
  const isChanged = !isEqual(normalizeFieldDraft(draft), initialDraft);
  const closeForm = useDiscardConfirmation(isChanged);

  async function changeType(newType: FieldType) {
    setType(newType);
    if (hasChoices(newType) && choices.length === 0) {
      const names = field
        ? await suggestChoices(database, field, adapters.locale)
        : [];
      setChoices(
        (names.length > 0 ? names : ['']).map(choice =>
          addChoiceKey({ name: choice, previousName: choice || null }),
        ),
      );
    }
  }

  async function saveField() {
    setIsSubmitted(true);
    if (errors.name || errors.choices) {
      return;
    }
    if (
      !isChanged ||
      (await (field ? actions.update(field, draft) : actions.create(draft)))
    ) {
      closeForm();
    }
  }

  async function deleteField() {
    if (field && (await actions.delete(field))) {
      closeForm();
    }
  }

  return (
    <Screen
      title={field ? 'Edit field' : 'New field'}
      dialogSize="medium"
      onCancel={onCancel}
      actions={
        <Button
          size="small"
          label="Save"
          isLoading={task.progress !== null}
          onPress={saveField}
        />
      }
    >
      <Section>
        <TextField
          label="Field name"
          value={name}
          autoFocus={!field}
          error={isSubmitted ? errors.name : null}
          onChangeText={setName}
        />
      </Section>
      <Section
        title="Type"
        isPlain
        footer={
          field && type !== field.type
            ? 'Values are converted. You’ll be asked first if any can’t be.'
            : undefined
        }
      >
        <FieldTypeGrid value={type} onChange={changeType} />
      </Section>
      {hasChoices(type) && (
        <ChoicesSection
          choices={choices}
          error={isSubmitted ? errors.choices : undefined}
          onChange={setChoices}
        />
      )}
      {field && (
        <Section>
          <Row
            icon="trash-can-outline"
            title="Delete field"
            isDestructive
            onPress={deleteField}
          />
        </Section>
      )}
      <TaskDialog task={task} title="Updating contacts" />
    </Screen>
  );
}
