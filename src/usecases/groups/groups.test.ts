import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createGroup, deleteGroup, renameGroup } from './EditGroupUseCases';
import { setMemberships } from './SetMembershipsUseCase';

let list: TestList;
let groupId: string;
let memberId: string;

beforeEach(async () => {
  list = await createTestList();
  groupId = await createGroup(list.services, list.listId, 'Clients');
  memberId = await list.addContact({ givenName: 'Priya', groupIds: [groupId] });
});

it('createGroup refuses a name in use, whatever its case', async () => {
  await expect(
    createGroup(list.services, list.listId, 'clients'),
  ).rejects.toThrow('already in use');
});

it('renameGroup can change only the case of the name', async () => {
  await renameGroup(list.services, list.listId, groupId, 'CLIENTS');
  expect((await list.getSchema()).groups).toMatchObject([{ name: 'CLIENTS' }]);
});

it('deleteGroup keeps the contacts', async () => {
  await deleteGroup(list.services, groupId);
  expect(await list.getViewContacts()).toMatchObject([
    { id: memberId, groupIds: [] },
  ]);
});

it('undoing deleteGroup restores the members', async () => {
  await list.services.records.undo(await deleteGroup(list.services, groupId));
  expect(await list.getViewIds({ groupId })).toEqual([memberId]);
});

it('undoing an addition keeps earlier members', async () => {
  const otherId = await list.addContact({ givenName: 'Raj' });
  await list.services.records.undo(
    await setMemberships(list.services, groupId, [memberId, otherId], true),
  );
  expect(await list.getViewIds({ groupId })).toEqual([memberId]);
});
