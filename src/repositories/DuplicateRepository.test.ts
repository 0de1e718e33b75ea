import { importDiskFile } from '../../dev/testing/importFile';
import { createTestList, TestList } from '../../dev/testing/TestList';
import { createContactContent } from '../domain/contact';
import { createMethodContent } from '../domain/method';
import { addContacts } from '../usecases/contacts/AddContactsUseCase';
import { deleteContacts } from '../usecases/contacts/DeleteContactsUseCase';
import {
  dismissPair,
  dismissSharedValue,
} from '../usecases/duplicates/DismissDuplicateUseCases';
import { createList } from '../usecases/lists/CreateListUseCase';
import { getAllContactIds } from './ContactRepository';
import { findDuplicates } from './DuplicateRepository';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function getDuplicates() {
  return findDuplicates(list.services.database, list.listId);
}

async function addPair(
  kind: 'phone' | 'email',
  firstValue: string,
  secondValue: string,
): Promise<[string, string]> {
  return [
    await list.addContact({
      givenName: 'Priya',
      methods: [createMethodContent(kind, { value: firstValue })],
    }),
    await list.addContact({
      givenName: 'Raj',
      methods: [createMethodContent(kind, { value: secondValue })],
    }),
  ];
}

it.each([
  ['phone', '(555) 010-2000', '5550102000'],
  ['phone', '+44 7700 900123', '07700 900123'],
  ['email', 'Priya@Acme.example', 'priya@acme.example'],
] as const)(
  'pairs the %s %s with %s',
  async (kind, firstValue, secondValue) => {
    const contactIds = await addPair(kind, firstValue, secondValue);
    expect((await getDuplicates()).pairs).toEqual([
      { contactIds, reasons: [kind] },
    ]);
  },
);

it.each([
  ['112', '112'],
  ['reception', 'ask at desk'],
  ['555 010 2000', '555 010 2001'],
])('does not pair the phone %s with %s', async (firstValue, secondValue) => {
  await addPair('phone', firstValue, secondValue);
  expect((await getDuplicates()).pairs).toEqual([]);
});

it('pairs names that differ in case, accents and punctuation', async () => {
  await list.addContact({ givenName: 'Anne-Marie', familyName: 'Évrard' });
  await list.addContact({ givenName: 'anne marie', familyName: 'evrard' });
  expect((await getDuplicates()).pairs).toMatchObject([{ reasons: ['name'] }]);
});

it('does not pair a contact with itself', async () => {
  const methods = ['555 010 2000', '5550102000'].map(value =>
    createMethodContent('phone', { value }),
  );
  await list.addContact({ givenName: 'Priya', methods });
  expect((await getDuplicates()).pairs).toEqual([]);
});

it('leaves out deleted contacts', async () => {
  const [contactId] = await addPair('phone', '5550102000', '5550102000');
  await deleteContacts(list.services, [contactId]);
  expect((await getDuplicates()).pairs).toEqual([]);
});

it('leaves out other lists', async () => {
  await list.addContact({ givenName: 'Priya' });
  await new TestList(
    list.services,
    await createList(list.services, 'Family'),
  ).addContact({ givenName: 'Priya' });
  expect((await getDuplicates()).pairs).toEqual([]);
});

it('remembers a dismissed pair in either order', async () => {
  const [firstId, secondId] = await addPair(
    'phone',
    '5550102000',
    '5550102000',
  );
  await dismissPair(list.services, list.listId, [secondId, firstId]);
  expect((await getDuplicates()).pairs).toEqual([]);
});

it('pairs contacts that are read in different pages', async () => {
  const names = [
    'Priya',
    ...Array.from({ length: 4000 }, (_, index) => `Member ${index}`),
    'Priya',
  ];
  await addContacts(
    list.services,
    list.listId,
    names.map(givenName => createContactContent({ givenName })),
  );
  expect((await getDuplicates()).pairs).toHaveLength(1);
});

describe('a switchboard number', () => {
  function addColleagues(contactCount: number) {
    const methods = [createMethodContent('phone', { value: '555 010 2000' })];
    const contents = Array.from({ length: contactCount }, (_, index) =>
      createContactContent({ givenName: `Colleague ${index}`, methods }),
    );
    return addContacts(list.services, list.listId, contents);
  }

  it('of 20 contacts gives all their pairs', async () => {
    await addColleagues(20);
    expect((await getDuplicates()).pairs).toHaveLength(190);
  });

  it('of 21 contacts is one entry', async () => {
    const contactIds = await addColleagues(21);
    expect(await getDuplicates()).toEqual({
      pairs: [],
      sharedValues: [{ matchKey: 'phone:550102000', contactIds }],
    });
  });

  it('can be dismissed', async () => {
    await addColleagues(21);
    await dismissSharedValue(list.services, list.listId, 'phone:550102000');
    expect((await getDuplicates()).sharedValues).toEqual([]);
  });
});

it('lists exactly the two pairs of duplicate-candidates.vcf', async () => {
  const { services, listId } = list;
  await importDiskFile(
    services,
    `${__dirname}/../formats/fixtures/duplicate-candidates.vcf`,
    { listId },
  );
  const contactIds = await getAllContactIds(services.database, listId);
  expect((await getDuplicates()).pairs).toEqual([
    { contactIds: contactIds.slice(2, 4), reasons: ['name'] },
    { contactIds: contactIds.slice(0, 2), reasons: ['phone'] },
  ]);
});
