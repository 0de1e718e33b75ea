import { createSafeFileName } from './fileName';

test.each([
  ['Zoë’s clients', 'Zoë’s clients'],
  ['../../etc/passwd', 'etc passwd'],
  ['Q1: who? <new> 50%', 'Q1 who new 50'],
  ['invoice\u202efdp', 'invoice fdp'],
  ['broken \ud83d', 'broken'],
  ['...', 'Contacts'],
  ['NUL', 'Contacts NUL'],
  ['😀'.repeat(60), '😀'.repeat(50)],
])('createSafeFileName(%j) is %j', (title, expectedName) => {
  expect(createSafeFileName(title)).toBe(expectedName);
});
