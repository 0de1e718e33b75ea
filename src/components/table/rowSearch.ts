import type { Contact } from '../../domain/contact';
import { readCustomValue } from '../../domain/customField';
import { formatLocalIsoDateTime } from '../../domain/dates';
import type { Field } from '../../domain/field';
import { CellFormat, getCellValues } from './cellValues';
import { containsWord, createExcerpt } from './matchRanges';

const NO_WORDS: string[] = [];
/** The built-in fields that a search of all fields leaves out. */
const UNSEARCHED_KEYS = ['groups', 'createdAt', 'updatedAt'];
/** The fields whose text is also part of another field. */
const PART_KEYS = [
  ...['givenName', 'middleName', 'familyName'],
  ...['city', 'region', 'postcode', 'country'],
];

/** The quick search that produced the rows. */
export interface RowSearch {
  /** Folded. */
  words: string[];
  /** Null for all fields. */
  fieldKey: string | null;
}

export interface HiddenMatch {
  field: Field;
  excerpt: string;
}

/** Returns the words to highlight in `field`. */
export function getFieldWords(search: RowSearch, field: Field): string[] {
  const isSearched =
    search.fieldKey === null
      ? field.type !== 'bool' && !UNSEARCHED_KEYS.includes(field.key)
      : field.key === search.fieldKey;
  return isSearched && search.words.length > 0 ? search.words : NO_WORDS;
}

/** Returns `values` with the first one that matches `words` at the front. */
export function promoteMatchingValue(
  values: string[],
  words: string[],
  field: Field,
): string[] {
  const index = values.findIndex(value =>
    words.some(word => containsWord(value, word, field.type === 'phone')),
  );
  return index > 0
    ? [values[index], ...values.filter((_value, other) => other !== index)]
    : values;
}

/** Returns the unformatted text by which the search finds a number or a date. */
function getStoredText({ customField }: Field, contact: Contact): string {
  const value = customField && readCustomValue(customField, contact.custom);
  if (customField?.type === 'datetime' && typeof value === 'string') {
    return formatLocalIsoDateTime(value);
  }
  return String(value ?? '');
}

function findMatchingValue(
  field: Field,
  contact: Contact,
  word: string,
  format: CellFormat,
): string | undefined {
  const values = getCellValues(field, contact, format);
  return (
    values.find(value => containsWord(value, word, field.type === 'phone')) ??
    (getStoredText(field, contact).includes(word) ? values[0] : undefined)
  );
}

/** Returns the field that explains the first search word which none of `shownFields` contains. */
export function findHiddenMatch(
  contact: Contact,
  search: RowSearch,
  shownFields: Field[],
  allFields: Field[],
  format: CellFormat,
): HiddenMatch | null {
  if (search.words.length === 0) {
    return null;
  }
  const isSearched = (field: Field) => getFieldWords(search, field).length > 0;
  // "City: Austin" says more than "Address: …Austin".
  const candidateFields = [
    ...allFields.filter(field => PART_KEYS.includes(field.key)),
    ...allFields.filter(field => !PART_KEYS.includes(field.key)),
  ].filter(isSearched);
  for (const word of search.words) {
    const isShown = shownFields.some(
      field =>
        (isSearched(field) || field.type === 'name') &&
        findMatchingValue(field, contact, word, format) !== undefined,
    );
    for (const field of isShown ? [] : candidateFields) {
      const value = findMatchingValue(field, contact, word, format);
      if (value !== undefined) {
        return { field, excerpt: createExcerpt(value, [word]) };
      }
    }
  }
  return null;
}
