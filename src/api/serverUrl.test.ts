import { parseServerUrl } from './serverUrl';

test.each([
  [' Sync.Example.com ', 'https://sync.example.com'],
  ['HTTPS://example.com:8443/Kithbook/', 'https://example.com:8443/Kithbook'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('%j is the server %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  '',
  'ftp://example.com',
  'https://user@example.com',
  'https://example.com?key=1',
  'sync example.com',
])('%j is no server address', text => {
  expect(parseServerUrl(text)).toBeNull();
});
