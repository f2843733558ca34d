import { SCENES } from '../../fakes/camera/scenes/scenes.js';
import { ButtonControl } from '../controls.js';
import { SystemWindow } from '../SystemDialog.js';
import { useSessionValue } from '../useSimulator.js';
import { SceneCanvas } from './SceneCanvas.js';

export function GalleryPicker() {
  const [request] = useSessionValue('galleryRequest');
  if (!request) return null;
  return (
    <SystemWindow title="Select a photo" isSheet>
      <div className="gallery-grid">
        {Object.entries(SCENES).map(([sceneId, { label }]) => (
          <button
            key={sceneId}
            type="button"
            className="gallery-item"
            onClick={() => request.resolve({ sceneId })}
          >
            <SceneCanvas sceneId={sceneId} />
            {label}
          </button>
        ))}
        <label className="gallery-item">
          <span aria-hidden className="gallery-upload-tile">
            +
          </span>
          Upload a photo
          <input
            type="file"
            accept="image/*"
            onChange={(event) => request.resolve({ file: event.target.files[0] })}
          />
        </label>
      </div>
      <ButtonControl label="Cancel" onClick={() => request.resolve({})} />
    </SystemWindow>
  );
}
