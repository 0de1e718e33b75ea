import { Addressee, formatNameLines } from './nameLines';

function createAddressee(
  givenName: string,
  values: Partial<Addressee> = {},
): Addressee {
  return {
    givenName,
    middleName: '',
    familyName: 'Anand',
    company: '',
    title: '',
    customLines: [],
    ...values,
  };
}

const PRIYA = createAddressee('Priya', { company: 'Acme', title: 'Buyer' });
const RAJ = createAddressee('Raj');

test.each([
  ['firstLast', ['Priya Anand']],
  ['lastFirst', ['Anand, Priya']],
  ['withCompany', ['Priya Anand', 'Acme']],
  ['withTitle', ['Priya Anand', 'Buyer', 'Acme']],
  ['companyOnly', ['Acme']],
] as const)('format %s gives %j', (format, expected) => {
  expect(formatNameLines([PRIYA], format)).toEqual(expected);
});

test.each(['withCompany', 'withTitle', 'companyOnly'] as const)(
  'format %s gives only the name without a company',
  format => {
    expect(formatNameLines([RAJ], format)).toEqual(['Raj Anand']);
  },
);

test('a company without a person prints once', () => {
  const company = createAddressee('', { familyName: '', company: 'Acme' });
  expect(formatNameLines([company], 'withCompany')).toEqual(['Acme']);
});

test('a single name has no comma', () => {
  expect(formatNameLines([createAddressee('')], 'lastFirst')).toEqual([
    'Anand',
  ]);
});

describe('a household', () => {
  const mina = createAddressee('Mina');
  test.each([
    ['Priya and Raj Anand', [PRIYA, RAJ]],
    ['Priya, Raj and Mina Anand', [PRIYA, RAJ, mina]],
    ['The Anand family', [PRIYA, RAJ, mina, createAddressee('Dev')]],
    [
      'Priya Anand and Sam Lee',
      [PRIYA, createAddressee('Sam', { familyName: 'Lee' })],
    ],
    ['Raj Anand', [RAJ, { ...RAJ, middleName: 'K.' }]],
    [
      'The Anands',
      [PRIYA, RAJ].map(member => ({ ...member, customLines: ['The Anands'] })),
    ],
  ])('is named "%s"', (expected, members) => {
    expect(formatNameLines(members, 'firstLast')).toEqual([expected]);
  });

  test('has a company line when all members share the company', () => {
    expect(
      formatNameLines([PRIYA, { ...RAJ, company: 'Acme' }], 'withCompany'),
    ).toEqual(['Priya and Raj Anand', 'Acme']);
  });

  test('has no company line when the companies differ', () => {
    expect(formatNameLines([PRIYA, RAJ], 'withCompany')).toEqual([
      'Priya and Raj Anand',
    ]);
  });
});
