import { importDiskFile } from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { Contact, ContactContent } from '../../domain/contact';
import { DEFAULT_MERGE_CHOICES } from '../../domain/duplicates/mergeWrites';
import {
  createMethodContent,
  formatMethodValue,
  MethodKind,
} from '../../domain/method';
import { getAllContactIds } from '../../repositories/ContactRepository';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../contacts/MarkContactsUseCase';
import { mergeContacts } from './MergeContactsUseCase';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

async function addPair(
  first: Partial<ContactContent>,
  second: Partial<ContactContent>,
): Promise<[string, string]> {
  return [
    await list.addContact({ givenName: 'Priya', ...first }),
    await list.addContact({ givenName: 'Priya', ...second }),
  ];
}

async function mergePair(
  first: Partial<ContactContent>,
  second: Partial<ContactContent>,
): Promise<Contact> {
  const contactIds = await addPair(first, second);
  await mergeContacts(list.services, contactIds);
  return list.getContact(contactIds[0]);
}

function createMethods(kind: MethodKind, ...values: string[]) {
  return {
    methods: values.map(value =>
      createMethodContent(
        kind,
        kind === 'address' ? { street: value } : { value },
      ),
    ),
  };
}

async function getMethodValues(contactId: string): Promise<string[]> {
  return (await list.getContact(contactId)).methods.map(formatMethodValue);
}

it('keeps the smaller id, whichever contact is named first', async () => {
  const [firstId, secondId] = await addPair({}, {});
  await mergeContacts(list.services, [secondId, firstId]);
  expect(await list.getViewIds()).toEqual([firstId]);
});

it('fills empty fields from the other contact', async () => {
  const fieldId = await list.addField('Paid', 'bool');
  expect(
    await mergePair(
      { company: 'Acme' },
      { title: 'Director', custom: { [fieldId]: false } },
    ),
  ).toMatchObject({
    company: 'Acme',
    title: 'Director',
    custom: { [fieldId]: false },
  });
});

it('takes the fuller name', async () => {
  expect(
    (await mergePair({ givenName: 'R.' }, { givenName: 'Renée' })).givenName,
  ).toBe('Renée');
});

it('leaves the value that was not picked in Recently deleted', async () => {
  const contactIds = await addPair({ company: 'Acme' }, { company: 'Kiln' });
  await mergeContacts(list.services, contactIds, {
    ...DEFAULT_MERGE_CHOICES,
    sourceIdsByFieldKey: { company: contactIds[1] },
  });
  expect(await list.getContact(contactIds[0])).toMatchObject({
    company: 'Kiln',
    deletedAt: null,
  });
  expect(await list.getContact(contactIds[1])).toMatchObject({
    company: 'Acme',
    deletedAt: expect.any(Number),
  });
});

it('unites multiple choices', async () => {
  const fieldId = await list.addField('Boats', 'multi', ['Single', 'Eight']);
  const contact = await mergePair(
    { custom: { [fieldId]: ['Single'] } },
    { custom: { [fieldId]: ['Eight'] } },
  );
  expect(contact.custom[fieldId]).toEqual(['Single', 'Eight']);
});

it('keeps a mark of either contact', async () => {
  const contactIds = await addPair({}, {});
  await setContactsMarked(list.services, list.listId, [contactIds[1]], true);
  await mergeContacts(list.services, contactIds);
  expect(await list.getViewIds({ markedOnly: true })).toEqual([contactIds[0]]);
});

it('does not repeat equal notes', async () => {
  expect(
    (await mergePair({ notesRich: 'Call' }, { notesRich: 'Call' })).notesRich,
  ).toBe('Call');
});

it('does not repeat a note whose lines the other holds', async () => {
  const contact = await mergePair(
    { notesRich: 'Call' },
    { notesRich: 'Call\n\nNickname: Bo' },
  );
  expect(contact.notesRich).toBe('Call\n\nNickname: Bo');
});

it('keeps a note that is only part of a line of the other', async () => {
  const contact = await mergePair(
    { notesRich: 'call' },
    { notesRich: 'Never call' },
  );
  expect(contact.notesRich).toBe('call\n\n———\n\nNever call');
});

it('refuses notes that together exceed the limit', async () => {
  await expect(
    mergePair(
      { notesRich: 'a'.repeat(60_000) },
      { notesRich: 'b'.repeat(60_000) },
    ),
  ).rejects.toThrow('100,000');
});

it('refuses a contact that has been deleted', async () => {
  const contactIds = await addPair({}, {});
  await deleteContacts(list.services, [contactIds[0]]);
  await expect(mergeContacts(list.services, contactIds)).rejects.toThrow(
    'has been deleted',
  );
});

