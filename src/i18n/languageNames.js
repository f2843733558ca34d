import { AUTO_LANGUAGE } from '../data/languages.js';

const SHORT_NAMES = { 'zh-Hans': '简', 'zh-Hant': '繁' };

export const SIDE_TITLE_KEYS = { sourceLang: 'language.source', targetLang: 'language.target' };

/** Returns the name of `languageCode`, or of Auto, in the interface language. */
export function getLanguageName(languageCode, t) {
  return languageCode === AUTO_LANGUAGE
    ? t('common:language.auto')
    : t(`languages:${languageCode}`);
}

export function abbreviateLanguage(languageCode, t) {
  if (languageCode === AUTO_LANGUAGE) return getLanguageName(languageCode, t);
  return SHORT_NAMES[languageCode] ?? languageCode.toUpperCase();
}

/** Returns "French → English". */
export function formatLanguagePair({ sourceLang, targetLang }, t) {
  return `${getLanguageName(sourceLang, t)} → ${getLanguageName(targetLang, t)}`;
}

/** Returns "French", "French and German" or "French, German and Thai". */
export function formatLanguageList(languageCodes, t) {
  const names = languageCodes.map((code) => getLanguageName(code, t));
  if (names.length === 1) return names[0];
  const initial = names.slice(0, -1).join(t('common:list.separator'));
  return t('common:list.conjunction', { initial, last: names.at(-1) });
}
