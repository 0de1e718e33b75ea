import { Buffer } from 'node:buffer';
import { inspectFile } from '../../../dev/testing/inspectFile';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M8AAAICAQB7CYF4AAAAAElFTkSuQmCC';

function createCard(lines: string[], version = '3.0'): string {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join(
    '\r\n',
  );
}

async function importCard(lines: string[], version?: string) {
  const { contacts } = await inspectFile(
    'card.vcf',
    createCard(['N:Reed;Ada;;;', ...lines], version),
  );
  return contacts[0];
}

describe('names', () => {
  test('without N, the last word of FN is the family name', async () => {
    const { contacts } = await inspectFile(
      'card.vcf',
      createCard(['FN:Mary Ann Reed']),
    );
    expect(contacts).toMatchObject([
      { givenName: 'Mary Ann', familyName: 'Reed' },
    ]);
  });

  test('a display name with words of its own is kept in the notes', async () => {
    expect((await importCard(['FN:Ada from the choir'])).notes).toBe(
      'Display name: Ada from the choir',
    );
  });

  test('a display name that only rearranges N adds nothing', async () => {
    expect((await importCard(['FN:Reed\\, Ada'])).notes).toBe('');
  });

  test('a department and a second company are kept in the notes', async () => {
    expect(
      await importCard(['ORG:Kiln;Sales;North', 'ORG:Forge']),
    ).toMatchObject({
      company: 'Kiln',
      notes: 'Department: Sales, North\nOther company: Forge',
    });
  });
});

