import { createEmptyDeviceContact } from '../DeviceContacts';
import {
  convertNativeContact,
  type NativeContact,
} from './convertNativeContact';

function convertValues(values: Partial<NativeContact>) {
  return convertNativeContact({ recordID: '7', ...values });
}

test('reads missing and null values as empty', () => {
  expect(convertValues({ prefix: null, thumbnailPath: '' })).toEqual(
    createEmptyDeviceContact('7'),
  );
});

test.each([
  [
    'keeps a structured name',
    { givenName: 'Ada', familyName: 'Byron', displayName: 'Ada Byron' },
    ['Ada', 'Byron'],
  ],
  [
    'keeps a given name that is the whole name',
    { givenName: 'Mary Ann', displayName: 'Mary Ann' },
    ['Mary Ann', ''],
  ],
  [
    'does not repeat the family name as the given name',
    { givenName: 'Byron', familyName: 'Byron', displayName: 'Byron' },
    ['', 'Byron'],
  ],
  [
    'does not repeat the company as the given name',
    { givenName: 'Acme Ltd', company: 'Acme Ltd', displayName: 'Acme Ltd' },
    ['', ''],
  ],
  [
    'splits the display name of the restricted picker',
    { displayName: 'Mary Ann Evans' },
    ['Mary Ann', 'Evans'],
  ],
])('%s', (_title, values, expectedNames) => {
  const { givenName, familyName } = convertValues(values);

  expect([givenName, familyName]).toEqual(expectedNames);
});

test.each([
  [1984, 1984],
  [undefined, null],
  [1604, null],
])('reads the birthday year %s as %s', (year, expectedYear) => {
  const { birthday } = convertValues({ birthday: { year, month: 3, day: 14 } });

  expect(birthday).toEqual({ year: expectedYear, month: 3, day: 14 });
});

test('converts phones, e-mail addresses and websites, and drops blank ones', () => {
  const { methods } = convertValues({
    phoneNumbers: [
      { label: 'Mobile', number: '555 0100' },
      { label: 'Home', number: ' ' },
    ],
    emailAddresses: [{ label: 'work', email: 'ada@example.com' }],
    urlAddresses: [{ url: 'example.com' }],
  });

  expect(methods).toMatchObject([
    { kind: 'phone', label: 'mobile', value: '555 0100' },
    { kind: 'email', label: 'work', value: 'ada@example.com' },
    { kind: 'url', label: '', value: 'example.com' },
  ]);
});

test('keeps the post office box of an address', () => {
  const { methods } = convertValues({
    postalAddresses: [
      { street: '1 Elm St', pobox: 'PO Box 9', postCode: '02134' },
    ],
  });

  expect(methods).toMatchObject([
    { street: '1 Elm St\nPO Box 9', postcode: '02134' },
  ]);
});

test('keeps an unstructured address', () => {
  const { methods } = convertValues({
    postalAddresses: [{ formattedAddress: '1 Elm St, Boston' }],
  });

  expect(methods).toMatchObject([{ street: '1 Elm St, Boston' }]);
});
