import { createContactContent } from '../../domain/contact';
import { getInitials } from './getInitials';

test.each([
  [{ givenName: 'jonas', familyName: 'Åberg', company: 'Fjord' }, 'JÅ'],
  [{ familyName: '“Doc” Brown' }, 'D'],
  [{ company: 'Bell & Daughters' }, 'BD'],
  [{ givenName: '𠮷田' }, '𠮷'],
  [{}, ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(createContactContent(name))).toBe(expected);
});
