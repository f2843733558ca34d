import { findBestVoice, readVoices } from '../../../src/services/speech/voices.js';

const LOCALE_TAGS = ['zh-HK', 'zh-TW', 'zh-CN', 'iw-IL', 'in-ID', 'pt-PT', 'pt-BR', 'fi-FI'];

async function findLocaleTag(languageCode, { localeTags = LOCALE_TAGS, deviceLocaleTags } = {}) {
  const { voices } = await readVoices({
    listVoices: async () => localeTags.map((localeTag) => ({ id: localeTag, localeTag })),
    listLocalVoiceIds: async () => localeTags,
  });
  return findBestVoice(voices, languageCode, deviceLocaleTags)?.localeTag;
}

test.each([
  ['zh-Hans', 'zh-CN'],
  ['zh-Hant', 'zh-TW'],
  ['yue', 'zh-HK'],
  ['he', 'iw-IL'],
  ['id', 'in-ID'],
  ['pt', 'pt-BR'],
  ['fil', undefined],
])('languageCode=%s selects the voice %s', async (languageCode, expectedLocaleTag) => {
  expect(await findLocaleTag(languageCode)).toBe(expectedLocaleTag);
});

test('does not read Traditional Chinese with a Cantonese voice', async () => {
  expect(await findLocaleTag('zh-Hant', { localeTags: ['zh-HK', 'yue-HK'] })).toBeUndefined();
});

test("prefers the device's region", async () => {
  expect(await findLocaleTag('pt', { deviceLocaleTags: ['pt-PT'] })).toBe('pt-PT');
});
