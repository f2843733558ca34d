import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const HEADLESS_TASK_KEY = 'TapglotHeadlessTask';

export function createBubbleAdapters() {
  const nativeModule = requireOptionalNativeModule('TapglotBubble');
  if (!nativeModule) return { bubbleModule: null };
  // The task only keeps timers running for the bubble and the keyboard. Kotlin finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));
  return { bubbleModule: nativeModule };
}
