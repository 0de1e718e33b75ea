// The escaping and folding of vCard 3.0 (RFC 2425 5.8.1, RFC 2426 4).
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const MAX_LINE_BYTES = 75;
/** A continuation line starts with a space. */
const PART_BYTES = MAX_LINE_BYTES - 1;
const MAX_CHARACTER_BYTES = 4;
const FOLD = utf8fromStringLoose('\r\n ');
const CARRIAGE_RETURN = 0x0d;
const SPECIAL_CHARACTER = /[\\,;\r\n]/;

/** A URI is not a text value: its commas and semicolons stay as they are. */
export function escapeUri(uri: string): string {
  const text = uri.includes('\r') ? uri.replace(/\r\n?/g, '\n') : uri;
  return text.replaceAll('\\', '\\\\').replaceAll('\n', '\\n');
}

/** Outside a structured value a semicolon stays as it is (RFC 6350 3.4), because ical.js would show its backslash. */
export function escapeText(text: string): string {
  return SPECIAL_CHARACTER.test(text)
    ? escapeUri(text).replaceAll(',', '\\,')
    : text;
}

/** Escapes one component of a structured value, such as N or ADR. */
export function escapeComponent(text: string): string {
  return SPECIAL_CHARACTER.test(text)
    ? escapeText(text).replaceAll(';', '\\;')
    : text;
}

/** Returns the index of the first byte of the UTF-8 character that has a byte at `index`. */
function findCharacterStart(bytes: Uint8Array, index: number): number {
  let startIndex = index;
  while (bytes[startIndex] >= 0x80 && bytes[startIndex] < 0xc0) {
    startIndex -= 1;
  }
  return startIndex;
}

/**
 * Returns `lines`, each of which ends with CRLF, as UTF-8 that is folded at 75 bytes and never inside a
 * character. Folding the bytes spares a scan of each line for non-ASCII characters.
 */
export function encodeFoldedLines(lines: string): Uint8Array {
  const bytes = utf8fromStringLoose(lines);
  const maxFoldCount = Math.ceil(
    bytes.length / (PART_BYTES - MAX_CHARACTER_BYTES),
  );
  const output = new Uint8Array(bytes.length + maxFoldCount * FOLD.length);
  let outputLength = 0;
  let copiedCount = 0;
  let startIndex = 0;
  let endIndex = bytes.indexOf(CARRIAGE_RETURN);
  while (endIndex >= 0) {
    while (endIndex - startIndex > PART_BYTES) {
      startIndex = findCharacterStart(bytes, startIndex + PART_BYTES);
      output.set(bytes.subarray(copiedCount, startIndex), outputLength);
      outputLength += startIndex - copiedCount;
      output.set(FOLD, outputLength);
      outputLength += FOLD.length;
      copiedCount = startIndex;
    }
    startIndex = endIndex + '\r\n'.length;
    endIndex = bytes.indexOf(CARRIAGE_RETURN, startIndex);
  }
  output.set(bytes.subarray(copiedCount), outputLength);
  return output.subarray(0, outputLength + bytes.length - copiedCount);
}
