import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { CustomField } from '../../domain/customField';
import { describeError } from '../../domain/errors';
import { useWidthClass } from '../../hooks/useWidthClass';
import {
  getContactErrors,
  saveContact,
} from '../../usecases/contacts/SaveContactUseCase';
import type { DraftController } from './useDraft';

/** Validates and saves the draft, then leaves the editor. `waitForInput` settles input that is on its way. */
export function useSave(
  controller: DraftController,
  customFields: CustomField[],
  waitForInput: () => Promise<unknown>,
) {
  const services = useServices();
  const { locale } = services.adapters;
  const navigation = useNavigation();
  const isPhone = useWidthClass() === 'phone';
  const [isSaving, setIsSaving] = useState(false);
  // A second press can arrive before the render that shows the first.
  const isSavingRef = useRef(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [firstError, setFirstError] = useState<{ key: string } | null>(null);

  function showNewContact(listId: string, contactId: string): void {
    const params = { listId, contactId };
    navigation.dispatch(
      isPhone
        ? StackActions.replace('ContactCard', params)
        : StackActions.popTo('Table', params),
    );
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
    if (edit.original) {
      navigation.goBack();
    } else {
      showNewContact(edit.listId, contactId);
    }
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
