// A photo's text is rarely level. Grouping and layout work in "text space": the image turned about
// its centre until most of its text is horizontal. The overlay is drawn turned back by `angle`.
import { sumBy } from 'es-toolkit/math';
import { createRect, getWidth } from '../overlay/geometry.js';
import { isVerticalLine } from '../overlay/ocrLines.js';

const QUARTER_TURN = Math.PI / 2;

// A smaller change between frames is recognition noise.
const MIN_ANGLE_CHANGE = 0.006;

/** The bounds in text space of the image `points`. */
function straightenPoints(points, { width, height }, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const centerX = width / 2;
  const centerY = height / 2;
  const xValues = points.map(({ x, y }) => centerX + (x - centerX) * cosine + (y - centerY) * sine);
  const yValues = points.map(({ x, y }) => centerY - (x - centerX) * sine + (y - centerY) * cosine);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** The bounds in text space of an image rectangle. A negated `angle` converts the other way. */
export function straightenRect({ left, top, right, bottom }, imageSize, angle) {
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return straightenPoints(corners, imageSize, angle);
}

function measureLineAngle(line) {
  const [start, end] = line.corners;
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  // A CJK column can be reported as a turned line, although its characters are upright.
  return isVerticalLine(line) ? angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN : angle;
}

/** The clockwise angle in radians of the median character. */
export function measureTextAngle(lines, previousAngle = 0) {
  const samples = lines
    .filter(({ corners }) => corners)
    .map((line) => ({ angle: measureLineAngle(line), weight: line.text.length }))
    .sort((first, second) => first.angle - second.angle);
  let remainingWeight = sumBy(samples, ({ weight }) => weight) / 2;
  const angle =
    samples.find(({ weight }) => (remainingWeight -= weight) <= 0)?.angle ?? previousAngle;
  return Math.abs(angle - previousAngle) < MIN_ANGLE_CHANGE ? previousAngle : angle;
}

export function straightenLines(lines, imageSize, angle) {
  const straightenItem = ({ text, bounds, corners, words }) => ({
    text,
    bounds: corners
      ? straightenPoints(corners, imageSize, angle)
      : straightenRect(bounds, imageSize, angle),
    words: words?.map(straightenItem),
  });
  return lines.map(straightenItem);
}

/** The part of an image that a preview of `viewSize` shows when it fills the view. */
export function getVisibleRegion(imageSize, viewSize) {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const [width, height] = [viewSize.width / scale, viewSize.height / scale];
  return createRect({
    left: (imageSize.width - width) / 2,
    top: (imageSize.height - height) / 2,
    width,
    height,
  });
}

/** View units per image pixel in a preview that fills the view. */
export function getPreviewScale(imageSize, viewSize) {
  return viewSize.width / getWidth(getVisibleRegion(imageSize, viewSize));
}
