import { createTranslationRouter } from '../../../dev/server/routes/translation.js';
import { updateBubble } from '../../../src/store/bubble/bubbleSlice.js';
import { changeServers } from '../../../src/store/settings/thunks.js';
import { AppError } from '../../../src/utils/AppError.js';
import { installSamplePack } from '../../support/adapters/packs.js';
import {
  ENGLISH_TEXTS,
  FRENCH_TEXTS,
  SPANISH_TEXT,
  startBubble,
} from '../../support/startBubble.js';
import { startLoopbackServer } from '../../support/startLoopbackServer.js';

const MIXED_SCREEN = { screenTexts: [...FRENCH_TEXTS, SPANISH_TEXT] };
const EMPTY_SCREEN = { screenTexts: [] };

let server;
beforeAll(async () => {
  server = await startLoopbackServer(createTranslationRouter());
});
afterAll(() => server.close());

function listRequestBodies({ services }) {
  return services.fetch.mock.calls.flatMap(([, options]) => options?.body ?? []);
}

describe('online consent', () => {
  const startOnline = (options) =>
    startBubble({ serverUrl: server.url, screen: MIXED_SCREEN, ...options });

  test('"Allow once" sends only the blocks without a pack, for one screen', async () => {
    const bubble = await startOnline();
    await bubble.tapBubble();
    expect(bubble.listOverlayTexts()).toEqual(ENGLISH_TEXTS);
    expect(listRequestBodies(bubble)).toEqual([]);
    await bubble.pressButton('Allow once');
    expect(bubble.listPanelTexts()).toEqual(['French\u00a0+1 → English', 'Online', 'Save']);
    await bubble.tapBubble();
    await bubble.tapBubble();
    expect(bubble.listPanelTexts()).toContain('Translate this online?');
    expect(listRequestBodies(bubble).flatMap((body) => JSON.parse(body).q)).toEqual([SPANISH_TEXT]);
  });

  test('"Always allow" covers later screens', async () => {
    const bubble = await startOnline();
    await bubble.tapBubble();
    await bubble.pressButton('Always allow');
    await bubble.tapBubble();
    await bubble.tapBubble();
    expect(bubble.listOverlayTexts()).toHaveLength(3);
  });

  test('the next tap consumes a consent that was given in the app', async () => {
    const bubble = await startOnline();
    bubble.store.dispatch(updateBubble({ hasNextScreenConsent: true }));
    await bubble.tapBubble();
    expect(bubble.listOverlayTexts()).toHaveLength(3);
    expect(bubble.store.getState().bubble.hasNextScreenConsent).toBe(false);
  });

  test('a new server does not inherit a consent', async () => {
    const bubble = await startOnline();
    bubble.store.dispatch(updateBubble({ hasNextScreenConsent: true }));
    bubble.store.dispatch(changeServers({ translateUrl: `${server.url}/other` }));
    await bubble.tapBubble();
    expect(bubble.listPanelTexts()).toContain('Translate this online?');
  });

  test('declining keeps the translated part of the screen', async () => {
    const bubble = await startOnline();
    await bubble.tapBubble();
    await bubble.pressButton('Close');
    expect(bubble.listPanelTexts()).not.toContain('Translate this online?');
    expect(bubble.listOverlayTexts()).toEqual(ENGLISH_TEXTS);
  });

  test('retries after an online failure', async () => {
    const bubble = await startOnline({ settings: { enginePref: 'onlineAllowed' } });
    const { fetch } = bubble.services;
    const sendRequest = fetch.getMockImplementation();
    fetch.mockRejectedValue(new TypeError('Connection reset'));
    await bubble.tapBubble();
    expect(bubble.listPanelTexts()).toContain("Couldn't translate online");
    fetch.mockImplementation(sendRequest);
    await bubble.pressButton('Retry');
    expect(bubble.listOverlayTexts()).toHaveLength(3);
  });
});

