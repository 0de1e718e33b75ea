import type {
  ContactsAccess,
  DeviceContact,
} from '../../src/platform/DeviceContacts';
import type { ShortcutContact } from '../../src/platform/SystemShortcuts';
import { SAMPLE_DEVICE_CONTACTS } from './sampleDeviceContacts';

/** Decides how the stand-ins respond. A reload restores the defaults. */
export interface StandInSwitches {
  contactsAccess: ContactsAccess;
  isContactPickerRestricted: boolean;
  deviceContacts: DeviceContact[];
  /** The ids that the user selects in the contact picker; empty means that the user cancels. */
  pickedContactIds: string[];
  cameraAccess: 'granted' | 'denied' | 'unavailable';
  /** Whether the user cancels the share sheet and the print sheet. */
  cancelsOutput: boolean;
  /** Whether an installed app handles the links and addresses that are opened. */
  hasLinkHandler: boolean;
  /** Makes every write to a file or to the database fail. */
  isDiskFull: boolean;
}

/** What the app has handed to the system since the page loaded. */
export interface StandInLog {
  openedUrls: string[];
  openedMapAddresses: string[];
  openedSettingsCount: number;
  copiedTexts: string[];
  shortcutContacts: ShortcutContact[];
}

export interface StandInState {
  switches: StandInSwitches;
  log: StandInLog;
}

export function createStandInState(): StandInState {
  return {
    switches: {
      contactsAccess: 'granted',
      isContactPickerRestricted: false,
      deviceContacts: SAMPLE_DEVICE_CONTACTS,
      pickedContactIds: SAMPLE_DEVICE_CONTACTS.slice(0, 3).map(({ id }) => id),
      cameraAccess: 'granted',
      cancelsOutput: false,
      hasLinkHandler: true,
      isDiskFull: false,
    },
    log: {
      openedUrls: [],
      openedMapAddresses: [],
      openedSettingsCount: 0,
      copiedTexts: [],
      shortcutContacts: [],
    },
  };
}
