import type { Contact, PostalAddress } from 'react-native-contacts/type';
import {
  createMethodContent,
  isMethodBlank,
  type MethodContent,
} from '../../domain/method';
import { joinParts } from '../../domain/text';
import type { DeviceContact } from '../DeviceContacts';

type Sparse<Value> = { [Key in keyof Value]?: Value[Key] | null };

/**
 * A contact from react-native-contacts or from the picker module, which uses the same keys. Both omit
 * keys and return null where the library's types promise a string.
 */
export interface NativeContact
  extends Sparse<
    Omit<Contact, 'birthday' | 'postalAddresses' | 'urlAddresses'>
  > {
  recordID: string;
  birthday?: { year?: number; month: number; day: number };
  postalAddresses?: Sparse<PostalAddress>[];
  urlAddresses?: { url: string; label?: string }[];
}

/** Apple's contacts store uses this year for a birthday without one. */
const UNKNOWN_YEAR = 1604;

function convertAddress(address: Sparse<PostalAddress>): MethodContent {
  const { street, pobox, neighborhood, formattedAddress } = address;
  const method = createMethodContent('address', {
    label: address.label?.toLowerCase(),
    street: joinParts([street ?? '', pobox ?? '', neighborhood ?? ''], '\n'),
    city: address.city ?? '',
    region: address.region ?? '',
    postcode: address.postCode ?? '',
    country: address.country ?? '',
  });
  // Android can store an address as one unstructured text.
  return isMethodBlank(method)
    ? { ...method, street: formattedAddress ?? '' }
    : method;
}

function convertMethods(contact: NativeContact): MethodContent[] {
  const createMethod = (
    kind: 'phone' | 'email' | 'url',
    value: string,
    label?: string,
  ) => createMethodContent(kind, { value, label: label?.toLowerCase() });
  return [
    ...(contact.phoneNumbers ?? []).map(({ number, label }) =>
      createMethod('phone', number, label),
    ),
    ...(contact.emailAddresses ?? []).map(({ email, label }) =>
      createMethod('email', email, label),
    ),
    ...(contact.urlAddresses ?? []).map(({ url, label }) =>
      createMethod('url', url, label),
    ),
    ...(contact.postalAddresses ?? []).map(convertAddress),
  ].filter(method => !isMethodBlank(method));
}

function getNameParts(contact: NativeContact) {
  const { givenName, familyName, displayName, company } = contact;
  // Android substitutes the display name for a missing given name, and its older picker returns nothing else.
  if (givenName && givenName !== displayName) {
    return { givenName, familyName: familyName ?? '' };
  }
  if (familyName || !displayName || displayName === company) {
    return { givenName: '', familyName: familyName ?? '' };
  }
  const [, firstWords, lastWord] =
    (givenName ? null : /^(.+) (\S+)$/.exec(displayName)) ?? [];
  return { givenName: firstWords ?? displayName, familyName: lastWord ?? '' };
}

export function convertNativeContact(contact: NativeContact): DeviceContact {
  const { birthday } = contact;
  return {
    id: contact.recordID,
    namePrefix: contact.prefix ?? '',
    ...getNameParts(contact),
    middleName: contact.middleName ?? '',
    nameSuffix: contact.suffix ?? '',
    company: contact.company ?? '',
    department: contact.department ?? '',
    title: contact.jobTitle ?? '',
    note: contact.note ?? '',
    birthday: birthday
      ? {
          year: birthday.year === UNKNOWN_YEAR ? null : birthday.year ?? null,
          month: birthday.month,
          day: birthday.day,
        }
      : null,
    methods: convertMethods(contact),
    photoSource: contact.thumbnailPath || null,
  };
}
