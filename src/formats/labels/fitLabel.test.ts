import fc from 'fast-check';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { loadPrintFont } from '../../usecases/labels/PlanLabelsUseCase';
import { fitLabel } from './fitLabel';
import type { PrintFont } from './PrintFont';
import { SHEET_LAYOUTS } from './sheetLayouts';
import { TextOutliner } from './TextOutliner';

const LAYOUT = SHEET_LAYOUTS[30];
const LONG_TEXT = 'Llanfairpwllgwyngyll '.repeat(5).trim();
let font: PrintFont;

beforeAll(async () => {
  font = await loadPrintFont(await createTestServices());
});

test('short text has the full size', () => {
  expect(fitLabel(font, LAYOUT, [{ text: 'Priya Anand' }]).fontSize).toBe(10);
});

test('long text shrinks before it is truncated', () => {
  const text = 'Maximiliana Featherstonehaugh-Cholmondeley';
  const label = fitLabel(font, LAYOUT, [{ text }]);
  expect(label).toMatchObject({ lines: [text], isTruncated: false });
  expect(label.fontSize).toBeLessThan(10);
});

test('text that does not fit at 7 pt is truncated', () => {
  expect(fitLabel(font, LAYOUT, [{ text: LONG_TEXT }])).toMatchObject({
    lines: [expect.stringMatching(/^Llanfair.*…$/)],
    fontSize: 7,
    isTruncated: true,
  });
});

test.each([
  ['last', `${LONG_TEXT}, WI 53703`, /… 53703$/],
  ['first', `53703 ${LONG_TEXT}`, /^53703 Llan.*…$/],
  ['in the middle', `${LONG_TEXT} 53703 ${LONG_TEXT}`, /… 53703 Llan.*…$/],
])('truncation keeps a postcode that is %s', (_, text, expected) => {
  const { lines } = fitLabel(font, LAYOUT, [{ text, postcode: '53703' }]);
  expect(lines[0]).toMatch(expected);
});

test('excess lines are joined, so no text is lost', () => {
  const texts = ['Name', 'a', 'b', 'c', 'd', 'e', 'f', 'g', 'Austin 78701'];
  const label = fitLabel(
    font,
    LAYOUT,
    texts.map(text => ({ text })),
  );
  expect(label.lines).toEqual([
    'Name',
    'a, b, c',
    'd',
    'e',
    'f',
    'g',
    'Austin 78701',
  ]);
});

test('any text fits the width and keeps the postcode', () => {
  const text = fc.string({
    unit: 'grapheme',
    minLength: 1,
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(
      fc.array(text, { maxLength: 12, size: 'max' }),
      text,
      text,
      (street, before, after) => {
        const { lines, fontSize } = fitLabel(font, LAYOUT, [
          ...street.map(line => ({ text: line })),
          { text: `${before} LS1 4AB ${after}`, postcode: 'LS1 4AB' },
        ]);
        const widths = lines.map(line => font.measureText(line) * fontSize);
        expect(Math.max(...widths)).toBeLessThanOrEqual(171.001);
        expect(lines.join('\n')).toContain('LS1 4AB');
      },
    ),
  );
});

test('the outline of the preview advances by the measured width', () => {
  const outliner = new TextOutliner(font);
  const text = 'Źdźbło, Nguyễn 桜';
  let penX = 0;
  let contourX = 0;
  for (const [, name, operands] of outliner
    .createPath(text)
    .matchAll(/([a-z])([^a-z]*)/g)) {
    const values = operands.split(' ').map(Number);
    penX = name === 'z' ? contourX : penX + values[values.length - 2];
    contourX = name === 'm' ? penX : contourX;
  }
  expect(penX / outliner.unitsPerEm).toBe(font.measureText(text));
});
