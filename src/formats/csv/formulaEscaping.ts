// A spreadsheet runs a cell that starts with = + - or @ as a formula, and shows one that starts with
// an apostrophe as text. Text that already has apostrophes there gains one more, so the escape reverses.
const FORMULA_START = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
