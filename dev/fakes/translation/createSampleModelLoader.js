import { createTextModel } from './createTextModel.js';
import { hasSampleMiss, translateSampleSentence } from './sampleTable.js';

/** The loader of the 'sample-table' format. It reads the pack's file, so a damaged pack fails. */
export function createSampleModelLoader({ readText, onMiss }) {
  return async function loadSampleModel({ filePaths }) {
    const { sourceLang, targetLang } = JSON.parse(await readText(filePaths.table));
    return createTextModel((input) => {
      const translation = translateSampleSentence(input, sourceLang, targetLang);
      if (hasSampleMiss(translation) && !hasSampleMiss(input)) onMiss?.({ sourceLang, targetLang });
      return translation;
    });
  };
}
