import { parseServerUrl } from '../server-url';

test.each([
  ['access.example.com', 'https://access.example.com'],
  [' HTTPS://Access.Example.com/ ', 'https://access.example.com'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['example.com/Lintel/', 'https://example.com/Lintel'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
])('%j becomes %s', (address, expectedUrl) => {
  expect(parseServerUrl(address)).toBe(expectedUrl);
});

test.each(['', 'https://', 'two words', 'ftp://example.com', 'sam@example.com', 'example.com?a=1'])(
  '%j is not a server address',
  (address) => {
    expect(parseServerUrl(address)).toBeNull();
  },
);
