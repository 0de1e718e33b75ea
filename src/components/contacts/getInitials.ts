import type { ContactName } from '../../domain/contact';
import { isBlank } from '../../domain/text';

/** Matches the first code point that is not white space or punctuation. */
const INITIAL = /[^\s!-/:-@[-`{-~‘-‟«»]/u;

function getInitial(word = ''): string {
  return INITIAL.exec(word)?.[0] ?? '';
}

/** Returns the initials of the given and family name, else of the company's first two words. */
export function getInitials({
  givenName,
  familyName,
  company,
}: ContactName): string {
  const words = isBlank(givenName + familyName)
    ? company.split(' ').filter(word => INITIAL.test(word))
    : [givenName, familyName];
  return (getInitial(words[0]) + getInitial(words[1])).toUpperCase();
}
