// The Free Dictionary API's protocol: GET <base>/<lang>/<word> answers an array of entries, and 404
// for an unknown word or language. The server lowercases the word.
import { AppError } from '../../utils/AppError.js';
import { requestJson } from '../../utils/requestJson.js';
import { parseEntries } from './parseEntries.js';

const SERVER_LANGUAGE_CODES = { pt: 'pt-BR' };

// The server decodes the path twice and throws on "%". A lone surrogate cannot be encoded, and a
// dot segment would leave the base path.
const UNSENDABLE_WORD = /%|\p{Cs}|^\.*$/u;

/**
 * The `DictionaryProvider` for the server at `dictionaryUrl`. `lookup` resolves an entry or null,
 * and rejects with the codes of requestJson, `rateLimited`, `serverError` or `invalidResponse`.
 */
export function createHttpDictionaryProvider({ fetch, dictionaryUrl, timeoutMs }) {
  async function lookup(word, lang, { signal } = {}) {
    if (UNSENDABLE_WORD.test(word)) return null;
    const url = `${dictionaryUrl}/${SERVER_LANGUAGE_CODES[lang] ?? lang}/${encodeURIComponent(word)}`;
    const { status, isOk, data } = await requestJson({ fetch, url, signal, timeoutMs });
    if (status === 404) return null;
    if (!isOk) {
      const code = status === 429 ? 'rateLimited' : 'serverError';
      throw new AppError(code, `The dictionary server responded with status=${status}`);
    }
    if (!Array.isArray(data)) {
      throw new AppError('invalidResponse', 'The dictionary response is not a JSON array');
    }
    return parseEntries(data, { word, dictionaryUrl });
  }
  return { lookup };
}
