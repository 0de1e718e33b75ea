// The single-valued fields of a merge, of which the user picks one contact's value.
import pick from 'lodash/pick';
import { ContactPayload, formatPersonName } from '../contact';
import {
  CustomField,
  formatCustomValue,
  readCustomValue,
} from '../customField';
import type { Locale } from '../locale';
import { foldText } from '../text';
import { normalizeName } from './matchKeys';

export interface MergeField {
  key: string;
  label: string;
  /** Returns the value as the user reads it; empty when the contact has none. */
  formatValue(contact: ContactPayload, locale: Locale): string;
  /** Returns text that is equal for equal values, and empty for none. */
  getComparisonText(contact: ContactPayload): string;
  /** Returns `target` with the value of `source`. */
  copyValue(source: ContactPayload, target: ContactPayload): ContactPayload;
}

function createBuiltInField(
  label: string,
  keys: (keyof ContactPayload)[],
  formatValue: (contact: ContactPayload) => string,
  normalizeText = (text: string) => text,
): MergeField {
  return {
    key: keys[0],
    label,
    formatValue,
    getComparisonText: contact => normalizeText(foldText(formatValue(contact))),
    copyValue: (source, target) => ({ ...target, ...pick(source, keys) }),
  };
}

function createCustomMergeField(field: CustomField): MergeField {
  return {
    key: field.id,
    label: field.name,
    formatValue(contact, locale) {
      const value = readCustomValue(field, contact.custom);
      return value === null ? '' : formatCustomValue(field.type, value, locale);
    },
    getComparisonText: contact =>
      foldText(String(readCustomValue(field, contact.custom) ?? '')),
    copyValue: (source, target) => ({
      ...target,
      custom: { ...target.custom, [field.id]: source.custom[field.id] },
    }),
  };
}

/** The name parts are one field, because two sources can split the same name differently. */
export function listMergeFields(customFields: CustomField[]): MergeField[] {
  return [
    createBuiltInField(
      'Name',
      ['givenName', 'middleName', 'familyName'],
      formatPersonName,
      normalizeName,
    ),
    createBuiltInField(
      'Photo',
      ['photoRef'],
      contact => contact.photoRef ?? '',
    ),
    createBuiltInField('Company', ['company'], contact => contact.company),
    createBuiltInField('Title', ['title'], contact => contact.title),
    ...customFields
      .filter(field => field.type !== 'multi')
      .map(createCustomMergeField),
  ];
}

/** Returns whether both contacts have a value of `field`, and the two differ. */
export function isConflicting(
  field: MergeField,
  first: ContactPayload,
  second: ContactPayload,
): boolean {
  const firstText = field.getComparisonText(first);
  const secondText = field.getComparisonText(second);
  return firstText !== '' && secondText !== '' && firstText !== secondText;
}

/** Returns the contact whose value a merge takes unless the user picks: the one that has a value, the fuller name, else `first`. */
export function getDefaultSource<Source extends ContactPayload>(
  field: MergeField,
  first: Source,
  second: Source,
): Source {
  const firstLength = field.getComparisonText(first).length;
  const secondLength = field.getComparisonText(second).length;
  return (firstLength === 0 || field.key === 'givenName') &&
    secondLength > firstLength
    ? second
    : first;
}
