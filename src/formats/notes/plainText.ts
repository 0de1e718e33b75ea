// The Markdown dialect of notes:
// - A line is a paragraph, so blank lines and white space are content.
// - `**` toggles bold and `*` toggles italic, until the end of the line.
// - `- ` or `1. ` starts a list item. Lines indented to its text belong to it.
// - A backslash makes the next punctuation character or space literal.
// Nothing else is markup: HTML, entities and links are text.

/** Matches an escape, capturing its character, or a run of emphasis delimiters. */
export const INLINE_MARKUP = /\\([ -/:-@[-`{-~])|\*+/g;

/** Returns the text of `markdown` without emphasis and escapes. List items keep their markers. */
export function extractPlainText(markdown: string): string {
  // Indexing calls this for every contact. Without a JIT, a plain search takes half the time of the pattern.
  return markdown.includes('\\')
    ? markdown.replace(INLINE_MARKUP, '$1')
    : markdown.replaceAll('*', '');
}

/** Escapes the characters that this dialect or CommonMark reads as inline markup. */
export function escapeInlineText(text: string): string {
  return text.replace(/[\\*_`<[&~]/g, '\\$&');
}

/** Escapes the start of each line that would read as an indent, a list item or a CommonMark block. */
export function escapeLineStarts(markdown: string): string {
  // Without a JIT, matching the line break is three times faster than `^` with the multiline flag.
  return `\n${markdown}`
    .replace(/[\n\r\u2028\u2029](?:\d+(?=[.)] )|(?=[ +=#>-]))/g, '$&\\')
    .slice(1);
}

/** Returns the Markdown that shows `text` literally. `extractPlainText` is its inverse. */
export function escapePlainText(text: string): string {
  return escapeLineStarts(escapeInlineText(text));
}
