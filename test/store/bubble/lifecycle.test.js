import { COLOR_SCHEMES } from '../../../src/design/tokens.js';
import { selectBubbleStatus, updateBubble } from '../../../src/store/bubble/bubbleSlice.js';
import { updateSettings } from '../../../src/store/settings/settingsSlice.js';
import {
  BUBBLE_PERMISSIONS,
  deferNextCall,
  ENGLISH_TEXTS,
  FRENCH_TEXTS,
  SPANISH_TEXT,
  startBubble,
} from '../../support/startBubble.js';
import { startTestApplication } from '../../support/startTestApplication.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('visibility', () => {
  test.each([
    ['it is switched off', { settings: { bubbleEnabled: false } }, 'off'],
    [
      'the disclosure is not accepted',
      { settings: { hasAcceptedScreenReading: false } },
      'needsSetup',
    ],
    [
      'a permission is missing',
      { controls: { permissions: { screenReading: 'granted' } } },
      'needsSetup',
    ],
    ['the service is terminated', { controls: { isBubbleServiceStopped: true } }, 'disconnected'],
  ])('draws and captures nothing while %s', async (_title, options, expectedStatus) => {
    const bubble = await startBubble(options);
    await bubble.tapBubble();
    expect(selectBubbleStatus(bubble.store.getState())).toBe(expectedStatus);
    expect(bubble.getSimulatorState()).toMatchObject({
      bubbleViewModel: null,
      bubbleCaptureCount: 0,
    });
  });

  test('returns after process death from the stored settings alone', async () => {
    const { services, waitForResult } = await startBubble({ settings: { bubbleOpacity: 0.5 } });
    await waitForResult();
    const { simulator } = await startTestApplication({
      controls: { permissions: BUBBLE_PERMISSIONS },
      overrides: { keyValueStorage: services.keyValueStorage },
    });
    simulator.openApp('messenger');
    expect(simulator.session.getState().bubbleViewModel).toMatchObject({
      isIdle: true,
      bubble: { state: 'idle', opacity: 0.5 },
    });
  });

  test('shows over Tapglot only while its switch is visible', async () => {
    const { simulator, store, getViewModel, tapBubble, getSimulatorState } = await startBubble();
    await tapBubble();
    simulator.openApp('tapglot');
    expect(getSimulatorState()).toMatchObject({
      bubbleViewModel: null,
      hasBubbleCapture: false,
      isBubbleEnabled: true,
    });
    store.dispatch(updateBubble({ isSwitchVisible: true }));
    expect(getViewModel().isIdle).toBe(true);
    store.dispatch(updateBubble({ isSwitchVisible: false }));
    expect(getViewModel()).toBeNull();
    simulator.openApp('messenger');
    expect(getViewModel().isIdle).toBe(true);
  });

  test('returns idle after the service reconnects', async () => {
    const bubble = await startBubble();
    await bubble.tapBubble();
    for (const isBubbleServiceStopped of [true, false]) {
      bubble.simulator.controls.setState({ isBubbleServiceStopped });
      await bubble.waitForResult();
    }
    expect(bubble.getViewModel()).toMatchObject({ isIdle: true, boxes: [], panel: null });
  });

  test('turns the setting off when it is dropped on the close target', async () => {
    const bubble = await startBubble();
    await bubble.tapBubble();
    bubble.emitEvent('onDismiss');
    expect(bubble.store.getState().settings.bubbleEnabled).toBe(false);
    expect(bubble.getSimulatorState()).toMatchObject({
      bubbleViewModel: null,
      hasBubbleCapture: false,
      isBubbleEnabled: false,
    });
  });
});

describe('models', () => {
  test('preloads when switched on and releases on the idle event in the background only', async () => {
    const { services, store, simulator, emitEvent } = await startBubble({
      settings: { bubbleEnabled: false },
    });
    const preloadModels = jest.spyOn(services.translator, 'preloadModels');
    const releaseModels = jest.spyOn(services.translator, 'releaseModels');
    simulator.openApp('tapglot');
    store.dispatch(updateSettings({ bubbleEnabled: true }));
    expect(preloadModels).toHaveBeenCalledWith({ sourceLang: 'auto', targetLang: 'en' });
    emitEvent('onIdle');
    expect(releaseModels).not.toHaveBeenCalled();
    simulator.openApp('messenger');
    emitEvent('onIdle');
    expect(releaseModels).toHaveBeenCalledTimes(1);
  });
});

