// `medianMs` is one keystroke of a typed query. The index is built once, on the first keystroke.
import { createI18n } from '../../../src/i18n/createI18n.js';
import { listPhrases } from '../../../src/services/phrasebook/listPhrases.js';
import {
  createPhraseIndex,
  searchPhrases,
} from '../../../src/services/phrasebook/searchPhrases.js';
import { measureMedianMs } from '../measure.js';

export const isJitless = true;

const QUERY = 'where is the nearest hospital';
const QUERY_PREFIXES = Array.from(QUERY, (_, index) => QUERY.slice(0, index + 1));

export async function runCase() {
  const { t } = createI18n();
  const phrases = listPhrases({ sourceLang: 'en', targetLang: 'vi' }, {});
  const largePhrases = Array(10).fill(phrases).flat();

  async function measureKeystrokeMs(searchedPhrases) {
    const phraseIndex = createPhraseIndex(searchedPhrases, t);
    const typeQuery = () => QUERY_PREFIXES.map((query) => searchPhrases(phraseIndex, query));
    return (await measureMedianMs(typeQuery)) / QUERY_PREFIXES.length;
  }

  return {
    phraseCount: phrases.length,
    medianMs: await measureKeystrokeMs(phrases),
    indexMedianMs: await measureMedianMs(() => createPhraseIndex(phrases, t)),
    largePhraseCount: largePhrases.length,
    largeMedianMs: await measureKeystrokeMs(largePhrases),
  };
}