describe('methods', () => {
  test.each([
    ['TEL;CELL;VOICE', 'Mobile'],
    ['TEL;TYPE=WORK,FAX', 'Work fax'],
    ['TEL;type=home;type=voice', 'Home'],
    ['TEL;TYPE="voice,cell"', 'Mobile'],
    ['TEL;type=IPHONE;type=CELL', 'iPhone'],
    ['TEL;X-Boat', 'Boat'],
    ['TEL;X-ID="a:b";TYPE=PAGER', 'Pager'],
    ['TEL', ''],
  ])('%s has the label "%s"', async (head, label) => {
    expect((await importCard([`${head}:555 0100`])).methods).toMatchObject([
      { label, value: '555 0100' },
    ]);
  });

  test('the lowest PREF is preferred', async () => {
    const { methods } = await importCard(
      ['TEL:1', 'TEL;PREF=2:2', 'TEL;PREF=1:3'],
      '4.0',
    );
    expect(methods.map(method => method.preferred)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('URI schemes are removed', async () => {
    expect(
      await importCard(
        ['TEL;VALUE=uri:tel:+1-555-0100', 'EMAIL:mailto:ada@example.com'],
        '4.0',
      ),
    ).toMatchObject({
      phones: ['+1-555-0100'],
      emails: ['ada@example.com'],
    });
  });

  test('the LABEL of an address adds no second address', async () => {
    const { addresses } = await importCard(
      [
        'ADR;HOME:;;1 Elm Row;Leeds;;;',
        'LABEL;HOME;QUOTED-PRINTABLE:1 Elm Row=0D=0A=',
        'Leeds',
      ],
      '2.1',
    );
    expect(addresses).toMatchObject([{ street: '1 Elm Row', city: 'Leeds' }]);
  });

  test('an address held only in the LABEL parameter is kept', async () => {
    const { addresses } = await importCard(
      ['ADR;LABEL="1 Elm Row^nLeeds":;;;;;;'],
      '4.0',
    );
    expect(addresses).toMatchObject([{ street: '1 Elm Row\nLeeds' }]);
  });

  test('an unquoted LABEL parameter with a colon stays out of the street', async () => {
    const { addresses } = await importCard(
      ['ADR;LABEL=Gate: 1 Elm Row:;;1 Elm Row;Leeds;;;'],
      '4.0',
    );
    expect(addresses).toMatchObject([{ street: '1 Elm Row', city: 'Leeds' }]);
  });
});

describe('notes', () => {
  test('version 2.1 has no \\n escape', async () => {
    expect((await importCard(['NOTE:C:\\new'], '2.1')).notes).toBe('C:\\new');
  });

  test('a note continues on a line without a fold', async () => {
    expect((await importCard(['NOTE:one', 'and two', 'TEL:1'])).notes).toBe(
      'one\nand two',
    );
  });

  test.each([
    [
      ['item1.X-ABRELATEDNAMES:Bo', 'item1.X-ABLabel:_$!<Spouse>!$_'],
      'Spouse: Bo',
    ],
    [
      ['X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Addy;1;;;'],
      'Nickname: Addy',
    ],
    [['X-ABDATE:1604-05-02'], 'Date: 2 May'],
    [['X-MOTTO:Slow\\; steady;always'], 'Motto: Slow; steady;always'],
  ])('%j is kept as "%s"', async (lines, notes) => {
    expect((await importCard(lines)).notes).toBe(notes);
  });

  test('an attachment is reported and stays out of the notes', async () => {
    const { contacts, warnings } = await inspectFile(
      'card.vcf',
      createCard(['FN:Ada', `LOGO;ENCODING=b:${PNG_BASE64}`]),
    );
    expect(contacts[0].notes).toBe('');
    expect(warnings).toEqual([
      'Ada, Logo: Kithbook doesn’t store attachments.',
    ]);
  });
});

test.each([
  [[`PHOTO;ENCODING=b;TYPE=PNG:${PNG_BASE64}`]],
  [[`PHOTO:data:image/png;base64,${PNG_BASE64}`]],
  [
    [
      'PHOTO;BASE64:',
      `  ${PNG_BASE64.slice(0, 40)}`,
      `  ${PNG_BASE64.slice(40)}`,
    ],
  ],
  [
    [
      'PHOTO;ENCODING=BASE64:',
      PNG_BASE64.slice(0, 40),
      PNG_BASE64.slice(40),
      '',
    ],
  ],
])('the photo in %j is stored', async lines => {
  expect(await importCard(lines)).toMatchObject({ hasPhoto: true, notes: '' });
});

describe('encodings', () => {
  test('a declared CHARSET decodes its own property', async () => {
    const bytes = Buffer.from(
      createCard(['N;CHARSET=windows-1252:Zoë;;;;'], '2.1'),
      'latin1',
    );
    expect(await inspectFile('card.vcf', bytes)).toMatchObject({
      contacts: [{ familyName: 'Zoë' }],
      warnings: [],
    });
  });

  test('quoted-printable bytes without a charset follow the chosen encoding', async () => {
    const card = createCard(['N;ENCODING=QUOTED-PRINTABLE:Pe=F1a'], '2.1');
    expect((await inspectFile('card.vcf', card)).warnings).toHaveLength(1);
    expect(
      await inspectFile('card.vcf', card, { encoding: 'windows-1252' }),
    ).toMatchObject({ contacts: [{ familyName: 'Peña' }], warnings: [] });
  });

  test('a Shift JIS character that ends in a backslash byte escapes nothing', async () => {
    const bytes = Buffer.from(createCard(['N:\x95\x5c;Ken;;;']), 'latin1');
    const { contacts } = await inspectFile('card.vcf', bytes, {
      encoding: 'shift_jis',
    });
    expect(contacts).toMatchObject([{ familyName: '表', givenName: 'Ken' }]);
  });

  test('UTF-16 with a byte order mark needs no choice', async () => {
    const bytes = Buffer.from(
      `\ufeff${createCard(['N:Łęcki;;;;'])}`,
      'utf16le',
    );
    expect((await inspectFile('card.vcf', bytes)).contacts).toMatchObject([
      { familyName: 'Łęcki' },
    ]);
  });

  test('UTF-16 without a byte order mark needs its encoding', async () => {
    const bytes = Buffer.from(createCard(['N:Łęcki;;;;']), 'utf16le').swap16();
    await expect(inspectFile('card.vcf', bytes)).rejects.toThrow(
      'Choose the encoding',
    );
    expect(
      (await inspectFile('card.vcf', bytes, { encoding: 'utf-16be' })).contacts,
    ).toMatchObject([{ familyName: 'Łęcki' }]);
  });
});
