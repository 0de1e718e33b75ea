import { NavigationAction, StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { hasChanges } from '../../domain/contactEdit';
import type { CustomField } from '../../domain/customField';
import { describeError } from '../../domain/errors';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useWidthClass } from '../../hooks/useWidthClass';
import {
  getContactErrors,
  saveContact,
} from '../../usecases/contacts/SaveContactUseCase';
import type { DraftController } from './useDraft';

/**
 * Owns both ways out of the editor: Save, and discarding after a confirmation.
 * `waitForInput` settles input that has not reached the draft yet.
 */
export function useEditorExit(
  controller: DraftController,
  customFields: CustomField[],
  waitForInput: () => Promise<unknown>,
) {
  const services = useServices();
  const { locale } = services.adapters;
  const closeEditor = useDiscardConfirmation(
    hasChanges(controller.edit),
    controller.closeDraft,
  );
  const isPhone = useWidthClass() === 'phone';
  const [isSaving, setIsSaving] = useState(false);
  // A second press can arrive before the render that shows the first.
  const isSavingRef = useRef(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [firstError, setFirstError] = useState<{ key: string } | null>(null);

  function createShowCardAction(
    listId: string,
    contactId: string,
  ): NavigationAction {
    return isPhone
      ? StackActions.replace('ContactCard', { listId, contactId })
      : StackActions.popTo('Table', { listId, contactId });
  }

  async function saveValidEdit(): Promise<void> {
    await waitForInput();
    const edit = controller.getEdit();
    const [key] = Object.keys(getContactErrors(edit, customFields, locale));
    if (key !== undefined) {
      setFirstError({ key });
      return;
    }
    const contactId = await saveContact(services, edit);
    controller.closeDraft();
    closeEditor(
      edit.original ? undefined : createShowCardAction(edit.listId, contactId),
    );
  }

  async function save(): Promise<void> {
    if (isSavingRef.current || controller.isClosed()) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    setSaveError(null);
    Keyboard.dismiss();
    await saveValidEdit().catch(error => setSaveError(describeError(error)));
    isSavingRef.current = false;
    setIsSaving(false);
  }

  const errors = getContactErrors(controller.edit, customFields, locale);
  return { save, isSaving, saveError, errors, firstError };
}
