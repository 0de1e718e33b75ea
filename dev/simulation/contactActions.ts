import { createContactEdit } from '../../src/domain/contactEdit';
import { createMethodContent } from '../../src/domain/method';
import { getContact } from '../../src/repositories/ContactRepository';
import { deleteContacts } from '../../src/usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../../src/usecases/contacts/MarkContactsUseCase';
import { restoreContacts } from '../../src/usecases/contacts/RestoreContactsUseCase';
import { saveContact } from '../../src/usecases/contacts/SaveContactUseCase';
import { dismissPair } from '../../src/usecases/duplicates/DismissDuplicateUseCases';
import { mergeContacts } from '../../src/usecases/duplicates/MergeContactsUseCase';
import { deleteContactsPermanently } from '../../src/usecases/purge/DeletePermanentlyUseCase';
import type { ActionContext } from './ActionContext';
import type { WeightedActions } from './userActions';

function createPhone(context: ActionContext) {
  return {
    ...createMethodContent('phone', { value: context.createText() }),
    id: context.services.createId(),
  };
}

async function addContact(context: ActionContext) {
  const list = await context.pickList();
  await saveContact(
    context.services,
    createContactEdit(list.id, null, {
      givenName: context.createText(),
      methods: [createPhone(context)],
    }),
  );
}

/** Returns an edit of the title, or one that adds, changes or removes a method. */
async function createEdit(context: ActionContext) {
  const { id, payload } = await context.pickContact();
  const contact = await getContact(context.services.database, id);
  const { draft } = createContactEdit(payload.listId, contact);
  const [firstMethod = createPhone(context), ...otherMethods] = draft.methods;
  const changedMethod = { ...firstMethod, value: context.createText() };
  return createContactEdit(
    payload.listId,
    contact,
    context.random.getElement([
      { title: context.createText() },
      { company: context.createText() },
      { methods: [...draft.methods, createPhone(context)] },
      { methods: [changedMethod, ...otherMethods] },
      { methods: otherMethods },
    ]),
  );
}

async function editContact(context: ActionContext) {
  await saveContact(context.services, await createEdit(context));
}

async function openOrSaveEditor(context: ActionContext) {
  const { device } = context;
  const { openEdit } = device;
  device.openEdit = openEdit ? null : await createEdit(context);
  if (openEdit) {
    await saveContact(context.services, openEdit);
  }
}

async function deleteContact(context: ActionContext) {
  return deleteContacts(context.services, [(await context.pickContact()).id]);
}

async function restoreContact(context: ActionContext) {
  const { id, payload } = await context.pickContact({ isDeleted: true });
  return restoreContacts(context.services, payload.listId, [id]);
}

async function eraseContact(context: ActionContext) {
  const { id } = await context.pickContact({ isDeleted: true });
  await deleteContactsPermanently(context.services, [id]);
}

async function markContact(context: ActionContext) {
  const { id, payload } = await context.pickContact();
  const isMarked = context.random.getBoolean(0.7);
  return setContactsMarked(context.services, payload.listId, [id], isMarked);
}

async function mergeDuplicates(context: ActionContext) {
  return mergeContacts(context.services, (await context.pickContactPair()).ids);
}

async function dismissDuplicates(context: ActionContext) {
  const { listId, ids } = await context.pickContactPair();
  return dismissPair(context.services, listId, ids);
}

export const CONTACT_ACTIONS: WeightedActions = {
  addContact: [8, addContact],
  editContact: [30, editContact],
  openOrSaveEditor: [6, openOrSaveEditor],
  deleteContact: [9, deleteContact],
  restoreContact: [5, restoreContact],
  eraseContact: [5, eraseContact],
  markContact: [3, markContact],
  mergeDuplicates: [5, mergeDuplicates],
  dismissDuplicates: [2, dismissDuplicates],
};
