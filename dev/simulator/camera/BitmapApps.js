import { AppBar } from '../apps/AppBar.js';
import { SceneCanvas } from './SceneCanvas.js';

function BitmapApp({ sceneId, title }) {
  return (
    <div className={`app bitmap-app bitmap-app-${sceneId}`}>
      <AppBar>
        <h1>{title}</h1>
      </AppBar>
      <div className="bitmap-app-page">
        <SceneCanvas sceneId={sceneId} />
      </div>
    </div>
  );
}

export function MangaApp() {
  return <BitmapApp sceneId="manga" title="12 / 48" />;
}

export function GameApp() {
  return <BitmapApp sceneId="game" title="★ 250" />;
}
