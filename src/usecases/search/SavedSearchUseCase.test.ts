import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { ConditionSet } from '../../domain/view';
import { createList } from '../lists/CreateListUseCase';
import {
  createSavedSearch,
  deleteSavedSearch,
  renameSavedSearch,
  updateSavedSearch,
} from './SavedSearchUseCase';

const NO_EMAIL: ConditionSet = {
  match: 'all',
  conditions: [{ fieldKey: 'email', op: 'empty', value: '' }],
};

let list: TestList;
let searchId: string;

beforeEach(async () => {
  list = await createTestList();
  searchId = await createSavedSearch(
    list.services,
    list.listId,
    ' Follow up ',
    NO_EMAIL,
  );
});

async function getSearches() {
  return (await list.getSchema()).savedSearches;
}

test('saves the conditions under the trimmed name', async () => {
  expect(await getSearches()).toMatchObject([
    { name: 'Follow up', ...NO_EMAIL },
  ]);
});

test('refuses a name that the list already uses, whatever its case', async () => {
  await expect(
    createSavedSearch(list.services, list.listId, 'FOLLOW UP', NO_EMAIL),
  ).rejects.toThrow('already in use');
});

test('accepts a name that another list uses', async () => {
  const otherListId = await createList(list.services, 'Family');
  await expect(
    createSavedSearch(list.services, otherListId, 'Follow up', NO_EMAIL),
  ).resolves.not.toBe(searchId);
});

test('a rename can change only the case', async () => {
  await renameSavedSearch(list.services, searchId, 'Follow Up');
  expect(await getSearches()).toMatchObject([{ name: 'Follow Up' }]);
});

test('a rename refuses the name of another search', async () => {
  await createSavedSearch(list.services, list.listId, 'Unpaid', NO_EMAIL);
  await expect(
    renameSavedSearch(list.services, searchId, 'Unpaid'),
  ).rejects.toThrow('already in use');
});

test('an update replaces the conditions and keeps the name', async () => {
  const noPhone: ConditionSet = {
    match: 'any',
    conditions: [{ fieldKey: 'phone', op: 'empty', value: '' }],
  };
  await updateSavedSearch(list.services, searchId, noPhone);
  expect(await getSearches()).toMatchObject([
    { name: 'Follow up', ...noPhone },
  ]);
});

test('an update of a deleted search fails', async () => {
  await deleteSavedSearch(list.services, searchId);
  await expect(
    updateSavedSearch(list.services, searchId, NO_EMAIL),
  ).rejects.toThrow('was deleted');
});

test('undo restores a deleted search', async () => {
  const searches = await getSearches();
  await list.services.records.undo(
    await deleteSavedSearch(list.services, searchId),
  );
  expect(await getSearches()).toEqual(searches);
});
