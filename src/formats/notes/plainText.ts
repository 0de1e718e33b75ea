const MARKUP = /\\([!-/:-@[-`{-~])|\*+|^ *(?:-|\d+\.) /gm;

/** Returns the text that the user sees in `markdown`, without formatting. */
export function extractPlainText(markdown: string): string {
  return markdown.replace(MARKUP, '$1');
}

/** Returns the Markdown that shows `text` literally. */
export function escapePlainText(text: string): string {
  return text
    .replace(/[\\*_`<>[\]&#~|]/g, '\\$&')
    .replace(/^( *)([-+=])/gm, '$1\\$2')
    .replace(/^( *\d+)([.)])/gm, '$1\\$2');
}
