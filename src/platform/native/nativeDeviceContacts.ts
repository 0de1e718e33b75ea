import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import type { ContactsAccess, DeviceContacts } from '../DeviceContacts';
import {
  convertNativeContact,
  type NativeContact,
} from './convertNativeContact';
import NativeContactPicker from './specs/NativeContactPicker';

const ANDROID_17_API_LEVEL = 37;
const READ_CONTACTS = 'android.permission.READ_CONTACTS';

async function requestAccess(): Promise<ContactsAccess> {
  if (Platform.OS === 'android') {
    // The library's own request never resolves on Android.
    const result = await PermissionsAndroid.request(READ_CONTACTS);
    return result === 'granted' ? 'granted' : 'denied';
  }
  const permission = await Contacts.requestPermission();
  if (permission === 'authorized') {
    return 'granted';
  }
  return permission === 'limited' ? 'limited' : 'denied';
}

export function createNativeDeviceContacts(): DeviceContacts {
  return {
    isPickerRestricted:
      Platform.OS === 'android' && Platform.Version < ANDROID_17_API_LEVEL,
    async pickContacts() {
      const contacts = await NativeContactPicker.pickContacts();
      return (contacts as NativeContact[]).map(convertNativeContact);
    },
    requestAccess,
    async readAllContacts() {
      // Without the permission the library throws on a background thread, which ends the process.
      if (
        Platform.OS === 'android' &&
        !(await PermissionsAndroid.check(READ_CONTACTS))
      ) {
        throw new Error(`${READ_CONTACTS} is not granted`);
      }
      return (await Contacts.getAll()).map(convertNativeContact);
    },
  };
}
