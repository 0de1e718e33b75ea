import { flattenRecord } from '../../src/database/recordQueries';
import { createFieldDraft } from '../../src/domain/fieldDraft';
import { createField } from '../../src/usecases/fields/CreateFieldUseCase';
import { deleteField } from '../../src/usecases/fields/DeleteFieldUseCase';
import { setFieldValue } from '../../src/usecases/fields/SetFieldValueUseCase';
import { updateField } from '../../src/usecases/fields/UpdateFieldUseCase';
import {
  createGroup,
  deleteGroup,
} from '../../src/usecases/groups/EditGroupUseCases';
import { setMemberships } from '../../src/usecases/groups/SetMembershipsUseCase';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import {
  deleteList,
  renameList,
  restoreList,
} from '../../src/usecases/lists/EditListUseCases';
import { deleteListPermanently } from '../../src/usecases/purge/DeletePermanentlyUseCase';
import type { ActionContext } from './ActionContext';
import type { WeightedActions } from './userActions';

async function addList(context: ActionContext) {
  await createList(context.services, context.createText());
}

async function changeListName(context: ActionContext) {
  const { id } = await context.pickList();
  return renameList(context.services, id, context.createText());
}

/** Leaves the device a list to work in. */
async function removeList(context: ActionContext) {
  const { id } = await context.pickList();
  await context.pickRecord(
    'contact_list',
    (list, otherId) => list.deletedAt === null && otherId !== id,
  );
  return deleteList(context.services, id);
}

async function recoverList(context: ActionContext) {
  const { id } = await context.pickList({ isDeleted: true });
  return restoreList(context.services, id);
}

async function eraseList(context: ActionContext) {
  const { id } = await context.pickList({ isDeleted: true });
  await deleteListPermanently(context.services, id);
}

async function addGroup(context: ActionContext) {
  const list = await context.pickList();
  await createGroup(context.services, list.id, context.createText());
}

async function removeGroup(context: ActionContext) {
  return deleteGroup(context.services, (await context.pickRecord('group')).id);
}

async function changeMembership(context: ActionContext) {
  const contact = await context.pickContact();
  const group = await context.pickRecord(
    'group',
    ({ listId }) => listId === contact.payload.listId,
  );
  const isMember = context.random.getBoolean(0.8);
  return setMemberships(context.services, group.id, [contact.id], isMember);
}

async function addField(context: ActionContext) {
  const list = await context.pickList();
  await createField(context.services, list.id, {
    ...createFieldDraft(),
    name: context.createText(),
  });
}

async function changeFieldType(context: ActionContext) {
  const field = flattenRecord(await context.pickRecord('custom_field'));
  return updateField(context.services, field, {
    ...createFieldDraft(field),
    type: field.type === 'text' ? 'number' : 'text',
  });
}

async function removeField(context: ActionContext) {
  const field = await context.pickRecord('custom_field');
  return deleteField(context.services, flattenRecord(field));
}

async function changeFieldValue(context: ActionContext) {
  const contact = await context.pickContact();
  const field = await context.pickRecord(
    'custom_field',
    ({ listId }) => listId === contact.payload.listId,
  );
  const number = context.random.getInteger(1, 1e6);
  const value = field.payload.type === 'text' ? String(number) : number;
  return setFieldValue(context.services, [contact.id], field.id, value);
}

export const LIST_ACTIONS: WeightedActions = {
  addList: [0.5, addList],
  changeListName: [2, changeListName],
  removeList: [1.5, removeList],
  recoverList: [2, recoverList],
  eraseList: [2, eraseList],
  addGroup: [1, addGroup],
  removeGroup: [0.5, removeGroup],
  changeMembership: [6, changeMembership],
  addField: [1, addField],
  changeFieldType: [2, changeFieldType],
  removeField: [0.5, removeField],
  changeFieldValue: [5, changeFieldValue],
};
