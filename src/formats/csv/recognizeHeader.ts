import { foldText } from '../../domain/text';
import type { ColumnMapping, MethodMapping } from './ColumnMapping';
import {
  FILLER_WORDS,
  LABELS_BY_WORD,
  METHOD_PARTS_BY_ALIAS,
  PARTS_BY_SUFFIX,
  PERSON_WORDS,
  PHONE_LABELS_BY_WORD,
  TARGETS_BY_ALIAS,
} from './headerAliases';

/** Longer text is a title or a cell, never a known header. */
const MAX_HEADER_LENGTH = 60;

function splitHeader(header: string): string[] {
  return (
    foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
      .replace(/\be[\s_-]mail/, 'email')
      .replace(/postal([\s/]+zip)?[\s_-]?code/, 'postcode')
      .replace(/^(zip[\s/]+postal|postal[\s/]+zip)$/, 'postcode')
      .replace(/(code|codigo)[\s_-]postal/, 'postcode')
      .replace(/home[\s_-]page/, 'homepage')
      .match(/[a-z]+|\d+|[\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? []
  );
}

/** Returns `header` without letter case, accents, spaces and punctuation. */
export function getHeaderAlias(header: string): string {
  return splitHeader(header).join('');
}

function findMethodPart(words: string[]) {
  return (
    METHOD_PARTS_BY_ALIAS.get(words.join('')) ??
    // "Address 1 - City" names the city.
    (words[0] === 'address'
      ? METHOD_PARTS_BY_ALIAS.get(words.slice(1).join(''))
      : undefined)
  );
}

function recognizeMethod(headerWords: string[]): MethodMapping | null {
  const suffixPart = PARTS_BY_SUFFIX.get(headerWords[headerWords.length - 1]);
  const nameWords: string[] = [];
  let [location, device, number] = ['', '', ''];
  for (const word of suffixPart ? headerWords.slice(0, -1) : headerWords) {
    if (/^\d+$/.test(word)) {
      number = word;
    } else if (LABELS_BY_WORD.has(word)) {
      location = LABELS_BY_WORD.get(word) ?? '';
    } else if (PHONE_LABELS_BY_WORD.has(word)) {
      device = PHONE_LABELS_BY_WORD.get(word) ?? '';
    } else if (!FILLER_WORDS.has(word)) {
      nameWords.push(word);
    }
  }
  // "Car" and "Radio" alone are not phones.
  const isPhone = nameWords.length === 0 && !/^(|Car|Radio|Main)$/.test(device);
  const isCompoundPhone =
    /telefon$/.test(headerWords[0] ?? '') && device !== '';
  // In "Street number", the word "number" is no filler.
  const match =
    METHOD_PARTS_BY_ALIAS.get(headerWords.join('')) ??
    findMethodPart(isPhone || isCompoundPhone ? ['phone'] : nameWords);
  if (!match) {
    return null;
  }
  const label =
    location && /^(Fax|Mobile|Pager)$/.test(device)
      ? `${location} ${device.toLowerCase()}`
      : location || device;
  const [kind, part] = match;
  return { target: 'method', kind, part: suffixPart ?? part, label, number };
}

/** Returns the mapping that `header` names on its own, or null. */
export function recognizeHeader(header: string): ColumnMapping | null {
  if (header.length > MAX_HEADER_LENGTH || header.includes('@')) {
    return null;
  }
  const allWords = splitHeader(header);
  const words = PERSON_WORDS.has(allWords[0]) ? allWords.slice(1) : allWords;
  const target = TARGETS_BY_ALIAS.get(words.join(''));
  return target ? { target } : recognizeMethod(words);
}
