// The one translation path of every feature: detect the language, select the engine, translate.
// Invariants: text goes online only when selectEngine allows it, and no text outlives a call.
import { AUTO_LANGUAGE, LANGUAGES, PIVOT_LANGUAGE } from '../../data/languages.js';
import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { MIN_CONFIDENCE } from './detection/createLanguageDetector.js';
import { findLengthError } from './findLengthError.js';
import { createOnlineError } from './online/libreTranslateClient.js';
import { selectEngine } from './selectEngine.js';
import { normalizeText } from './text/normalizeText.js';
import { hasTranslatableText } from './text/protectedSpans.js';

// On a screen this is an avatar's initial, an index or a size, and not a word.
const LONE_LETTER = /^\s*[\p{Lu}\p{Ll}]\p{M}*\.?\s*$/u;

function findConfidenceError({ confidence, candidates }) {
  if (confidence >= MIN_CONFIDENCE) return null;
  const message = `Detection confidence=${confidence.toFixed(2)} is below ${MIN_CONFIDENCE}`;
  return new AppError('lowConfidence', message, { candidates });
}

/**
 * `getEnvironment()` returns the current `{ settings, isConnected, translateUrl,
 * recentLanguageCodes }`. `engines` is `{ device, online }`.
 */
export function createTranslator({ engines, detector, packManager, getEnvironment }) {
  function listReadyLanguageCodes() {
    return LANGUAGES.map(({ code }) => code).filter(
      (code) => code === PIVOT_LANGUAGE || packManager.getInstalledPack(code),
    );
  }

  function listPreferredCodes() {
    return [...new Set([...getEnvironment().recentLanguageCodes, ...listReadyLanguageCodes()])];
  }

  function planTranslation(request) {
    const readyLanguageCodes = listReadyLanguageCodes();
    return selectEngine(request, { ...getEnvironment(), readyLanguageCodes });
  }

  /** A setting can change while a slow server answers, so each request is checked before it is sent. */
  function createSendGuard(request) {
    const { translateUrl } = getEnvironment();
    const readyLanguageCodes = listReadyLanguageCodes();
    return function assertCanSend() {
      const environment = getEnvironment();
      const { error } = selectEngine(request, { ...environment, readyLanguageCodes });
      if (error) throw error;
      if (environment.translateUrl !== translateUrl) {
        throw createOnlineError('serverChanged', 'translateUrl changed during the call');
      }
    };
  }

  async function translateText({ text, signal, ...request }) {
    const lengthError = findLengthError(text);
    if (lengthError) throw lengthError;
    await packManager.waitUntilReconciled();
    throwIfAborted(signal);

    const { targetLang } = request;
    const isAuto = request.sourceLang === AUTO_LANGUAGE;
    let source = { sourceLang: request.sourceLang, detectedLang: null, confidence: null };
    if (!hasTranslatableText(text)) {
      const sourceLang = isAuto ? targetLang : request.sourceLang;
      return { ...source, sourceLang, translatedText: normalizeText(text), engine: 'device' };
    }
    if (isAuto) {
      const detection = await detector.detectLanguage(text, {
        preferredCodes: listPreferredCodes(),
      });
      throwIfAborted(signal);
      const confidenceError = findConfidenceError(detection);
      if (confidenceError) throw confidenceError;
      const { languageCode, confidence } = detection;
      source = { sourceLang: languageCode, detectedLang: languageCode, confidence };
    }

    const resolvedRequest = { ...request, sourceLang: source.sourceLang };
    const { engine, error } = planTranslation(resolvedRequest);
    if (error) throw error;
    const result = await engines[engine].translate(text, source.sourceLang, targetLang, {
      signal,
      assertCanSend: createSendGuard(resolvedRequest),
    });
    return { ...source, translatedText: result.translatedText, engine };
  }

  /** Resolves `{ sourceLang }` or `{ error }` for each of `texts`. `contextTexts` only inform detection. */
  async function resolveBlockLanguages(texts, { sourceLang, targetLang, contextTexts = [] }) {
    try {
      if (sourceLang !== AUTO_LANGUAGE) {
        const matches = await detector.matchTargetLanguage(texts, { sourceLang, targetLang });
        return matches.map((isMatch) => ({ sourceLang: isMatch ? targetLang : sourceLang }));
      }
      const preferredCodes = [...listPreferredCodes(), targetLang];
      const detections = await detector.detectBlockLanguages([...texts, ...contextTexts], {
        preferredCodes,
      });
      return detections.slice(0, texts.length).map((detection) => {
        const error = findConfidenceError(detection);
        return error ? { error } : { sourceLang: detection.languageCode };
      });
    } catch (error) {
      return texts.map(() => (sourceLang === AUTO_LANGUAGE ? { error } : { sourceLang }));
    }
  }

  /** Resolves the results that need no engine, and the other block indexes by source language. */
  async function groupBlocks(texts, request) {
    const settledResults = [];
    const candidateIndexes = [];
    texts.forEach((text, index) => {
      const error = findLengthError(text);
      if (error) settledResults.push({ index, status: 'failed', error });
      else if (hasTranslatableText(text) && !LONE_LETTER.test(text)) candidateIndexes.push(index);
      else settledResults.push({ index, status: 'skipped', reason: 'untranslatable' });
    });

    const indexesByLanguage = new Map();
    const candidateTexts = candidateIndexes.map((index) => texts[index]);
    const languages = await resolveBlockLanguages(candidateTexts, request);
    languages.forEach(({ sourceLang, error }, candidateIndex) => {
      const index = candidateIndexes[candidateIndex];
      if (error) settledResults.push({ index, status: 'failed', error });
      else if (sourceLang === request.targetLang) {
        settledResults.push({ index, status: 'skipped', reason: 'sameLanguage' });
      } else if (indexesByLanguage.has(sourceLang)) indexesByLanguage.get(sourceLang).push(index);
      else indexesByLanguage.set(sourceLang, [index]);
    });
    return { settledResults, indexesByLanguage };
  }

  async function translateBlocks({ texts, signal, onResults, ...request }) {
    await packManager.waitUntilReconciled();
    const results = new Array(texts.length);

    function reportResults(newResults) {
      throwIfAborted(signal);
      for (const result of newResults) results[result.index] = result;
      if (newResults.length > 0) onResults?.(newResults);
    }

    async function translateGroup({ sourceLang, indexes }) {
      // Planned again here, because a setting can change while earlier groups are translated.
      const { engine, error: planError } = planTranslation({ ...request, sourceLang });
      const createResult = (index, { translatedText, error }) =>
        error
          ? { index, status: 'failed', error, sourceLang }
          : { index, status: 'translated', translatedText, sourceLang, engine };
      try {
        if (planError) throw planError;
        const groupTexts = indexes.map((index) => texts[index]);
        await engines[engine].translateBatch(groupTexts, sourceLang, request.targetLang, {
          signal,
          assertCanSend: createSendGuard({ ...request, sourceLang }),
          onResults: (batch) =>
            reportResults(batch.map((result) => createResult(indexes[result.index], result))),
        });
      } catch (error) {
        const failedIndexes = indexes.filter((index) => !results[index]);
        reportResults(failedIndexes.map((index) => createResult(index, { error })));
      }
    }

    const { settledResults, indexesByLanguage } = await groupBlocks(texts, request);
    reportResults(settledResults);

    // One language at a time keeps each model resident for its whole group. Refusals come first,
    // and a slow server never delays what the device can translate.
    const groups = [...indexesByLanguage]
      .map(([sourceLang, indexes]) => {
        const { engine } = planTranslation({ ...request, sourceLang });
        return { sourceLang, indexes, rank: ['device', 'online'].indexOf(engine) };
      })
      .sort(
        (first, second) => first.rank - second.rank || second.indexes.length - first.indexes.length,
      );
    for (const group of groups) await translateGroup(group);
    return results;
  }

  /** Never rejects: a failure surfaces, with its cause, in the translation that needs the model. */
  async function preloadModels({ sourceLang, targetLang }) {
    async function preloadEngine() {
      await packManager.waitUntilReconciled();
      const readyCodes = listReadyLanguageCodes();
      const likelySource =
        sourceLang === AUTO_LANGUAGE
          ? listPreferredCodes().find((code) => code !== targetLang && readyCodes.includes(code))
          : sourceLang;
      if (readyCodes.includes(likelySource) && readyCodes.includes(targetLang)) {
        await engines.device.preloadModels(likelySource, targetLang);
      }
    }
    await Promise.allSettled([detector.preloadModel(), preloadEngine()]);
  }

  return {
    translateText,
    translateBlocks,
    planTranslation,
    preloadModels,
    releaseModels: () => engines.device.releaseModels(),
    unloadLanguage: (languageCode) => engines.device.releaseModels(languageCode),
    verifyPack: (pack, signal) => engines.device.verifyPack(pack, signal),
    testServer: (server) => engines.online.testServer(server),
  };
}
