import { extractDigits } from '../../domain/text';

export const CODE_LENGTH = 6;
const CODE_IN_TEXT = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;

/** Returns the digits of the input's new `text`. A pasted code replaces `previousCode`, also inside a sentence. */
export function parseCodeInput(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const pastedCode = CODE_IN_TEXT.exec(addedText)?.[1];
  return extractDigits(pastedCode ?? text).slice(0, CODE_LENGTH);
}
