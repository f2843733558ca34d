import { throwIfAborted } from '../../utils/AppError.js';
import { selectAlternativeLanguage, selectLanguagePair } from '../settings/selectors.js';
import { setLanguagePair } from '../settings/settingsSlice.js';

/**
 * Translates typed text with Translate's pair and resolves an unsaved Translation. Text that is
 * already in the target language switches the pair to the most recent other language.
 */
export const translateTypedText =
  ({ text, signal }) =>
  async (dispatch, getState, { translator }) => {
    async function translateWithStoredPair() {
      const pair = selectLanguagePair(getState(), 'text');
      const { translatedText, detectedLang, engine } = await translator.translateText({
        ...pair,
        text,
        feature: 'text',
        signal,
      });
      throwIfAborted(signal);
      return {
        ...pair,
        sourceText: text,
        translatedText,
        // Text without words, such as a number, has no detected language and keeps Auto.
        sourceLang: detectedLang ?? pair.sourceLang,
        detectedLang,
        engine,
        origin: 'text',
      };
    }

    try {
      return await translateWithStoredPair();
    } catch (error) {
      throwIfAborted(signal);
      if (error.code !== 'sameLanguage') throw error;
      const { sourceLang, targetLang: detectedLang } = selectLanguagePair(getState(), 'text');
      const targetLang = selectAlternativeLanguage(getState(), detectedLang);
      dispatch(setLanguagePair({ feature: 'text', sourceLang, targetLang, detectedLang }));
      return translateWithStoredPair();
    }
  };
