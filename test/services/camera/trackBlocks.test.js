import { trackBlocks } from '../../../src/services/camera/trackBlocks.js';
import { createLine, listTexts } from '../overlay/fixtures.js';

const DISHES = ['Soupe de légumes', 'Salade de tomates', 'Départ du quai 12'];

function createFrame(texts, shift = 0) {
  return texts.flatMap((text, index) =>
    text ? createLine(text, [20 + shift, 100 * index + shift, 300, 30], { fontSize: 30 }) : [],
  );
}

function trackFrames(...frames) {
  return frames.reduce((blocks, frame) => trackBlocks(blocks, frame).blocks, []);
}

test('holds a block still under jitter and follows a real movement', () => {
  expect(trackFrames(createFrame(DISHES), createFrame(DISHES, 3))).toMatchObject(
    createFrame(DISHES),
  );
  expect(
    trackFrames(createFrame(DISHES), createFrame(DISHES, 3), createFrame(DISHES, 6)),
  ).toMatchObject(createFrame(DISHES, 6));
});

test('ignores one misreading while the camera pans, and accepts a repeated reading', () => {
  const misreadTexts = DISHES.with(0, 'Soupe de Iégumes');
  expect(listTexts(trackFrames(createFrame(DISHES), createFrame(misreadTexts, 120)))).toEqual(
    DISHES,
  );
  expect(
    listTexts(trackFrames(createFrame(misreadTexts), createFrame(DISHES), createFrame(DISHES))),
  ).toEqual(DISHES);
});

test('shows a changed number at once', () => {
  const changedTexts = DISHES.with(2, 'Départ du quai 13');
  expect(listTexts(trackFrames(createFrame(DISHES), createFrame(changedTexts)))).toEqual(
    changedTexts,
  );
});

test('keeps a missed block in order for one frame only', () => {
  const partialFrame = createFrame(DISHES.with(1, null));
  expect(listTexts(trackFrames(createFrame(DISHES), partialFrame))).toEqual(DISHES);
  expect(trackFrames(createFrame(DISHES), partialFrame, partialFrame)).toHaveLength(2);
});

test('drops every block when the scene changes', () => {
  expect(listTexts(trackFrames(createFrame(DISHES), createFrame(['Sortie'])))).toEqual(['Sortie']);
});
