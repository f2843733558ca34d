// On-device language detection. `preferredCodes` (recent languages, installed packs) act as priors.
import { AppError } from '../../../utils/AppError.js';
import { findCommonPhraseLanguages } from '../commonPhrases.js';
import { canUseScript, findScriptRuns, getScript } from '../text/scripts.js';
import { applyScreenContext } from './applyScreenContext.js';
import { createFastTextClassifier } from './createFastTextClassifier.js';
import { createLanguageScorer } from './scoreLanguages.js';

/** Below this confidence the user is asked to pick the source language. */
export const MIN_CONFIDENCE = 0.5;

// Overriding the user's explicit source language needs far more certainty.
const TARGET_MATCH_CONFIDENCE = 0.9;
// Shorter text, such as "Important", is often spelled alike in both languages.
const MIN_TARGET_MATCH_LENGTH = 15;
const MAX_SOURCE_SCORE = 0.02;
const MAX_PHRASE_SOURCE_SCORE = 0.1;
const CANDIDATE_COUNT = 3;

function createDetection(scores) {
  const ranking = [...scores]
    .filter(([, score]) => score > 0.01)
    .sort((first, second) => second[1] - first[1]);
  const [languageCode, confidence] = ranking[0] ?? [null, 0];
  return {
    languageCode,
    confidence,
    candidates: ranking.slice(0, CANDIDATE_COUNT).map(([code]) => code),
  };
}

function isClearlyTarget(text, { scores, script, length }, { sourceLang, targetLang }) {
  const phraseCodes = findCommonPhraseLanguages(text);
  if (phraseCodes.includes(sourceLang)) return false;
  if (phraseCodes.includes(targetLang)) return !(scores.get(sourceLang) > MAX_PHRASE_SOURCE_SCORE);
  const sourceScript = getScript(sourceLang);
  if (!canUseScript(sourceLang, script)) {
    const hasSourceLetters =
      sourceScript !== 'Latn' &&
      findScriptRuns(text).some((run) => canUseScript(sourceLang, run.script));
    return !hasSourceLetters && scores.get(targetLang) >= MIN_CONFIDENCE;
  }
  return (
    length >= MIN_TARGET_MATCH_LENGTH &&
    scores.get(targetLang) >= TARGET_MATCH_CONFIDENCE &&
    !(scores.get(sourceLang) > MAX_SOURCE_SCORE)
  );
}

/** `readModel()` resolves the bytes of fastText's lid.176.ftz. It is called on first use. */
export function createLanguageDetector({ readModel }) {
  let scorerPromise = null;

  function loadScorer() {
    scorerPromise ??= readModel()
      .then((modelBytes) => createLanguageScorer(createFastTextClassifier(modelBytes)))
      .catch((error) => {
        scorerPromise = null;
        throw new AppError('deviceFailed', `The detection model failed to load: ${error.message}`);
      });
    return scorerPromise;
  }

  /** Resolves `{ languageCode, confidence, candidates }`; the code is null for text without words. */
  async function detectLanguage(text, { preferredCodes = [] } = {}) {
    const scoreLanguages = await loadScorer();
    return createDetection(scoreLanguages(text, preferredCodes).scores);
  }

  /** Detects each of `texts`, the blocks of one screen or photo, with the others as context. */
  async function detectBlockLanguages(texts, { preferredCodes = [] } = {}) {
    const scoreLanguages = await loadScorer();
    const uniqueTexts = [...new Set(texts)];
    const scores = applyScreenContext(
      uniqueTexts.map((text) => scoreLanguages(text, preferredCodes)),
    );
    const detections = new Map(
      uniqueTexts.map((text, index) => [text, createDetection(scores[index])]),
    );
    return texts.map((text) => detections.get(text));
  }

  /** Resolves, for each of `texts`, whether it is clearly in `targetLang` and not in `sourceLang`. */
  async function matchTargetLanguage(texts, { sourceLang, targetLang }) {
    const scoreLanguages = await loadScorer();
    const preferredCodes = [sourceLang, targetLang];
    return texts.map((text) =>
      isClearlyTarget(text, scoreLanguages(text, preferredCodes), { sourceLang, targetLang }),
    );
  }

  /** Loads the model, and builds the phrase index and the word lists by detecting one word. */
  async function preloadModel() {
    await detectLanguage('hello');
  }

  return { detectLanguage, detectBlockLanguages, matchTargetLanguage, preloadModel };
}
