import { getHeight, getWidth, inflateRect, intersectRects } from './geometry.js';

// In sp. Italic and antialiased glyphs reach past their character boxes.
const GLYPH_OVERHANG = 1;
const CENTERING_TOLERANCE = 3;
const MAX_PADDING = 12;

// A smaller gap before the text can be a leading icon.
const MIN_RIGHT_ALIGNMENT_GAP = 64;

/**
 * Narrows an element to its node's `textBounds`, where Android reports them. The gaps to the view's
 * edges give its `alignment`, and the `availableWidth` that a longer translation may use.
 */
export function applyTextBounds(element, fontScale) {
  const { textBounds, textLineHeight } = element.node;
  const viewBounds = element.bounds;
  const bounds =
    textBounds &&
    intersectRects(inflateRect(textBounds, GLYPH_OVERHANG * fontScale, 0), viewBounds);
  if (!bounds) return element;

  const leftGap = (bounds.left - viewBounds.left) / fontScale;
  const rightGap = (viewBounds.right - bounds.right) / fontScale;
  const isSingleLine = getHeight(bounds) < textLineHeight * 1.5;
  const isCentered =
    isSingleLine &&
    leftGap > CENTERING_TOLERANCE &&
    Math.abs(leftGap - rightGap) <= CENTERING_TOLERANCE;
  const padding = Math.min(leftGap, rightGap, MAX_PADDING) * fontScale;
  if (isCentered) {
    return {
      ...element,
      bounds,
      alignment: 'center',
      availableWidth: getWidth(viewBounds) - 2 * padding,
    };
  }
  return {
    ...element,
    bounds,
    alignment: leftGap - rightGap > MIN_RIGHT_ALIGNMENT_GAP ? 'right' : undefined,
    availableWidth: getWidth(bounds) + Math.max(leftGap, rightGap) * fontScale - padding,
  };
}
