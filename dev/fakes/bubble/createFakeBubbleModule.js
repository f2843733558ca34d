import { observeStore } from '../../../src/store/observeStore.js';
import { createModuleEmitter } from '../createModuleEmitter.js';

/**
 * The counterpart of BubbleModule.kt, with the same rule: each tap authorizes one capture. The view
 * model goes to the session key `bubbleViewModel`; `emitEvent` stands in for the native windows.
 *
 * @param screen `{ measureText, readScreen }`. `readScreen()` returns `{ capture, sampleColors,
 *   recognizeLines }`, where the two functions read the screenshot.
 */
export function createFakeBubbleModule({ simulator, screen }) {
  const { controls, session } = simulator;
  const emitter = createModuleEmitter();
  let isCaptureAuthorized = false;
  let screenshot = null;
  session.setState({ bubbleViewModel: null, bubbleCaptureCount: 0, hasBubbleCapture: false });

  function emitEvent(eventName, payload) {
    if (eventName === 'onTap') isCaptureAuthorized = true;
    emitter.emit(eventName, payload);
    isCaptureAuthorized = false;
  }

  function readStatus() {
    const { permissions, isBubbleServiceStopped } = controls.getState();
    const isServiceEnabled = permissions.screenReading === 'granted';
    return {
      canDrawOverlays: permissions.overlay === 'granted',
      isServiceEnabled,
      isServiceConnected: isServiceEnabled && !isBubbleServiceStopped,
    };
  }

  function getScreenshot() {
    if (!screenshot) throw new Error('No screenshot is held');
    return screenshot;
  }

  observeStore(
    controls,
    () => JSON.stringify(readStatus()),
    () => emitEvent('onStatusChange'),
  );
  // Switching a terminated service off and on restarts it.
  observeStore(
    controls,
    ({ permissions }) => permissions.screenReading,
    () => controls.setState({ isBubbleServiceStopped: false }),
  );
  observeStore(
    session,
    (state) => state.foregroundAppId,
    () => emitEvent('onScreenChange'),
  );

  return {
    emitEvent,
    addListener: emitter.addListener,
    getStatus: async () => readStatus(),
    openOverlaySettings: async () => simulator.openSystemSettings('overlay'),
    openAccessibilitySettings: async () => simulator.openSystemSettings('screenReading'),
    openAppInfo: () =>
      simulator.showDialog({
        title: 'App info',
        choices: [{ label: 'Allow restricted settings' }],
      }),
    openDeepLink: async (url) => simulator.openDeepLink(url),
    render: async (bubbleViewModel, isBubbleEnabled) =>
      session.setState({ bubbleViewModel, isBubbleEnabled }),
    async captureScreen() {
      if (!isCaptureAuthorized) throw new Error('captureScreen was called without a tap');
      isCaptureAuthorized = false;
      const { screenshotStatus = 'available' } = controls.getState();
      const { capture, ...screenshotReaders } = screen.readScreen();
      screenshot = screenshotStatus === 'available' ? screenshotReaders : null;
      session.setState(({ bubbleCaptureCount }) => ({
        bubbleCaptureCount: bubbleCaptureCount + 1,
        hasBubbleCapture: true,
      }));
      return { ...capture, screenshotStatus };
    },
    async releaseCapture() {
      screenshot = null;
      session.setState({ hasBubbleCapture: false });
    },
    recognizeLines: async (script) => getScreenshot().recognizeLines(script),
    sampleColors: async (rects) => getScreenshot().sampleColors(rects),
    measureText: (texts, languageCode) => screen.measureText(texts, languageCode),
  };
}
