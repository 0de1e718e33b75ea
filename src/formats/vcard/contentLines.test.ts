import { encodeFoldedLines } from './contentLines';

const TEXTS = ['a', 'é', '€', '😀'].map(
  character => `N:a\r\nNOTE:${character.repeat(500)}\r\nEND:VCARD\r\n`,
);

function foldText(text: string): string {
  return Buffer.from(encodeFoldedLines(text)).toString();
}

test.each(TEXTS)('unfolding restores text %#', text => {
  expect(foldText(text).replaceAll('\r\n ', '')).toBe(text);
});

test.each(TEXTS)('no folded line of text %# exceeds 75 bytes', text => {
  const byteCounts = foldText(text)
    .split('\r\n')
    .map(line => Buffer.byteLength(line));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
});
