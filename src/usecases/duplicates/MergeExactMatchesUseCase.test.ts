import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { ContactContent } from '../../domain/contact';
import { createMethodContent } from '../../domain/method';
import { findDuplicates } from '../../repositories/DuplicateRepository';
import { dismissPair } from './DismissDuplicateUseCases';
import {
  countMerges,
  findExactMatches,
  mergeExactMatches,
} from './MergeExactMatchesUseCase';

const PHONE = createMethodContent('phone', { value: '555 010 2000' });

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function addCopy(values: Partial<ContactContent> = {}): Promise<string> {
  return list.addContact({
    givenName: 'Priya',
    familyName: 'Anand',
    methods: [PHONE],
    ...values,
  });
}

async function mergeAndCountContacts(): Promise<number> {
  await mergeExactMatches(list.services, list.listId);
  return (await list.getViewIds()).length;
}

it('combines three copies into one with the values of all', async () => {
  await addCopy({ company: 'Acme' });
  await addCopy({ title: 'Director' });
  await addCopy({
    methods: [
      PHONE,
      createMethodContent('email', { value: 'priya@acme.example' }),
    ],
  });
  await mergeExactMatches(list.services, list.listId);
  expect(await list.getViewContacts()).toMatchObject([
    {
      company: 'Acme',
      title: 'Director',
      methods: [{ kind: 'phone' }, { kind: 'email' }],
    },
  ]);
});

it('counts the contacts that it will remove', async () => {
  await Promise.all([addCopy(), addCopy(), addCopy()]);
  const { database } = list.services;
  const { pairs } = await findDuplicates(database, list.listId);
  expect(
    countMerges(await findExactMatches(database, list.listId, pairs)),
  ).toBe(2);
});

it.each<[string, Partial<ContactContent>]>([
  ['only the name is shared', { methods: [] }],
  ['only the phone is shared', { givenName: 'Raj' }],
  ['a field conflicts', { company: 'Kiln' }],
])('leaves a pair when %s', async (_, values) => {
  await addCopy({ company: 'Acme' });
  await addCopy(values);
  expect(await mergeAndCountContacts()).toBe(2);
});

it('leaves a pair when a custom value conflicts', async () => {
  const fieldId = await list.addField('Paid', 'bool');
  await addCopy({ custom: { [fieldId]: true } });
  await addCopy({ custom: { [fieldId]: false } });
  expect(await mergeAndCountContacts()).toBe(2);
});

it('does not join conflicting contacts through a third', async () => {
  await Promise.all([
    addCopy(),
    addCopy({ company: 'Acme' }),
    addCopy({ company: 'Kiln' }),
  ]);
  expect(await mergeAndCountContacts()).toBe(2);
});

it('does not join a dismissed pair through a third', async () => {
  await addCopy();
  await dismissPair(list.services, list.listId, [
    await addCopy(),
    await addCopy(),
  ]);
  expect(await mergeAndCountContacts()).toBe(2);
});

it('can be undone', async () => {
  await Promise.all([
    addCopy(),
    addCopy({ title: 'Director' }),
    addCopy({ company: 'Acme' }),
  ]);
  await list.services.records.undo(
    await mergeExactMatches(list.services, list.listId),
  );
  expect(
    (await list.getViewContacts()).map(
      contact => contact.title + contact.company,
    ),
  ).toEqual(['', 'Director', 'Acme']);
});
