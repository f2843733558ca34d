import { delay } from 'es-toolkit/promise';
import { AUTO_LANGUAGE, PIVOT_LANGUAGE } from '../../../src/data/languages.js';
import { createOnlineError } from '../../../src/services/translation/online/libreTranslateClient.js';
import { throwIfAborted } from '../../../src/utils/AppError.js';
import { ONLINE_TIMEOUT_MS } from '../../../src/utils/requestJson.js';
import { SAMPLE_ROWS } from './sampleRows.js';
import { findSampleMiss, translateSampleText } from './sampleTable.js';

function findSampleLanguage(text) {
  const languageCodes = Object.keys(SAMPLE_ROWS[0]);
  return languageCodes.find((code) => !findSampleMiss(translateSampleText(text, code, code)));
}

/** An in-process online `TranslateEngine` that answers from the sample table. */
export function createFakeTranslateEngine(initialOptions) {
  const options = {
    isOffline: false,
    shouldFail: false,
    delayMs: 0,
    confidence: 1,
    ...initialOptions,
  };
  const calls = [];

  async function translateBatch(texts, source, target, { signal, onResults } = {}) {
    calls.push({ texts, source, target });
    const { isOffline, shouldFail, delayMs } = options;
    if (isOffline) throw createOnlineError('unreachable', 'The fake engine has isOffline=true');
    if (delayMs > 0) await delay(Math.min(delayMs, ONLINE_TIMEOUT_MS));
    throwIfAborted(signal);
    if (delayMs >= ONLINE_TIMEOUT_MS) {
      throw createOnlineError('timeout', `No response within timeoutMs=${ONLINE_TIMEOUT_MS}`);
    }
    if (shouldFail) throw createOnlineError('serverError', 'The fake engine has shouldFail=true');
    const results = texts.map((text, index) => ({
      index,
      translatedText: translateSampleText(text, source, target),
    }));
    onResults?.(results);
    return results;
  }

  async function translate(text, source, target, callOptions) {
    const detectedLang =
      source === AUTO_LANGUAGE ? (findSampleLanguage(text) ?? PIVOT_LANGUAGE) : null;
    const [{ translatedText }] = await translateBatch(
      [text],
      detectedLang ?? source,
      target,
      callOptions,
    );
    const confidence = detectedLang && options.confidence;
    return { translatedText, detectedLang, confidence, engine: 'online' };
  }

  return { translate, translateBatch, calls, configure: (patch) => Object.assign(options, patch) };
}
