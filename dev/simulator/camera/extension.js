import { GameApp, MangaApp } from './BitmapApps.js';
import './camera.css';

export const cameraExtension = {
  apps: [
    { id: 'manga', label: 'Manga', Component: MangaApp },
    { id: 'game', label: 'Game', Component: GameApp },
  ],
};
