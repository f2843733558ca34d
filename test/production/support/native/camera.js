// The native halves of expo-camera, expo-image-picker, expo-image-manipulator and ML Kit.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { decode, encode } from 'jpeg-js';
import { FRENCH_TEXT } from '../texts.js';

const PICTURE_SIZE = { width: 300, height: 400 };

const readImageSize = async (uri) => decode(await fs.readFile(fileURLToPath(uri)));

export function createCameraModules({ storage, permission }) {
  function writeImage(directoryName, { width, height }) {
    const { data } = encode({ width, height, data: Buffer.alloc(width * height * 4, 0xff) });
    const uri = storage.writeFile(`cache/${directoryName}/${randomUUID()}.jpg`, data);
    return { uri, width, height };
  }

  function createContext(uri) {
    let targetSize = {};
    return Object.assign(new globalThis.expo.SharedObject(), {
      resize(size) {
        targetSize = size;
      },
      async renderAsync() {
        const { width, height } = await readImageSize(uri);
        const scale = targetSize.width / width || targetSize.height / height || 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const saveAsync = async () => writeImage('ImageManipulator', size);
        return Object.assign(new globalThis.expo.SharedRef(), size, { saveAsync });
      },
    });
  }

  return {
    ExpoCamera: {
      getCameraPermissionsAsync: permission.getResponse,
      requestCameraPermissionsAsync: permission.showPrompt,
      ViewPrototypes: {
        ExpoCamera: { takePicture: async () => writeImage('Camera', PICTURE_SIZE) },
      },
    },
    ExponentImagePicker: {
      launchImageLibraryAsync: async () => ({
        canceled: false,
        assets: [writeImage('ImagePicker', PICTURE_SIZE)],
      }),
    },
    ExpoImageManipulator: { manipulate: createContext },
  };
}

/** Finds FRENCH_TEXT in every image file that exists. */
export const textRecognitionModule = {
  async recognize(uri) {
    await fs.access(fileURLToPath(uri));
    const item = { text: FRENCH_TEXT, frame: { left: 70, top: 190, width: 160, height: 14 } };
    const line = { ...item, confidence: 0.9, elements: [item] };
    return { text: FRENCH_TEXT, blocks: [{ ...item, lines: [line] }] };
  },
};
