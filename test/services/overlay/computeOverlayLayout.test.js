import { colord } from 'colord';
import fc from 'fast-check';
import { computeOverlayLayout } from '../../../src/services/overlay/computeOverlayLayout.js';
import { createTextMeasurer } from '../../../src/services/overlay/createTextMeasurer.js';
import {
  getCoveredShare,
  getHeight,
  getWidth,
  inflateRect,
  intersectRects,
} from '../../../src/services/overlay/geometry.js';
import { toRect } from './fixtures.js';

const VIEWPORT = toRect([0, 24, 400, 700]);
const FALLBACK_COLORS = { backgroundColor: '#ffffff', textColor: '#14211f' };
const measureText = createTextMeasurer((segment) => segment.length * 0.5);

const createBlock = (frame, props) => ({
  text: 'source',
  bounds: toRect(frame),
  source: 'node',
  fontSize: 16,
  ...props,
});

function computeLayout(blocks, translations, options) {
  return computeOverlayLayout({
    blocks,
    translations,
    viewport: VIEWPORT,
    fontScale: 1,
    targetLang: 'en',
    fallbackColors: FALLBACK_COLORS,
    measureText,
    ...options,
  });
}

describe('fitting', () => {
  const block = createBlock([20, 100, 100, 20]);

  test('keeps the source size and bounds when the translation fits', async () => {
    expect(await computeLayout([block], ['Hello'])).toMatchObject([
      { bounds: block.bounds, fontSize: 16, lines: ['Hello'], ...FALLBACK_COLORS },
    ]);
  });

  test('shrinks the font before it grows the box', async () => {
    const [box] = await computeLayout([block], ['Internationalism']);
    expect(box).toMatchObject({ bounds: block.bounds, fontSize: 12.5 });
  });

  test('grows into free space at 11 sp, and stops before a price', async () => {
    const price = createBlock([200, 100, 40, 20]);
    const [box] = await computeLayout(
      [block, price],
      ['A long name of a dish that needs a second line'],
    );
    expect(box).toMatchObject({ fontSize: 11, isTruncated: false });
    expect(box.lines).toHaveLength(2);
    expect(box.bounds.right).toBeLessThan(price.bounds.left);
  });

  test('truncates when there is no free space', async () => {
    const [box] = await computeLayout([block], ['word '.repeat(20)], { viewport: block.bounds });
    expect(box).toMatchObject({ isTruncated: true, lines: [expect.stringMatching(/^word.*…$/)] });
  });

  test.each([
    ['a line without padding', 'Paramètres', [0, 30, 100, 27], 20],
    ['a line in a tall row', 'Paramètres', [0, 30, 380, 56], 16],
    ['a wrapped paragraph', 'mot '.repeat(29) + 'mot', [0, 30, 250, 55], 14],
  ])('infers the font size of %s', async (_title, text, frame, expectedSize) => {
    const [box] = await computeLayout(
      [createBlock(frame, { text, fontSize: undefined })],
      ['Short'],
    );
    expect(box.fontSize).toBeCloseTo(expectedSize, 0);
  });
});

test('keeps the size and weight of a heading, and its first line in place', async () => {
  const heading = createBlock([20, 100, 300, 68], {
    fontSize: undefined,
    textLineHeight: 34,
    isHeading: true,
  });
  const [box] = await computeLayout([heading], ['Night train']);
  expect(box).toMatchObject({ isBold: true, textTop: 100, fontSize: expect.closeTo(26, 0) });
});

test('never starts a Japanese line with closing punctuation, and keeps line breaks', async () => {
  const [box] = await computeLayout([createBlock([0, 30, 32, 200])], ['こんにち。は\n元気'], {
    targetLang: 'ja',
  });
  expect(box.lines).toEqual(['こんに', 'ち。は', '元気']);
});

test('aligns a right-to-left translation to the right and grows it to the left', async () => {
  const [box] = await computeLayout([createBlock([200, 30, 40, 16])], ['أين محطة القطار؟'], {
    targetLang: 'ar',
  });
  expect(box).toMatchObject({ alignment: 'right', isRightToLeft: true });
  expect(box.bounds.right).toBeCloseTo(240);
  expect(box.bounds.left).toBeLessThan(200);
});

test('takes the background and a readable ink colour from the samples', async () => {
  const sampleColors = async () => [[0xfff8e7, 0xfff8e7, 0x7a1f1f], null];
  const blocks = [createBlock([0, 30, 100, 20]), createBlock([0, 60, 100, 20])];
  expect(await computeLayout(blocks, ['One', 'Two'], { sampleColors })).toMatchObject([
    { backgroundColor: '#fff8e7', textColor: '#7a1f1f' },
    FALLBACK_COLORS,
  ]);
});

