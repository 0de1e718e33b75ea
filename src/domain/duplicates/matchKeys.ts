// Two contacts are a candidate pair when they have a match key in common.
export const MATCH_KINDS = ['name', 'phone', 'email'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** Shorter digit strings are extensions or short codes, not phone numbers. */
export const MIN_PHONE_DIGITS = 7;
const COMPARED_PHONE_DIGITS = 9;

/** Removes the differences in spacing and punctuation from a folded name. */
export function normalizeName(foldedName: string): string {
  return foldedName.replace(/[\s.,'-]+/g, ' ').trim();
}

/** Returns the compared digits of a phone number; empty when `digits` is too short for one. */
export function normalizePhone(digits: string): string {
  return digits.length < MIN_PHONE_DIGITS
    ? ''
    : digits.slice(-COMPARED_PHONE_DIGITS);
}

export function formatMatchKey(kind: MatchKind, value: string): string {
  return `${kind}:${value}`;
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
