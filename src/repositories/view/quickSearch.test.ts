import times from 'lodash/times';
import { importDiskFile } from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { formatDisplayName } from '../../domain/contact';
import { createLocale } from '../../domain/locale';
import { createMethodContent } from '../../domain/method';
import { DEFAULT_VIEW_STATE } from '../../domain/view';
import { preloadSearchText } from './ViewRepository';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

function search(quickText: string, quickFieldKey: string | null = null) {
  return list.getViewIds({ quickText, quickFieldKey });
}

test('words match in any order', async () => {
  const id = await list.addContact({ givenName: 'Priya', familyName: 'Anand' });
  expect(await search('anand priya')).toEqual([id]);
});

test('every word must match', async () => {
  await list.addContact({ givenName: 'Priya', familyName: 'Anand' });
  expect(await search('priya chen')).toEqual([]);
});

test('a word does not match across two fields', async () => {
  await list.addContact({ company: 'Acme', title: 'Director' });
  expect(await search('acmedirector')).toEqual([]);
});

test.each([
  'middleton',
  'acme',
  'director',
  'warehouse',
  '555-0142',
  'p@mail',
  'site.example',
  'lavaca',
  'ac-1042',
])('all fields: "%s" finds the contact', async text => {
  const accountId = await list.addField('Account', 'text');
  await list.addContact({ givenName: 'Other' });
  const id = await list.addContact({
    givenName: 'Priya',
    middleName: 'Middleton',
    company: 'Acme',
    title: 'Director',
    notesRich: 'Split by **ware**house.',
    custom: { [accountId]: 'AC-1042' },
    methods: [
      createMethodContent('phone', { value: '(512) 555-0142' }),
      createMethodContent('email', { value: 'p@mail.example' }),
      createMethodContent('url', { value: 'https://site.example' }),
      createMethodContent('address', { street: '410 Lavaca Street' }),
    ],
  });
  expect(await search(text)).toEqual([id]);
});

test('a scope limits the search to one field', async () => {
  await list.addContact({ familyName: 'Acme' });
  const id = await list.addContact({ company: 'Acme' });
  expect(await search('acme', 'company')).toEqual([id]);
});

test('a scope on a deleted field searches all fields', async () => {
  const id = await list.addContact({ company: 'Acme' });
  expect(await search('acme', 'deleted-field')).toEqual([id]);
});

test.each(['5125550142', '512.555.0142', '(512) 555 0142', '2555-01'])(
  'phone search ignores punctuation: %s',
  async text => {
    const id = await list.addContact({
      givenName: 'Priya',
      methods: [createMethodContent('phone', { value: '(512) 555-0142' })],
    });
    expect(await search(text)).toEqual([id]);
  },
);

test.each(['%', '_', '*', '?', '[a]', "'", '"', '\\', '😀'])(
  '%s matches only itself',
  async text => {
    await list.addContact({ company: 'xay' });
    const id = await list.addContact({ company: `x${text}y` });
    expect(await search(`x${text}y`)).toEqual([id]);
  },
);

test('a NUL separates words', async () => {
  await list.addContact({ givenName: 'Priya' });
  const id = await list.addContact({ givenName: 'Priya', familyName: 'Anand' });
  expect(await search('priya\0anand')).toEqual([id]);
});

test('a word longer than the GLOB pattern limit matches', async () => {
  const word = '语'.repeat(60_000);
  await list.addContact({ givenName: 'Short', notesRich: word.slice(1) });
  const id = await list.addContact({ givenName: 'Long', notesRich: word });
  expect(await search(word)).toEqual([id]);
});

test('more words than the expression depth limit match', async () => {
  const words = times(1200, index => `w${index}x`);
  await list.addContact({ givenName: 'Few', notesRich: words.slice(1).join() });
  const id = await list.addContact({
    givenName: 'All',
    notesRich: words.join(),
  });
  expect(await search([...words].reverse().join(' '))).toEqual([id]);
});

describe('diacritics-sort-search.vcf', () => {
  beforeEach(() =>
    importDiskFile(
      list.services,
      `${__dirname}/../../formats/fixtures/diacritics-sort-search.vcf`,
      { listId: list.listId },
    ),
  );

  test('family names sort by their base letters', async () => {
    const contacts = await list.getViewContacts({
      sortLevels: [{ fieldKey: 'familyName', direction: 'asc' }],
    });
    expect(contacts.map(contact => contact.familyName.normalize())).toEqual([
      '3rd Floor Desk',
      'de Winterel',
      'Eastlake',
      'Évrard',
      'Ézard',
      'Łęcki',
      'Nguyễn',
      'Østby',
      'Ștefănel',
      'Straßner',
      'Zelnik',
    ]);
  });

  test('the rail files them under their base letters', async () => {
    const { views, database } = list.services;
    const { railIndex } = await views.getCurrentView(
      database,
      list.listId,
      DEFAULT_VIEW_STATE,
    );
    expect(railIndex).toEqual({
      '#': 0,
      D: 1,
      E: 2,
      L: 5,
      N: 6,
      O: 7,
      S: 8,
      Z: 10,
    });
  });

  test.each([
    ['lecki', 'Borys Łęcki'],
    ['stefanel', 'Emil Ștefănel'],
    ['ostby', 'Freja Østby'],
    ['nguyen', 'Hà Nguyễn'],
    ['ézard', 'Ines Ézard'],
    ['strassner', 'Jo Straßner'],
    ['2025550123', 'Abel Zelnik'],
  ])('"%s" finds only %s', async (quickText, name) => {
    const contacts = await list.getViewContacts({ quickText });
    expect(
      contacts.map(contact => formatDisplayName(contact).normalize()),
    ).toEqual([name]);
  });
});

describe('a value in the format of the region', () => {
  test.each([
    ['en-US', 'number', 1250.5, '1,250.50'],
    ['en-US', 'number', 1250.5, '1,250'],
    ['de-DE', 'number', 1250.5, '1.250,5'],
    ['en-US', 'date', '2027-03-04', 'Mar 4, 2027'],
    ['en-US', 'date', '2027-03-04', '3/4/2027'],
    ['en-GB', 'date', '2027-03-04', '4/3/2027'],
  ] as const)('%s finds the %s %s by "%s"', async (tag, type, value, text) => {
    list = await createTestList({ locale: createLocale(tag) });
    const custom = { [await list.addField('Value', type)]: value };
    const id = await list.addContact({ givenName: 'Priya', custom });
    await list.addContact({ givenName: 'Maya' });
    expect(await search(text)).toEqual([id]);
  });

  test('"5.00" does not find 57', async () => {
    const custom = { [await list.addField('Balance', 'number')]: 57 };
    await list.addContact({ givenName: 'Priya', custom });
    expect(await search('5.00')).toEqual([]);
  });

  test('a date does not match by its separate words', async () => {
    await list.addContact({ givenName: 'Marta', notesRich: 'Room 4, in 2027' });
    expect(await search('Mar 4, 2027')).toEqual([]);
  });

  test('is still found as text', async () => {
    await list.addField('Balance', 'number');
    const id = await list.addContact({ company: 'A', notesRich: 'Owes 1,250' });
    expect(await search('1,250')).toEqual([id]);
  });
});

test('preloading advances through the list and ends', async () => {
  await list.addContact({ givenName: 'A' });
  await list.addContact({ givenName: 'B' });
  const preloadAfter = (rowId: number) =>
    preloadSearchText(list.services.database, list.listId, rowId, 1);
  expect(await Promise.all([0, 1, 2].map(preloadAfter))).toEqual([1, 2, null]);
});
