import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { decode } from 'jpeg-js';
import { CameraPreview } from './CameraPreview.js';
import { recognizeLines } from './recognizeLines.js';
import { writeResizedImage } from './writeResizedImage.js';

// Where expo-camera, expo-image-picker and expo-image-manipulator write, on both platforms.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** An image is `{ uri, width, height }`: a temporary file that its receiver deletes. */
export function createCameraAdapters({ fileSystem }) {
  // A file that cannot be deleted now is removed with its directory at the next start.
  const deleteFiles = (uris) => Promise.allSettled(uris.map(fileSystem.deletePath));
  const deleteImage = ({ uri }) => deleteFiles([uri]);

  return {
    camera: {
      Preview: CameraPreview,
      recognizeLines,
      deleteImage,
      deleteAllImages: () =>
        deleteFiles(CACHE_DIRECTORY_NAMES.map((name) => Paths.join(Paths.cache, name))),

      /** Resolves `{ uri }` of the picker's copy of a photo, or null. The system picker needs no permission. */
      async pickImage() {
        const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
        return assets ? { uri: assets[0].uri } : null;
      },

      resizeImage: ({ uri }, maxSize) => writeResizedImage(uri, maxSize),

      /** Resolves RGBA pixels, `{ data, width, height }`. */
      async readThumbnail({ uri }, maxSize) {
        const thumbnail = await writeResizedImage(uri, maxSize);
        const bytes = await fileSystem
          .readBytes(thumbnail.uri)
          .finally(() => deleteImage(thumbnail));
        return decode(bytes, { useTArray: true });
      },
    },
  };
}
