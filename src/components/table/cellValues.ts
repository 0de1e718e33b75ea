import { Contact, formatDisplayName } from '../../domain/contact';
import { formatCustomValue, readCustomValue } from '../../domain/customField';
import type { BuiltInFieldKey, Field } from '../../domain/field';
import type { Group } from '../../domain/list';
import {
  formatDateTime,
  formatNumber,
  Locale,
  PADDED_FRACTION_DIGITS,
} from '../../domain/locale';
import {
  ContactMethod,
  formatMethodValue,
  MethodKind,
} from '../../domain/method';
import { isBlank } from '../../domain/text';
import { extractPlainText } from '../../formats/notes/plainText';

export interface CellFormat {
  locale: Locale;
  groups: Group[];
  fontScale: number;
  /** The number fields that hold a fraction. All their numbers are padded, so that they line up. */
  fractionalKeys: string[];
}

function getMethodValues(
  contact: Contact,
  kind: MethodKind,
  getValue: (method: ContactMethod) => string = formatMethodValue,
): string[] {
  const methods = contact.methods.filter(method => method.kind === kind);
  return methods
    .sort((first, second) => Number(second.preferred) - Number(first.preferred))
    .map(getValue);
}

function getBuiltInValues(
  key: BuiltInFieldKey,
  contact: Contact,
  { locale, groups }: CellFormat,
): string[] {
  switch (key) {
    case 'name':
      return [formatDisplayName(contact)];
    case 'phone':
    case 'email':
    case 'url':
    case 'address':
      return getMethodValues(contact, key);
    case 'city':
    case 'region':
    case 'postcode':
    case 'country':
      return getMethodValues(contact, 'address', method => method[key]);
    case 'groups':
      return groups
        .filter(group => contact.groupIds.includes(group.id))
        .map(group => group.name);
    case 'notes':
      return [extractPlainText(contact.notesRich)];
    case 'createdAt':
    case 'updatedAt':
      return [formatDateTime(contact[key], locale)];
    default:
      return [contact[key]];
  }
}

/** Returns the values of `field` as the user reads them, the preferred one first. An empty field has none. */
export function getCellValues(
  field: Field,
  contact: Contact,
  format: CellFormat,
): string[] {
  if (field.customField === null) {
    return getBuiltInValues(
      field.key as BuiltInFieldKey,
      contact,
      format,
    ).filter(value => !isBlank(value));
  }
  const value = readCustomValue(field.customField, contact.custom);
  if (value === null || value === false) {
    return [];
  }
  if (typeof value === 'number') {
    const fractionDigits = format.fractionalKeys.includes(field.key)
      ? PADDED_FRACTION_DIGITS
      : 0;
    return [formatNumber(value, format.locale, fractionDigits)];
  }
  return Array.isArray(value)
    ? value
    : [formatCustomValue(field.customField.type, value, format.locale)];
}

/** Returns `keys` and the keys under which `contacts` hold a fraction, or `keys` itself when there is no new one. */
export function addFractionalKeys(
  keys: string[],
  contacts: Contact[],
): string[] {
  const keySet = new Set(keys);
  for (const contact of contacts) {
    for (const [key, value] of Object.entries(contact.custom)) {
      if (typeof value === 'number' && !Number.isInteger(value)) {
        keySet.add(key);
      }
    }
  }
  return keySet.size > keys.length ? [...keySet] : keys;
}
