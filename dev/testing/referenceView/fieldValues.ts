import {
  Contact,
  formatDisplayName,
  getSortName,
} from '../../../src/domain/contact';
import { readCustomValue } from '../../../src/domain/customField';
import type { Field } from '../../../src/domain/field';
import type { ListSchema } from '../../../src/domain/list';
import { formatMethodValue } from '../../../src/domain/method';
import { foldText } from '../../../src/domain/text';
import { extractPlainText } from '../../../src/formats/notes/plainText';

/** Folded text, a number, epoch milliseconds or a boolean. */
export type Value = string | number | boolean;

function listRawValues(
  schema: ListSchema,
  contact: Contact,
  field: Field,
  isPreferredOnly: boolean,
): Value[] {
  const methods = contact.methods.filter(
    method => method.preferred || !isPreferredOnly,
  );
  const { key, customField } = field;
  if (customField) {
    const values = [readCustomValue(customField, contact.custom) ?? []].flat();
    return field.type === 'datetime'
      ? values.map(value => Date.parse(String(value)))
      : values;
  }
  switch (key) {
    case 'name':
      return [formatDisplayName(contact)];
    case 'phone':
    case 'email':
    case 'url':
    case 'address':
      return methods.filter(({ kind }) => kind === key).map(formatMethodValue);
    case 'city':
    case 'region':
    case 'postcode':
    case 'country':
      return methods
        .filter(({ kind }) => kind === 'address')
        .map(method => method[key]);
    case 'groups':
      return schema.groups
        .filter(group => contact.groupIds.includes(group.id))
        .map(group => group.name);
    case 'notes':
      return [extractPlainText(contact.notesRich)];
    default:
      return [contact[key as keyof Contact] as Value];
  }
}

/** Returns the values of `field` that are not blank. */
export function listValues(
  schema: ListSchema,
  contact: Contact,
  field: Field,
  isPreferredOnly = false,
): Value[] {
  return listRawValues(schema, contact, field, isPreferredOnly)
    .map(value => (typeof value === 'string' ? foldText(value) : value))
    .filter(value => value !== '');
}

/** Returns undefined for an empty value. */
export function getSortValue(
  schema: ListSchema,
  contact: Contact,
  field: Field,
): Value | undefined {
  if (field.type === 'name') {
    return foldText(getSortName(contact)) || undefined;
  }
  const values = listValues(schema, contact, field, true);
  if (field.type === 'phone' && values.length > 0) {
    return String(values[0]).replace(/\D/g, '') || values[0];
  }
  return values.length > 1 ? values.join(', ') : values[0];
}
