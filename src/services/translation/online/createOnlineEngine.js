import { PIVOT_LANGUAGE } from '../../../data/languages.js';
import { MAX_INPUT_LENGTH } from '../../../data/limits.js';
import { AppError } from '../../../utils/AppError.js';
import { ONLINE_TIMEOUT_MS } from '../../../utils/requestJson.js';
import { createResultCollector } from '../createResultCollector.js';
import { createTranslateEngine } from '../createTranslateEngine.js';
import { findLengthError } from '../findLengthError.js';
import { createOnlineError, fetchLanguages, postTranslation } from './libreTranslateClient.js';

const DEFAULT_LIMITS = { maxTextCount: 40, maxTextLength: MAX_INPUT_LENGTH };

/** Counts the leading `texts` that fit in one request. */
function countRequestTexts(texts, maxTextCount) {
  let textCount = 1;
  let totalLength = texts[0].length;
  while (textCount < Math.min(texts.length, maxTextCount)) {
    totalLength += texts[textCount].length;
    if (totalLength > MAX_INPUT_LENGTH) break;
    textCount += 1;
  }
  return textCount;
}

function findUnsupportedCode(languages, sourceLang, targetLang) {
  if (!languages.has(sourceLang)) return sourceLang;
  if (!languages.has(targetLang)) return targetLang;
  const { targets } = languages.get(sourceLang);
  return targets && !targets.includes(languages.get(targetLang).code) ? targetLang : null;
}

function createResult(translatedText) {
  return typeof translatedText === 'string' && translatedText.trim()
    ? { translatedText }
    : { error: createOnlineError('invalidResponse', 'translatedText is empty') };
}

/** The `TranslateEngine` for the server that `getServer()` names: `{ translateUrl, apiKey }`. */
export function createOnlineEngine({ fetch, getServer, timeoutMs = ONLINE_TIMEOUT_MS }) {
  let languageCache = null;

  async function getServerCodes(request, sourceLang, targetLang) {
    const { translateUrl } = request;
    let languages = languageCache?.translateUrl === translateUrl ? languageCache.languages : null;
    // A cached refusal is rechecked, because the server may have gained the language.
    if (!languages || findUnsupportedCode(languages, sourceLang, targetLang)) {
      languages = await fetchLanguages(request);
      languageCache = { translateUrl, languages };
    }
    const languageCode = findUnsupportedCode(languages, sourceLang, targetLang);
    if (languageCode) {
      throw new AppError('languageUnsupported', `The server lacks languageCode=${languageCode}`, {
        languageCode,
      });
    }
    return { source: languages.get(sourceLang).code, target: languages.get(targetLang).code };
  }

  async function translateBatch(texts, sourceLang, targetLang, options = {}) {
    const { signal, onResults, assertCanSend } = options;
    const { translateUrl, apiKey } = getServer();
    const request = { fetch, translateUrl, signal, timeoutMs };
    // The language list and the first translation share one timeout.
    let deadlineMs = Date.now() + timeoutMs;
    const serverCodes = await getServerCodes(request, sourceLang, targetLang);

    const collector = createResultCollector(texts, onResults);
    let pendingTexts = collector.uniqueTexts;
    let limits = DEFAULT_LIMITS;
    while (pendingTexts.length > 0) {
      assertCanSend?.();
      const batch = pendingTexts.slice(0, countRequestTexts(pendingTexts, limits.maxTextCount));
      const response = await postTranslation({
        ...request,
        ...serverCodes,
        apiKey,
        texts: batch,
        timeoutMs: deadlineMs - Date.now(),
      });
      if (response.limits) {
        limits = { ...limits, ...response.limits };
        pendingTexts = pendingTexts.filter((text) => {
          const error = findLengthError(text, limits.maxTextLength);
          if (error) collector.setResult(text, { error });
          return !error;
        });
      } else {
        batch.forEach((text, index) => {
          collector.setResult(text, createResult(response.translatedTexts[index]));
        });
        pendingTexts = pendingTexts.slice(batch.length);
        deadlineMs = Date.now() + timeoutMs;
      }
      collector.flush();
    }
    return collector.results;
  }

  /** Translates a fixed word, because the language list does not check the API key. */
  async function testServer({ translateUrl, apiKey, signal }) {
    const request = { fetch, translateUrl, signal, timeoutMs };
    const languages = await fetchLanguages(request);
    const entries = [...languages.values()];
    const { code: source, targets } = languages.get(PIVOT_LANGUAGE) ?? entries[0];
    const targetCodes = targets ?? entries.map(({ code }) => code);
    const target = targetCodes.find((code) => code !== source) ?? source;
    await postTranslation({ ...request, apiKey, source, target, texts: ['Hello'] });
    return { languageCount: languages.size };
  }

  return { ...createTranslateEngine('online', translateBatch), testServer };
}
