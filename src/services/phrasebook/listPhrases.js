import { PIVOT_LANGUAGE } from '../../data/languages.js';
import { loadPhraseTexts, PHRASES } from '../../data/phrasebook/index.js';

/**
 * Returns every phrase with its two texts. A missing source text falls back to English, so that a
 * bundled target stays usable offline. A missing `translatedText` is null, and `engine` is null
 * unless the engine wrote `translatedText`.
 *
 * @param machineTranslations `{ [languageCode]: { [phraseId]: { translatedText, engine } } }`
 */
export function listPhrases({ sourceLang, targetLang }, machineTranslations) {
  const getText = (languageCode, id) =>
    loadPhraseTexts(languageCode)?.[id] ?? machineTranslations[languageCode]?.[id]?.translatedText;
  return PHRASES.map((phrase) => {
    const shownSourceLang = getText(sourceLang, phrase.id) ? sourceLang : PIVOT_LANGUAGE;
    return {
      ...phrase,
      sourceLang: shownSourceLang,
      sourceText: getText(shownSourceLang, phrase.id),
      targetLang,
      translatedText: getText(targetLang, phrase.id) ?? null,
      engine: machineTranslations[targetLang]?.[phrase.id]?.engine ?? null,
    };
  });
}
