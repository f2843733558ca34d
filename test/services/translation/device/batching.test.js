import { countBatchRows } from '../../../../src/services/translation/device/batching.js';

const repeatCount = (rowCount, tokenCount) => Array(rowCount).fill(tokenCount);

test.each([
  ['every row when all fit', repeatCount(32, 32), 32],
  ['one row when it exceeds the token cap alone', [2000, 2000], 1],
  ['only the rows that the last batch cannot hold', [...repeatCount(28, 10), 38, 40], 5],
  ['as many rows as fit when more may follow', repeatCount(64, 20), 51],
])('a batch takes %s', (_title, tokenCounts, expectedCount) => {
  expect(countBatchRows(tokenCounts)).toBe(expectedCount);
});
