import { replacePairLanguage, swapPair } from '../../../src/services/settings/languagePairs.js';
import { selectLanguagePair } from '../../../src/store/settings/selectors.js';
import { chooseLanguagePair } from '../../../src/store/settings/thunks.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const formatPair = ({ sourceLang, targetLang }) => `${sourceLang}>${targetLang}`;

async function startWithLocale(localeTag) {
  const { store } = await startTestApplication({ localeTags: [localeTag] });
  return {
    getPair: (feature) => formatPair(selectLanguagePair(store.getState(), feature)),
    setPair: (feature, sourceLang, targetLang) =>
      store.dispatch(chooseLanguagePair({ feature, sourceLang, targetLang })),
  };
}

test.each([
  ['en-GB', 'auto>en', 'en>es'],
  ['es-MX', 'auto>es', 'es>en'],
  ['zh-TW', 'auto>zh-Hant', 'zh-Hant>es'],
])('a %s device reads with %s and replies with %s', async (localeTag, readingPair, replyPair) => {
  const { getPair } = await startWithLocale(localeTag);
  expect(['text', 'bubble', 'camera'].map(getPair)).toEqual(Array(3).fill(readingPair));
  expect(['keyboard', 'conversation', 'phrasebook'].map(getPair)).toEqual(Array(3).fill(replyPair));
});

test("a feature follows Translate's pair until it has its own", async () => {
  const { getPair, setPair } = await startWithLocale('en-US');
  setPair('keyboard', 'en', 'it');
  setPair('text', 'auto', 'ja');
  expect(['keyboard', 'conversation', 'bubble'].map(getPair)).toEqual([
    'en>it',
    'en>ja',
    'auto>en',
  ]);
});

test('equal sides resolve to the most recent other language', async () => {
  const { getPair, setPair } = await startWithLocale('en-US');
  setPair('camera', 'it', 'en');
  expect(getPair('phrasebook')).toBe('en>it');
});

test('Spanish on both sides resolves to the device language', async () => {
  const { getPair, setPair } = await startWithLocale('de-DE');
  setPair('text', 'es', 'es');
  expect(getPair('text')).toBe('es>de');
});

test("choosing the other side's language swaps the pair", () => {
  expect(
    formatPair(replacePairLanguage({ sourceLang: 'en', targetLang: 'fr' }, 'targetLang', 'en')),
  ).toBe('fr>en');
});

test('swapping Auto uses the detected language', () => {
  expect(formatPair(swapPair({ sourceLang: 'auto', targetLang: 'en' }, 'ko'))).toBe('en>ko');
});
