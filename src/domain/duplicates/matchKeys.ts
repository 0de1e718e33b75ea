// Two contacts are a candidate pair when they have a match key in common.
export type MatchKind = 'name' | 'phone' | 'email';

/** A contact's folded name, phone digits and folded e-mail addresses. */
export interface MatchValues {
  name: string;
  phoneDigits: string[];
  emails: string[];
}

/** Shorter digit strings are extensions or short codes, not phone numbers. */
export const MIN_PHONE_DIGITS = 7;
const COMPARED_PHONE_DIGITS = 9;

/** Removes the differences in spacing and punctuation from a folded name. */
export function normalizeName(foldedName: string): string {
  return foldedName.replace(/[\s.,'-]+/g, ' ').trim();
}

export function createPhoneKey(digits: string): string | null {
  return digits.length < MIN_PHONE_DIGITS
    ? null
    : `phone:${digits.slice(-COMPARED_PHONE_DIGITS)}`;
}

/** Returns the distinct keys of one contact, each in the form `<kind>:<value>`. */
export function createMatchKeys({
  name,
  phoneDigits,
  emails,
}: MatchValues): string[] {
  const normalizedName = normalizeName(name);
  const keys = normalizedName === '' ? [] : [`name:${normalizedName}`];
  const addKey = (key: string | null) => {
    if (key !== null && !keys.includes(key)) {
      keys.push(key);
    }
  };
  phoneDigits.forEach(digits => addKey(createPhoneKey(digits)));
  emails.forEach(email => addKey(email === '' ? null : `email:${email}`));
  return keys;
}

export function parseMatchKey(matchKey: string): {
  kind: MatchKind;
  value: string;
} {
  const separatorIndex = matchKey.indexOf(':');
  return {
    kind: matchKey.slice(0, separatorIndex) as MatchKind,
    value: matchKey.slice(separatorIndex + 1),
  };
}
