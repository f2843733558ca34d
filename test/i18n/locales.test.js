import { createI18n, RESOURCES } from '../../src/i18n/createI18n.js';
import { describeTranslationError } from '../../src/i18n/describeTranslationError.js';
import { groupLanguagesByInitial } from '../../src/i18n/groupLanguagesByInitial.js';
import { listLanguageOptions, searchLanguageOptions } from '../../src/i18n/listLanguageOptions.js';
import { startTestApplication } from '../support/startTestApplication.js';

const { t } = createI18n();

function listMessages(value, key = '') {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => listMessages(child, `${key}.${name}`));
}

/** Maps each key to its sorted parameter names. A singular form may omit `count`. */
function describeMessages(resources, pluralCategories) {
  const messages = listMessages(resources).filter(
    ([key]) => !key.endsWith('_one') || pluralCategories.includes('one'),
  );
  return Object.fromEntries(
    messages.map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
      return [
        key,
        [...new Set(names)].filter((name) => name !== 'count' || !key.endsWith('_one')).sort(),
      ];
    }),
  );
}

test.each(['es', 'fr', 'de', 'ja', 'zh-Hans'])(
  '%s has the keys and parameters of English',
  (languageCode) => {
    const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
    expect(describeMessages(RESOURCES[languageCode], pluralCategories)).toEqual(
      describeMessages(RESOURCES.en, pluralCategories),
    );
  },
);

test.each([
  [['de-AT'], 'Einstellungen'],
  [['zh-CN'], '设置'],
  [['sv-SE', 'fr-FR'], 'Paramètres'],
  [['sv-SE'], 'Settings'],
])('the device locales %j select the interface text %s', async (localeTags, expectedText) => {
  const { services } = await startTestApplication({ localeTags });
  expect(services.i18n.t('settings')).toBe(expectedText);
});

test.each([
  ['packMissing', { languageCodes: ['de'] }, 'Download the German pack or go online'],
  [
    'packMissing',
    { languageCodes: ['fr', 'de'] },
    'Download the French and German packs or go online',
  ],
  ['packMissing', { languageCodes: ['fr', 'bo'] }, 'Tibetan needs internet'],
  ['onlineFailed', {}, "Couldn't translate online"],
  ['inputTooLong', { limit: 5000 }, 'Too long. The limit is 5,000 characters.'],
  [undefined, undefined, 'Something went wrong'],
])('describes the error %s with %j', (code, details, expectedText) => {
  expect(describeTranslationError({ code, details }, t)).toBe(expectedText);
});

test.each([
  [' ESPANOL ', 'es'],
  ['de', 'de'],
  ['日本', 'ja'],
  ['zh-hant', 'zh-Hant'],
  ['traditional chinese', 'zh-Hant'],
  ['tagalog', 'fil'],
])('the language search %j lists %s first', (query, expectedCode) => {
  expect(searchLanguageOptions(listLanguageOptions(t, 'en'), query)[0].code).toBe(expectedCode);
});

test('the language search lists prefixes of the localized name before those of other names', () => {
  const options = listLanguageOptions(createI18n().getFixedT('de'), 'de');
  const names = searchLanguageOptions(options, 'g').map(({ name }) => name);
  expect(names.slice(3, 6)).toEqual(['Griechisch', 'Gujarati', 'Deutsch']);
});

test.each([
  ['en', { de: 'G', zu: 'Z' }],
  ['es', { ar: 'A', en: 'I' }],
  ['ja', { de: 'タ', pt: 'ハ', en: '他' }],
  ['zh-Hans', { de: 'D', fr: 'F', en: 'Y' }],
])(
  'the %s picker groups languages under the initials %j',
  (interfaceLanguage, expectedInitials) => {
    const options = listLanguageOptions(
      createI18n().getFixedT(interfaceLanguage),
      interfaceLanguage,
    );
    const entries = groupLanguagesByInitial(options, interfaceLanguage).flatMap((group) =>
      group.options.map(({ code }) => [code, group.initial]),
    );
    expect(entries).toHaveLength(options.length);
    expect(Object.fromEntries(entries)).toMatchObject(expectedInitials);
  },
);
