import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export function createConversationAdapters() {
  return {
    speechRecognitionModule: {
      addListener: (eventName, listener) => nativeModule.addListener(eventName, listener),
      start: (options) => nativeModule.start(options),
      stop: () => nativeModule.stop(),
      abort: () => nativeModule.abort(),
      isRecognitionAvailable: () => nativeModule.isRecognitionAvailable(),
      androidTriggerOfflineModelDownload: (options) =>
        nativeModule.androidTriggerOfflineModelDownload(options),
      // A locale counts as installed only where requiresOnDeviceRecognition is enforced for it.
      // That is Android 13 and later; on earlier versions the module itself lists none.
      getSupportedLocales: async (options) =>
        Platform.OS === 'android'
          ? nativeModule.getSupportedLocales(options)
          : { locales: [], installedLocales: [] },
    },
  };
}
