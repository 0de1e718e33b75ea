import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createMethodContent } from '../../domain/method';
import { createMembershipWrite } from '../../domain/recordWrites';
import { DEFAULT_VIEW_STATE, ViewState } from '../../domain/view';
import { createList } from '../../usecases/lists/CreateListUseCase';

let list: TestList;
let anandId: string;
let chenId: string;

beforeEach(async () => {
  list = await createTestList();
  anandId = await list.addContact({
    familyName: 'Anand',
    methods: [createMethodContent('phone', { value: '555 0142' })],
  });
  chenId = await list.addContact({ familyName: 'Chen' });
});

async function getIds(view: Partial<ViewState>, listId = list.listId) {
  const { views, database } = list.services;
  const { contactIds } = await views.getCurrentView(database, listId, {
    ...DEFAULT_VIEW_STATE,
    ...view,
  });
  return contactIds;
}

test('a backspace is answered without a query', async () => {
  await getIds({ quickText: 'n' });
  await getIds({ quickText: 'nd' });
  const query = jest.spyOn(list.services.database, 'query');
  expect(await getIds({ quickText: 'n' })).toEqual([anandId, chenId]);
  expect(query).not.toHaveBeenCalled();
});

test('a text that grows into a phone number finds more than before', async () => {
  expect(await getIds({ quickText: '(' })).toEqual([]);
  expect(await getIds({ quickText: '(5' })).toEqual([anandId]);
});

test('a contact added while the text grows is found', async () => {
  await getIds({ quickText: 'che' });
  const cheng = await list.addContact({ familyName: 'Cheng' });
  expect(await getIds({ quickText: 'chen' })).toEqual([chenId, cheng]);
});

test('a new membership reorders a sort by groups', async () => {
  const groupId = await list.addGroup('Clients');
  const view: Partial<ViewState> = {
    sortLevels: [{ fieldKey: 'groups', direction: 'asc' }],
  };
  await getIds(view);
  await list.services.records.write([
    createMembershipWrite(groupId, chenId, true),
  ]);
  expect(await getIds(view)).toEqual([chenId, anandId]);
});

test('another list does not see the cached contacts', async () => {
  const otherListId = await createList(list.services, 'Family');
  await getIds({});
  expect(await getIds({}, otherListId)).toEqual([]);
});
