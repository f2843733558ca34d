export const cameraFeature = {
  // A terminated process can leave its last frame or photo behind.
  start({ services }) {
    services.camera.deleteAllImages();
  },
};
