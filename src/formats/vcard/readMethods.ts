import {
  createMethodContent,
  MethodContent,
  MethodKind,
} from '../../domain/method';
import { joinParts } from '../../domain/text';
import { addMethod } from '../records/addValues';
import type { ImportedContact } from '../records/ImportRecord';

import type { PropertyHead } from './propertyHead';
import { splitValue, unescapeValue } from './valueText';

export interface MethodProperty {
  head: PropertyHead;
  value: string;
  /** The X-ABLabel of the property's group. */
  customLabel: string | undefined;
}

const KINDS_BY_PROPERTY: Record<string, MethodKind> = {
  TEL: 'phone',
  EMAIL: 'email',
  URL: 'url',
  ADR: 'address',
  LABEL: 'address',
};

function readAddress(
  method: MethodContent,
  { head, value }: MethodProperty,
  isLegacy: boolean,
): void {
  const components = splitValue(value, ';', isLegacy);
  const postBox = components[0];
  const extended = components[1] ?? '';
  const street = components[2] ?? '';
  const formattedAddress = head.parameters.get('LABEL');
  // An unquoted LABEL parameter that contains a colon runs on into the first component.
  const isLabelRemainder =
    formattedAddress !== undefined && postBox.endsWith(':');
  method.street =
    postBox === '' && extended === ''
      ? street
      : joinParts([street, extended, isLabelRemainder ? '' : postBox], '\n');
  method.city = components[3] ?? '';
  method.region = components[4] ?? '';
  method.postcode = components[5] ?? '';
  method.country =
    components.length > 7
      ? joinParts(components.slice(6), ', ')
      : components[6] ?? '';
  if (formattedAddress !== undefined && components.join('') === '') {
    method.street = unescapeValue(formattedAddress, false);
  }
}

function readMethod(property: MethodProperty, isLegacy: boolean) {
  const { head, value, customLabel } = property;
  const method = createMethodContent(KINDS_BY_PROPERTY[head.name]);
  method.label = customLabel ?? head.typeLabel;
  if (head.name === 'ADR') {
    readAddress(method, property, isLegacy);
  } else if (head.name === 'LABEL') {
    method.street = unescapeValue(value, isLegacy);
  } else {
    const text = unescapeValue(value, isLegacy);
    method.value =
      head.name !== 'URL' && text.includes(':')
        ? text.replace(/^(tel|mailto):/i, '')
        : text;
  }
  return method;
}

/** Returns whether `formatted`, from a LABEL property, is the printed form of `address`. */
function isSameAddress(address: MethodContent, formatted: MethodContent) {
  const firstLine = address.street.split('\n')[0] || address.city;
  return (
    address.kind === 'address' &&
    (address.label === formatted.label ||
      (firstLine !== '' && formatted.street.includes(firstLine)))
  );
}

/** Adds the TEL, EMAIL, URL, ADR and LABEL `properties` of one card. */
export function readMethods(
  contact: ImportedContact,
  properties: MethodProperty[],
  isLegacy: boolean,
): void {
  const formattedAddresses: MethodContent[] = [];
  const bestPreferences: Record<string, number | undefined> = {};
  for (let index = 0; index < properties.length; index += 1) {
    const { name, preference } = properties[index].head;
    if (preference < (bestPreferences[name] ?? Infinity)) {
      bestPreferences[name] = preference;
    }
  }
  for (let index = 0; index < properties.length; index += 1) {
    const { name, preference } = properties[index].head;
    const method = readMethod(properties[index], isLegacy);
    method.preferred = preference === bestPreferences[name];
    if (name === 'LABEL') {
      formattedAddresses.push(method);
    } else {
      addMethod(contact, method);
    }
  }
  for (const formatted of formattedAddresses) {
    if (!contact.methods.some(method => isSameAddress(method, formatted))) {
      addMethod(contact, formatted);
    }
  }
}
