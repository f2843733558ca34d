import { createTranslator } from '../../src/services/translation/createTranslator.js';
import { createLanguageDetector } from '../../src/services/translation/detection/createLanguageDetector.js';
import { createDeviceEngine } from '../../src/services/translation/device/createDeviceEngine.js';
import { DEFAULT_PACKS_DIRECTORY, listBuiltPacks } from '../packs/catalog.js';
import { createNodeModelLoaders } from '../packs/createNodeModelLoaders.js';
import { unpackBuiltPack } from '../packs/unpackBuiltPack.js';
import { readDetectionModel } from './readDetectionModel.cjs';

const OFFLINE_ENVIRONMENT = {
  settings: { enginePref: 'deviceOnly' },
  isConnected: false,
  translateUrl: '',
  recentLanguageCodes: [],
};

/** The production translator, offline, on `packs`: objects as the pack manager returns them. */
export function createOfflineTranslator({ packs, modelLoaders }) {
  const getInstalledPack = (code) => packs.find((pack) => pack.languageCode === code) ?? null;
  const deviceEngine = createDeviceEngine({ getInstalledPack, modelLoaders });
  const translator = createTranslator({
    engines: { device: deviceEngine },
    detector: createLanguageDetector({ readModel: readDetectionModel }),
    packManager: { getInstalledPack, async waitUntilReconciled() {} },
    getEnvironment: () => OFFLINE_ENVIRONMENT,
  });
  const languageCodes = packs.map(({ languageCode }) => languageCode);
  return { translator, deviceEngine, languageCodes, close: translator.releaseModels };
}

/** Installs the packs built in `packsDirectory`, or only those among `languageCodes`. */
export async function createNodeTranslator({
  packsDirectory = DEFAULT_PACKS_DIRECTORY,
  languageCodes,
  threadCount,
  modelLoaders = createNodeModelLoaders({ threadCount }),
} = {}) {
  const packs = [];
  for (const { languageCode } of await listBuiltPacks(packsDirectory)) {
    if (!languageCodes || languageCodes.includes(languageCode)) {
      packs.push(await unpackBuiltPack(languageCode, { packsDirectory }));
    }
  }
  return createOfflineTranslator({ packs, modelLoaders });
}
