import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Screen, useDialogs } from '../../components/ui';
import type { ListSchema } from '../../domain/list';
import { METHOD_KINDS } from '../../domain/method';
import { DISCARD_QUESTION } from '../../hooks/useDiscardConfirmation';
import type { OpenedEdit } from '../../usecases/contacts/DraftUseCases';
import { CustomFieldsSection } from './CustomFieldsSection';
import { ErrorAnchor, FirstErrorContext } from './ErrorAnchor';
import { GroupsSection } from './GroupsSection';
import { MethodSection } from './MethodSection';
import { NameSection } from './NameSection';
import { NotesField } from './notes/NotesField';
import { useNotesEditor } from './notes/useNotesEditor';
import { useDraft } from './useDraft';
import { useEditorExit } from './useEditorExit';
import { usePhotoPicker } from './usePhotoPicker';

interface ContactFormProps {
  title: string;
  schema: ListSchema;
  openedEdit: OpenedEdit;
  /** Opens the editor again, after the restored draft has been discarded. */
  onRestart: () => void;
}

export function ContactForm({
  title,
  schema,
  openedEdit,
  onRestart,
}: ContactFormProps) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const controller = useDraft(openedEdit.edit);
  const { edit, changeDraft } = controller;
  const { draft } = edit;
  const notesEditor = useNotesEditor(draft.notesRich, notesRich =>
    changeDraft(() => ({ notesRich })),
  );
  const photoPicker = usePhotoPicker(photoRef =>
    changeDraft(() => ({ photoRef })),
  );
  const { save, isSaving, saveError, errors, firstError } = useEditorExit(
    controller,
    schema.customFields,
    () => Promise.all([notesEditor.flushChanges(), photoPicker.waitForPhoto()]),
  );
  const wasRefused = firstError !== null;

  async function startOver() {
    if (await confirm(DISCARD_QUESTION)) {
      controller.closeDraft();
      onRestart();
    }
  }

  return (
    <Screen
      title={title}
      dialogSize="medium"
      onCancel={navigation.goBack}
      actions={
        <Button size="small" label="Save" isLoading={isSaving} onPress={save} />
      }
      toolbar={
        saveError && (
          <Banner tone="danger" title="Couldn’t save" message={saveError} />
        )
      }
    >
      {openedEdit.isRestored && (
        <Banner
          icon="history"
          title="Draft restored"
          action={{ label: 'Start over', onPress: startOver }}
        />
      )}
      <FirstErrorContext value={firstError}>
        <NameSection
          edit={edit}
          changeDraft={changeDraft}
          photoPicker={photoPicker}
          error={wasRefused ? errors.name : undefined}
          shouldAutoFocus={!edit.original && !openedEdit.isRestored}
        />
        {METHOD_KINDS.map(kind => (
          <MethodSection
            key={kind}
            kind={kind}
            methods={draft.methods}
            changeDraft={changeDraft}
            errors={errors}
            wasRefused={wasRefused}
          />
        ))}
        <CustomFieldsSection
          fields={schema.customFields}
          edit={edit}
          changeDraft={changeDraft}
          errors={wasRefused ? errors : {}}
        />
        <GroupsSection
          schema={schema}
          groupIds={draft.groupIds}
          changeDraft={changeDraft}
        />
        <ErrorAnchor errorKey="notes">
          <NotesField editor={notesEditor} error={errors.notes} />
        </ErrorAnchor>
      </FirstErrorContext>
    </Screen>
  );
}
