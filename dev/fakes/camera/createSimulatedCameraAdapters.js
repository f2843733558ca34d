import { weakMapMemoize } from '@reduxjs/toolkit';
import { copyToCanvas, loadImage, readImageData } from './canvas.js';
import { createImageStore } from './createImageStore.js';
import { renderScene } from './scenes/renderScene.js';
import { SimulatedPreview } from './SimulatedPreview.js';
import { recognizeCanvasLines } from './tesseractRecognizer.js';

function resizeToCanvas(source, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(source.width, source.height));
  return copyToCanvas(source, {
    width: Math.ceil(source.width * scale),
    height: Math.ceil(source.height * scale),
  });
}

export function createSimulatedCameraAdapters({ simulator }) {
  const imageStore = createImageStore();
  simulator.session.setState({ imageStore });
  // Every frame of a scene is the same canvas, which would otherwise keep a core busy.
  const recognizeOnce = weakMapMemoize(recognizeCanvasLines);

  return {
    camera: {
      Preview: (props) => <SimulatedPreview imageStore={imageStore} {...props} />,
      recognizeLines: (image, script) => recognizeOnce(imageStore.getCanvas(image), script),
      deleteImage: imageStore.deleteImage,
      deleteAllImages: () =>
        Promise.all(imageStore.listUris().map((uri) => imageStore.deleteImage({ uri }))),

      async pickImage() {
        const { sceneId, file } = await new Promise((resolve) =>
          simulator.session.setState({ galleryRequest: { resolve } }),
        );
        simulator.session.setState({ galleryRequest: null });
        if (file) return { uri: URL.createObjectURL(file) };
        return sceneId ? imageStore.writeImage(await renderScene(sceneId)) : null;
      },

      // The browser applies the EXIF orientation when it decodes.
      resizeImage: async ({ uri }, maxSize) =>
        imageStore.writeImage(resizeToCanvas(await loadImage(uri), maxSize)),
      readThumbnail: async (image, maxSize) =>
        readImageData(resizeToCanvas(imageStore.getCanvas(image), maxSize)),
    },
  };
}
