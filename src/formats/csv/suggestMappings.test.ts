import { inspectFile } from '../../../dev/testing/inspectFile';
import { createColumn } from './CsvColumn';
import { formatFieldHeader, parseFieldHeader } from './kithbookHeaders';
import { recognizeHeader } from './recognizeHeader';
import { suggestMappings } from './suggestMappings';

/** Imports one row, given as pairs of header and cell. */
async function importRow(cells: Record<string, string>) {
  const text = [Object.keys(cells), Object.values(cells)]
    .map(row => row.join('\t'))
    .join('\n');
  return (await inspectFile('row.csv', text)).contacts[0];
}

test.each([
  ['FIRST_NAME', { target: 'givenName' }],
  ['lastName', { target: 'familyName' }],
  ['Organization 1 - Name', { target: 'company' }],
  ['Position', { target: 'title' }],
  ['Date of Birth', { target: 'birthday' }],
  ['Primary Email', { kind: 'email', part: 'value' }],
  ['EMail', { kind: 'email', part: 'value' }],
  ['E-mail 2 - Type', { kind: 'email', part: 'label', number: '2' }],
  ['Mobile Number', { kind: 'phone', label: 'Mobile' }],
  ['Business Fax', { kind: 'phone', label: 'Work fax' }],
  ["Assistant's Phone", { kind: 'phone', label: 'Assistant' }],
  ['Company Main Phone', { kind: 'phone', label: 'Work' }],
  ['Téléphone', { kind: 'phone', label: '' }],
  ['Home ZipCode', { kind: 'address', part: 'postcode', label: 'Home' }],
  [
    'Business Country/Region',
    { kind: 'address', part: 'country', label: 'Work' },
  ],
  ['Web Page 1', { kind: 'url' }],
])('the header %s is recognised', (header, mapping) => {
  expect(recognizeHeader(header)).toMatchObject(mapping);
});

test.each([
  'Member No',
  'Car',
  'Type',
  'Office Location',
  'Connected On',
  'Private',
  'Number',
])('the header %s is not built in', header => {
  expect(recognizeHeader(header)).toBeNull();
});

test('Thunderbird’s three birthday columns make one date', async () => {
  const contact = await importRow({
    'Last Name': 'Reed',
    'Birth Year': '1984',
    'Birth Month': '3',
    'Birth Day': '4',
  });
  expect(contact.custom).toEqual({ Birthday: '1984-03-04' });
});

test('a birthday with an empty year column is kept in the notes', async () => {
  const contact = await importRow({
    'Last Name': 'Reed',
    'Birth Year': '',
    'Birth Month': '3',
    'Birth Day': '4',
  });
  expect(contact.notes).toBe('Birthday: 4 March');
});

test.each([
  ['Ada Reed', 'Ada', 'Reed'],
  ['Reed, Ada', 'Ada', 'Reed'],
])('the full name "%s" is split', async (Name, givenName, familyName) => {
  expect(await importRow({ Name, City: 'Leeds' })).toMatchObject({
    givenName,
    familyName,
  });
});

test('"Name" beside "Vorname" is the family name', async () => {
  expect(await importRow({ Name: 'von Berg', Vorname: 'Ada' })).toMatchObject({
    givenName: 'Ada',
    familyName: 'von Berg',
  });
});

test('"Title" is a form of address beside a job title', async () => {
  expect(
    await importRow({ Title: 'Dr.', Name: 'Ada Reed', 'Job Title': 'Owner' }),
  ).toMatchObject({ title: 'Owner', notes: 'Title: Dr.' });
});

test('"Title" is a form of address when its values are', async () => {
  expect(await importRow({ Title: 'Mrs', Name: 'Ada Reed' })).toMatchObject({
    title: '',
    notes: 'Title: Mrs',
  });
});

test('a header that is only a label takes its kind from the values', async () => {
  const { methods } = await importRow({
    Name: 'Ada',
    Home: '(202) 555-0100',
    Work: 'ada@example.com',
  });
  expect(methods).toMatchObject([
    { kind: 'phone', label: 'Home' },
    { kind: 'email', label: 'Work' },
  ]);
});

test('numbered address lines make one street', async () => {
  const { addresses } = await importRow({
    Name: 'Ada',
    'Address 1': '1 Elm Row',
    'Address 2': 'Flat 3',
    City: 'Leeds',
  });
  expect(addresses).toMatchObject([
    { street: '1 Elm Row\nFlat 3', city: 'Leeds' },
  ]);
});

test('"Mailing Address" joins a plain "City"', async () => {
  const { addresses } = await importRow({
    Name: 'Ada',
    'Mailing Address': '1 Elm Row',
    City: 'Leeds',
  });
  expect(addresses).toMatchObject([{ street: '1 Elm Row', city: 'Leeds' }]);
});

test.each([
  ['1 Elm Row, Leeds', '1 Elm Row, Leeds'],
  ['Leeds', ''],
])(
  'the whole address "%s" beside a city gives the street "%s"',
  async (address, street) => {
    const { addresses } = await importRow({
      Name: 'Ada',
      'Full Address': address,
      City: 'Leeds',
    });
    expect(addresses).toMatchObject([{ street, city: 'Leeds' }]);
  },
);

test('a custom field with a header like Google’s leaves the groups apart', async () => {
  const { groups } = await importRow({
    Name: 'Ada',
    Groups: 'Choir; Rowing',
    'Relation 1 - Value': 'Bo',
  });
  expect(groups).toEqual(['Choir', 'Rowing']);
});

test('two whole addresses stay two', async () => {
  const { addresses } = await importRow({
    Name: 'Ada',
    'Home Address': '1 Elm Row',
    'Work Address': '9 Dock Road',
  });
  expect(addresses.map(address => address.label)).toEqual(['Home', 'Work']);
});

test('a cell with several e-mail addresses gives several', async () => {
  const { emails } = await importRow({
    Name: 'Ada',
    Email: 'a@example.com; Reed, Ada <b@example.com>',
  });
  expect(emails).toEqual(['a@example.com', 'b@example.com']);
});

test('repeated headers and cells past the last header are all kept', async () => {
  const { contacts } = await inspectFile(
    'row.csv',
    'Name,Phone,Phone,Size,Size\nAda,1,2,S,M,extra',
  );
  expect(contacts).toMatchObject([
    {
      phones: ['1', '2'],
      custom: { Size: 'S', 'Size 2': 'M', 'Column 6': 'extra' },
    },
  ]);
});

test('a column goes to the existing field of its name', () => {
  const field = { name: 'Tier', type: 'single' as const, choices: ['A'] };
  const column = { ...createColumn('TIER', 0), samples: ['A'] };
  expect(suggestMappings([column], [field])).toMatchObject([{ field }]);
});

test.each([
  [{ name: 'City', type: 'text' as const, choices: [] }],
  [{ name: 'Size [number]', type: 'text' as const, choices: [] }],
  [{ name: 'Tier', type: 'multi' as const, choices: ['a; b', 'c]', 'd, e'] }],
])('the header of %j gives the field back', field => {
  expect(parseFieldHeader(formatFieldHeader(field))).toEqual(field);
});
