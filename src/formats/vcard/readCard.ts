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
import type { PropertyHead } from './propertyHead';
import { readDetail } from './readDetail';
import { MethodProperty, readMethods } from './readMethods';
import { readPhoto } from './readPhoto';
import { splitValue, unescapeValue } from './valueText';
import type { Card } from './VcardParser';

function readName(contact: ImportedContact, components: string[]): void {
  const familyName = components[0];
  const givenName = components[1] ?? '';
  if (contact.familyName + contact.givenName !== '') {
    addDetail(contact, 'Other name', joinParts([givenName, familyName], ' '));
    return;
  }
  contact.familyName = familyName;
  contact.givenName = givenName;
  contact.middleName = components[2] ?? '';
  if (components[3] || components[4] || components.length > 5) {
    addDetail(contact, 'Name prefix', components[3]);
    addDetail(contact, 'Name suffix', joinParts(components.slice(4), ' '));
  }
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

/** Returns the X-ABLabel of each property group, or null when the card has none. */
function readCustomLabels({
  labelProperties,
  isLegacy,
}: Card): Map<string, string> | null {
  if (labelProperties.length === 0) {
    return null;
  }
  const labels = new Map<string, string>();
  for (const { group, value } of labelProperties) {
    labels.set(group, unwrapAppleLabel(unescapeValue(value, isLegacy)));
  }
  return labels;
}

/** Interprets the properties of `card`. */
export function readCard(card: Card): ImportRecord {
  const { properties, isLegacy } = card;
  const customLabels = readCustomLabels(card);
  const contact = createImportedContact();
  const methodProperties: MethodProperty[] = [];
  const memberUids: string[] = [];
  let fullName = '';
  let isGroup = false;
  for (let index = 0; index < properties.length; index += 1) {
    const { head, value } = properties[index];
    if (head === null) {
      addDetail(contact, '', value);
      continue;
    }
    if (head.methodKind !== undefined) {
      const customLabel = customLabels?.get(head.group);
      methodProperties.push({
        kind: head.methodKind,
        head,
        value,
        customLabel,
      });
      continue;
    }
    switch (head.name) {
      case 'N':
        readName(contact, splitValue(value, ';', isLegacy));
        break;
      case 'FN':
        fullName ||= unescapeValue(value, isLegacy);
        break;
      case 'ORG': {
        const units = splitValue(value, ';', isLegacy);
        setSingleValue(contact, 'company', units[0]);
        if (units.length > 1) {
          addDetail(contact, 'Department', joinParts(units.slice(1), ', '));
        }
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
      case 'X-GROUP-MEMBERSHIP':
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
      case 'KIND':
      case 'X-ADDRESSBOOKSERVER-KIND':
        isGroup = value.trim().toLowerCase() === 'group';
        break;
      case 'MEMBER':
      case 'X-ADDRESSBOOKSERVER-MEMBER':
        memberUids.push(normalizeUid(unescapeValue(value, isLegacy)));
        break;
      case FIELD_PROPERTY:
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
          customLabels?.get(head.group),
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
