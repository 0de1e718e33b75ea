import { DARK_THEME, LIGHT_THEME, type ColorName } from '.';

const MIN_CONTRAST = 4.5;
const SURFACES: ColorName[] = [
  'background',
  'groupedBackground',
  'card',
  'bar',
  'input',
  'accentTint',
];
const TEXT_COLORS: ColorName[] = [
  'text',
  'secondary',
  'muted',
  'accent',
  'success',
  'warning',
  'danger',
];
const PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...(['success', 'warning', 'danger'] as const).flatMap(
    (tone): ColorName[][] => [
      [tone, `${tone}Tint`],
      ['text', `${tone}Tint`],
      ['secondary', `${tone}Tint`],
    ],
  ),
  ['onAccent', 'accent'],
  ['onAccentTint', 'accentTint'],
  ['onDanger', 'danger'],
  ['text', 'highlight'],
  ['secondary', 'highlight'],
  ['text', 'track'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ['ink', 'paper'],
];

/** Returns the WCAG relative luminance of `color`, given as #RRGGBB. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tints }) => {
  test.each(PAIRS)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test.each(tints)(
    'tint $text on $fill has a contrast of 4.5',
    ({ text, fill }) => {
      expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
