export const cameraRoutes = {};
