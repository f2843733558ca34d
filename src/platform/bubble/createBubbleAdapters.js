import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { serializeViewModel } from '../nativeViews/serializeViewModel.js';

const HEADLESS_TASK_KEY = 'TapglotHeadlessTask';

/** `bubbleModule` is null on iOS. Structured values cross the bridge as JSON strings. */
export function createBubbleAdapters() {
  const nativeModule = requireOptionalNativeModule('TapglotBubble');
  if (!nativeModule) return { bubbleModule: null };
  // The task only keeps timers running for the bubble and the keyboard. Kotlin finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));
  return {
    bubbleModule: {
      addListener: (eventName, listener) => nativeModule.addListener(eventName, listener),
      getStatus: () => nativeModule.getStatus(),
      openOverlaySettings: () => nativeModule.openOverlaySettings(),
      openAccessibilitySettings: () => nativeModule.openAccessibilitySettings(),
      openAppInfo: () => nativeModule.openAppInfo(),
      openDeepLink: (url) => nativeModule.openDeepLink(url),
      render: (viewModel, isEnabled) =>
        nativeModule.render(viewModel && serializeViewModel(viewModel), isEnabled),
      captureScreen: async () => JSON.parse(await nativeModule.captureScreen()),
      releaseCapture: () => nativeModule.releaseCapture(),
      recognizeLines: async (script) => JSON.parse(await nativeModule.recognizeLines(script)),
      sampleColors: async (rects) =>
        JSON.parse(await nativeModule.sampleColors(JSON.stringify(rects))),
      measureText: async (texts, languageCode) =>
        JSON.parse(await nativeModule.measureText(texts, languageCode)),
    },
  };
}
