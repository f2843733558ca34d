// A recognizer reads one script per call and reports noise, not failure, for the others. Auto
// therefore compares readings, and stops at the first one that is conclusive.
import { AUTO_LANGUAGE, getLanguage } from '../../data/languages.js';
import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { findScriptRuns } from '../translation/text/scripts.js';
import { getCoveredShare } from './geometry.js';

// `weights` holds the information in one letter of each ISO 15924 script, relative to a Latin
// letter. Every recognizer also reads Latin, at a discount so that the Latin one wins a tie.
// `marker` is the script that proves the choice, given `minMarkerCount` letters.
const RECOGNIZERS = {
  Latin: { weights: { Latn: 1 }, marker: 'Latn', minMarkerCount: 30 },
  Japanese: { weights: { Latn: 0.8, Jpan: 2.5, Hani: 2.3 }, marker: 'Jpan', minMarkerCount: 5 },
  Chinese: { weights: { Latn: 0.8, Hani: 2.5 }, marker: 'Hani', minMarkerCount: 8 },
  Korean: { weights: { Latn: 0.8, Kore: 2.5 }, marker: 'Kore', minMarkerCount: 5 },
  Devanagari: { weights: { Latn: 0.8, Deva: 1.2 }, marker: 'Deva', minMarkerCount: 10 },
};
const MIN_LINE_CONFIDENCE = 0.4;
const MIN_CONCLUSIVE_CONFIDENCE = 0.75;

// ML Kit on iOS reports no confidence. This value keeps its lines and is never conclusive.
const DEFAULT_CONFIDENCE = 0.7;

const getConfidence = (line) => line.confidence ?? DEFAULT_CONFIDENCE;

function rateReading(lines, { weights, marker, minMarkerCount }) {
  let [score, letterCount, confidenceSum, markerCount] = [0, 0, 0, 0];
  for (const line of lines) {
    const confidence = getConfidence(line);
    for (const { script, start, end } of findScriptRuns(line.text)) {
      const length = end - start;
      score += length * (weights[script] ?? 0) * Math.max(confidence - MIN_LINE_CONFIDENCE, 0) ** 2;
      letterCount += length;
      confidenceSum += length * confidence;
      if (script === marker) markerCount += length;
    }
  }
  const isConclusive =
    markerCount >= minMarkerCount && confidenceSum / letterCount >= MIN_CONCLUSIVE_CONFIDENCE;
  return { score, isConclusive };
}

/** Returns the `scriptUnsupported` error for a language that no recognizer reads, or null. */
export function findScriptError(sourceLang) {
  if (sourceLang === AUTO_LANGUAGE || getLanguage(sourceLang).ocrScript) return null;
  return new AppError('scriptUnsupported', `No recognizer reads sourceLang=${sourceLang}`, {
    languageCode: sourceLang,
  });
}

async function findBestReading(recognizeLines, scripts, signal) {
  let best = null;
  for (const script of scripts) {
    throwIfAborted(signal);
    const lines = await recognizeLines(script);
    if (scripts.length === 1) return { lines, script };
    const { score, isConclusive } = rateReading(lines, RECOGNIZERS[script]);
    if (!best || score > best.score) best = { lines, script, score };
    if (isConclusive) break;
  }
  return best;
}

/**
 * Resolves the `{ lines, script }` of the best reading of one image, within `region` if given.
 * Under Auto, `preferredScript` is tried first, and `isScriptLocked` skips the others.
 */
export async function searchScripts({
  recognizeLines,
  sourceLang,
  preferredScript,
  isScriptLocked = false,
  region,
  signal,
}) {
  const scriptError = findScriptError(sourceLang);
  if (scriptError) throw scriptError;
  const scripts =
    sourceLang === AUTO_LANGUAGE
      ? new Set([preferredScript ?? 'Latin', ...(isScriptLocked ? [] : Object.keys(RECOGNIZERS))])
      : [getLanguage(sourceLang).ocrScript];
  const isInRegion = ({ bounds }) => !region || getCoveredShare(bounds, region) > 0.5;
  const readRegion = async (candidate) => (await recognizeLines(candidate)).filter(isInRegion);
  const { lines, script } = await findBestReading(readRegion, [...scripts], signal);
  throwIfAborted(signal);
  return { lines: lines.filter((line) => getConfidence(line) >= MIN_LINE_CONFIDENCE), script };
}
