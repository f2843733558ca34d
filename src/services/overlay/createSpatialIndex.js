import { getHeight, getWidth } from './geometry.js';

// Text is wider than it is tall.
const CELL_ASPECT_RATIO = 4;

// No readable screen stacks more items on one spot, and the limit keeps the cost linear if one does.
const DEFAULT_CELL_CAPACITY = 48;

/**
 * A uniform grid over `area` for about `itemCount` items, each of which has `bounds`. A cell ignores
 * the items beyond `cellCapacity`.
 */
export function createSpatialIndex(area, itemCount, cellCapacity = DEFAULT_CELL_CAPACITY) {
  const cellCount = itemCount / 2 + 1;
  const gridRatio = getWidth(area) / getHeight(area) / CELL_ASPECT_RATIO;
  const columnCount = Math.ceil(Math.min(Math.sqrt(cellCount * gridRatio), cellCount)) || 1;
  const rowCount = Math.ceil(cellCount / columnCount);
  const columnScale = columnCount / getWidth(area);
  const rowScale = rowCount / getHeight(area);
  const cells = new Array(columnCount * rowCount);

  const toCellIndex = (position, count) =>
    position >= count ? count - 1 : position > 0 ? position | 0 : 0;

  function listCells(rect) {
    const firstColumn = toCellIndex((rect.left - area.left) * columnScale, columnCount);
    const lastColumn = toCellIndex((rect.right - area.left) * columnScale, columnCount);
    const firstRow = toCellIndex((rect.top - area.top) * rowScale, rowCount);
    const lastRow = toCellIndex((rect.bottom - area.top) * rowScale, rowCount);
    const rectCells = [];
    for (let row = firstRow; row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        rectCells.push((cells[row * columnCount + column] ??= []));
      }
    }
    return rectCells;
  }

  return {
    insertItem(item) {
      listCells(item.bounds).forEach((cell) => cell.length < cellCapacity && cell.push(item));
    },

    findIntersecting(rect) {
      const items = new Set();
      const collectItem = (item) => {
        const { left, top, right, bottom } = item.bounds;
        if (left < rect.right && right > rect.left && top < rect.bottom && bottom > rect.top) {
          items.add(item);
        }
      };
      listCells(rect).forEach((cell) => cell.forEach(collectItem));
      return [...items];
    },
  };
}

export function indexItems(area, items) {
  const index = createSpatialIndex(area, items.length);
  items.forEach(index.insertItem);
  return index;
}
