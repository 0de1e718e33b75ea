import { createMethodContent } from '../../src/domain/method';
import {
  createEmptyDeviceContact,
  type DeviceContact,
} from '../../src/platform/DeviceContacts';

const PEOPLE = [
  ['Amara', 'Okafor', 'Lantern Books', 'Editor'],
  ['Bastian', 'Müller', 'Nordwerk', 'Engineer'],
  ['Chloé', 'Lefèvre', '', ''],
  ['Daniel', 'Reyes', 'Harbor Dental', 'Dentist'],
  ['Esther', 'Lindqvist', 'Fjord Analytics', 'Analyst'],
  ['Farid', 'Haddad', '', ''],
  ['Grace', 'Whitlock', 'Whitlock & Daughters', 'Owner'],
  ['Hiro', 'Tanabe', 'Paper Crane Studio', 'Designer'],
];

/** Invented people who stand in for the device's contacts store. */
export const SAMPLE_DEVICE_CONTACTS: DeviceContact[] = PEOPLE.map(
  ([givenName, familyName, company, title], index) => ({
    ...createEmptyDeviceContact(String(index + 1)),
    givenName,
    familyName,
    company,
    title,
    birthday:
      index < 2
        ? { year: index === 0 ? 1984 : null, month: 3 + index, day: 14 }
        : null,
    methods: [
      createMethodContent('phone', {
        label: 'mobile',
        value: `+1 415 555 01${10 + index}`,
      }),
      createMethodContent('email', {
        label: 'home',
        value: `${givenName.replace('é', 'e').toLowerCase()}@example.com`,
      }),
      createMethodContent('address', {
        label: 'home',
        street: `${12 + index} Alder Street`,
        city: 'Portland',
        region: 'OR',
        postcode: '97205',
        country: 'United States',
      }),
    ],
  }),
);
