import { parseServerUrl } from '../../../src/services/settings/serverUrl.js';

test.each([
  ['  ', ''],
  [' HTTPS://Example.com/api/ \n', 'https://example.com/api'],
  ['example.com:5000', 'https://example.com:5000'],
  ['http://localhost:5000/', 'http://localhost:5000'],
  ['http://127.0.0.1:5000', 'http://127.0.0.1:5000'],
])('normalizes %j to %j', (text, url) => {
  expect(parseServerUrl(text)).toEqual({ url });
});

test.each([
  ['http://example.com', 'insecure'],
  ['http://localhost.example.com', 'insecure'],
  ['ftp://example.com', 'insecure'],
  ['my server', 'invalid'],
  ['https://', 'invalid'],
  ['https:/example.com', 'invalid'],
  ['https://user:secret@example.com', 'hasExtraParts'],
  ['https://example.com/?key=1', 'hasExtraParts'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseServerUrl(text)).toEqual({ errorCode });
});
