import { COLOR_SCHEMES } from '../../../src/design/tokens.js';
import { ENGLISH_TEXTS, FRENCH_TEXTS, startBubble } from '../../support/startBubble.js';
import { findViewAction } from '../../support/viewTree.js';
import { waitUntil } from '../../support/waitUntil.js';

async function openList(options) {
  const bubble = await startBubble(options);
  await bubble.tapBubble();
  await bubble.pressButton('Show as a list');
  return bubble;
}

test('draws no overlay on times, prices, URLs, names or text in the target language', async () => {
  const otherTexts = ['12:45', '4,50 €', 'https://example.com', 'Camille', ENGLISH_TEXTS[1]];
  const bubble = await startBubble({ screen: { screenTexts: [...otherTexts, ...FRENCH_TEXTS] } });
  await bubble.tapBubble();
  expect(bubble.listOverlayTexts()).toEqual(ENGLISH_TEXTS);
  expect(bubble.listPanelTexts()).toEqual(['French → English', 'On-device', 'Save']);
});

test.each([
  ['available', '#3b5bdb'],
  ['secure', COLOR_SCHEMES.light.surface],
])('colours the boxes for screenshotStatus=%s', async (screenshotStatus, expectedColor) => {
  const bubble = await startBubble({ controls: { screenshotStatus } });
  await bubble.tapBubble();
  expect(bubble.getViewModel().boxes[0].backgroundColor).toBe(expectedColor);
});

test('runs OCR beside many text nodes only on request, and keeps their boxes', async () => {
  const bubble = await startBubble({
    screen: { pictureTexts: ['Les vélos pourront voyager gratuitement.'] },
  });
  await bubble.tapBubble();
  const nodeBoxes = bubble.getViewModel().boxes;
  expect(nodeBoxes).toHaveLength(2);
  await bubble.pressButton('Read text in pictures');
  expect(bubble.getViewModel().boxes.slice(0, 2)).toEqual(nodeBoxes);
  expect(bubble.listOverlayTexts()[2]).toBe('Bicycles will travel for free.');
});

test('keeps no captured text after the overlays close', async () => {
  const bubble = await openList();
  const setItem = jest.spyOn(bubble.services.keyValueStorage, 'setItem');
  await bubble.tapBubble();
  const remainingState = [bubble.store.getState(), bubble.getViewModel(), setItem.mock.calls];
  expect(JSON.stringify(remainingState)).not.toMatch(/allergies/);
  expect(await bubble.listHistory()).toEqual([]);
  expect(bubble.getSimulatorState().hasBubbleCapture).toBe(false);
});

test('stores one history item for a double tap on Save', async () => {
  const bubble = await openList();
  const action = findViewAction(bubble.getViewModel().panel.root, 'Save');
  bubble.emitEvent('onAction', { action });
  bubble.emitEvent('onAction', { action });
  expect(await bubble.listHistory()).toMatchObject([
    {
      sourceText: FRENCH_TEXTS.join('\n'),
      translatedText: ENGLISH_TEXTS.join('\n'),
      sourceLang: 'fr',
      detectedLang: 'fr',
      targetLang: 'en',
      origin: 'bubble',
      engine: 'device',
      starred: false,
    },
  ]);
  await bubble.tapBubble();
});

test('reports a failed Save and lets it be repeated', async () => {
  const bubble = await openList();
  jest
    .spyOn(bubble.services.history, 'saveTranslation')
    .mockRejectedValueOnce(new Error('Disk full'));
  await bubble.pressButton('Save');
  expect(bubble.listPanelTexts()).toContain("Couldn't save to history");
  await bubble.pressButton('Save');
  expect(await bubble.listHistory()).toHaveLength(1);
  await bubble.tapBubble();
});

test('stars, unstars, copies and speaks one block', async () => {
  const bubble = await openList();
  await bubble.pressButton('Star');
  await waitUntil(() => bubble.listPanelTexts().includes('Saved to history'));
  expect(await bubble.listHistory()).toMatchObject([
    { sourceText: FRENCH_TEXTS[0], starred: true },
  ]);
  await bubble.pressButton('Remove star');
  expect(await bubble.listHistory()).toMatchObject([{ starred: false }]);
  await bubble.pressButton('Copy');
  expect(await bubble.services.clipboard.readText()).toBe(ENGLISH_TEXTS[0]);
  await bubble.pressButton('Listen');
  expect(bubble.getSimulatorState().utterances).toMatchObject([{ text: ENGLISH_TEXTS[0] }]);
  await bubble.tapBubble();
});

test('asks before a network voice receives the text', async () => {
  const bubble = await openList({ controls: { availableVoices: 'network' } });
  await bubble.pressButton('Listen');
  expect(bubble.listPanelTexts()).toContain('Use an online voice?');
  expect(bubble.getSimulatorState().utterances).toBeUndefined();
  await bubble.pressButton('Allow once');
  expect(bubble.getSimulatorState().utterances).toMatchObject([{ text: ENGLISH_TEXTS[0] }]);
});

test.each([
  ['bottom', '12:45'],
  ['top', FRENCH_TEXTS[0]],
])('puts the toolbar at the %s when the last row is "%s"', async (expectedEdge, lastText) => {
  const screenTexts = [...FRENCH_TEXTS, ...Array(7).fill(''), lastText];
  const bubble = await startBubble({ screen: { screenTexts } });
  await bubble.tapBubble();
  expect(bubble.getViewModel().panel.edge).toBe(expectedEdge);
});

test('stars the item that Save has just stored for a screen with one block', async () => {
  const bubble = await openList({ screen: { screenTexts: [FRENCH_TEXTS[1]] } });
  await bubble.pressButton('Save');
  await bubble.pressButton('Star');
  expect(await bubble.listHistory()).toMatchObject([{ starred: true }]);
  await bubble.tapBubble();
});
