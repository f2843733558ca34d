import { AUTO_LANGUAGE } from '../../data/languages.js';

const READING_FEATURES = ['bubble', 'camera'];

/** Features that remember a pair of their own. Translate's feature name is `text`. */
export const PAIR_FEATURES = [...READING_FEATURES, 'keyboard', 'conversation', 'phrasebook'];

export function isAutoSupported(feature) {
  return feature === 'text' || READING_FEATURES.includes(feature);
}

/** Returns the target for text that is already in `languageCode`. */
export function getAlternativeLanguage({ languageCode, recentLanguages, deviceLanguage }) {
  const candidates = [...recentLanguages, deviceLanguage === 'es' ? 'en' : 'es', deviceLanguage];
  return candidates.find((candidate) => candidate !== languageCode);
}

function getStoredPair(feature, settings) {
  if (settings.featurePairs[feature]) return settings.featurePairs[feature];
  return READING_FEATURES.includes(feature) ? { sourceLang: AUTO_LANGUAGE } : settings;
}

/** Returns the `{ sourceLang, targetLang }` that `feature` uses. The two sides always differ. */
export function resolveLanguagePair({ feature, settings, deviceLanguage }) {
  const storedPair = getStoredPair(feature, settings);
  const isAutoReplaced = storedPair.sourceLang === AUTO_LANGUAGE && !isAutoSupported(feature);
  const sourceLang = isAutoReplaced ? deviceLanguage : storedPair.sourceLang;
  const targetLang = storedPair.targetLang ?? deviceLanguage;
  if (sourceLang !== targetLang) return { sourceLang, targetLang };
  const { recentLanguages } = settings;
  return {
    sourceLang,
    targetLang: getAlternativeLanguage({
      languageCode: sourceLang,
      recentLanguages,
      deviceLanguage,
    }),
  };
}

/** Sets one `side` of `pair`. Choosing the other side's language swaps the two. */
export function replacePairLanguage(pair, side, languageCode) {
  const nextPair = { ...pair, [side]: languageCode };
  const isSwap = nextPair.sourceLang === nextPair.targetLang && pair.sourceLang !== AUTO_LANGUAGE;
  return isSwap ? swapPair(pair) : nextPair;
}

/**
 * Reverses `pair`. Auto is replaced by `detectedLang`; without one both sides come out equal,
 * which resolves to the most recent other language.
 */
export function swapPair({ sourceLang, targetLang }, detectedLang) {
  return {
    sourceLang: targetLang,
    targetLang: sourceLang === AUTO_LANGUAGE ? (detectedLang ?? targetLang) : sourceLang,
  };
}
