// Every decoder step reads all weights and finished rows leave the loop, so a few large batches
// are fastest. One small batch goes first, so that the first results appear early.

/** Rows times the longest row. It bounds memory and the time until an abort takes effect. */
export const MAX_BATCH_TOKENS = 1024;
export const MAX_BATCH_ROWS = 64;

const FIRST_BATCH_SHARE = 0.06;
const MAX_FIRST_BATCH_TEXTS = 12;

/** Splits `texts` into the shortest few, which are translated first, and the rest. */
export function splitFirstBatch(texts) {
  const sortedTexts = [...texts].sort((first, second) => first.length - second.length);
  let remainingLength = texts.reduce((sum, text) => sum + text.length, 0) * FIRST_BATCH_SHARE;
  const firstTexts = sortedTexts.slice(0, MAX_FIRST_BATCH_TEXTS).filter((text, index) => {
    remainingLength -= text.length;
    return index === 0 || remainingLength >= 0;
  });
  return [firstTexts, sortedTexts.slice(firstTexts.length)];
}

/** Counts the leading rows that form the next batch. `tokenCounts` is in ascending order. */
export function countBatchRows(tokenCounts) {
  const excessIndex = tokenCounts.findIndex(
    (tokenCount, index) => index === MAX_BATCH_ROWS || tokenCount * (index + 1) > MAX_BATCH_TOKENS,
  );
  if (excessIndex === -1) return tokenCounts.length;
  // The longest row sets a batch's step count, so the last batch should be the full one.
  const isLastRowKnown = tokenCounts.length < MAX_BATCH_ROWS;
  const lastBatchRows = isLastRowKnown ? Math.floor(MAX_BATCH_TOKENS / tokenCounts.at(-1)) : 0;
  return Math.max(1, Math.min(excessIndex, tokenCounts.length - lastBatchRows));
}

/** The decoding steps allowed for a source of `tokenCount` tokens. Longer output is a loop. */
export function getMaxSteps(tokenCount) {
  return Math.ceil(tokenCount * 2.5) + 8;
}
