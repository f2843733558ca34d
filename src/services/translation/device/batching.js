/** Rows times the longest row. It bounds memory and the time until an abort takes effect. */
export const MAX_BATCH_TOKENS = 512;
export const MAX_BATCH_ROWS = 32;

// Upper token counts of the length buckets.
const BUCKET_LIMITS = [6, 20, Infinity];

/** Counts the leading rows that form the next batch. `tokenCounts` is in ascending order. */
export function countBatchRows(tokenCounts) {
  const bucketLimit = BUCKET_LIMITS.find((limit) => tokenCounts[0] <= limit);
  let rowCount = 1;
  while (
    rowCount < Math.min(tokenCounts.length, MAX_BATCH_ROWS) &&
    tokenCounts[rowCount] <= bucketLimit &&
    tokenCounts[rowCount] * (rowCount + 1) <= MAX_BATCH_TOKENS
  ) {
    rowCount += 1;
  }
  return rowCount;
}

/** The decoding steps allowed for a source of `tokenCount` tokens. Longer output is a loop. */
export function getMaxSteps(tokenCount) {
  return Math.ceil(tokenCount * 2.5) + 8;
}
