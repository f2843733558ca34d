import {
  findClauseBoundary,
  findGraphemeBoundary,
  findWordBoundary,
} from '../translation/text/boundaries.js';

/** Android drops text over 4,000 characters without a callback, and short chunks start sooner. */
export const MAX_CHUNK_LENGTH = 1000;

/** Splits `text` at the most natural pause until each chunk fits MAX_CHUNK_LENGTH. */
export function splitIntoChunks(text) {
  if (text.length <= MAX_CHUNK_LENGTH) return text.trim() === '' ? [] : [text];
  const splitIndex =
    findClauseBoundary(text) ??
    findWordBoundary(text.trimEnd()) ??
    findGraphemeBoundary(text) ??
    MAX_CHUNK_LENGTH;
  return [text.slice(0, splitIndex), text.slice(splitIndex)].flatMap(splitIntoChunks);
}
