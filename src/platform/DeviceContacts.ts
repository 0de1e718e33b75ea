import type { MethodContent } from '../domain/method';

export interface DeviceContact {
  /** The id in this device's contacts store. */
  id: string;
  namePrefix: string;
  givenName: string;
  middleName: string;
  familyName: string;
  nameSuffix: string;
  company: string;
  department: string;
  title: string;
  /** Plain text. */
  note: string;
  /** `month` is 1 to 12. */
  birthday: { year: number | null; month: number; day: number } | null;
  methods: MethodContent[];
  /** A path or URI that `ImageResizer` accepts. */
  photoSource: string | null;
}

/** `limited` means that the user shared only some contacts with the app. */
export type ContactsAccess = 'granted' | 'limited' | 'denied';

export interface DeviceContacts {
  /** True before Android 17, where the system picker returns one name and one value. */
  isPickerRestricted: boolean;
  /** Shows the system picker, which needs no permission. Returns no contact when the user cancels. */
  pickContacts(): Promise<DeviceContact[]>;
  /** Returns the current access, asking the user when the system still allows that. */
  requestAccess(): Promise<ContactsAccess>;
  readAllContacts(): Promise<DeviceContact[]>;
}

export function createEmptyDeviceContact(id: string): DeviceContact {
  return {
    id,
    namePrefix: '',
    givenName: '',
    middleName: '',
    familyName: '',
    nameSuffix: '',
    company: '',
    department: '',
    title: '',
    note: '',
    birthday: null,
    methods: [],
    photoSource: null,
  };
}
