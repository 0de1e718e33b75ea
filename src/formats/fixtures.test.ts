// Each fixture is modelled on a fault that users reported in another contacts product.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkSample, readExpectations } from '../../dev/testing/checkSample';
import { inspectFile, InspectOptions } from '../../dev/testing/inspectFile';

const DIRECTORY = join(__dirname, 'fixtures');

function importFixture(fileName: string, options?: InspectOptions) {
  return inspectFile(
    fileName,
    readFileSync(join(DIRECTORY, fileName)),
    options,
  );
}

async function importContacts(fileName: string, options?: InspectOptions) {
  return (await importFixture(fileName, options)).contacts;
}

test.each(readExpectations(DIRECTORY))(
  '%s gives its expected counts and first contact',
  async (fileName, expected) => {
    expect(await checkSample(DIRECTORY, fileName, expected)).toEqual([]);
  },
);

describe('vCard fixtures', () => {
  test('quoted-printable values and labels are decoded', async () => {
    expect(await importContacts('android-quoted-printable.vcf')).toMatchObject([
      {
        notes: 'one\ntwo',
        methods: [
          { label: 'Mobile' },
          { label: 'Дача', value: '+12025550111' },
          { kind: 'email' },
        ],
      },
      {
        givenName: 'Märit',
        familyName: 'Öhlander',
        addresses: [{ street: 'Fliederstraße 4', city: 'Münster' }],
      },
    ]);
  });

  test('a birthday that a date field cannot hold stays text', async () => {
    const contacts = await importContacts('partial-birthdays.vcf');
    expect(
      contacts.map(({ custom, notes }) => [custom.Birthday, notes]),
    ).toEqual([
      [undefined, 'Birthday: 17 March'],
      [undefined, 'Birthday: 23 November'],
      [undefined, 'Birthday: 29 February'],
      [undefined, 'Birthday: 1987'],
      [undefined, 'Birthday: early spring'],
      ['1991-01-01', ''],
      [undefined, ''],
      ['1964-07-08', ''],
    ]);
  });

  test('unknown properties follow the note, and bookkeeping adds nothing', async () => {
    const [perrin] = await importContacts('unknown-properties.vcf');
    expect(perrin.notes.split('\n')).toEqual([
      'Met at the seed fair',
      '',
      'Social profile (Chat): https://chat.example.com/perrin',
      'Instant messaging: xmpp:perrin@example.net',
      'Loyalty number: 00417',
      'Nickname: Perry',
    ]);
  });

  test('an invalid line does not affect its neighbours', async () => {
    const [, sunniva] = await importContacts('unknown-properties.vcf');
    expect(sunniva).toMatchObject({
      givenName: 'Sunniva',
      emails: ['sunniva@example.com'],
    });
  });

  test('missing name parts stay empty, and a card without any is skipped', async () => {
    const { contacts, skipped } = await importFixture('missing-name-parts.vcf');
    expect(
      contacts.map(({ givenName, familyName, company }) => [
        givenName,
        familyName,
        company,
      ]),
    ).toEqual([
      ['', '', 'Bramblewick Joinery'],
      ['', 'Quillfeather', ''],
      ['Isaura', 'Denholt', ''],
      ['Lucan', 'Vantreese', ''],
      ['', '', 'Tidewrack Books'],
    ]);
    expect(skipped).toEqual([{ index: 5, reason: 'No name or company' }]);
  });

  test('Apple labels and preferred flags reach their methods', async () => {
    expect(await importContacts('apple-grouped-labels.vcf')).toMatchObject([
      {
        methods: [
          { label: 'Boathouse', preferred: false },
          { label: 'Other', preferred: true },
          { label: 'Invoices', preferred: true },
        ],
        addresses: [
          { label: 'Home', preferred: false },
          { label: 'Summer', street: '2 Dune Lane', preferred: true },
        ],
        notes: '',
      },
    ]);
  });

  test('group cards and categories become groups', async () => {
    const contacts = await importContacts('group-cards.vcf');
    expect(contacts.map(contact => contact.groups)).toEqual([
      ['Cards, winter', 'Neighbours', 'Rowing Club'],
      ['Choir'],
    ]);
  });

  test('escapes are removed in one pass, and notes stay literal', async () => {
    const [contact] = await importContacts('escaped-characters.vcf');
    expect(contact.urls).toEqual(['https://example.com/a?b=1']);
    expect(contact.addresses[0].street).toBe('Hall B, Room 12\n3 College Row');
    expect(contact.notes.split('\n').slice(0, 4)).toEqual([
      'Opens 9:15',
      'Share D:\\new',
      'Rated *5* <b>_x_</b>',
      'Quote: END:VCARD',
    ]);
  });

  test('embedded photos are stored, a link stays text, and an invalid photo rejects nothing', async () => {
    expect(await importContacts('photo-encodings.vcf')).toMatchObject([
      { hasPhoto: true },
      { hasPhoto: true, phones: ['+12025550122'] },
      { hasPhoto: false, notes: 'Photo: https://photos.example.com/liora' },
      { hasPhoto: false, emails: ['tancred@example.com'] },
    ]);
  });

  test('a fold inside a character decodes without a warning', async () => {
    const { contacts, warnings } = await importFixture('multibyte-folding.vcf');
    expect(contacts[0].notes).toBe('庭の花🌸'.repeat(12));
    expect(warnings).toEqual([]);
  });

  test('similar contacts are not merged', async () => {
    const contacts = await importContacts('duplicate-candidates.vcf');
    expect(contacts.slice(0, 2)).toMatchObject([
      { notes: 'First note', groups: ['Choir'] },
      { notes: 'Second note', groups: ['Clients'] },
    ]);
  });

  test('every part of an address is kept, wherever the card holds it', async () => {
    const contacts = await importContacts('label-addresses.vcf');
    expect(
      contacts.map(({ addresses }) => addresses.map(address => address.street)),
    ).toEqual([
      ['ul. Łąkowa 7'],
      ['19 Cinder Lane\nApt 4'],
      ['PO Box 88'],
      ['6 Gorse Close\nLeeds\nLS1 4AB'],
      ['桜町1-2-3'],
      [],
      ['40 Quarry Road\nBarre, VT 05641'],
    ]);
  });
});

