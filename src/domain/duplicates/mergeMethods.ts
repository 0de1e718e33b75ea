import type { Contact } from '../contact';
import { findCountryCode } from '../countries';
import {
  ContactMethod,
  formatMethodValue,
  METHOD_KINDS,
  MethodContent,
} from '../method';
import { extractDigits, foldText, isBlank } from '../text';
import { MIN_PHONE_DIGITS } from './matchKeys';

/** Equal methods of either contact, which a merge keeps once. */
export interface DistinctMethod {
  /** The fullest spelling. */
  method: ContactMethod;
  equalMethods: ContactMethod[];
}

function normalizeValue(method: MethodContent): string {
  const value = formatMethodValue(method);
  switch (method.kind) {
    case 'phone':
      return /[a-z]/i.test(value)
        ? foldText(value)
        : extractDigits(value).replace(/^0+/, '');
    case 'email':
      return value.trim().toLowerCase();
    case 'url':
      // A path is case-sensitive.
      return value
        .trim()
        .replace(/^https?:\/\/|\/$/gi, '')
        .replace(/^[^/]+/, host => host.toLowerCase());
    case 'address':
      return foldText(value)
        .replace(/[\s.,]+/g, ' ')
        .trim();
  }
}

/** A blank country equals any other, and a name equals its code or translation. */
function isSameCountry(firstCountry: string, secondCountry: string): boolean {
  if (isBlank(firstCountry) || isBlank(secondCountry)) {
    return true;
  }
  const countryCode = findCountryCode(firstCountry);
  return countryCode !== null && countryCode === findCountryCode(secondCountry);
}

function isSameAddress(first: MethodContent, second: MethodContent): boolean {
  const [firstLocalText, secondLocalText] = [first, second].map(address =>
    normalizeValue({ ...address, country: '' }),
  );
  return (
    normalizeValue(first) === normalizeValue(second) ||
    (firstLocalText === secondLocalText &&
      isSameCountry(first.country, second.country))
  );
}

/** A phone number equals itself with a country or area code in front. */
export function isSameMethod(
  first: MethodContent,
  second: MethodContent,
): boolean {
  if (first.kind !== second.kind) {
    return false;
  }
  if (first.kind === 'address') {
    return isSameAddress(first, second);
  }
  const [shorterValue, longerValue] = [first, second]
    .map(normalizeValue)
    .sort((a, b) => a.length - b.length);
  return first.kind === 'phone' && shorterValue.length >= MIN_PHONE_DIGITS
    ? longerValue.endsWith(shorterValue)
    : longerValue === shorterValue;
}

/** Returns the distinct methods of both contacts, ordered by kind. */
export function listDistinctMethods(
  first: Contact,
  second: Contact,
): DistinctMethod[] {
  const distinctMethods: DistinctMethod[] = [];
  for (const method of [...first.methods, ...second.methods]) {
    const match = distinctMethods.find(distinct =>
      isSameMethod(distinct.method, method),
    );
    if (!match) {
      distinctMethods.push({ method, equalMethods: [method] });
      continue;
    }
    match.equalMethods.push(method);
    if (normalizeValue(method).length > normalizeValue(match.method).length) {
      match.method = method;
    }
  }
  return METHOD_KINDS.flatMap(kind =>
    distinctMethods.filter(distinct => distinct.method.kind === kind),
  );
}
