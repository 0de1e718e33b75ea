import type {
  DeviceContact,
  DeviceContacts,
} from '../../src/platform/DeviceContacts';
import { createEmptyDeviceContact } from '../../src/platform/DeviceContacts';
import type { StandInSwitches } from './StandInState';

const LIMITED_CONTACT_COUNT = 4;

/** Returns what the picker of Android 16 and earlier reveals of `contact`. */
function restrictContact(contact: DeviceContact): DeviceContact {
  return {
    ...createEmptyDeviceContact(contact.id),
    givenName: contact.givenName,
    familyName: contact.familyName,
    methods: contact.methods.slice(0, 1),
  };
}

export function createPreviewDeviceContacts(
  switches: StandInSwitches,
): DeviceContacts {
  return {
    get isPickerRestricted() {
      return switches.isContactPickerRestricted;
    },
    async pickContacts() {
      const contacts = switches.deviceContacts.filter(({ id }) =>
        switches.pickedContactIds.includes(id),
      );
      return switches.isContactPickerRestricted
        ? contacts.slice(0, 1).map(restrictContact)
        : contacts;
    },
    requestAccess: async () => switches.contactsAccess,
    async readAllContacts() {
      if (switches.contactsAccess === 'denied') {
        throw new Error('Access to the contacts store is denied');
      }
      return switches.contactsAccess === 'limited'
        ? switches.deviceContacts.slice(0, LIMITED_CONTACT_COUNT)
        : switches.deviceContacts;
    },
  };
}
