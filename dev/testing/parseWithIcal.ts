import ICAL from 'ical.js';

/** Parses the vCards of `text` with ical.js, an implementation independent of the app's. */
export function parseWithIcal(text: string): ICAL.Component[] {
  const parsed = ICAL.parse(text);
  // One card is returned without the enclosing array.
  const cards: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return cards.map(card => new ICAL.Component(card));
}
