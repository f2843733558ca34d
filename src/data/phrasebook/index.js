// Each language file maps a phrase ID, `<category>.<topic>.<name>`, to a model-written sentence.
// Favourites store these IDs, so an ID never changes or is reused. en.json sets the display order.
import { TEXT_LOADERS } from './textLoaders.cjs';

export const PHRASE_CATEGORIES = [
  'airport',
  'hotel',
  'dining',
  'emergency',
  'directions',
  'shopping',
];

export const PHRASEBOOK_LANGUAGE_CODES = Object.keys(TEXT_LOADERS);

/** Returns the bundled sentences of `languageCode` by phrase ID, or null if it has none. */
export function loadPhraseTexts(languageCode) {
  return TEXT_LOADERS[languageCode]?.() ?? null;
}

export const PHRASES = Object.keys(loadPhraseTexts('en')).map((id) => {
  const [category, topic, name] = id.split('.');
  return { id, category, topic, key: `${topic}.${name}` };
});
