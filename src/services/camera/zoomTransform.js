// A transform is `{ zoom, x, y }`: the fitted image is scaled about its centre, which then moves by
// (x, y) from the centre of the view. `frame` is `{ viewSize, contentSize }`.
import { clamp } from 'es-toolkit/math';
import { getCenterX, getCenterY, getHeight, getWidth } from '../overlay/geometry.js';

export const FITTED_TRANSFORM = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;
const MAX_FOCUS_ZOOM = 2.5;
const FOCUS_FILL_SHARE = 0.8;

/** Keeps the image's edges from moving into the view. */
export function panTransform({ zoom, x, y }, { viewSize, contentSize }, offset) {
  const limitOffset = (value, side) => {
    const limit = Math.max(0, (contentSize[side] * zoom - viewSize[side]) / 2);
    return clamp(value, -limit, limit);
  };
  return { zoom, x: limitOffset(x + offset.x, 'width'), y: limitOffset(y + offset.y, 'height') };
}

/** Multiplies the zoom by `factor` while the view point `focus`, or the centre, stays in place. */
export function zoomTransform(transform, frame, factor, focus) {
  const zoom = clamp(transform.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / transform.zoom - 1;
  const getOffset = (axis, side) =>
    (transform[axis] - (focus ? focus[axis] - frame.viewSize[side] / 2 : 0)) * growth;
  return panTransform({ ...transform, zoom }, frame, {
    x: getOffset('x', 'width'),
    y: getOffset('y', 'height'),
  });
}

/** The transform that brings `rect`, in the fitted image's coordinates, to the middle of the view. */
export function createFocusTransform(frame, rect) {
  const { viewSize, contentSize } = frame;
  const fillZoom = Math.min(viewSize.width / getWidth(rect), viewSize.height / getHeight(rect));
  const zoom = clamp(fillZoom * FOCUS_FILL_SHARE, 1, MAX_FOCUS_ZOOM);
  return panTransform({ ...FITTED_TRANSFORM, zoom }, frame, {
    x: (contentSize.width / 2 - getCenterX(rect)) * zoom,
    y: (contentSize.height / 2 - getCenterY(rect)) * zoom,
  });
}
