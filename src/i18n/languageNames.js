import { AUTO_LANGUAGE } from '../data/languages.js';

/** Returns the name of `languageCode`, or of Auto, in the interface language. */
export function getLanguageName(languageCode, t) {
  return languageCode === AUTO_LANGUAGE
    ? t('common:language.auto')
    : t(`languages:${languageCode}`);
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
