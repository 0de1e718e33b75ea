import { foldText } from '../../domain/text';
import type { PostalAddress } from './AddressFormatter';

/** The USPS abbreviations of frequent street words. */
const ABBREVIATIONS = new Map(
  Object.entries({
    apartment: 'apt',
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    highway: 'hwy',
    lane: 'ln',
    parkway: 'pkwy',
    place: 'pl',
    road: 'rd',
    square: 'sq',
    street: 'st',
    suite: 'ste',
    terrace: 'ter',
    north: 'n',
    east: 'e',
    south: 's',
    west: 'w',
  }),
);

const ZIP_PLUS_FOUR = /^(\d{5})-\d{4}$/;

function splitWords(text: string): string[] {
  return foldText(text).match(/[^ .,]+/g) ?? [];
}

/** Returns a key that ignores case, accents, punctuation, street abbreviations and a ZIP+4 suffix. Null without a street. */
export function createHouseholdKey({
  streetLines,
  city,
  region,
  postcode,
  country,
}: PostalAddress): string | null {
  if (streetLines.length === 0) {
    return null;
  }
  const streetWords = splitWords(streetLines.join(' ')).map(
    word => ABBREVIATIONS.get(word) ?? word,
  );
  // A postcode implies the region, which has several spellings.
  const area =
    postcode.replace(ZIP_PLUS_FOUR, '$1').replace(/ /g, '') || region;
  return [streetWords, ...[city, area, country].map(splitWords)]
    .map(words => words.join(' '))
    .join('\n');
}
