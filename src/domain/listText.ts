function escapeItem(item: string): string {
  return item.includes(';') || item.includes('\\')
    ? item.replace(/[\\;]/g, '\\$&')
    : item;
}

/** Joins `items` so that `parseList` returns them, whatever characters they contain. */
export function formatList(items: string[]): string {
  const text = items.map(escapeItem).join('; ');
  // Without a semicolon, `parseList` would split at the commas.
  return items.length === 1 && (text.includes(',') || text.includes('\n'))
    ? `${text};`
    : text;
}

/** Splits `text` at semicolons or, when it has none, at commas and line breaks. */
export function parseList(text: string): string[] {
  const items = text.includes(';')
    ? text.match(/(?:\\[\\;]|[^;])+/g) ?? []
    : text.split(/[,\n]/);
  return items
    .map(item => item.trim().replace(/\\([\\;])/g, '$1'))
    .filter(item => item !== '');
}