describe('missing pack', () => {
  test('names it, and completes the same screen when it is installed', async () => {
    const bubble = await startBubble({
      screen: MIXED_SCREEN,
      settings: { enginePref: 'deviceOnly' },
    });
    await bubble.tapBubble();
    expect(bubble.listPanelTexts()).toEqual(
      expect.arrayContaining(['Download the Spanish pack or go online', 'Change this setting']),
    );
    await installSamplePack(bubble.services, 'es');
    await bubble.waitForResult();
    expect(bubble.listOverlayTexts()).toHaveLength(3);
    expect(bubble.getSimulatorState().bubbleCaptureCount).toBe(1);
  });

  test('opens the Packs screen from the picker on a metered connection', async () => {
    const bubble = await startBubble({ controls: { isMetered: true } });
    bubble.emitEvent('onLongPress');
    await bubble.pressButton('G');
    await bubble.pressButton('Download German');
    expect(bubble.getSimulatorState().deepLink).toEqual({ url: 'tapglot://packs/de' });
  });

  test('opens the Packs screen for a download that cannot start now', async () => {
    const bubble = await startBubble({ screen: MIXED_SCREEN, controls: { isAirplaneMode: true } });
    await bubble.tapBubble();
    await bubble.pressButton('Download Spanish');
    expect(bubble.getSimulatorState().deepLink).toEqual({ url: 'tapglot://packs/es' });
    expect(bubble.getViewModel()).toBeNull();
  });
});

test.each([
  ['This is already in English', 'showing', { screen: { screenTexts: ENGLISH_TEXTS } }],
  ['No text to translate here', 'error', { screen: { screenTexts: ['12:45'] } }],
  [
    'This app blocks screenshots',
    'error',
    { screen: EMPTY_SCREEN, controls: { screenshotStatus: 'secure' } },
  ],
  [
    'Text in pictures needs Android 11',
    'error',
    { screen: EMPTY_SCREEN, controls: { screenshotStatus: 'unsupported' } },
  ],
  [
    "Can't read Arabic in pictures",
    'error',
    {
      screen: EMPTY_SCREEN,
      settings: { featurePairs: { bubble: { sourceLang: 'ar', targetLang: 'en' } } },
    },
  ],
  [
    'This screen is too large to read',
    'error',
    { screen: { screenTexts: Array(5000).fill('Oui') } },
  ],
])('shows "%s"', async (expectedTitle, expectedState, options) => {
  const bubble = await startBubble(options);
  await bubble.tapBubble();
  expect(bubble.listPanelTexts()[0]).toBe(expectedTitle);
  expect(bubble.getViewModel().bubble.state).toBe(expectedState);
  await bubble.pressButton('Close');
  expect(bubble.getViewModel().isIdle).toBe(true);
});

test.each([
  ['captureScreen', "Couldn't read this screen"],
  ['measureText', "Couldn't read this screen"],
  ['recognizeLines', "Couldn't read the pictures"],
])('reports a native failure of %s', async (methodName, expectedTitle) => {
  const bubble = await startBubble({ screen: { ...EMPTY_SCREEN, pictureTexts: FRENCH_TEXTS } });
  jest.spyOn(bubble.services.bubbleModule, methodName).mockRejectedValue(new Error('Native error'));
  await bubble.tapBubble();
  expect(bubble.listPanelTexts()[0]).toBe(expectedTitle);
});

test('offers the candidates of an unidentified language', async () => {
  const bubble = await startBubble();
  const error = new AppError('lowConfidence', 'Low confidence', { candidates: ['fr', 'it'] });
  jest
    .spyOn(bubble.services.translator, 'translateBlocks')
    .mockImplementationOnce(async ({ texts, onResults }) =>
      onResults(texts.map((_text, index) => ({ index, status: 'failed', error }))),
    );
  await bubble.tapBubble();
  expect(bubble.listPanelTexts().slice(0, 3)).toEqual([
    'Which language is this?',
    'French',
    'Italian',
  ]);
  await bubble.pressButton('French');
  expect(bubble.listOverlayTexts()).toEqual(ENGLISH_TEXTS);
});
