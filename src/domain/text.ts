import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII = /[^\x20-\x7e\n]/;
const NON_ASCII_RUNS = /[^\x20-\x7e\n]+/g;
const COMBINING_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f]/g;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x1f\x7f\u00a0]/g;

function foldCharacters(run: string): string {
  const baseLetters = run
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase();
  return deburr(baseLetters)
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(CONTROL_CHARACTERS, ' ');
}

const foldCharacter = memoize(foldCharacters);

/** In Latin text, most runs are one of a few accented letters and punctuation marks. */
function foldNonAsciiRun(run: string): string {
  return run.length === 1 ? foldCharacter(run) : foldCharacters(run);
}

/**
 * Returns the form in which text is compared and sorted: trimmed, in lower case, without diacritics.
 * The result contains no control character other than a line feed.
 */
export function foldText(text: string): string {
  const baseText = NON_ASCII.test(text)
    ? text.replace(NON_ASCII_RUNS, foldNonAsciiRun)
    : text;
  return baseText.toLowerCase().trim();
}

export function extractDigits(text: string): string {
  return text.replace(/\D+/g, '');
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Joins the parts that are not blank. */
export function joinParts(parts: string[], separator: string): string {
  return parts.filter(part => !isBlank(part)).join(separator);
}
