import isoCodes from 'i18n-iso-countries/codes.json';
import { createMethodContent, MethodContent } from '../../domain/method';
import { AddressFormatter, readAddress } from './AddressFormatter';
import type { LabelFormat } from './labelSettings';

const PARTS = {
  street: 'Street',
  city: 'City',
  region: 'Region',
  postcode: '12345',
};

function formatLines(
  parts: Partial<MethodContent>,
  countryMode: LabelFormat['countryMode'] = 'never',
  homeCountryCode = 'US',
): string[] {
  const address = readAddress(createMethodContent('address', parts));
  const formatter = new AddressFormatter(homeCountryCode, countryMode);
  return address ? formatter.formatLines(address).map(line => line.text) : [];
}

test.each([
  ['USA', ['Street', 'City, Region 12345']],
  ['Canada', ['Street', 'City Region 12345']],
  ['Australia', ['Street', 'City Region 12345']],
  ['England', ['Street', 'City', '12345']],
  ['Deutschland', ['Street', '12345 City']],
  ['France', ['Street', '12345 City']],
  ['Japan', ['Street, City', 'Region 12345']],
  ['Atlantis', ['Street', 'City Region 12345']],
])('an address in %s has that line order', (country, expected) => {
  expect(formatLines({ ...PARTS, country })).toEqual(expected);
});

test('every country prints the street, the city and the postcode', () => {
  const incompleteCodes = isoCodes
    .map(([country]) => country)
    .filter(country => {
      const text = formatLines({ ...PARTS, country }).join('\n');
      return !['Street', 'City', '12345'].every(part => text.includes(part));
    });
  expect(incompleteCodes).toEqual([]);
});

test('no country leaves an empty line or a stray separator for an empty part', () => {
  const lines = isoCodes.flatMap(([country]) =>
    Object.keys(PARTS).flatMap(part => [
      ...formatLines({ ...PARTS, country, [part]: '' }),
      ...formatLines({ country, [part]: 'Only' }),
    ]),
  );
  expect(
    lines.filter(line => /^$|^[ ,-]|[ ,-]$|[ ,],| {2}/.test(line)),
  ).toEqual([]);
});

test('an address without a country has the order of the home country', () => {
  expect(formatLines({ ...PARTS, region: '' }, 'abroad', 'DE')).toEqual([
    'Street',
    '12345 City',
  ]);
});

test('an address without a country keeps its region', () => {
  expect(formatLines(PARTS, 'abroad', 'DE')).toEqual([
    'Street',
    'City Region 12345',
  ]);
});

test('an address without a postcode keeps its region', () => {
  expect(
    formatLines({ city: 'Portree', region: 'Isle of Skye', country: 'UK' }),
  ).toEqual(['Portree Isle of Skye']);
});

test('a region that repeats the city leaves the order of the home country', () => {
  const address = { city: 'Berlin', region: 'Berlin', postcode: '10115' };
  expect(formatLines(address, 'abroad', 'DE')).toEqual(['10115 Berlin']);
});

test('a long address in the street field breaks at its commas', () => {
  expect(
    formatLines({
      street: '2200 Baker Street, Apartment 4B, Springfield, MA 01101',
    }),
  ).toEqual(['2200 Baker Street, Apartment 4B', 'Springfield, MA 01101']);
});

test('a postcode that has its country prefix gets no second one', () => {
  expect(
    formatLines({ city: 'Zürich', postcode: 'CH-8001', country: 'Schweiz' }),
  ).toEqual(['CH-8001 Zürich']);
});

test('an address with only a country is no address', () => {
  expect(
    readAddress(
      createMethodContent('address', { street: ' , ', country: 'France' }),
    ),
  ).toBeNull();
});

test.each([
  ['abroad', 'US', 'U.S.A.', []],
  ['abroad', 'DE', 'U.S.A.', ['U.S.A.']],
  ['abroad', 'US', 'Atlantis', ['Atlantis']],
  ['abroad', 'US', 'de', ['Germany']],
  ['abroad', 'US', 'GB', ['United Kingdom']],
  ['abroad', 'US', 'CD', ['Democratic Republic of the Congo']],
  ['abroad', 'US', '日本', ['Japan']],
  ['always', 'US', 'USA', ['USA']],
  ['always', 'US', '', []],
  ['never', 'US', 'France', []],
] as const)(
  'country mode %s in %s prints "%s" as %j',
  (mode, home, country, expected) => {
    expect(formatLines({ street: 'Street', country }, mode, home)).toEqual([
      'Street',
      ...expected,
    ]);
  },
);
