export const cameraExtension = {};
