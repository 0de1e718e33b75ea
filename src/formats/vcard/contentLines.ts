// The escaping and folding of vCard 3.0 (RFC 2425 5.8.1, RFC 2426 4).
const MAX_LINE_BYTES = 75;
/** A continuation line starts with a space. */
const PART_BYTES = MAX_LINE_BYTES - 1;
const MAX_BYTES_PER_CODE_UNIT = 3;
/** This many code units of any text fit in one part. */
const SAFE_LENGTH = Math.floor(PART_BYTES / MAX_BYTES_PER_CODE_UNIT);
const FOLD = '\r\n ';
const NON_ASCII = /[\x80-\uffff]/;
const NON_ASCII_UNITS = /[\x80-\uffff]/g;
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

/** Like `foldLine`, for a `line` that is known to be ASCII. */
export function foldAsciiLine(line: string): string {
  const parts: string[] = [];
  for (let index = 0; index < line.length; index += PART_BYTES) {
    parts.push(line.slice(index, index + PART_BYTES));
  }
  return parts.join(FOLD);
}

/** Returns a start of `text` that fits in one part. It takes each non-ASCII code unit for three bytes. */
function takePart(text: string): string {
  const nonAsciiCount = text.match(NON_ASCII_UNITS)?.length ?? 0;
  if (nonAsciiCount === 0) {
    return text;
  }
  const extraBytes = nonAsciiCount * (MAX_BYTES_PER_CODE_UNIT - 1);
  const length = Math.max(PART_BYTES - extraBytes, SAFE_LENGTH);
  const splitsSurrogatePair = (text.codePointAt(length - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsSurrogatePair ? length - 1 : length);
}

/** Folds `line` into lines of at most 75 bytes of UTF-8, and never inside a character. */
export function foldLine(line: string): string {
  if (line.length <= SAFE_LENGTH) {
    return line;
  }
  if (!NON_ASCII.test(line)) {
    return line.length <= MAX_LINE_BYTES ? line : foldAsciiLine(line);
  }
  const parts: string[] = [];
  for (let index = 0; index < line.length; ) {
    const part = takePart(line.slice(index, index + PART_BYTES));
    parts.push(part);
    index += part.length;
  }
  return parts.join(FOLD);
}
