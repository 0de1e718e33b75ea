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

/** Removes the escapes of `value`. In version 2.1 (`isLegacy`), `\n` and `\\` are literal text. */
export function unescapeValue(value: string, isLegacy: boolean): string {
  if (!value.includes('\\')) {
    return value.trim();
  }
  return value
    .replace(isLegacy ? /\\([,;:])/g : /\\([\\,;:"nN])/g, (_, character) =>
      character === 'n' || character === 'N' ? '\n' : character,
    )
    .trim();
}

/** Splits `value` at each unescaped `separator`, then unescapes the components. */
export function splitValue(
  value: string,
  separator: ';' | ',',
  isLegacy: boolean,
): string[] {
  if (!value.includes('\\')) {
    return value.split(separator).map(component => component.trim());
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
