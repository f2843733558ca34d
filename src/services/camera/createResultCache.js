const MAX_RESULT_COUNT = 500;

/**
 * The translator's results by source text, for one language pair, so that unchanged text is
 * translated once. It lives only as long as the screen that shows the text.
 */
export function createResultCache({ translator, feature, sourceLang, targetLang }) {
  const results = new Map();

  function deleteResults(shouldDelete) {
    for (const [text, result] of results) if (shouldDelete(text, result)) results.delete(text);
  }

  return {
    sourceLang,
    targetLang,
    getResult: (text) => results.get(text),
    clearFailures: () => deleteResults((_text, { status }) => status === 'failed'),

    /** Translates the blocks that have no result, and calls `onProgress` after each batch. */
    async translateMissing(blocks, { hasConsent, signal, onProgress }) {
      const visibleTexts = new Set(blocks.map(({ text }) => text));
      const texts = [...visibleTexts].filter((text) => !results.has(text));
      if (texts.length === 0) return;
      if (results.size > MAX_RESULT_COUNT) deleteResults((text) => !visibleTexts.has(text));
      await translator.translateBlocks({
        texts,
        contextTexts: [...visibleTexts].filter((text) => results.has(text)),
        feature,
        sourceLang,
        targetLang,
        hasConsent,
        signal,
        onResults(batch) {
          for (const result of batch) results.set(texts[result.index], result);
          onProgress();
        },
      });
    },
  };
}
