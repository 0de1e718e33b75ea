import { inspectFile } from '../../../dev/testing/inspectFile';

async function importRows(...rows: string[]) {
  return (await inspectFile('club.csv', rows.join('\n'))).contacts;
}

const ADA = { givenName: 'Ada', familyName: 'Reed' };

test.each(['Member', 'Member Name', 'Player', 'Your name'])(
  'the column %s holds the name',
  async header => {
    expect(await importRows(`${header},Paid`, 'Ada Reed,x')).toMatchObject([
      ADA,
    ]);
  },
);

test('"Member" beside a name column is a custom field', async () => {
  expect(await importRows('Member,Name', 'Yes,Ada Reed')).toMatchObject([
    { ...ADA, custom: { Member: 'Yes' } },
  ]);
});

test('"Contact" with phone numbers is not the name', async () => {
  expect(
    await importRows('Member,Contact', 'Ada Reed,07700 900123'),
  ).toMatchObject([{ ...ADA, phones: ['07700 900123'] }]);
});

test.each([
  ['de la Cruz, Ana', 'Ana', 'de la Cruz'],
  ['García López, María José', 'María José', 'García López'],
])('the name %s is split at its comma', async (name, givenName, familyName) => {
  expect(await importRows('Name;Paid', `${name};x`)).toMatchObject([
    { givenName, familyName },
  ]);
});

test.each([
  [
    'contact details',
    'Contact,Jo Bloggs,Phone,555 010 1234,Email,jo@example.com',
  ],
  ['section names', 'Person,,Contact,Notes'],
])('a title row with %s is not the header', async (_, title) => {
  expect(
    await importRows(title, 'First,Last,Phone,Email,Paid', 'Ada,Reed,555,,x'),
  ).toMatchObject([{ ...ADA, custom: { Paid: 'x' } }]);
});

test.each([
  ['Straße;Hausnr.', 'Hauptstr.;12a', 'Hauptstr. 12a'],
  ['House No.;Street;Street 2', '12;High St;Flat 3', '12 High St\nFlat 3'],
])('the columns %s make one street', async (headers, cells, street) => {
  expect(
    await importRows(`Name;${headers};City`, `Ada Reed;${cells};Leeds`),
  ).toMatchObject([{ addresses: [{ street, city: 'Leeds' }] }]);
});

test('"Postal/Zip Code" belongs to the unlabelled address', async () => {
  expect(
    await importRows('Name,City,Postal/Zip Code', 'Ada Reed,Ottawa,K1A'),
  ).toMatchObject([{ addresses: [{ city: 'Ottawa', postcode: 'K1A' }] }]);
});

test('a formula that only quotes a text is that text', async () => {
  expect(await importRows('Name,Phone', 'Ada Reed,="0123"')).toMatchObject([
    { phones: ['0123'] },
  ]);
});

test('dates with full stops are read day first in a month-first locale', async () => {
  expect(
    await importRows('Name,DOB', 'Ada Reed,24.03.1984', 'Bo Lee,04.03.1984'),
  ).toMatchObject([
    { custom: { Birthday: '1984-03-24' } },
    { custom: { Birthday: '1984-03-04' } },
  ]);
});

test.each(['Ada Reed Jr.', 'Ada Reed, Jr.', 'Reed, Ada Jr.'])(
  'the suffix of %s is not the family name',
  async name => {
    expect(await importRows('Name;Paid', `${name};x`)).toMatchObject([
      { ...ADA, notes: 'Name suffix: Jr.' },
    ]);
  },
);

test('a row of sums is skipped and reported', async () => {
  expect(
    await inspectFile('club.csv', 'Name,Dues\nAda Reed,$5\nTotal,$5'),
  ).toMatchObject({ contacts: [ADA], skipped: [{ index: 1 }] });
});
