import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { createNativeDeviceContacts } from './nativeDeviceContacts';
import NativeContactPicker from './specs/NativeContactPicker';

jest.mock('react-native-contacts', () => ({
  requestPermission: jest.fn(),
  getAll: jest.fn(),
}));
jest.mock('./specs/NativeContactPicker', () => ({ pickContacts: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['authorized', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['undefined', 'denied'],
] as const)('reads the iOS permission %s as %s', async (permission, access) => {
  jest.mocked(Contacts.requestPermission).mockResolvedValue(permission);

  expect(await createNativeDeviceContacts().requestAccess()).toBe(access);
});

test('converts the picked contacts', async () => {
  jest
    .mocked(NativeContactPicker.pickContacts)
    .mockResolvedValue([{ recordID: 'A1', givenName: 'Ada' }]);

  expect(await createNativeDeviceContacts().pickContacts()).toMatchObject([
    { id: 'A1', givenName: 'Ada' },
  ]);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ] as const)('reads the permission %s as %s', async (result, access) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

    expect(await createNativeDeviceContacts().requestAccess()).toBe(access);
  });

  test('does not call the library without the permission', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    await expect(
      createNativeDeviceContacts().readAllContacts(),
    ).rejects.toThrow('READ_CONTACTS');
    expect(Contacts.getAll).not.toHaveBeenCalled();
  });

  test.each([
    [36, true],
    [37, false],
  ])('at API level %d, isPickerRestricted is %s', (apiLevel, isRestricted) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createNativeDeviceContacts().isPickerRestricted).toBe(isRestricted);
  });
});
