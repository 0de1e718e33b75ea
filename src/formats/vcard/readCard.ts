import { joinParts } from '../../domain/text';
import {
  addBirthday,
  addDetail,
  addFullName,
  addGroupName,
} from '../records/addValues';
import {
  createImportedContact,
  ImportedContact,
  ImportRecord,
} from '../records/ImportRecord';
import {
  FIELD_PROPERTY,
  readFieldProperty,
  RICH_NOTES_PROPERTY,
  VALUE_PROPERTY,
} from './kithbookProperties';
import { unwrapAppleLabel } from './methodLabels';
import type { Property } from './PropertyDecoder';
import type { PropertyHead } from './propertyHead';
import { readDetail } from './readDetail';
import { MethodProperty, readMethods } from './readMethods';
import { readPhoto } from './readPhoto';
import { splitValue, unescapeValue } from './valueText';
import type { Card } from './VcardParser';

/** Properties whose value some writers continue on the next line without a fold. */
const MULTILINE_PROPERTY = /^(NOTE|LABEL|PHOTO|LOGO|SOUND|KEY|X-CUSTOM\d)$/;

function readName(contact: ImportedContact, components: string[]): void {
  const [familyName, givenName = '', middleName = ''] = components;
  if (contact.familyName + contact.givenName !== '') {
    addDetail(contact, 'Other name', joinParts([givenName, familyName], ' '));
    return;
  }
  contact.familyName = familyName;
  contact.givenName = givenName;
  contact.middleName = middleName;
  addDetail(contact, 'Name prefix', components[3] ?? '');
  addDetail(contact, 'Name suffix', joinParts(components.slice(4), ' '));
}

/** Fills `key`, or keeps a second, different value as a detail. */
function setSingleValue(
  contact: ImportedContact,
  key: 'company' | 'title',
  text: string,
): void {
  if (contact[key] === '') {
    contact[key] = text;
  } else if (contact[key] !== text) {
    addDetail(contact, `Other ${key}`, text);
  }
}

function readCustomValue(
  contact: ImportedContact,
  head: PropertyHead,
  value: string,
): void {
  const { field, text } = readFieldProperty(head, value);
  if (field.name === '') {
    addDetail(contact, 'Custom field', text);
  } else if (text !== '') {
    contact.values.push({ field, text, isCanonical: true });
  }
}

function readBirthday(
  contact: ImportedContact,
  head: PropertyHead,
  text: string,
) {
  const omittedYear = head.parameters.get('X-APPLE-OMIT-YEAR');
  addBirthday(
    contact,
    omittedYear && text.startsWith(omittedYear)
      ? text.replace(/^\d{4}-?/, '--')
      : text,
  );
}

function normalizeUid(text: string): string {
  return text.toLowerCase().replace(/^urn:uuid:/, '');
}

/** Returns `properties` with each stray line that continues a multiline value joined to that value. */
function joinStrayLines(properties: Property[]): Property[] {
  const joinedProperties: Property[] = [];
  for (const property of properties) {
    const previous = joinedProperties[joinedProperties.length - 1];
    if (!property.head && MULTILINE_PROPERTY.test(previous?.head?.name ?? '')) {
      previous.value += `\n${property.value}`;
    } else {
      joinedProperties.push({ ...property });
    }
  }
  return joinedProperties;
}

/** Interprets the properties of `card`. */
export function readCard(card: Card): ImportRecord {
  let isLegacy = false;
  let isGroup = false;
  let hasStrayLines = false;
  const customLabels = new Map<string, string>();
  for (const { head, value } of card.properties) {
    if (head === null) {
      hasStrayLines = true;
    } else if (head.name === 'VERSION') {
      isLegacy = value.trim() === '2.1';
    } else if (head.name === 'X-ABLABEL' && head.group !== '') {
      const label = unwrapAppleLabel(unescapeValue(value, isLegacy));
      customLabels.set(head.group, label);
    } else if (
      head.name === 'KIND' ||
      head.name === 'X-ADDRESSBOOKSERVER-KIND'
    ) {
      isGroup = value.trim().toLowerCase() === 'group';
    }
  }

  const contact = createImportedContact();
  const methodProperties: MethodProperty[] = [];
  const memberUids: string[] = [];
  let fullName = '';
  for (const { head, value } of hasStrayLines
    ? joinStrayLines(card.properties)
    : card.properties) {
    if (head === null) {
      addDetail(contact, '', value);
      continue;
    }
    switch (head.name) {
      case 'TEL':
      case 'EMAIL':
      case 'ADR':
      case 'URL':
      case 'LABEL':
        methodProperties.push({
          head,
          value,
          customLabel: customLabels.get(head.group),
        });
        break;
      case 'VERSION':
      case FIELD_PROPERTY:
        break;
      case 'N':
        readName(contact, splitValue(value, ';', isLegacy));
        break;
      case 'FN':
        fullName ||= unescapeValue(value, isLegacy);
        break;
      case 'ORG': {
        const [company, ...departments] = splitValue(value, ';', isLegacy);
        setSingleValue(contact, 'company', company);
        addDetail(contact, 'Department', joinParts(departments, ', '));
        break;
      }
      case 'TITLE':
        setSingleValue(contact, 'title', unescapeValue(value, isLegacy));
        break;
      case 'NOTE':
        contact.notes.push(unescapeValue(value, isLegacy));
        break;
      case 'BDAY':
        readBirthday(contact, head, unescapeValue(value, isLegacy));
        break;
      case 'CATEGORIES':
        for (const name of splitValue(value, ',', isLegacy)) {
          addGroupName(contact, name);
        }
        break;
      case 'PHOTO':
        readPhoto(contact, head, value);
        break;
      case 'UID':
        contact.uid = normalizeUid(unescapeValue(value, isLegacy));
        break;
      case 'MEMBER':
      case 'X-ADDRESSBOOKSERVER-MEMBER':
        memberUids.push(normalizeUid(unescapeValue(value, isLegacy)));
        break;
      case RICH_NOTES_PROPERTY:
        contact.richNotes = unescapeValue(value, isLegacy);
        break;
      case VALUE_PROPERTY:
        readCustomValue(contact, head, value);
        break;
      default:
        readDetail(
          contact,
          head,
          value,
          customLabels.get(head.group),
          isLegacy,
        );
    }
  }

  if (card.damage !== null || isGroup) {
    const name =
      fullName ||
      joinParts([contact.givenName, contact.familyName], ' ') ||
      contact.company;
    return card.damage === null
      ? { type: 'group', name, memberUids }
      : { type: 'damaged', name, reason: card.damage };
  }
  readMethods(contact, methodProperties, isLegacy);
  addFullName(contact, fullName);
  return contact;
}
