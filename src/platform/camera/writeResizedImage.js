import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes a JPEG of the image at `uri`, with the EXIF orientation applied to its pixels and no side
 * longer than `maxSize`. Resolves `{ uri, width, height }`.
 */
export async function writeResizedImage(uri, maxSize) {
  const sharedObjects = [];
  const retainObject = (sharedObject) => {
    sharedObjects.push(sharedObject);
    return sharedObject;
  };
  try {
    const context = retainObject(ImageManipulator.manipulate(uri));
    let image = retainObject(await context.renderAsync());
    if (Math.max(image.width, image.height) > maxSize) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: maxSize });
      image = retainObject(await context.renderAsync());
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
}
