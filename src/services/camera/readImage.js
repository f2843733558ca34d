import { createRect } from '../overlay/geometry.js';
import { groupOcrLines } from '../overlay/groupOcrLines.js';
import { searchScripts } from '../overlay/searchScripts.js';
import { measureTextAngle, straightenLines, straightenRect } from './imageGeometry.js';

/**
 * Recognizes the text in `region` of an upright image. Resolves a reading,
 * `{ imageSize, angle, viewport, blocks, script }`, whose rectangles are in text space.
 */
export async function readImage({
  camera,
  image,
  region = createRect(image),
  previousAngle,
  ...searchOptions
}) {
  const imageSize = { width: image.width, height: image.height };
  const { lines, script } = await searchScripts({
    ...searchOptions,
    region,
    recognizeLines: (candidate) => camera.recognizeLines(image, candidate),
  });
  const angle = measureTextAngle(lines, previousAngle);
  return {
    imageSize,
    angle,
    viewport: straightenRect(region, imageSize, angle),
    blocks: groupOcrLines(straightenLines(lines, imageSize, angle)),
    script,
  };
}
