// Extraction and layout of a list screen. Text measurement and pixel sampling are native on a phone,
// so their results are prepared before the timed runs.
import { computeOverlayLayout } from '../../../src/services/overlay/computeOverlayLayout.js';
import { createTextMeasurer } from '../../../src/services/overlay/createTextMeasurer.js';
import {
  extractTextBlocks,
  getContentBounds,
} from '../../../src/services/overlay/extractTextBlocks.js';
import { createRect } from '../../../src/services/overlay/geometry.js';
import { measureMedianMs } from '../measure.js';

export const isJitless = true;

const ROW_HEIGHT = 84;
const SUMMARY = 'Le train de nuit partira avec dix minutes de retard depuis la voie';

function createListCapture(nodeCount) {
  const rowCount = Math.ceil(nodeCount / 5);
  const screen = { width: 400, height: rowCount * ROW_HEIGHT, fontScale: 1 };
  const bounds = createRect(screen);
  const nodes = [{ parentIndex: -1, className: 'RecyclerView', isScrollable: true, bounds }];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const parentIndex = nodes.length;
    const createNode = (className, text, left, top, width, height) => ({
      parentIndex,
      className,
      text,
      bounds: createRect({ left, top: top + rowIndex * ROW_HEIGHT, width, height }),
    });
    nodes.push(
      {
        ...createNode('LinearLayout', '', 0, 0, 400, ROW_HEIGHT),
        parentIndex: 0,
        isClickable: true,
      },
      createNode('ImageView', '', 12, 12, 48, 48),
      createNode('TextView', `Départ numéro ${rowIndex}`, 72, 8, 140, 22),
      createNode('TextView', 'Hier', 358, 10, 30, 18),
      createNode('TextView', `${SUMMARY} ${rowIndex}.`, 72, 34, 316, 40),
    );
  }
  return {
    screen,
    windows: [{ type: 'application', layer: 0, bounds, nodes: nodes.slice(0, nodeCount) }],
  };
}

async function measureScreen(nodeCount) {
  const capture = createListCapture(nodeCount);
  const translations = extractTextBlocks(capture).map(({ text }) => `${text} and longer`);
  const measureText = createTextMeasurer((segment) => segment.length * 0.5);
  const samples = translations.map(() =>
    Array.from({ length: 60 }, (_, index) => (index % 5 ? 0xfafafa : 0x202020)),
  );
  let measurements;
  return measureMedianMs(() =>
    computeOverlayLayout({
      blocks: extractTextBlocks(capture),
      translations,
      viewport: getContentBounds(capture),
      fontScale: 1,
      targetLang: 'en',
      measureText: (texts) => (measurements ??= measureText(texts)),
      sampleColors: () => samples,
    }),
  );
}

export async function runCase() {
  const medianMs = await measureScreen(300);
  const largeMedianMs = await measureScreen(3000);
  return {
    nodeCount: 300,
    medianMs,
    largeNodeCount: 3000,
    largeMedianMs,
    growthFactor: largeMedianMs / medianMs,
  };
}
