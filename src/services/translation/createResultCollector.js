import { normalizeText } from './text/normalizeText.js';

/**
 * De-duplicates `texts` for an engine. The engine translates `uniqueTexts`, calls `setResult` for
 * each, and calls `flush` after a batch to report the new results under their original indexes.
 */
export function createResultCollector(texts, onResults) {
  const indexesByText = new Map();
  texts.forEach((text, index) => {
    const normalizedText = normalizeText(text);
    if (!indexesByText.has(normalizedText)) indexesByText.set(normalizedText, []);
    indexesByText.get(normalizedText).push(index);
  });
  const results = new Array(texts.length);
  const unreportedResults = [];

  return {
    uniqueTexts: [...indexesByText.keys()],
    results,
    setResult(text, result) {
      for (const index of indexesByText.get(text)) {
        results[index] = { index, ...result };
        unreportedResults.push(results[index]);
      }
    },
    flush() {
      if (unreportedResults.length > 0) onResults?.(unreportedResults.splice(0));
    },
  };
}
