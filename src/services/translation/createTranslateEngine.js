/**
 * Builds a `TranslateEngine` from its batch operation.
 *
 * `translateBatch(texts, source, target, { signal, onResults })` resolves one
 * `{ index, translatedText }` or `{ index, error }` per text, reports each to `onResults` as soon
 * as it is ready, and rejects when the engine as a whole fails. `source` is a language code:
 * detection runs before the engine is chosen, because the choice depends on it.
 *
 * The option `assertCanSend` is called before each request that carries text, and throws to stop it.
 */
export function createTranslateEngine(engineName, translateBatch) {
  return {
    translateBatch,
    async translate(text, source, target, options) {
      const [{ translatedText, error }] = await translateBatch([text], source, target, options);
      if (error) throw error;
      return { translatedText, detectedLang: null, confidence: null, engine: engineName };
    },
  };
}
