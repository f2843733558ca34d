/** An unsaved Translation with `overrides` applied. */
export function createTranslation(overrides) {
  return {
    sourceText: 'Where is the station?',
    translatedText: '¿Dónde está la estación?',
    sourceLang: 'en',
    targetLang: 'es',
    detectedLang: null,
    origin: 'text',
    engine: 'device',
    ...overrides,
  };
}
