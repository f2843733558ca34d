const PAPER_PIXEL = [244, 234, 211, 255];

/** A camera whose images carry their own OCR `lines`. `imageUris` holds the undeleted ones. */
function createFakeCamera() {
  const imageUris = new Set();
  let imageCount = 0;

  function createImage({ lines = [], width = 900, height = 1200 } = {}) {
    imageCount += 1;
    const uri = `file:///cache/${imageCount}.jpg`;
    imageUris.add(uri);
    return { uri, width, height, lines };
  }

  return {
    imageUris,
    createImage,
    Preview: () => null,
    pickImage: async () => null,
    resizeImage: async (image) => createImage(image),
    recognizeLines: async ({ lines }, script) => (script === 'Latin' ? lines : []),
    readThumbnail: async () => ({ data: PAPER_PIXEL, width: 1, height: 1 }),
    deleteImage: async ({ uri }) => imageUris.delete(uri),
    deleteAllImages: async () => imageUris.clear(),
  };
}

export function createTestCameraAdapters() {
  return { camera: createFakeCamera() };
}
