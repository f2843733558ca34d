// The compressed model knows few short words: it has no feature at all for "coffee" or "book". The
// phrasebook and the common phrases double as a list of each language's everyday words.
import commonPhrases from '../../../data/commonPhrases.json' with { type: 'json' };
import { loadPhraseTexts, PHRASEBOOK_LANGUAGE_CODES } from '../../../data/phrasebook/index.js';
import { getScript } from '../text/scripts.js';

const WORD_SEPARATORS = /[\s.,;:!?¿¡،؟।'’"“”«»()/~-]+/g;
// Shorter words occur in too many languages that have no list.
const MIN_WORD_LENGTH = 3;
const MAX_WORD_COUNT = 8;

// Searching one string per language needs no index, which would delay the first detection.
const wordListsByScript = new Map();

function getWordLists(script) {
  if (!wordListsByScript.has(script)) {
    const codes = PHRASEBOOK_LANGUAGE_CODES.filter((code) => getScript(code) === script);
    const wordLists = codes.map((code) => {
      const texts = [...Object.values(loadPhraseTexts(code)), ...(commonPhrases[code] ?? [])];
      return { code, words: ` ${texts.join(' ')} `.toLowerCase().replace(WORD_SEPARATORS, ' ') };
    });
    wordListsByScript.set(script, wordLists);
  }
  return wordListsByScript.get(script);
}

/** Returns `{ code, share }` for the languages of `script`: the share of `text`'s words they list. */
export function measureWordCoverage(text, script) {
  const searchTerms = text
    .split(WORD_SEPARATORS)
    .filter((word) => word.length >= MIN_WORD_LENGTH)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => ` ${word} `);
  if (searchTerms.length === 0) return [];
  return getWordLists(script).map(({ code, words }) => ({
    code,
    share: searchTerms.filter((term) => words.includes(term)).length / searchTerms.length,
  }));
}
