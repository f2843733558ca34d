import { sumBy } from 'es-toolkit/math';
import { getHeight, getWidth, uniteBounds } from '../../../src/services/overlay/geometry.js';

/** Splits `glyphs` at the empty bands along the axis from `start` to `end`. */
function splitAtGaps(glyphs, start, end) {
  const groups = [];
  let [position, widestGap] = [null, 0];
  for (const glyph of glyphs.toSorted(
    (first, second) => first.bounds[start] - second.bounds[start],
  )) {
    const gap = position === null ? 0 : glyph.bounds[start] - position;
    if (gap >= 0) groups.push([]);
    groups.at(-1).push(glyph);
    widestGap = Math.max(widestGap, gap);
    position = Math.max(position, glyph.bounds[end]);
  }
  return { groups, widestGap };
}

/** Returns the glyphs of each column, or nothing if the surface is set in rows. */
export function findGlyphColumns(glyphs) {
  const columns = splitAtGaps(glyphs, 'left', 'right');
  const isVertical =
    columns.groups.length === 1 ||
    columns.widestGap > splitAtGaps(glyphs, 'top', 'bottom').widestGap;
  return columns.groups.filter((column) => {
    const bounds = uniteBounds(column);
    const inkHeight = sumBy(column, (glyph) => getHeight(glyph.bounds));
    const isDense = column.length > 1 && inkHeight > getHeight(bounds) / 2;
    return isVertical && isDense && getHeight(bounds) > getWidth(bounds) * 1.5;
  });
}
