import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import detectionModelAsset from 'fasttext.wasm.js/dist/fastText/models/lid.176.ftz';

export function createTranslationAdapters() {
  return {
    async readDetectionModel() {
      // For a bundled asset, this copies the file out of the app package and uses no network.
      const { localUri } = await Asset.fromModule(detectionModelAsset).downloadAsync();
      return new File(localUri).bytes();
    },
  };
}