describe('methods', () => {
  it.each([
    ['phone', '07700 900123', '+44 7700 900123', ['+44 7700 900123']],
    [
      'phone',
      '(212) 555-0100',
      '(312) 555-0100',
      ['(212) 555-0100', '(312) 555-0100'],
    ],
    [
      'phone',
      '555-0100 ext. 1',
      '555-0100 ext. 2',
      ['555-0100 ext. 1', '555-0100 ext. 2'],
    ],
    ['email', 'a@acme.example', 'A@Acme.example', ['a@acme.example']],
    ['url', 'https://acme.example/', 'Acme.example', ['https://acme.example/']],
    [
      'url',
      'acme.example/a',
      'acme.example/A',
      ['acme.example/a', 'acme.example/A'],
    ],
    ['address', '1 Mill St.', '1 mill st', ['1 Mill St.']],
    ['address', '1 Mill St', '2 Mill St', ['1 Mill St', '2 Mill St']],
  ] as const)(
    'keeps the distinct %s values of %s and %s',
    async (kind, firstValue, secondValue, expected) => {
      const contact = await mergePair(
        createMethods(kind, firstValue),
        createMethods(kind, secondValue),
      );
      expect(contact.methods.map(formatMethodValue)).toEqual(expected);
    },
  );

  it.each([
    ['US', 'United States', ['United States']],
    ['', 'US', ['US']],
    ['US', 'Canada', ['US', 'Canada']],
    ['Narnia', 'Oz', ['Narnia', 'Oz']],
  ])(
    'keeps the distinct addresses of one street in "%s" and "%s"',
    async (firstCountry, secondCountry, expected) => {
      const createAddress = (country: string) => ({
        methods: [
          createMethodContent('address', { street: '1 Mill St', country }),
        ],
      });
      const contact = await mergePair(
        createAddress(firstCountry),
        createAddress(secondCountry),
      );
      expect(contact.methods.map(method => method.country)).toEqual(expected);
    },
  );

  it('are copied, never moved', async () => {
    const contactIds = await addPair(
      {},
      createMethods('email', 'b@acme.example'),
    );
    await mergeContacts(list.services, contactIds);
    expect(await getMethodValues(contactIds[1])).toEqual(['b@acme.example']);
  });

  it('keep the preferred one of the surviving contact', async () => {
    const createPreferred = (value: string) => ({
      methods: [createMethodContent('email', { value, preferred: true })],
    });
    const contact = await mergePair(
      createPreferred('a@acme.example'),
      createPreferred('b@acme.example'),
    );
    expect(contact.methods.map(method => method.preferred)).toEqual([
      true,
      false,
    ]);
  });

  it('that the user drops stay in Recently deleted', async () => {
    const contactIds = await addPair(
      createMethods('email', 'a@acme.example'),
      createMethods('email', 'b@acme.example'),
    );
    const droppedMethodIds = [
      (await list.getContact(contactIds[0])).methods[0].id,
    ];
    await mergeContacts(list.services, contactIds, {
      ...DEFAULT_MERGE_CHOICES,
      droppedMethodIds,
    });
    expect(await getMethodValues(contactIds[0])).toEqual(['b@acme.example']);
    expect(await getMethodValues(contactIds[1])).toContain('a@acme.example');
  });
});

describe('the first pair of duplicate-candidates.vcf', () => {
  let contactIds: [string, string];

  beforeEach(async () => {
    const { services, listId } = list;
    await importDiskFile(
      services,
      `${__dirname}/../../formats/fixtures/duplicate-candidates.vcf`,
      { listId },
    );
    const [firstId, secondId] = await getAllContactIds(
      services.database,
      listId,
    );
    contactIds = [firstId, secondId];
  });

  it('keeps both notes, both groups and both e-mail addresses', async () => {
    await mergeContacts(list.services, contactIds);
    const contact = await list.getContact(contactIds[0]);
    expect(contact.notesRich).toBe('First note\n\n———\n\nSecond note');
    expect(contact.groupIds).toHaveLength(2);
    expect(contact.methods.map(formatMethodValue)).toEqual([
      '+44 7700 900123',
      'renee@example.com',
      'rt@example.org',
    ]);
  });

  it('is as before after Undo', async () => {
    const getContent = async () =>
      JSON.stringify(await list.getViewContacts(), (key, value) =>
        key === 'updatedAt' ? 0 : value,
      );
    const expectedContent = await getContent();
    await list.services.records.undo(
      await mergeContacts(list.services, contactIds),
    );
    expect(await getContent()).toBe(expectedContent);
  });
});
