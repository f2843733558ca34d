import { useEffect, useRef } from 'react';
import { renderScene } from '../../fakes/camera/scenes/renderScene.js';

/** A scene as a bitmap, whose text only OCR can read. `data-ready` is set once it is drawn. */
export function SceneCanvas({ sceneId }) {
  const canvasRef = useRef(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    renderScene(sceneId).then((scene) => {
      Object.assign(canvas, { width: scene.width, height: scene.height });
      canvas.getContext('2d').drawImage(scene, 0, 0);
      canvas.dataset.ready = 'true';
    });
  }, [sceneId]);
  return <canvas key={sceneId} ref={canvasRef} />;
}
