// Characters that Android, iOS or Windows forbids, that end a URL's path, or that reorder displayed text.
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x1f\x7f-\x9f/\\:*?"<>|#%\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
/** At four bytes each, with a date and an extension, within the 255 bytes of a file name. */
const MAX_CHARACTER_COUNT = 50;
const DEFAULT_NAME = 'Contacts';

/** Returns `title` as the start of a file name that every system accepts. */
export function createSafeFileName(title: string): string {
  const text = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = Array.from(text.replace(/^[ .]+/, ''))
    .slice(0, MAX_CHARACTER_COUNT)
    // A lone surrogate makes `encodeURI` throw.
    .filter(character => !/^[\ud800-\udfff]$/.test(character))
    .join('')
    .replace(/[ .]+$/, '');
  return WINDOWS_DEVICE_NAME.test(name)
    ? `${DEFAULT_NAME} ${name}`
    : name || DEFAULT_NAME;
}
