import languageRows from './languages.json' with { type: 'json' };
import packLanguageCodes from './packLanguages.json' with { type: 'json' };

/** The source-language value that requests detection. */
export const AUTO_LANGUAGE = 'auto';

/** Every pack translates to and from this language, which needs no pack itself. */
export const PIVOT_LANGUAGE = 'en';

// ISO 15924 script code to the ML Kit recognizer that reads it.
const OCR_SCRIPTS = {
  Latn: 'Latin',
  Hans: 'Chinese',
  Hant: 'Chinese',
  Deva: 'Devanagari',
  Jpan: 'Japanese',
  Kore: 'Korean',
};
const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];

// Obsolete or macrolanguage codes that Android and servers still report.
const CODE_ALIASES = { iw: 'he', in: 'id', ji: 'yi', jw: 'jv', no: 'nb', nn: 'nb', tl: 'fil' };

/** Voices differ by phone, so the speech service reports those. */
export const LANGUAGES = languageRows.map((row) => ({
  ...row,
  ocrScript: OCR_SCRIPTS[row.script] ?? null,
  offlineAvailable: row.code === PIVOT_LANGUAGE || packLanguageCodes.includes(row.code),
}));

const languagesByCode = new Map(LANGUAGES.map((language) => [language.code, language]));

/** Returns the language with BCP-47 `code`, or undefined. */
export function getLanguage(code) {
  return languagesByCode.get(code);
}

export function isRightToLeft(code) {
  return RIGHT_TO_LEFT_SCRIPTS.includes(getLanguage(code)?.script);
}

/** Maps a locale tag such as "pt-BR" or "zh_TW" to a supported language code, or null. */
export function resolveLanguageCode(localeTag) {
  const [primarySubtag, ...subtags] = localeTag
    .trim()
    .toLowerCase()
    .split(/[-_]#?/);
  if (primarySubtag === 'zh' || primarySubtag === 'cmn') {
    const isTraditional =
      !subtags.includes('hans') && subtags.some((tag) => ['hant', 'tw', 'hk', 'mo'].includes(tag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return getLanguage(CODE_ALIASES[primarySubtag] ?? primarySubtag)?.code ?? null;
}
