// A rectangle is `{ left, top, right, bottom }`. Rectangles that only touch do not intersect.
import { maxBy } from 'es-toolkit/array';

export const getWidth = (rect) => rect.right - rect.left;
export const getHeight = (rect) => rect.bottom - rect.top;
export const getArea = (rect) => (rect.right - rect.left) * (rect.bottom - rect.top);
export const getCenterX = (rect) => (rect.left + rect.right) / 2;
export const getCenterY = (rect) => (rect.top + rect.bottom) / 2;

export function createRect({ left = 0, top = 0, width, height }) {
  return { left, top, right: left + width, bottom: top + height };
}

/** Returns the common area, or null. An inverted rectangle intersects nothing. */
export function intersectRects(first, second) {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.right, second.right);
  const bottom = Math.min(first.bottom, second.bottom);
  return left < right && top < bottom ? { left, top, right, bottom } : null;
}

export function uniteRects(first, second) {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** The smallest rectangle around the `bounds` of one or more items. */
export function uniteBounds(items) {
  return items.map((item) => item.bounds).reduce(uniteRects);
}

export function inflateRect({ left, top, right, bottom }, x, y = x) {
  return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

export function offsetRect({ left, top, right, bottom }, x, y) {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

export function scaleRect({ left, top, right, bottom }, factor) {
  return { left: left * factor, top: top * factor, right: right * factor, bottom: bottom * factor };
}

/** The share of `rect`, from 0 to 1, that lies inside `cover`. */
export function getCoveredShare(rect, cover) {
  const overlap = intersectRects(rect, cover);
  return overlap ? getArea(overlap) / getArea(rect) : 0;
}

/** The height that two rectangles share, as a share of the shorter one. Negative for a gap. */
export function getVerticalOverlap(first, second) {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap / Math.min(getHeight(first), getHeight(second));
}

/** Returns the largest rectangle inside `rect` and outside `cover`, or null. */
export function subtractRect(rect, cover) {
  if (!intersectRects(rect, cover)) return rect;
  const candidates = [
    { ...rect, bottom: cover.top },
    { ...rect, top: cover.bottom },
    { ...rect, right: cover.left },
    { ...rect, left: cover.right },
  ];
  const remainder = maxBy(candidates, getArea);
  return getArea(remainder) > 0 ? remainder : null;
}
