import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

/** A permission that the system grants through a prompt. */
function createRuntimePermission(getPermission, requestPermission) {
  return {
    getStatus: async () => (await getPermission()).status,
    showPrompt: async () => (await requestPermission()).status,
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
