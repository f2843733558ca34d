// Writes the language table and its localized names from the Unicode CLDR data in Node's Intl.
// Hermes has neither Intl.DisplayNames nor Intl.Locale, so the output is committed.
import { writeFormattedJson } from '../writeFormattedJson.js';

const LANGUAGE_CODES = `af am ar az be bg bn bo bs ca ceb ckb cs cy da de el en eo es et eu fa fi
  fil fr fy ga gd gl gu ha haw he hi hmn hr ht hu hy id ig is it ja jv ka kk km kn ko ku ky la lb lo
  lt lv mg mi mk ml mn mr ms mt my nb ne nl ny om or pa pl ps pt ro ru rw sd si sk sl sm sn so sq sr
  su sv sw ta te tg th ti tk tn tr tt ug uk ur uz vi wo xh yi yo yue zh-Hans zh-Hant zu`.split(
  /\s+/,
);
const INTERFACE_LANGUAGE_CODES = ['en', 'es', 'fr', 'de', 'ja', 'zh-Hans'];

// CLDR has no locale data for these languages, or omits the word that speakers use for them.
const NATIVE_NAME_OVERRIDES = {
  hmn: 'Hmoob',
  ht: 'Kreyòl ayisyen',
  id: 'Bahasa Indonesia',
  la: 'Latina',
  ms: 'Bahasa Melayu',
  ny: 'Chichewa',
  sm: 'Gagana Sāmoa',
};

function getDisplayName(code, localeTag, languageDisplay) {
  const name = new Intl.DisplayNames(localeTag, { type: 'language', languageDisplay }).of(code);
  // Georgian has no sentence case.
  return localeTag === 'ka' ? name : name[0].toLocaleUpperCase(localeTag) + name.slice(1);
}

await writeFormattedJson(
  'src/data/languages.json',
  LANGUAGE_CODES.map((code) => ({
    code,
    name: getDisplayName(code, 'en', 'standard'),
    nativeName: NATIVE_NAME_OVERRIDES[code] ?? getDisplayName(code, code, 'dialect'),
    script: new Intl.Locale(code).maximize().script,
  })),
);

for (const localeTag of INTERFACE_LANGUAGE_CODES) {
  await writeFormattedJson(
    `src/i18n/locales/${localeTag}/languages.json`,
    Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, getDisplayName(code, localeTag, 'standard')]),
    ),
  );
}
