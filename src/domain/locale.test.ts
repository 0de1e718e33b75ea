import { createLocale, formatDate, formatNumber, parseNumber } from './locale';

describe('parseNumber', () => {
  it.each([
    ['en-US', '1,250.5', 1250.5],
    ['en-US', '-.5', -0.5],
    ['en-US', '100', 100],
    ['en-IN', '12,34,567', 1234567],
    ['de-DE', '1.250,5', 1250.5],
    ['fr-FR', '1 250,5', 1250.5],
    ['de-CH', "1'250.5", 1250.5],
  ])('in %s reads %s', (languageTag, text, expected) => {
    expect(parseNumber(text, createLocale(languageTag))).toBe(expected);
  });

  it.each([
    ['en-US', '1,5'],
    ['de-DE', '1.5'],
    ['en-US', '1.2.3'],
    ['en-US', ''],
    ['en-US', '-'],
    ['en-US', '12 apples'],
    ['en-US', '12345678901234567'],
  ])('in %s refuses "%s"', (languageTag, text) => {
    expect(parseNumber(text, createLocale(languageTag))).toBeNull();
  });
});

it('formatNumber uses the separators of the locale', () => {
  expect(formatNumber(-1234567.5, createLocale('de-DE'), 2)).toBe(
    '-1.234.567,50',
  );
});

it('formatDate shows the stored calendar day', () => {
  expect(formatDate('2027-01-28', createLocale('en-US'))).toBe('Jan 28, 2027');
});
