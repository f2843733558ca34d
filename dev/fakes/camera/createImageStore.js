/** Stands in for the temporary image files: each object URL belongs to one canvas. */
export function createImageStore() {
  const canvases = new Map();
  const blobs = new WeakMap();
  return {
    async writeImage(canvas) {
      if (!blobs.has(canvas)) {
        blobs.set(canvas, await (await fetch(canvas.toDataURL('image/jpeg', 0.92))).blob());
      }
      const uri = URL.createObjectURL(blobs.get(canvas));
      canvases.set(uri, canvas);
      return { uri, width: canvas.width, height: canvas.height };
    },
    getCanvas: ({ uri }) => canvases.get(uri),
    listUris: () => [...canvases.keys()],
    async deleteImage({ uri }) {
      canvases.delete(uri);
      URL.revokeObjectURL(uri);
    },
  };
}
