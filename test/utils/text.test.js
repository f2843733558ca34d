import { countCharacters } from '../../src/utils/countCharacters.js';
import { extractSingleWord } from '../../src/utils/extractSingleWord.js';
import { formatBytes } from '../../src/utils/formatBytes.js';
import { normalizeSearchText } from '../../src/utils/normalizeSearchText.js';

test.each([
  ['  CAFÉ\u00a0 crème\r\n', 'cafe creme'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['l’eau', "l'eau"],
  ['ＡＢＣ', 'abc'],
  ['check–in', 'check-in'],
  ['がっこう 한국어', 'がっこう 한국어'],
])('normalizeSearchText folds %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('countCharacters counts a decomposed accent, CRLF and a surrogate pair once each', () => {
  expect(countCharacters('e\u0301\r\n😀')).toBe(3);
});

test.each([
  [0, 'en', '0 kB'],
  [46_400_000, 'en', '46 MB'],
  [11_240_000_000, 'de', '11,2 GB'],
])('formatBytes formats %d bytes for %s as %s', (sizeBytes, localeTag, expectedText) => {
  expect(formatBytes(sizeBytes, localeTag)).toBe(expectedText);
});

test.each([
  [' ¡Hola! ', 'Hola'],
  ['aujourd’hui', 'aujourd’hui'],
  ['cafe\u0301', 'café'],
  ['駅。', '駅'],
  ['駅はどこにありますか', null],
  ['thank you', null],
  ['12:45', null],
])('extractSingleWord maps %j to %j', (text, expectedWord) => {
  expect(extractSingleWord(text)).toBe(expectedWord);
});
