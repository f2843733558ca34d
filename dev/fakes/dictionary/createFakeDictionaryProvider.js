import { normalizeSearchText } from '../../../src/utils/normalizeSearchText.js';
import sampleEntries from './sampleEntries.json' with { type: 'json' };

/** Model-written entries by language code. */
export const SAMPLE_ENTRIES = new Map(Object.entries(sampleEntries));

/** An in-process `DictionaryProvider`. Its entries have no recordings. */
export function createFakeDictionaryProvider() {
  return {
    async lookup(word, lang) {
      const entry = SAMPLE_ENTRIES.get(lang)?.find(
        (sample) => normalizeSearchText(sample.word) === normalizeSearchText(word),
      );
      if (!entry) return null;
      const meanings = entry.meanings.map((meaning) => ({ synonyms: [], ...meaning }));
      return { phonetic: null, audioUrl: null, ...entry, meanings };
    },
  };
}
