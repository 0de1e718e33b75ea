import throttle from 'lodash/throttle';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  ContactDraft,
  ContactEdit,
  hasChanges,
} from '../../domain/contactEdit';
import { storeDraft } from '../../usecases/contacts/DraftUseCases';

const STORE_INTERVAL_MS = 300;

export type ChangeDraft = (
  getChanges: (draft: ContactDraft) => Partial<ContactDraft>,
) => void;

export interface DraftController {
  edit: ContactEdit;
  /** Has a stable identity. */
  changeDraft: ChangeDraft;
  /** Returns the edit with the changes that have not been rendered yet. */
  getEdit(): ContactEdit;
  /** Removes the stored draft, and stores no later change. */
  closeDraft(): void;
  isClosed(): boolean;
}

/** Holds an edit, and keeps it stored on the device for as long as it has changes. */
export function useDraft(initialEdit: ContactEdit): DraftController {
  const services = useServices();
  const [edit, setEdit] = useState(initialEdit);
  const editRef = useRef(edit);
  const isClosedRef = useRef(false);

  const storeEdit = useMemo(
    () =>
      throttle(() => {
        const isKept = !isClosedRef.current && hasChanges(editRef.current);
        // On a full disk the draft stays in memory, and Save reports the failure.
        storeDraft(services, editRef.current, isKept).catch(() => undefined);
      }, STORE_INTERVAL_MS),
    [services],
  );

  useEffect(() => {
    const unsubscribe = services.adapters.lifecycle.subscribe(storeEdit.flush);
    return () => {
      unsubscribe();
      storeEdit.flush();
    };
  }, [services, storeEdit]);

  const changeDraft = useCallback<ChangeDraft>(
    getChanges => {
      const { draft } = editRef.current;
      editRef.current = {
        ...editRef.current,
        draft: { ...draft, ...getChanges(draft) },
      };
      setEdit(editRef.current);
      storeEdit();
    },
    [storeEdit],
  );

  return {
    edit,
    changeDraft,
    getEdit: () => editRef.current,
    closeDraft() {
      isClosedRef.current = true;
      storeEdit();
      storeEdit.flush();
    },
    isClosed: () => isClosedRef.current,
  };
}
