import type { MethodContent, MethodKind } from '../../domain/method';
import { joinParts } from '../../domain/text';
import { addMethod } from '../records/addValues';
import type { ImportedContact } from '../records/ImportRecord';

import type { PropertyHead } from './propertyHead';
import { splitValue, unescapeValue } from './valueText';

export interface MethodProperty {
  kind: MethodKind;
  head: PropertyHead;
  value: string;
  /** The X-ABLabel of the property's group. */
  customLabel: string | undefined;
}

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
  const { kind, head, value, customLabel } = property;
  // Without a JIT, a literal is several times faster than the defaults of `createMethodContent`.
  const method: MethodContent = {
    kind,
    label: customLabel ?? head.typeLabel,
    value: '',
    street: '',
    city: '',
    region: '',
    postcode: '',
    country: '',
    preferred: false,
  };
  if (kind !== 'address') {
    const text = unescapeValue(value, isLegacy);
    method.value =
      kind !== 'url' && text.includes(':')
        ? text.replace(/^(tel|mailto):/i, '')
        : text;
  } else if (head.name === 'ADR') {
    readAddress(method, property, isLegacy);
  } else {
    method.street = unescapeValue(value, isLegacy);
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

/** Returns the lowest preference of each property name that has one, or null when none has. */
function findBestPreferences(
  properties: MethodProperty[],
): Record<string, number | undefined> | null {
  let bestPreferences: Record<string, number | undefined> | null = null;
  for (let index = 0; index < properties.length; index += 1) {
    const { name, preference } = properties[index].head;
    if (preference < (bestPreferences?.[name] ?? Infinity)) {
      bestPreferences ??= {};
      bestPreferences[name] = preference;
    }
  }
  return bestPreferences;
}

/** Adds the TEL, EMAIL, URL, ADR and LABEL `properties` of one card. */
export function readMethods(
  contact: ImportedContact,
  properties: MethodProperty[],
  isLegacy: boolean,
): void {
  const formattedAddresses: MethodContent[] = [];
  const bestPreferences = findBestPreferences(properties);
  for (let index = 0; index < properties.length; index += 1) {
    const { name, preference } = properties[index].head;
    const method = readMethod(properties[index], isLegacy);
    method.preferred = preference === bestPreferences?.[name];
    if (name === 'LABEL') {
      formattedAddresses.push(method);
    } else {
      addMethod(contact, method);
    }
  }
  formattedAddresses.forEach(formatted => {
    if (!contact.methods.some(method => isSameAddress(method, formatted))) {
      addMethod(contact, formatted);
    }
  });
}
