// A word leaves the phone only through lookup(), and only when getBlockReason() returns null.
import { AppError } from '../../utils/AppError.js';
import { findLengthError } from '../translation/findLengthError.js';

export const MAX_WORD_LENGTH = 80;

// Format characters other than the zero-width non-joiner and joiner, which are part of spelling.
const INVISIBLE_CHARACTERS = /(?![\u200c\u200d])\p{Cf}/gu;
// From the first to the last letter or digit.
const WORD_SPAN = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/u;

function normalizeWord(text) {
  const cleanText = text
    .normalize('NFC')
    .replace(/[\uff01-\uff9f]+/g, (widthVariants) => widthVariants.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ');
  return WORD_SPAN.exec(cleanText)?.[0] ?? '';
}

/**
 * @param createProvider Returns the `DictionaryProvider` for a server address.
 * @param getBlockReason Returns `onlineDenied`, `serverNotConfigured`, `offline` or null.
 */
export function createDictionary({ createProvider, getDictionaryUrl, getBlockReason }) {
  /** Resolves the entry for typed or pasted `text`, or null when there is none. */
  async function lookup(text, lang, options) {
    const blockReason = getBlockReason();
    if (blockReason) throw new AppError(blockReason, `Lookup is blocked by reason=${blockReason}`);
    const word = normalizeWord(text);
    const lengthError = findLengthError(word, MAX_WORD_LENGTH);
    if (lengthError) throw lengthError;
    return word ? createProvider(getDictionaryUrl()).lookup(word, lang, options) : null;
  }

  /** Looks up a fixed word, which holds no user text and so needs no permission. */
  async function testServer({ dictionaryUrl, signal }) {
    if (await createProvider(dictionaryUrl).lookup('hello', 'en', { signal })) return;
    throw new AppError('invalidResponse', 'The server has no entry for the test word');
  }

  return { lookup, testServer };
}
