import {
  createCallUrl,
  createEmailUrl,
  createMessageUrl,
  createWebsiteUrl,
} from './methodLinks';

test.each([
  ['(512) 555-0142', 'tel:5125550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(+49) 30 901820', 'tel:+4930901820'],
  ['+1 512 555 0142 ext. 12', 'tel:+15125550142,12'],
  ['555-0142x7', 'tel:5550142,7'],
  ['555-0142 EXT7', 'tel:5550142,7'],
  ['555-0142,,12#', 'tel:5550142,12%23'],
  ['555-0142 (after 5)', 'tel:5550142'],
  ['555-0142 / 555-0143', 'tel:5550142'],
  ['030/901820', 'tel:030901820'],
  ['555-0142 HOME', 'tel:5550142'],
  ['1-800-FLOWERS', 'tel:18003569377'],
  ['\u202a٠١٢ ３４５\u202c', 'tel:012345'],
  ['555-0142?body=hello', 'tel:5550142'],
  ['ask reception', null],
])('createCallUrl(%j) is %j', (phone, expected) => {
  expect(createCallUrl(phone)).toBe(expected);
});

test('a message goes to the number without its extension', () => {
  expect(createMessageUrl('555-0142 x7')).toBe('sms:5550142');
});

test.each([
  ['priya+news@acme.example', 'mailto:priya%2Bnews@acme.example'],
  ['a@b.example?bcc=c&body=d', 'mailto:a@b.example%3Fbcc%3Dc%26body%3Dd'],
  ['none', null],
])('createEmailUrl(%j) is %j', (email, expected) => {
  expect(createEmailUrl(email)).toBe(expected);
});

test.each([
  ['acme.example', 'https://acme.example'],
  ['HTTP://acme.example/a b?c=%20#d', 'http://acme.example/a%20b?c=%20#d'],
  ['acme.example:8443/@priya', 'https://acme.example:8443/@priya'],
  ['kithbook://contact/1', null],
  ['file:///notes.txt', null],
  ['data:text/html,hello', null],
  ['two words', null],
])('createWebsiteUrl(%j) is %j', (website, expected) => {
  expect(createWebsiteUrl(website)).toBe(expected);
});
