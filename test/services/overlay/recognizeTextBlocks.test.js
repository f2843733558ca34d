import { recognizeTextBlocks } from '../../../src/services/overlay/recognizeTextBlocks.js';
import { createLine, listTexts, toRect } from './fixtures.js';

/** `readings` maps a script to the `[text, confidence]` that its recognizer reports. */
function createRecognizer(readings) {
  return jest.fn(async (script) => {
    const [text, confidence] = readings[script] ?? [];
    return text ? [createLine(text, [0, 100, 300, 20], { confidence })] : [];
  });
}

test('calls only the recognizer of a chosen language', async () => {
  const recognizeLines = createRecognizer({ Korean: ['출구', 0.9] });
  const { blocks } = await recognizeTextBlocks({ recognizeLines, sourceLang: 'ko' });
  expect(listTexts(blocks)).toEqual(['출구']);
  expect(recognizeLines.mock.calls).toEqual([['Korean']]);
});

test('rejects a language without a recognizer before any call', async () => {
  const recognizeLines = createRecognizer({});
  await expect(recognizeTextBlocks({ recognizeLines, sourceLang: 'ar' })).rejects.toMatchObject({
    code: 'scriptUnsupported',
    details: { languageCode: 'ar' },
  });
  expect(recognizeLines).not.toHaveBeenCalled();
});

test.each([
  ['Latin', 1, { Latin: ['Le musée est fermé le mardi et les jours fériés', 0.9] }],
  ['Latin', 5, { Latin: ['Sortie', 0.9], Japanese: ['Sortie', 0.9], Korean: ['Sortie', 0.9] }],
  ['Japanese', 2, { Latin: ['tHIa', 0.3], Japanese: ['出口はこちらです', 0.9] }],
  ['Chinese', 5, { Japanese: ['小心地滑', 0.9], Chinese: ['小心地滑', 0.9] }],
  ['Korean', 5, { Latin: ['Exit', 0.9], Korean: ['출구 Exit', 0.9] }],
  ['Devanagari', 5, { Latin: ['fTaR'], Devanagari: ['निकास द्वार'] }],
])('Auto selects %s with %i calls', async (expectedScript, callCount, readings) => {
  const recognizeLines = createRecognizer(readings);
  const { script } = await recognizeTextBlocks({ recognizeLines, sourceLang: 'auto' });
  expect(script).toBe(expectedScript);
  expect(recognizeLines).toHaveBeenCalledTimes(callCount);
});

test('tries the preferred script first', async () => {
  const recognizeLines = createRecognizer({ Japanese: ['出口はこちらです', 0.9] });
  await recognizeTextBlocks({ recognizeLines, sourceLang: 'auto', preferredScript: 'Japanese' });
  expect(recognizeLines.mock.calls).toEqual([['Japanese']]);
});

test.each([
  ['has low confidence', 0.2, undefined],
  ['is outside the region', 0.9, toRect([0, 200, 400, 400])],
])('drops a line that %s', async (_title, confidence, region) => {
  const recognizeLines = createRecognizer({ Latin: ['Sortie', confidence] });
  expect(await recognizeTextBlocks({ recognizeLines, sourceLang: 'fr', region })).toMatchObject({
    blocks: [],
  });
});

test('stops the search when the signal aborts', async () => {
  const controller = new AbortController();
  const recognizeLines = jest.fn(async () => {
    controller.abort();
    return [];
  });
  await expect(
    recognizeTextBlocks({ recognizeLines, sourceLang: 'auto', signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'aborted' });
  expect(recognizeLines).toHaveBeenCalledTimes(1);
});