test('measures only the new texts of a batch, in one call', async () => {
  const blocks = [30, 60, 90].map((top) => createBlock([0, top, 100, 20]));
  const previousBoxes = await computeLayout(blocks, ['One']);
  const measureSpy = jest.fn(measureText);
  await computeLayout(blocks, ['One', 'Two', 'Three'], { previousBoxes, measureText: measureSpy });
  expect(measureSpy.mock.calls).toEqual([[['Two', 'Three'], 'en']]);
});

describe('properties', () => {
  const itemArbitrary = fc.record({
    frame: fc.tuple(
      fc.integer({ min: -50, max: 420 }),
      fc.integer({ min: -20, max: 760 }),
      fc.integer({ min: 1, max: 300 }),
      fc.integer({ min: 1, max: 90 }),
    ),
    source: fc.constantFrom('node', 'ocr'),
    fontSize: fc.option(fc.integer({ min: 6, max: 40 }), { nil: undefined }),
    alignment: fc.constantFrom(undefined, 'center', 'right'),
    isControl: fc.boolean(),
    translation: fc.oneof(
      fc.lorem({ maxCount: 40 }),
      fc.string({ unit: 'grapheme', maxLength: 30 }),
    ),
    pixels: fc.array(fc.nat(0xffffff), { maxLength: 8 }),
    isFirstBatch: fc.boolean(),
  });

  function assertProperty(checkLayout) {
    const property = fc.asyncProperty(
      fc.array(itemArbitrary, { maxLength: 25, size: 'max' }),
      fc.constantFrom(1, 1.5),
      async (items, maxWidthRatio) => {
        const blocks = items.map(({ frame, ...props }) => createBlock(frame, props));
        const options = {
          maxWidthRatio,
          sampleColors: (rects) => rects.map((_, index) => items[index].pixels),
        };
        const previousBoxes = await computeLayout(
          blocks,
          items.map((item) => (item.isFirstBatch ? item.translation : null)),
          options,
        );
        const boxes = await computeLayout(
          blocks,
          items.map((item) => item.translation),
          { ...options, previousBoxes },
        );
        checkLayout({ blocks, previousBoxes, boxes });
      },
    );
    return fc.assert(property, { seed: 31, numRuns: 120 });
  }

  test('boxes stay inside the viewport, never overlap, and keep their first position', () =>
    assertProperty(({ boxes, previousBoxes }) => {
      expect(previousBoxes.filter((box) => !boxes.includes(box))).toEqual([]);
      for (const box of boxes) {
        expect(getCoveredShare(box.bounds, VIEWPORT)).toBe(1);
        expect(boxes.filter((other) => intersectRects(box.bounds, other.bounds))).toHaveLength(1);
      }
    }));

  test('a box covers a source that no other block is near', () =>
    assertProperty(({ blocks, boxes }) => {
      blocks.forEach((block, blockIndex) => {
        const inflatedBounds = inflateRect(block.bounds, 16, 52);
        const isIsolated = blocks.every(
          (other) => other === block || !intersectRects(inflatedBounds, other.bounds),
        );
        const visibleBounds = intersectRects(block.bounds, VIEWPORT);
        if (!isIsolated || !visibleBounds || block.isControl || !block.translation.trim()) return;
        const box = boxes.find((candidate) => candidate.blockIndex === blockIndex);
        expect(getCoveredShare(visibleBounds, box.bounds)).toBe(1);
      });
    }));

  test('text is at least 11 sp, has 4.5:1 contrast, and is complete unless marked truncated', () =>
    assertProperty(({ blocks, boxes }) => {
      for (const box of boxes) {
        expect(box.fontSize).toBeGreaterThanOrEqual(11);
        expect(colord(box.backgroundColor).contrast(box.textColor)).toBeGreaterThanOrEqual(4.5);
        if (box.lines.length > 1) {
          expect(box.lines.length * box.lineHeight).toBeLessThan(getHeight(box.bounds) + 0.01);
        }
        if (box.isTruncated) continue;
        expect(box.lines.join('').replace(/\s/g, '')).toBe(
          blocks[box.blockIndex].translation.replace(/\s/g, ''),
        );
        for (const line of box.lines.filter((text) => /^[a-z ]{2,}$/.test(text))) {
          const letterWidth = line.replaceAll(' ', '').length * 0.5 * box.fontSize;
          expect(letterWidth).toBeLessThan(getWidth(box.bounds) + 0.01);
        }
      }
    }));
});
