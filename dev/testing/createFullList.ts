import { createMethodContent } from '../../src/domain/method';
import {
  createDismissedValueWrite,
  createLayoutWrite,
} from '../../src/domain/recordWrites';
import { deleteContacts } from '../../src/usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../../src/usecases/contacts/MarkContactsUseCase';
import { ManualClock, TestAdapters } from './createTestAdapters';
import { addTestPhoto } from './exportSupport';
import { createTestList, TestList } from './TestList';

async function addDefinitions(list: TestList, tierId: string, groupId: string) {
  const { listId, services } = list;
  await services.records.write([
    {
      type: 'saved_search',
      id: services.createId(),
      payload: {
        listId,
        name: 'Gold clients',
        match: 'all',
        conditions: [
          { fieldKey: tierId, op: 'equals', value: 'Gold' },
          { fieldKey: 'groups', op: 'equals', value: groupId },
        ],
      },
    },
    {
      type: 'contact_list',
      id: listId,
      patch: { sortLevels: [{ fieldKey: tierId, direction: 'asc' }] },
    },
    createLayoutWrite(listId, 'phone', [
      { fieldKey: tierId, visible: true, order: 0, width: 111 },
    ]),
    createDismissedValueWrite(listId, 'email:office@example.com'),
  ]);
}

/**
 * Opens a device, on a `ManualClock`, whose list "Work" has fields, groups, a saved search, a layout, a mark,
 * photos and a deleted contact. The version 1 archive fixture holds this list, so its content is fixed.
 */
export async function createFullList(
  overrides: Partial<TestAdapters> = {},
): Promise<TestList> {
  const list = await createTestList({ clock: new ManualClock(), ...overrides });
  const { listId, services } = list;
  const tierId = await list.addField('Tier', 'single', ['Gold', 'Silver']);
  const balanceId = await list.addField('Balance', 'number');
  const birthdayId = await list.addField('Birthday', 'date');
  const clientsId = await list.addGroup('Clients');
  await list.addGroup('Suppliers');
  await addDefinitions(list, tierId, clientsId);
  const markedId = await list.addContact({
    givenName: 'Zoë',
    familyName: 'Åberg',
    company: 'Fjord; Sons, Ltd',
    title: 'Partner',
    photoRef: await addTestPhoto(services, 'first photo'),
    notesRich: '**2027-01-08 09:30** Called\n- Send the *quote*',
    custom: {
      [tierId]: 'Gold',
      [balanceId]: -1250.5,
      [birthdayId]: '1984-03-17',
    },
    groupIds: [clientsId],
    methods: [
      createMethodContent('phone', { label: 'Boat', value: '555 0100' }),
      createMethodContent('phone', {
        label: 'Mobile',
        value: '+1 202 555 0117',
        preferred: true,
      }),
      createMethodContent('email', { value: 'zoe@example.com' }),
      createMethodContent('url', { value: 'https://example.com/?a=1,2;b' }),
      createMethodContent('address', {
        label: 'Work',
        street: '1 Quay St\nFloor 2',
        city: 'Malmö',
        postcode: '01234',
      }),
    ],
  });
  await list.addContact({ company: 'Acme', custom: { [tierId]: 'Silver' } });
  const deletedId = await list.addContact({
    givenName: 'Otto',
    photoRef: await addTestPhoto(services, 'second photo'),
    groupIds: [clientsId],
  });
  await setContactsMarked(services, listId, [markedId], true);
  await deleteContacts(services, [deletedId]);
  return list;
}
