import { getCenterY } from './geometry.js';

/** Sorts blocks into rows from the top, and each row from its leading edge. */
export function sortInReadingOrder(blocks, { isRightToLeft = false } = {}) {
  const rows = [];
  let rowLimit = -Infinity;
  for (const block of [...blocks].sort((first, second) => first.bounds.top - second.bounds.top)) {
    if (block.bounds.top >= rowLimit) {
      rows.push([]);
      rowLimit = Infinity;
    }
    rows.at(-1).push(block);
    rowLimit = Math.min(rowLimit, getCenterY(block.bounds));
  }
  const direction = isRightToLeft ? -1 : 1;
  return rows.flatMap((row) =>
    row.sort((first, second) => direction * (first.bounds.left - second.bounds.left)),
  );
}
