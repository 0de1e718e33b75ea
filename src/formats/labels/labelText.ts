export interface LabelLine {
  text: string;
  /** The part of `text` that truncation keeps. Absent when the line has no postcode. */
  postcode?: string;
}

export const NON_ASCII = /[^ -~]/;
/** Soft hyphens, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
// eslint-disable-next-line no-control-regex
const SPACE_RUNS = /[\s\x00-\x1f\x7f-\x9f]+/g;
const UNTIDY_TEXT = /[^ -~]|[ ,]{2}|^[ ,]|[ ,]$/;

/** Returns `text` on one line in NFC, without invisible characters, repeated spaces or stray commas. */
export function cleanText(text: string): string {
  if (!UNTIDY_TEXT.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(SPACE_RUNS, ' ')
    .replace(/ ?,(?:[ ,]*,)?/g, ',')
    .replace(/^[ ,]+|[ ,]+$/g, '');
}

/** Returns the cleaned lines of `text` that are not empty. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(cleanText)
    .filter(Boolean);
}

/** Breaks `text` at commas into lines of up to `maxLength`. It fills the last line first, so a city stays with its postcode. */
export function wrapAtCommas(text: string, maxLength: number): string[] {
  const [lastPart, ...parts] = text.split(', ').reverse();
  const lines = [lastPart];
  for (const part of parts) {
    const joinedLine = `${part}, ${lines[lines.length - 1]}`;
    if (joinedLine.length <= maxLength) {
      lines[lines.length - 1] = joinedLine;
    } else {
      lines.push(part);
    }
  }
  return lines.reverse();
}

/** Greek capitals carry no stress accent, which `toUpperCase` keeps. */
export function convertToCapitals(text: string): string {
  const capitals = text.toUpperCase();
  return NON_ASCII.test(capitals)
    ? capitals
        .normalize('NFD')
        .replace(/([Α-Ω]\u0308?)\u0301/g, '$1')
        .normalize('NFC')
    : capitals;
}
