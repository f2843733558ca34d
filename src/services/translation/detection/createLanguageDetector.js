import { resolveLanguageCode } from '../../../data/languages.js';
import { AppError } from '../../../utils/AppError.js';
import { classifyChineseScript } from '../text/chineseScript.js';
import { removeProtectedSpans } from '../text/protectedSpans.js';
import { createFastTextClassifier } from './createFastTextClassifier.js';

export const MIN_CONFIDENCE = 0.5;

export function createLanguageDetector({ readModel }) {
  let classifierPromise = null;

  function loadClassifier() {
    classifierPromise ??= readModel()
      .then(createFastTextClassifier)
      .catch((error) => {
        classifierPromise = null;
        throw new AppError('deviceFailed', `The detection model failed to load: ${error.message}`);
      });
    return classifierPromise;
  }

  async function detectLanguage(text, { preferredCodes = [] } = {}) {
    const { predictLabels } = await loadClassifier();
    const scores = predictLabels(removeProtectedSpans(text).toLowerCase())
      .map(({ label, probability }) => {
        const code = label === 'zh' ? classifyChineseScript(text) : resolveLanguageCode(label);
        return { code, score: probability * (preferredCodes.includes(code) ? 8 : 1) };
      })
      .filter(({ code }) => code)
      .sort((first, second) => second.score - first.score);
    const totalScore = scores.reduce((sum, { score }) => sum + score, 0);
    return {
      languageCode: scores[0]?.code ?? null,
      confidence: scores[0] ? scores[0].score / totalScore : 0,
      candidates: scores.slice(0, 3).map(({ code }) => code),
    };
  }

  const detectBlockLanguages = (texts, options) =>
    Promise.all(texts.map((text) => detectLanguage(text, options)));

  async function matchTargetLanguage(texts, { targetLang }) {
    const detections = await detectBlockLanguages(texts);
    return detections.map(
      ({ languageCode, confidence }) => languageCode === targetLang && confidence > 0.9,
    );
  }

  return {
    detectLanguage,
    detectBlockLanguages,
    matchTargetLanguage,
    preloadModel: loadClassifier,
  };
}
