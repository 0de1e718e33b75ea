import type { ImportedContact } from '../records/ImportRecord';
import type { PropertyHead } from './propertyHead';

const DATA_URI_PREFIX = /^data:[^,]{0,100}base64\\?,/i;

/** Returns `text` as padded base64 without white space, or null when it has other characters. */
function normalizeBase64(text: string): string | null {
  const digits = text.replace(/[\s=]+|\\n/g, '');
  if (digits === '' || /[^A-Za-z0-9+/]/.test(digits)) {
    return null;
  }
  // One digit is less than a byte: the data was cut off there.
  const length = digits.length - (digits.length % 4 === 1 ? 1 : 0);
  return digits.slice(0, length).padEnd(Math.ceil(length / 4) * 4, '=');
}

/** Reads embedded bytes, whose image type the decoder detects. A link is kept as text and never fetched. */
export function readPhoto(
  contact: ImportedContact,
  head: PropertyHead,
  rawValue: string,
): void {
  const value = rawValue.trim();
  if (value === '' || contact.photo !== null) {
    return;
  }
  if (
    head.transferEncoding !== 'base64' &&
    /^(?!data\\?:)[a-z][a-z0-9+.-]{0,20}\\?:/i.test(value)
  ) {
    const text = value.replace(/\\([,;:])/g, '$1');
    contact.rejectedValues.push({ label: 'Photo', text, problem: 'photoLink' });
    return;
  }
  const base64 = normalizeBase64(value.replace(DATA_URI_PREFIX, ''));
  if (base64 === null) {
    contact.rejectedValues.push({
      label: 'Photo',
      text: '',
      problem: 'unreadablePhoto',
    });
  } else {
    contact.photo = { base64 };
  }
}
