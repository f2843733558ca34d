import {
  getLanguage,
  isRightToLeft,
  LANGUAGES,
  resolveLanguageCode,
} from '../../src/data/languages.js';

test('lists more than 100 distinct languages, with both Chinese scripts', () => {
  expect(new Set(LANGUAGES.map(({ code }) => code)).size).toBeGreaterThan(100);
  expect(getLanguage('zh-Hans')).toMatchObject({ nativeName: '简体中文', ocrScript: 'Chinese' });
  expect(getLanguage('zh-Hant')).toMatchObject({ nativeName: '繁體中文', ocrScript: 'Chinese' });
});

test('reports the writing direction by script', () => {
  expect(['ar', 'he', 'fa', 'ur', 'en', 'auto'].filter(isRightToLeft)).toEqual([
    'ar',
    'he',
    'fa',
    'ur',
  ]);
});

test.each([
  ['pt-BR', 'pt'],
  ['EN_us', 'en'],
  ['zh', 'zh-Hans'],
  ['zh_TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh_CN_#Hant', 'zh-Hant'],
  ['iw-IL', 'he'],
  ['tlh', null],
])('resolves the locale tag %s to %s', (localeTag, expectedCode) => {
  expect(resolveLanguageCode(localeTag)).toBe(expectedCode);
});