describe('CSV fixtures', () => {
  test('Google cells with several values are split and paired', async () => {
    const contacts = await importContacts('google-multi-value.csv');
    expect(JSON.stringify(contacts)).not.toContain(':::');
    expect(contacts[0].methods[0]).toMatchObject({
      label: 'Home',
      preferred: true,
    });
    expect(contacts[0].addresses).toMatchObject([
      { street: '1 Fern Way', city: 'Salem', postcode: '01970' },
      { street: '9 Kelp Road', city: 'Truro', postcode: '02666' },
    ]);
    expect(contacts[0].notes).toContain('Line one\nsaid "call first", twice');
    expect(contacts.map(contact => contact.groups)).toEqual([
      ['Starred', 'Suppliers'],
      [],
    ]);
  });

  test('a decimal comma in a semicolon file stays text', async () => {
    expect(
      await importContacts('semicolon-decimal-comma-bom.csv'),
    ).toMatchObject([
      { custom: { Balance: '1234,50' } },
      { familyName: 'Brise; fils' },
    ]);
  });

  test('cells that look like numbers, dates or keywords stay text', async () => {
    expect(await importContacts('leading-zeros.csv')).toMatchObject([
      { addresses: [{ postcode: '01002' }], custom: { 'Member No': '000731' } },
      {
        givenName: 'True',
        familyName: 'Nan',
        phones: ['+12025550127'],
        custom: { 'Member No': 'mar-15' },
        notes: 'E-mail: not an address',
      },
      { custom: { 'Member No': '12345678901234567890' } },
      { givenName: 'Short', familyName: 'Row' },
    ]);
  });

  test.each([
    ['en-US', '1984-03-04', 'Birthday: 25/12/1970'],
    ['en-GB', '1984-04-03', '1970-12-25'],
  ])(
    'each birthday is parsed on its own in %s',
    async (locale, second, fourth) => {
      const contacts = await importContacts('mixed-birthday-formats.csv', {
        locale,
      });
      expect(
        contacts.map(({ custom, notes }) => custom.Birthday ?? notes),
      ).toEqual([
        '1984-03-04',
        second,
        'Birthday: 3/4',
        fourth,
        '',
        'Birthday: 2/30/1990',
      ]);
    },
  );

  test('Outlook placeholders, types and empty columns add nothing', async () => {
    const { contacts, fields } = await importFixture(
      'outlook-desktop-windows-1252.csv',
      { encoding: 'windows-1252' },
    );
    expect(fields.map(field => field.name)).toEqual(['Birthday']);
    expect(contacts).toMatchObject([
      {
        title: 'Owner',
        notes: 'Deposit €40\n\nTitle: Dr.',
        groups: ['Clients', 'Holiday cards'],
      },
      { emails: [], notes: expect.stringContaining('cn=gpask') },
    ]);
  });

  test('the German Outlook header is mapped', async () => {
    const [contact] = await importContacts('outlook-german-windows-1252.csv', {
      encoding: 'windows-1252',
      locale: 'de-DE',
    });
    expect(contact.custom).toEqual({ Birthday: '1979-06-05' });
    expect(contact.addresses).toMatchObject([
      {
        label: 'Home',
        street: 'Erlenweg 12',
        city: 'Dresden',
        postcode: '01067',
      },
    ]);
  });
});
