export const cameraFeature = {};
