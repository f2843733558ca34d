import { CameraScreen } from './CameraScreen.js';
import { PhotoScreen } from './PhotoScreen.js';

export const cameraRoutes = { Camera: CameraScreen, Photo: PhotoScreen };
