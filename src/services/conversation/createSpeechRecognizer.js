import { withTimeout } from 'es-toolkit/promise';
import { startRecognitionSession } from './startRecognitionSession.js';

export const SUPPORT_TIMEOUT_MS = 3000;

const NO_LOCALES = { locales: [], installedLocales: [] };

export function createSpeechRecognizer({ speechRecognitionModule: nativeModule, device }) {
  // Some vendors' recognizers reject this query or never answer it.
  const queryLocales = () =>
    withTimeout(() => nativeModule.getSupportedLocales({}), SUPPORT_TIMEOUT_MS).catch(
      () => NO_LOCALES,
    );

  return {
    /** Resolves the `support` parameter of planRecognition. */
    getSupport: async () => ({
      ...(await queryLocales()),
      hasNetworkRecognizer: nativeModule.isRecognitionAvailable(),
      deviceLocales: device.getLocaleTags(),
    }),

    /** Asks the system for a speech model. It may resolve before the download has finished. */
    downloadModel: (locale) => nativeModule.androidTriggerOfflineModelDownload({ locale }),

    startSession: (options) => startRecognitionSession(nativeModule, options),
  };
}