describe('races', () => {
  const CANCELLATIONS = [
    ['a second tap', ({ emitEvent }) => emitEvent('onTap')],
    ['a screen change', ({ emitEvent }) => emitEvent('onScreenChange')],
  ];

  describe.each(['captureScreen', 'measureText', 'recognizeLines'])(
    'a late %s result',
    (method) => {
      test.each(CANCELLATIONS)('never draws after %s', async (_title, cancelSession) => {
        const bubble = await startBubble({
          screen: { screenTexts: [], pictureTexts: FRENCH_TEXTS },
        });
        const deferredCall = deferNextCall(bubble.services.bubbleModule, method);
        bubble.emitEvent('onTap');
        await deferredCall.waitForCall();
        cancelSession(bubble);
        const render = jest.spyOn(bubble.services.bubbleModule, 'render');
        await deferredCall.resume();
        expect(render).not.toHaveBeenCalled();
        expect(bubble.getViewModel()).toMatchObject({ isIdle: true, boxes: [], panel: null });
        expect(bubble.getSimulatorState().hasBubbleCapture).toBe(false);
      });
    },
  );

  test("does not draw the previous screen's layout over the next screen", async () => {
    const bubble = await startBubble({ screen: { screenTexts: [FRENCH_TEXTS[0]] } });
    const deferredCall = deferNextCall(bubble.services.bubbleModule, 'measureText');
    bubble.emitEvent('onTap');
    await deferredCall.waitForCall();
    bubble.emitEvent('onScreenChange');
    bubble.simulator.session.setState({ screenTexts: [FRENCH_TEXTS[1]] });
    await bubble.tapBubble();
    await deferredCall.resume();
    expect(bubble.listOverlayTexts()).toEqual([ENGLISH_TEXTS[1]]);
  });

  test('discards a layout for the previous pair, and does not capture again', async () => {
    const bubble = await startBubble({ controls: { installedPacks: ['fr', 'es'] } });
    const deferredCall = deferNextCall(bubble.services.bubbleModule, 'measureText');
    bubble.emitEvent('onTap');
    await deferredCall.waitForCall();
    bubble.emitEvent('onLongPress');
    await bubble.pressButton('Spanish');
    await deferredCall.resume();
    expect(bubble.listOverlayTexts()).toEqual([
      expect.stringMatching(/^Sí/),
      expect.stringMatching(/^Dime/),
    ]);
    expect(bubble.getSimulatorState().bubbleCaptureCount).toBe(1);
  });

  test('draws each batch as it arrives, and aborts the rest on a second tap', async () => {
    const bubble = await startBubble();
    let request;
    jest.spyOn(bubble.services.translator, 'translateBlocks').mockImplementation((options) => {
      request = options;
      return new Promise(() => {});
    });
    const reportBlock = (index) =>
      request.onResults([
        { index, status: 'translated', translatedText: ENGLISH_TEXTS[index], sourceLang: 'fr' },
      ]);
    bubble.emitEvent('onTap');
    await waitUntil(() => request);
    reportBlock(0);
    await waitUntil(() => bubble.getViewModel().boxes.length === 1);
    expect(bubble.listPanelTexts()).toContain('Translating…');
    bubble.emitEvent('onTap');
    reportBlock(1);
    await bubble.waitForResult();
    expect(request.signal.aborted).toBe(true);
    expect(bubble.listOverlayTexts()).toEqual([]);
  });

  test('ignores a press on a list that a pair change has emptied', async () => {
    const bubble = await startBubble({ screen: { screenTexts: [SPANISH_TEXT] } });
    await bubble.tapBubble();
    bubble.emitEvent('onAction', { action: '{"type":"toggleBlockStar","blockIndex":0}' });
    expect(await bubble.listHistory()).toEqual([]);
  });
});

test('a long press edits the pair without reading the screen', async () => {
  const bubble = await startBubble();
  bubble.emitEvent('onLongPress');
  await bubble.pressButton('Translate from: Auto');
  await bubble.pressButton('French');
  expect(bubble.store.getState().settings.featurePairs.bubble).toEqual({
    sourceLang: 'fr',
    targetLang: 'en',
  });
  expect(bubble.getViewModel().isIdle).toBe(true);
  expect(bubble.getSimulatorState().bubbleCaptureCount).toBe(0);
});

test('the panel follows a change of night mode that no event reported', async () => {
  const bubble = await startBubble();
  const render = jest.spyOn(bubble.services.bubbleModule, 'render');
  jest.spyOn(bubble.services.appearance, 'getColorScheme').mockReturnValue('dark');
  bubble.emitEvent('onLongPress');
  expect(render.mock.lastCall[0].panel.root.backgroundColor).toBe(COLOR_SCHEMES.dark.surface);
});
