import { extractDigits, foldText } from './text';

const PHONE_TEXT = /^[\d\s()+./-]+$/;

/** Returns the distinct folded words of a quick search. Every word must match. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(foldText(text).split(/\s+/))].filter(word => word !== '');
}

/** Returns the digits of `text` when it can be part of a phone number, otherwise null. */
export function getPhoneDigits(text: string): string | null {
  return PHONE_TEXT.test(text) ? extractDigits(text) || null : null;
}

/** Returns whether every contact that matches `word` also matches `previousWord`. */
export function isNarrowerWord(word: string, previousWord: string): boolean {
  return (
    word.includes(previousWord) &&
    (getPhoneDigits(word) === null || getPhoneDigits(previousWord) !== null)
  );
}
