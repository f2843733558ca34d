import { createTextModel } from './createTextModel.js';
import { translateSampleSentence } from './sampleTable.js';

/** The loader of the 'sample-table' format. It reads the pack's file, so a damaged pack fails. */
export function createSampleModelLoader({ readText }) {
  return async function loadSampleModel({ filePaths }) {
    const { sourceLang, targetLang } = JSON.parse(await readText(filePaths.table));
    return createTextModel((input) => translateSampleSentence(input, sourceLang, targetLang));
  };
}
