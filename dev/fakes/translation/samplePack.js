import { PIVOT_LANGUAGE } from '../../../src/data/languages.js';
import { MANIFEST_FILE_NAME, PACK_FORMAT_VERSION } from '../../../src/services/packs/packFormat.js';

export const SAMPLE_PACK_VERSION = 'sample-1';

/**
 * Returns the `manifest` and the `files` (path to text, manifest.json included) of a sample pack.
 * Each direction's file names the columns of the sample table that its model looks up.
 */
export function createSamplePack(languageCode, { version = SAMPLE_PACK_VERSION } = {}) {
  const files = {};

  function addDirection(path, sourceLang, targetLang) {
    files[path] = JSON.stringify({ sourceLang, targetLang });
    return {
      format: 'sample-table',
      files: { table: { path, sizeBytes: files[path].length } },
      options: {},
      sourceModel: 'Sample table',
      license: 'CC0-1.0',
      credit: 'Model-written sample sentences for development',
    };
  }

  const directions = {
    toEnglish: addDirection('to-english.table.json', languageCode, PIVOT_LANGUAGE),
    fromEnglish: addDirection('from-english.table.json', PIVOT_LANGUAGE, languageCode),
  };
  const manifest = { formatVersion: PACK_FORMAT_VERSION, languageCode, version, directions };
  return { manifest, files: { [MANIFEST_FILE_NAME]: JSON.stringify(manifest), ...files } };
}
