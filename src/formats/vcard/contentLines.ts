// The escaping and folding of vCard 3.0 (RFC 2425 5.8.1, RFC 2426 4).
const MAX_LINE_BYTES = 75;
const FOLD = '\r\n ';
const COMPONENT_SPECIALS = /\r\n?|[\\,;\n]/g;
const TEXT_SPECIALS = /\r\n?|[\\,\n]/g;
const URI_SPECIALS = /\r\n?|[\\\n]/g;
const ASCII_TEXT = /^[ -~]*$/;

function escapeCharacter(character: string): string {
  return character[0] === '\r' || character === '\n' ? '\\n' : `\\${character}`;
}

/** Escapes one component of a structured value, such as N or ADR. */
export function escapeComponent(text: string): string {
  return text && text.replace(COMPONENT_SPECIALS, escapeCharacter);
}

/** Outside a structured value a semicolon stays as it is (RFC 6350 3.4), because ical.js would show its backslash. */
export function escapeText(text: string): string {
  return text.replace(TEXT_SPECIALS, escapeCharacter);
}

/** A URI is not a text value: its commas and semicolons stay as they are. */
export function escapeUri(uri: string): string {
  return uri.replace(URI_SPECIALS, escapeCharacter);
}

/** Like `foldLine`, for a `line` that is known to be ASCII. */
export function foldAsciiLine(line: string): string {
  if (line.length <= MAX_LINE_BYTES) {
    return line;
  }
  const parts = [line.slice(0, MAX_LINE_BYTES)];
  const partLength = MAX_LINE_BYTES - 1;
  for (let index = MAX_LINE_BYTES; index < line.length; index += partLength) {
    parts.push(line.slice(index, index + partLength));
  }
  return parts.join(FOLD);
}

function countUtf8Bytes(codePoint: number): number {
  if (codePoint < 0x800) {
    return codePoint < 0x80 ? 1 : 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds `line` into lines of at most 75 bytes of UTF-8, and never inside a character. */
export function foldLine(line: string): string {
  if (line.length * 3 <= MAX_LINE_BYTES) {
    return line;
  }
  if (ASCII_TEXT.test(line)) {
    return foldAsciiLine(line);
  }
  const parts: string[] = [];
  let startIndex = 0;
  let byteCount = 0;
  for (let index = 0; index < line.length; ) {
    const characterBytes = countUtf8Bytes(line.codePointAt(index) ?? 0);
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      parts.push(line.slice(startIndex, index));
      startIndex = index;
      byteCount = 1;
    }
    byteCount += characterBytes;
    index += characterBytes === 4 ? 2 : 1;
  }
  parts.push(line.slice(startIndex));
  return parts.join(FOLD);
}
