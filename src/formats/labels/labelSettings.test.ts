import { parseLabelSettings } from './labelSettings';

test('an invalid stored value reads as its default, and the others are kept', () => {
  const settings = parseLabelSettings({
    format: { labelsPerSheet: 12, usesCapitals: true },
    offset: { x: 40, y: -1 },
  });
  expect(settings).toMatchObject({
    format: { labelsPerSheet: 30, usesCapitals: true },
    offset: { x: 0, y: -1 },
  });
});
