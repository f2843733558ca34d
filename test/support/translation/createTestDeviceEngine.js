import { createTextModel } from '../../../dev/fakes/translation/createTextModel.js';
import { createSamplePack } from '../../../dev/fakes/translation/samplePack.js';
import { translateSampleSentence } from '../../../dev/fakes/translation/sampleTable.js';
import { createDeviceEngine } from '../../../src/services/translation/device/createDeviceEngine.js';

/**
 * The device engine on scripted models. `translateInput(input, sourceLang, targetLang)` is the
 * model, and `unknownPattern` matches what its vocabulary lacks. `batches` records each model call
 * as `{ pair, inputs }`, and `events` each load and release.
 */
export function createTestDeviceEngine({
  languageCodes = ['fr', 'de'],
  translateInput = translateSampleSentence,
  unknownPattern = /[^\s\S]/g,
} = {}) {
  const batches = [];
  const events = [];
  const packs = new Map(
    languageCodes.map((languageCode) => {
      const { manifest } = createSamplePack(languageCode);
      return [languageCode, { languageCode, version: '1', directoryPath: languageCode, manifest }];
    }),
  );
  const getInstalledPack = (languageCode) => packs.get(languageCode) ?? null;

  async function loadModel({ filePaths }) {
    const [languageCode, fileName] = filePaths.table.split('/');
    const { sourceLang, targetLang } = JSON.parse(createSamplePack(languageCode).files[fileName]);
    const pair = `${sourceLang}-${targetLang}`;
    const model = createTextModel((input) => translateInput(input, sourceLang, targetLang));
    events.push(`load ${pair}`);
    return {
      ...model,
      findUnknownSpans: (text) =>
        Array.from(text.matchAll(unknownPattern), (match) => ({
          start: match.index,
          end: match.index + match[0].length,
        })),
      generate(tokenIdRows) {
        batches.push({ pair, inputs: tokenIdRows.map(model.decode) });
        return model.generate(tokenIdRows);
      },
      release: () => events.push(`release ${pair}`),
    };
  }

  const engine = createDeviceEngine({
    getInstalledPack,
    modelLoaders: { 'sample-table': loadModel },
  });
  return { engine, batches, events, packs, getInstalledPack };
}
