import { GameApp, MangaApp } from './BitmapApps.js';
import { CameraControls } from './CameraControls.js';
import { GalleryPicker } from './GalleryPicker.js';
import './camera.css';

export const cameraExtension = {
  Controls: CameraControls,
  Layer: GalleryPicker,
  apps: [
    { id: 'manga', label: 'Manga', Component: MangaApp },
    { id: 'game', label: 'Game', Component: GameApp },
  ],
};
