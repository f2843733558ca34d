import { countBatchRows, getMaxSteps, MAX_BATCH_ROWS } from './batching.js';
import { translateSentence } from './translateSentence.js';

/**
 * The pending work of one model within one call. Each sentence is a `translateSentence` generator
 * that yields model inputs; the queue merges the inputs of all sentences, retries included, into
 * batches of similar length, shortest first.
 */
export function createSentenceQueue({ sourceLang, targetLang }) {
  // Sentences that have not started, each with the callbacks of all its occurrences.
  const newSentences = new Map();
  // Sorted longest first, so that a batch is removed from the end.
  const rows = [];
  let isSorted = true;

  function advanceTask(task, model) {
    const { done, value } = task.generator.next(task.outputs);
    if (done) {
      task.callbacks.forEach((onTranslated) => onTranslated(value));
      return;
    }
    task.outputs = new Array(value.length);
    task.pendingCount = value.length;
    value.forEach((text, index) => rows.push({ task, index, tokenIds: model.encode(text) }));
    isSorted = false;
  }

  function takeBatch() {
    if (!isSorted) rows.sort((first, second) => second.tokenIds.length - first.tokenIds.length);
    isSorted = true;
    const tokenCounts = rows.slice(-MAX_BATCH_ROWS).map(({ tokenIds }) => tokenIds.length);
    return rows.splice(-countBatchRows(tokenCounts.reverse()));
  }

  return {
    hasWork: () => newSentences.size > 0 || rows.length > 0,

    /** `onTranslated` receives the translation, or null when the model produced no valid one. */
    addSentence(text, onTranslated) {
      if (!newSentences.has(text)) newSentences.set(text, []);
      newSentences.get(text).push(onTranslated);
    },

    async runNextBatch(model) {
      const findUnknownSpans = (text) => model.findUnknownSpans(text);
      for (const [text, callbacks] of newSentences) {
        const generator = translateSentence(text, { sourceLang, targetLang, findUnknownSpans });
        advanceTask({ generator, callbacks }, model);
      }
      newSentences.clear();
      if (rows.length === 0) return;

      const batch = takeBatch();
      const outputs = await model.generate(
        batch.map(({ tokenIds }) => tokenIds),
        { maxSteps: getMaxSteps(batch[0].tokenIds.length) },
      );
      batch.forEach(({ task, index }, rowIndex) => {
        const { tokenIds, isComplete } = outputs[rowIndex];
        task.outputs[index] = { text: model.decode(tokenIds).trim(), isComplete };
        task.pendingCount -= 1;
        if (task.pendingCount === 0) advanceTask(task, model);
      });
    },
  };
}
