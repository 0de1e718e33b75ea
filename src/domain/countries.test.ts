import { findCountryCode } from './countries';

test.each([
  ['U.S.A.', 'US'],
  ['the united states', 'US'],
  ['EE.UU.', 'US'],
  ['uk', 'GB'],
  ['Scotland', 'GB'],
  ['Deutschland', 'DE'],
  ['Allemagne', 'DE'],
  ['DEU', 'DE'],
  ['Osterreich', 'AT'],
  ['Polska', 'PL'],
  ['Việt Nam', 'VN'],
  ['ΕΛΛΑΔΑ', 'GR'],
  ['日本', 'JP'],
  ['Atlantis', null],
  ['constructor', null],
  ['-', null],
])('the code of "%s" is %s', (text, code) => {
  expect(findCountryCode(text)).toBe(code);
});
