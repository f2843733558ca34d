import { createFakeBubbleModule } from '../../../dev/fakes/bubble/createFakeBubbleModule.js';
import { createTextMeasurer } from '../../../src/services/overlay/createTextMeasurer.js';
import { createRect } from '../../../src/services/overlay/geometry.js';

const SCREEN = { width: 390, height: 844, fontScale: 1 };
const ROW_PITCH = 80;

const getRowBounds = (rowIndex, height) =>
  createRect({ left: 16, top: (rowIndex + 1) * ROW_PITCH, width: 358, height });

/**
 * The screen is a list of rows. The session key `screenTexts` holds the rows that are text nodes, and
 * `pictureTexts` the rows below them that only OCR can read.
 */
export function createTestBubbleAdapters({ simulator }) {
  function readScreen() {
    const { screenTexts = [], pictureTexts = [] } = simulator.session.getState();
    const bounds = createRect(SCREEN);
    const textNodes = screenTexts.map((text, rowIndex) => ({
      parentIndex: 0,
      className: 'android.widget.TextView',
      text,
      bounds: getRowBounds(rowIndex, 60),
    }));
    const nodes = [{ parentIndex: -1, bounds }, ...textNodes];
    const lines = pictureTexts.map((text, index) => ({
      text,
      confidence: 0.95,
      bounds: getRowBounds(screenTexts.length + index, 20),
    }));
    return {
      capture: { screen: SCREEN, windows: [{ type: 'application', layer: 0, bounds, nodes }] },
      sampleColors: (rects) => rects.map(() => [0x3b5bdb]),
      recognizeLines: (script) => (script === 'Latin' ? lines : []),
    };
  }
  const measureText = createTextMeasurer((segment) => segment.length / 2);
  return {
    bubbleModule: createFakeBubbleModule({ simulator, screen: { readScreen, measureText } }),
  };
}
