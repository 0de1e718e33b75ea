// Each function returns null when the value cannot be opened. The scheme never comes from the value,
// except for http and https.

const KEYPAD_DIGITS_BY_LETTER_INDEX = '22233344455566677778889999';
const VANITY_NUMBER = /^[+\d][\d\s().-]*[\d-][A-Z][A-Z\d-]{3,}$/;
/** A slash follows a German area code, but separates two numbers when it has a space before it. */
const DIALED_NUMBER = /[+*#]*\(?\d(?:[\d\s().*#\u2010-\u2015-]|\b\/)*/;
const EXTENSION = /^\W*(?:[,;]|x|ext(?:ension)?)\W*(\d[\d,;#]*)/i;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;

/** Splits `value` into the characters to dial and the extension. Other text, such as a remark, is ignored. */
function parsePhone(value: string): { number: string; extension?: string } {
  let text = value
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\+\s+/, '+')
    // "+44 (0)20": the trunk prefix is not dialed after a country code.
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .trim();
  if (VANITY_NUMBER.test(text) && !/(X|EXT)-?\d+$/.test(text)) {
    text = text.replace(
      /[A-Z]/g,
      letter => KEYPAD_DIGITS_BY_LETTER_INDEX[parseInt(letter, 36) - 10],
    );
  }
  const match = DIALED_NUMBER.exec(text);
  return match
    ? {
        number: match[0].replace(/[^\d+*#]/g, ''),
        extension: EXTENSION.exec(
          text.slice(match.index + match[0].length),
        )?.[1],
      }
    : { number: '' };
}

export function createCallUrl(phone: string): string | null {
  const { number, extension } = parsePhone(phone);
  const dialString = extension ? `${number},${extension}` : number;
  return number === '' ? null : `tel:${dialString.replace(/#/g, '%23')}`;
}

export function createMessageUrl(phone: string): string | null {
  const { number } = parsePhone(phone);
  return number === '' ? null : `sms:${number.replace(/#/g, '%23')}`;
}

/** `?`, `&` and `,` are encoded, so `email` cannot add headers or recipients. */
export function createEmailUrl(email: string): string | null {
  return email.includes('@')
    ? `mailto:${encodeURIComponent(email.trim()).replace(/%40/g, '@')}`
    : null;
}

export function createWebsiteUrl(website: string): string | null {
  const [, scheme = 'https', remainder] =
    /^(?:(https?):\/\/)?([^]*)$/i.exec(website.trim()) ?? [];
  // A colon in the authority may only start a port, which also rules out every other scheme.
  if (!/^[^\s/?#:@\\]+(:\d+)?([/?#]|$)/.test(remainder)) {
    return null;
  }
  const encodedRemainder = remainder.replace(
    /[\s"<>\\^`{|}]/g,
    encodeURIComponent,
  );
  return `${scheme.toLowerCase()}://${encodedRemainder}`;
}
