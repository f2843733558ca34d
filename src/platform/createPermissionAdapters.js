import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

/** A permission that the system grants through a prompt. */
function createRuntimePermission(getPermission, requestPermission) {
  let wasRefused = false;
  return {
    // Expo also reports an expired "Only this time" grant as denied, though a prompt renews it.
    async getStatus() {
      const { status, canAskAgain } = await getPermission();
      return status === 'denied' && canAskAgain && !wasRefused ? 'undetermined' : status;
    },
    async showPrompt() {
      const { status } = await requestPermission();
      wasRefused = status === 'denied';
      return status;
    },
    openSettings: () => Linking.openSettings(),
  };
}

/** A permission that only a page of the system settings grants. */
function createSpecialPermission(nativeModule, statusField, openSettings) {
  if (!nativeModule) return null;
  return {
    getStatus: async () => ((await nativeModule.getStatus())[statusField] ? 'granted' : 'denied'),
    openSettings,
  };
}

export function createPermissionAdapters({ bubbleModule, keyboardModule }) {
  return {
    permissions: {
      overlay: createSpecialPermission(bubbleModule, 'canDrawOverlays', () =>
        bubbleModule.openOverlaySettings(),
      ),
      screenReading: createSpecialPermission(bubbleModule, 'isServiceEnabled', () =>
        bubbleModule.openAccessibilitySettings(),
      ),
      keyboard: createSpecialPermission(keyboardModule, 'isEnabled', () =>
        keyboardModule.openInputMethodSettings(),
      ),
      camera: createRuntimePermission(
        Camera.getCameraPermissionsAsync,
        Camera.requestCameraPermissionsAsync,
      ),
      microphone: createRuntimePermission(
        () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
        () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
      ),
    },
  };
}
