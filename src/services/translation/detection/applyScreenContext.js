import { canUseScript } from '../text/scripts.js';
import { addScore, normalizeScores } from './scoreLanguages.js';

// Evidence, in characters, that a language has without appearing in any other block.
const BASE_EVIDENCE = 1;
// Caps the ratio between the screen's main language and an absent one.
const MIN_EVIDENCE_SHARE = 0.01;
// The text length at which the model's score is as likely to be noise as signal.
const UNRELIABLE_LENGTH = 6;

/**
 * Rescores each of `blocks` (results of scoreLanguages) with the languages of the other blocks as
 * its prior. The prior decides a short label and barely affects a sentence.
 */
export function applyScreenContext(blocks) {
  const screenEvidence = new Map();
  let totalEvidence = 0;
  // Squaring discounts the many small probabilities of an uncertain block.
  const getEvidence = (block, code) => (block.scores.get(code) ?? 0) ** 2 * block.length;
  for (const block of blocks) {
    block.scores.forEach((score, code) => {
      if (score > 0.1) addScore(screenEvidence, code, getEvidence(block, code));
    });
  }
  screenEvidence.forEach((evidence) => (totalEvidence += evidence));
  const baseEvidence = Math.max(BASE_EVIDENCE, totalEvidence * MIN_EVIDENCE_SHARE);
  const contextLanguages = [...screenEvidence].filter(([, evidence]) => evidence > baseEvidence);

  return blocks.map((block) => {
    const scores = new Map(block.scores);
    const noiseScore = block.isCommonPhrase
      ? 0
      : 0.2 / (1 + (block.length / UNRELIABLE_LENGTH) ** 3);
    for (const [code, evidence] of contextLanguages) {
      if (!canUseScript(code, block.script)) continue;
      const otherEvidence = Math.max(0, evidence - getEvidence(block, code));
      if (otherEvidence > 0) {
        addScore(
          scores,
          code,
          (((scores.get(code) ?? 0) + noiseScore) * otherEvidence) / baseEvidence,
        );
      }
    }
    return normalizeScores(scores);
  });
}
