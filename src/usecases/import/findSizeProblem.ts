import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ContactContent } from '../../domain/contact';
import { LIMITS } from '../../domain/limits';
import { extractPlainText } from '../../formats/notes/plainText';
import type { SkipReason } from './ImportSummary';

/** JSON writes a control character as six bytes, and no character as more. */
const MAX_BYTES_PER_CHARACTER = 6;
/** Covers the key, id and punctuation around one value. */
const VALUE_OVERHEAD = 40;

function countCharacters(content: ContactContent): number {
  const { givenName, middleName, familyName, company, title, notesRich } =
    content;
  let count =
    notesRich.length +
    (givenName + middleName + familyName + company + title).length;
  for (const value of Object.values(content.custom)) {
    count += String(value).length + VALUE_OVERHEAD;
  }
  for (const {
    label,
    value,
    street,
    city,
    region,
    postcode,
    country,
  } of content.methods) {
    count +=
      (label + value + street + city + region + postcode + country).length +
      VALUE_OVERHEAD;
  }
  return count;
}

/** Returns the limit that `content` exceeds, or null. */
export function findSizeProblem(content: ContactContent): SkipReason | null {
  // The cheap upper bounds spare an ordinary contact the exact measurements.
  if (
    content.notesRich.length > LIMITS.notesLength &&
    extractPlainText(content.notesRich).length > LIMITS.notesLength
  ) {
    return 'notesTooLong';
  }
  return countCharacters(content) * MAX_BYTES_PER_CHARACTER >
    LIMITS.recordBytes &&
    utf8fromStringLoose(JSON.stringify(content)).length > LIMITS.recordBytes
    ? 'tooLarge'
    : null;
}
