import {
  isomorphicEncode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';

/** Decodes `byteString`, which has one character per byte. */
export function decodeByteString(byteString: string, encoding: string): string {
  return legacyHookDecode(isomorphicEncode(byteString), encoding);
}

/** Returns the encoding that a CHARSET parameter names, or `defaultEncoding` when it names none. */
export function resolveCharset(
  charset: string | undefined,
  defaultEncoding: string,
): string {
  const encoding = charset === undefined ? null : normalizeEncoding(charset);
  return encoding === null || encoding === 'replacement'
    ? defaultEncoding
    : encoding;
}

/** Returns the bytes of quoted-printable `text`, whose soft line breaks are joined, as a byte string. */
export function decodeQuotedPrintable(text: string): string {
  return text.replace(/[=]([0-9A-F]{2})/gi, (_, hexDigits) =>
    String.fromCharCode(parseInt(hexDigits, 16)),
  );
}

/** `text` has no escaped backslash, so each kind of escape can be replaced on its own. */
function unescapeSeparators(text: string): string {
  const plainText = text.replaceAll('\\n', '\n').replaceAll('\\,', ',');
  return plainText.includes('\\')
    ? plainText
        .replaceAll('\\;', ';')
        .replaceAll('\\N', '\n')
        .replace(/\\([:"])/g, '$1')
    : plainText;
}

/** Removes the escapes of `value`. In version 2.1 (`isLegacy`), `\n` and `\\` are literal text. */
export function unescapeValue(value: string, isLegacy: boolean): string {
  if (!value.includes('\\')) {
    return value.trim();
  }
  if (isLegacy) {
    return value.replace(/\\([,;:])/g, '$1').trim();
  }
  return (
    value.includes('\\\\')
      ? value.split('\\\\').map(unescapeSeparators).join('\\')
      : unescapeSeparators(value)
  ).trim();
}

/** Splits `value` at each unescaped `separator`, then unescapes the components. */
export function splitValue(
  value: string,
  separator: ';' | ',',
  isLegacy: boolean,
): string[] {
  if (!value.includes(separator)) {
    return [unescapeValue(value, isLegacy)];
  }
  if (!value.includes('\\')) {
    const parts = value.split(separator);
    for (let index = 0; index < parts.length; index += 1) {
      parts[index] &&= parts[index].trim();
    }
    return parts;
  }
  const components: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < value.length; index += 1) {
    if (value[index] === '\\') {
      index += isLegacy && value[index + 1] === '\\' ? 0 : 1;
    } else if (value[index] === separator) {
      components.push(value.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  components.push(value.slice(startIndex));
  return components.map(component => unescapeValue(component, isLegacy));
}
