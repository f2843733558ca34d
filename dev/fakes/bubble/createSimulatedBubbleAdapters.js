import { createTextMeasurer } from '../../../src/services/overlay/createTextMeasurer.js';
import { createRect, scaleRect } from '../../../src/services/overlay/geometry.js';
import { scaleOcrLines } from '../../../src/services/overlay/ocrLines.js';
import { samplePixelGrid } from '../../../src/services/overlay/samplePixelGrid.js';
import { recognizeCanvasLines } from '../camera/tesseractRecognizer.js';
import { createFakeBubbleModule } from './createFakeBubbleModule.js';
import { paintScreenshot } from './paintScreenshot.js';
import { readDomNodes } from './readDomNodes.js';

const SCREENSHOT_SCALE = 2;
const MEASUREMENT_FONT_SIZE = 100;

function findFrontElement() {
  return (
    document.querySelector('#foreground-app') ??
    [...document.querySelectorAll('[aria-modal]')].at(-1) ??
    document.querySelector('#tapglot-app')
  );
}

function listKeyboardWindows(root, screenBounds) {
  const height = parseFloat(getComputedStyle(root).getPropertyValue('--keyboard-height'));
  const bounds = { ...screenBounds, top: screenBounds.bottom - height };
  return height > 0 ? [{ type: 'inputMethod', layer: 1, bounds, nodes: [] }] : [];
}

function readScreen() {
  const root = findFrontElement();
  const origin = document.querySelector('#overlay-layers').getBoundingClientRect();
  const screen = { width: origin.width, height: origin.height, fontScale: 1 };
  const bounds = createRect(screen);
  const canvas = paintScreenshot(root, origin, SCREENSHOT_SCALE);
  const image = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const windows = [
    { type: 'application', layer: 0, bounds, nodes: readDomNodes(root, origin) },
    ...listKeyboardWindows(root, bounds),
  ];
  return {
    capture: { screen, windows },
    sampleColors: (rects) =>
      rects.map((rect) => samplePixelGrid(image, scaleRect(rect, SCREENSHOT_SCALE))),
    recognizeLines: async (script) =>
      scaleOcrLines(await recognizeCanvasLines(canvas, script), 1 / SCREENSHOT_SCALE),
  };
}

function measureText(texts) {
  const context = document.createElement('canvas').getContext('2d');
  context.font = `${MEASUREMENT_FONT_SIZE}px ${getComputedStyle(document.body).fontFamily}`;
  const measureSegment = (segment) => context.measureText(segment).width / MEASUREMENT_FONT_SIZE;
  return createTextMeasurer(measureSegment)(texts);
}

export function createSimulatedBubbleAdapters({ simulator }) {
  return {
    bubbleModule: createFakeBubbleModule({ simulator, screen: { readScreen, measureText } }),
  };
}
