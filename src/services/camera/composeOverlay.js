import { computeOverlayLayout } from '../overlay/computeOverlayLayout.js';
import { createTextMeasurer } from '../overlay/createTextMeasurer.js';
import { estimateTextWidth } from '../overlay/estimateTextWidth.js';
import { summarizeResults } from './summarizeResults.js';

const MAX_WIDTH_RATIO = 2.5;

// The estimate needs no native module, so the camera also works on iOS.
const measureText = createTextMeasurer(estimateTextWidth);

/**
 * Resolves the view model of a reading with the results that `resultCache` holds now.
 *
 * @param fontScale Image pixels per sp, which sets the smallest font.
 */
export async function composeOverlay(
  { imageSize, angle, viewport, blocks },
  resultCache,
  fontScale,
) {
  const { targetLang } = resultCache;
  const results = blocks.map(({ text }) => resultCache.getResult(text));
  const boxes = await computeOverlayLayout({
    blocks,
    translations: results.map((result) => result?.translatedText),
    viewport,
    fontScale,
    targetLang,
    measureText,
    maxWidthRatio: MAX_WIDTH_RATIO,
  });
  return { imageSize, angle, boxes, ...summarizeResults(blocks, results, targetLang) };
}
