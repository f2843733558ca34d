import { buildPack } from './buildPack.js';
import { isModelUnavailable } from './modelStore.js';
import { getDevelopmentSource, getReleaseSource } from './sources.js';

async function buildLanguage(languageCode, { allowsDevelopmentPacks, ...options }) {
  try {
    return await buildPack(getReleaseSource(languageCode), options);
  } catch (error) {
    const developmentSource = allowsDevelopmentPacks && getDevelopmentSource(languageCode);
    if (!developmentSource || !isModelUnavailable(error)) throw error;
    const message = `${error.message}. Trying a T5 development pack instead.`;
    options.onProgress?.({ languageCode, progress: 0, message });
    return buildPack(developmentSource, options).catch((developmentError) => {
      throw isModelUnavailable(developmentError) ? error : developmentError;
    });
  }
}

/** Builds each language in turn, past failures. Yields `{ languageCode, entry | error }`. */
export async function* buildPacks(languageCodes, options) {
  for (const languageCode of languageCodes) {
    yield await buildLanguage(languageCode, options).then(
      (entry) => ({ languageCode, entry }),
      (error) => ({ languageCode, error }),
    );
  }
}
