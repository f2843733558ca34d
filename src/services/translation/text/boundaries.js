import { graphemeSegments } from 'unicode-segmenter/grapheme';

const CLAUSE_BOUNDARIES = /[,;:.!?،؛]["”»)]? +|[、，；：]| [-–—] /g;
const MIN_PART_SHARE = 0.2;

function findCentralIndex(indexes, textLength) {
  const getDistance = (index) => Math.abs(index / textLength - 0.5);
  const centralIndex = indexes.reduce(
    (best, index) => (getDistance(index) < getDistance(best) ? index : best),
    0,
  );
  return centralIndex > 0 ? centralIndex : null;
}

function listMatchEnds(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match.index + match[0].length);
}

// Each function returns the boundary nearest to the middle of `maskedText`, or null. Masking
// ensures that no boundary lies inside a protected span.

export function findClauseBoundary(maskedText) {
  const margin = maskedText.length * MIN_PART_SHARE;
  const indexes = listMatchEnds(maskedText, CLAUSE_BOUNDARIES).filter(
    (index) => index >= margin && index <= maskedText.length - margin,
  );
  return findCentralIndex(indexes, maskedText.length);
}

export function findWordBoundary(maskedText) {
  return findCentralIndex(listMatchEnds(maskedText, / +/g), maskedText.length);
}

export function findGraphemeBoundary(maskedText) {
  const indexes = Array.from(graphemeSegments(maskedText), ({ index }) => index);
  return findCentralIndex(
    indexes.filter((index) => maskedText[index] >= ' '),
    maskedText.length,
  );
}
