import { describeImport } from '../../../dev/testing/describeImport';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createMethodContent } from '../../domain/method';
import {
  createEmptyDeviceContact,
  DeviceContact,
} from '../../platform/DeviceContacts';
import { importDeviceContacts } from './ImportDeviceContactsUseCase';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function importContacts(...values: Partial<DeviceContact>[]) {
  const contacts = values.map(value => ({
    ...createEmptyDeviceContact('1'),
    givenName: 'Ada',
    ...value,
  }));
  return importDeviceContacts(list.services, contacts, { listId: list.listId });
}

async function importContact(values: Partial<DeviceContact>) {
  return (await describeImport(list.services, await importContacts(values)))
    .contacts[0];
}

test('a re-import skips the contacts that the list has', async () => {
  await importContacts({ id: '1' });
  expect(
    await importContacts({ id: '1', givenName: 'Renamed' }, { id: '2' }),
  ).toMatchObject({
    addedCount: 1,
    skippedRecords: [{ name: 'Renamed', reason: 'alreadyImported' }],
  });
});

test('the same id from another device is another contact', async () => {
  await list.addContact({ givenName: 'Bo', systemContactId: 'other-device:1' });
  expect((await importContacts({ id: '1' })).addedCount).toBe(1);
});

test('methods keep their labels, and the first of a kind is preferred', async () => {
  const methods = ['mobile', 'work'].map(label =>
    createMethodContent('phone', { label, value: '555' }),
  );
  expect((await importContact({ methods })).methods).toMatchObject([
    { label: 'Mobile', preferred: true },
    { label: 'Work', preferred: false },
  ]);
});

test.each([
  [1984, { custom: { Birthday: '1984-03-04' }, notes: '' }],
  [null, { notes: 'Birthday: 4 March' }],
])('a birthday in the year %s is kept', async (year, expected) => {
  expect(
    await importContact({ birthday: { year, month: 3, day: 4 } }),
  ).toMatchObject(expected);
});

test('details without a field follow the note', async () => {
  expect(
    (await importContact({ note: '*Call*', department: 'Sales' })).notes,
  ).toBe('*Call*\n\nDepartment: Sales');
});

test('a photo is stored', async () => {
  list.services.adapters.files.setBytes(
    '/caches/photo',
    new Uint8Array([0xff, 0xd8, 0xff, 0xe0]),
  );
  expect((await importContact({ photoSource: '/caches/photo' })).hasPhoto).toBe(
    true,
  );
});

test('an unreadable photo is reported, and the contact is added', async () => {
  expect(
    await importContacts({ photoSource: '/caches/missing' }),
  ).toMatchObject({
    addedCount: 1,
    reportedValues: [{ problem: 'unreadablePhoto' }],
  });
});

describe('a contact from the restricted picker', () => {
  const createPhone = (value: string) =>
    createMethodContent('phone', { value });
  const FULL_CONTACT = {
    givenName: 'Ada',
    familyName: 'van Reed',
    company: 'Acme',
    methods: [createPhone('555 0100'), createPhone('555 0101')],
  };
  let contactId: string;

  function pickContact(phone: string) {
    const contact = {
      ...createEmptyDeviceContact('1'),
      givenName: 'Ada van',
      familyName: 'Reed',
      methods: [createPhone(phone)],
    };
    return importDeviceContacts(list.services, [contact], {
      listId: list.listId,
      isPartial: true,
    });
  }

  function editCompany(company: string) {
    return list.services.records.write([
      { type: 'contact', id: contactId, patch: { company } },
    ]);
  }

  beforeEach(async () => {
    [contactId] = (await pickContact('5550101')).receipt.contactIds;
  });

  test('is completed by a full import', async () => {
    const summary = await importContacts(FULL_CONTACT);
    expect(summary.skippedRecords).toMatchObject([{ reason: 'completed' }]);
    expect(await list.getViewContacts({})).toMatchObject([
      {
        ...FULL_CONTACT,
        methods: [{ value: '5550101' }, { value: '555 0100' }],
      },
    ]);
  });

  test('keeps what the user entered', async () => {
    await editCompany('Birch');
    await importContacts(FULL_CONTACT);
    expect(await list.getViewContacts({})).toMatchObject([
      { company: 'Birch' },
    ]);
  });

  test('is completed only once', async () => {
    await importContacts(FULL_CONTACT);
    await editCompany('');
    await importContacts(FULL_CONTACT);
    expect(await list.getViewContacts({})).toMatchObject([{ company: '' }]);
  });

  test('is skipped when it is picked again', async () => {
    expect((await pickContact('5550101')).skippedRecords).toMatchObject([
      { reason: 'alreadyImported' },
    ]);
  });
});
