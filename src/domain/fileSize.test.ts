import { formatFileSize } from './fileSize';
import { createLocale } from './locale';

test.each([
  [12, '1 KB'],
  [12_400, '12 KB'],
  [999_900, '1 MB'],
  [3_440_000, '3.4 MB'],
  [1_500_000_000, '1.5 GB'],
])('formatFileSize(%d) is %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount, createLocale('en-US'))).toBe(expectedText);
});
