import { parseShortcutLink } from './parseShortcutLink';

test.each([
  ['kithbook://contact/a%2Db', { action: 'openContact', contactId: 'a-b' }],
  ['kithbook://new-contact', { action: 'createContact' }],
  ['KITHBOOK://new-contact/?name=Ada#top', { action: 'createContact' }],
  ['kithbook://find', { action: 'findContacts', searchText: '' }],
  [
    'kithbook://find?from=siri&q=Chlo%C3%A9+%26%20Co',
    { action: 'findContacts', searchText: 'Chloé & Co' },
  ],
])('parses %s', (link, expectedShortcut) => {
  expect(parseShortcutLink(link)).toEqual(expectedShortcut);
});

test.each([
  ['another scheme', 'https://find'],
  ['an unknown action', 'kithbook://delete/1'],
  ['a missing id', 'kithbook://contact/'],
  ['an extra path segment', 'kithbook://contact/1/edit'],
  ['invalid percent-encoding', 'kithbook://find?q=%E0%A4%A'],
  ['an oversized link', `kithbook://find?q=${'a'.repeat(3000)}`],
])('refuses %s', (_title, link) => {
  expect(parseShortcutLink(link)).toBeNull();
});
