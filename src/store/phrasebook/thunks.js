import { PIVOT_LANGUAGE } from '../../data/languages.js';
import { loadPhraseTexts, PHRASE_CATEGORIES, PHRASES } from '../../data/phrasebook/index.js';
import { addMachineTranslations, selectMachineTranslations } from './phrasebookSlice.js';

const translateCategory =
  ({ languageCode, category, signal }) =>
  async (dispatch, getState, { translator }) => {
    const existingTranslations = selectMachineTranslations(getState())[languageCode];
    const phraseIds = PHRASES.filter(
      (phrase) => phrase.category === category && !existingTranslations?.[phrase.id],
    ).map(({ id }) => id);
    if (phraseIds.length === 0) return [];
    return translator.translateBlocks({
      texts: phraseIds.map((id) => loadPhraseTexts(PIVOT_LANGUAGE)[id]),
      sourceLang: PIVOT_LANGUAGE,
      targetLang: languageCode,
      feature: 'phrase',
      signal,
      onResults(results) {
        const entries = results
          .filter(({ status }) => status === 'translated')
          .map(({ index, translatedText, engine }) => [
            phraseIds[index],
            { translatedText, engine },
          ]);
        if (entries.length === 0) return;
        dispatch(
          addMachineTranslations({ languageCode, translations: Object.fromEntries(entries) }),
        );
      },
    });
  };

/**
 * Translates the phrases that `languageCode` still lacks from English, `firstCategory` first.
 * Requests hold whole categories, so a server never learns which phrases the user starred or
 * searched for. Resolves the latest failure or null, and rejects only on abort.
 */
export const translatePhrasebook =
  ({ languageCode, firstCategory = PHRASE_CATEGORIES[0], signal }) =>
  async (dispatch) => {
    let error = null;
    for (const category of new Set([firstCategory, ...PHRASE_CATEGORIES])) {
      const results = await dispatch(translateCategory({ languageCode, category, signal }));
      error = results.find(({ status }) => status === 'failed')?.error ?? error;
      // The model can fail on one sentence; any other failure would repeat for each category.
      if (error && error.code !== 'deviceFailed') break;
    }
    return error;
  };

/** Stars a phrase of listPhrases. A machine translation is kept in History too, as one item. */
export const setPhraseStarred =
  ({ phrase, starred }) =>
  async (_dispatch, _getState, { favorites, history }) => {
    const { id, sourceText, sourceLang, translatedText, targetLang, engine } = phrase;
    await favorites.setPhraseStarred({ phraseId: id, targetLang, starred });
    if (!engine) return;
    const origin = 'phrase';
    const { translations } = await history.listTranslations({
      filter: { origin, query: translatedText },
    });
    const storedTranslation = translations.find(
      (item) => item.sourceText === sourceText && item.targetLang === targetLang,
    );
    if (storedTranslation) {
      await history.setTranslationStarred({ id: storedTranslation.id, starred });
    } else if (starred) {
      const texts = { sourceText, sourceLang, translatedText, targetLang };
      await history.saveTranslation({ ...texts, detectedLang: null, origin, engine, starred });
    }
  };
