// The accessibility tree does not say which views are opaque, and transparent containers overlap
// everywhere. An element therefore covers text only on one of three kinds of evidence: it is an open
// drawer, it is a control or label that does not scroll with that text, or its layer's text collides
// with much of the other layer's.
import { indexItems } from './createSpatialIndex.js';
import { getArea, getCoveredShare, getWidth, subtractRect } from './geometry.js';

const MIN_HIDDEN_SHARE = 0.6;
const MIN_COLLISION_SHARE = 0.2;
const MIN_COLLISION_COUNT = 2;
const MIN_COLLIDING_TEXT_SHARE = 0.3;

function containsElement(ancestor, { index }) {
  return ancestor.index <= index && index <= ancestor.lastDescendantIndex;
}

/** Returns the ancestors of two elements that are siblings, or null if one contains the other. */
function findSiblingLayers(first, second) {
  if (containsElement(first, second) || containsElement(second, first)) return null;
  let [firstLayer, secondLayer] = [first, second];
  while (firstLayer.depth > secondLayer.depth) firstLayer = firstLayer.parent;
  while (secondLayer.depth > firstLayer.depth) secondLayer = secondLayer.parent;

  while (firstLayer.parent !== secondLayer.parent) {
    firstLayer = firstLayer.parent;
    secondLayer = secondLayer.parent;
  }
  return [firstLayer, secondLayer];
}

/** Without a drawing order, the smaller layer is taken as a bar or sheet over the larger one. */
function compareLayers(first, second) {
  return (
    (first.node.drawingOrder ?? 0) - (second.node.drawingOrder ?? 0) ||
    getArea(second.node.bounds) - getArea(first.node.bounds) ||
    first.index - second.index
  );
}

/** Returns the layer of `cover` if it is drawn over `element`, and otherwise null. */
function findFrontLayer(cover, element) {
  const layers = findSiblingLayers(cover, element);
  return layers && compareLayers(...layers) > 0 ? layers[0] : null;
}

function isOpenDrawer({ parent, node }) {
  return parent.kind === 'drawer' && getWidth(node.bounds) < getWidth(parent.node.bounds);
}

/** Returns what `cover` leaves of `bounds`, or null. A cover over one corner changes nothing. */
export function clipCoveredBounds(bounds, cover) {
  const coveredShare = getCoveredShare(bounds, cover);
  if (coveredShare === 0) return bounds;
  if (coveredShare >= MIN_HIDDEN_SHARE) return null;
  const isEdgeCovered =
    (cover.left <= bounds.left && cover.right >= bounds.right) ||
    (cover.top <= bounds.top && cover.bottom >= bounds.bottom);
  return isEdgeCovered ? subtractRect(bounds, cover) : bounds;
}

/** Returns the `textElements` that the window's other `elements` leave readable. */
export function removeCoveredText(textElements, elements, area) {
  const covers = indexItems(
    area,
    elements.filter(({ text, node }) => text || node.isClickable),
  );
  const visibleBounds = new Map();
  const collisionsByLayer = new Map();

  for (const element of textElements) {
    let { bounds } = element;
    for (const cover of covers.findIntersecting(element.bounds)) {
      // The boxes of wrapped inline elements overlap although their text does not.
      if (cover === element || (cover.isInWebView && element.isInWebView)) continue;
      const layer = findFrontLayer(cover, element);
      if (!layer) continue;
      if (cover.scrollContainer !== element.scrollContainer) {
        bounds &&= clipCoveredBounds(bounds, cover.bounds);
      }
      const isCollision =
        cover.text && getCoveredShare(element.bounds, cover.bounds) >= MIN_COLLISION_SHARE;
      if (isCollision && layer !== cover) {
        collisionsByLayer.set(layer, (collisionsByLayer.get(layer) ?? new Set()).add(element));
      }
    }
    visibleBounds.set(element, bounds);
  }

  const listTextBehind = (layer) =>
    covers
      .findIntersecting(layer.node.bounds)
      .filter((element) => element.text && findFrontLayer(layer, element));
  const opaqueLayers = elements.filter(isOpenDrawer);
  for (const [layer, { size }] of collisionsByLayer) {
    if (size < MIN_COLLISION_COUNT) continue;
    if (size >= listTextBehind(layer).length * MIN_COLLIDING_TEXT_SHARE) opaqueLayers.push(layer);
  }
  for (const element of opaqueLayers.flatMap(listTextBehind)) visibleBounds.delete(element);

  return textElements.flatMap((element) => {
    const bounds = visibleBounds.get(element);
    if (!bounds) return [];
    return bounds === element.bounds ? element : { ...element, bounds };
  });
}
