import { Contact, formatDisplayName } from '../../domain/contact';
import { formatCustomValue, readCustomValue } from '../../domain/customField';
import type { BuiltInFieldKey, Field } from '../../domain/field';
import type { Group } from '../../domain/list';
import { formatDateTime, formatNumber, Locale } from '../../domain/locale';
import {
  ContactMethod,
  formatMethodValue,
  MethodKind,
} from '../../domain/method';
import { isBlank } from '../../domain/text';
import { extractPlainText } from '../../formats/notes/plainText';

/** The most fraction digits that a number is padded to. */
const MAX_PADDED_FRACTION_DIGITS = 2;

export interface CellFormat {
  locale: Locale;
  groups: Group[];
  fontScale: number;
  /** The fraction digits that the numbers of a field are padded to, so that they line up. */
  fractionDigitsByKey: Record<string, number>;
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
    const fractionDigits = format.fractionDigitsByKey[field.key];
    return [formatNumber(value, format.locale, fractionDigits)];
  }
  return Array.isArray(value)
    ? value
    : [formatCustomValue(field.customField.type, value, format.locale)];
}

/** Returns `digitsByKey` raised to the fraction digits in `contacts`, or the same object when none is higher. */
export function raiseFractionDigits(
  digitsByKey: Record<string, number>,
  contacts: Contact[],
): Record<string, number> {
  let raisedDigits = digitsByKey;
  for (const contact of contacts) {
    for (const [key, value] of Object.entries(contact.custom)) {
      if (typeof value === 'number' && !Number.isInteger(value)) {
        const digitCount = Math.min(
          String(value).split('.')[1]?.length ?? 0,
          MAX_PADDED_FRACTION_DIGITS,
        );
        if (digitCount > (raisedDigits[key] ?? 0)) {
          raisedDigits = { ...raisedDigits, [key]: digitCount };
        }
      }
    }
  }
  return raisedDigits;
}
