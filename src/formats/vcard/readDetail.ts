// Properties for which Kithbook has no field become labelled lines of the notes.
import capitalize from 'lodash/capitalize';
import trim from 'lodash/trim';
import { addDetail, formatDateWithoutYear } from '../records/addValues';
import type { ImportedContact } from '../records/ImportRecord';

import type { PropertyHead } from './propertyHead';
import { splitValue, unescapeValue } from './valueText';

/** Bookkeeping of the program that wrote the card. */
const IGNORED_PROPERTY =
  /^(PRODID|REV|CREATED|CLASS|PROFILE|MAILER|CLIENTPIDMAP|X-AB(ADR|UID|SHOWAS)|X-IMAGE(TYPE|HASH)|X-MS-OL-.*|X-MS-CARDPICTURE|X-MOZILLA-HTML|X-COUCHDB-.*|X-IRMC-LUID|X-SHARED-PHOTO-DISPLAY-PREF|X-ADDRESSING-GRAMMAR|X-APPLE-(LIKENESS|SUBADMIN|SUBLOC).*|VND-63-.*)$/;

const DETAIL_LABELS = new Map([
  ['IMPP', 'Instant messaging'],
  ['X-MS-IMADDRESS', 'Instant messaging'],
  ['X-SOCIALPROFILE', 'Social profile'],
  ['X-ABDATE', 'Date'],
  ['X-ABRELATEDNAMES', 'Related'],
  ['X-MAIDENNAME', 'Maiden name'],
  ['TZ', 'Time zone'],
  ['GEO', 'Location'],
  ['LANG', 'Language'],
  ['FBURL', 'Free/busy link'],
  ['X-AIM', 'AIM'],
  ['X-ICQ', 'ICQ'],
  ['X-MSN', 'MSN'],
  ['X-QQ', 'QQ'],
]);

const ANDROID_ITEM = /^vnd\.android\.cursor\.item\/(\w+)$/;

function formatName(name: string): string {
  return capitalize(name.replace(/[-_]/g, ' '));
}

function getDetailLabel({ name, typeLabel }: PropertyHead): string {
  const label =
    DETAIL_LABELS.get(name) ??
    formatName(name.replace(/^X-(MS-|EVOLUTION-|KADDRESSBOOK-X-)?/, ''));

  return typeLabel === '' ? label : `${label} (${typeLabel})`;
}

/** `customLabel` is the X-ABLabel of the property's group. */
export function readDetail(
  contact: ImportedContact,
  head: PropertyHead,
  value: string,
  customLabel: string | undefined,
  isLegacy: boolean,
): void {
  if (IGNORED_PROPERTY.test(head.name)) {
    return;
  }
  const label = customLabel || getDetailLabel(head);
  if (head.transferEncoding === 'base64' || /^data:\w+\//i.test(value)) {
    contact.rejectedValues.push({ label, text: '', problem: 'attachment' });
    return;
  }
  const components = splitValue(value, ';', isLegacy);
  const androidItem = ANDROID_ITEM.exec(components[0])?.[1];
  if (androidItem !== undefined) {
    // The components are the value, a numeric type and a custom label.
    addDetail(
      contact,
      components[3] || formatName(androidItem),
      components[1] ?? '',
    );
    return;
  }
  const text = trim(unescapeValue(value, isLegacy), '; ');
  const isDate = /DATE|ANNIVERSARY/.test(head.name);
  addDetail(contact, label, (isDate && formatDateWithoutYear(text)) || text);
}
