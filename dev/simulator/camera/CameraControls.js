import { CAMERA_SCENE_IDS, SCENES } from '../../fakes/camera/scenes/scenes.js';
import {
  UNAVAILABLE_SOURCE,
  useCameraSource,
  WEBCAM_SOURCE,
} from '../../fakes/camera/SimulatedPreview.js';
import { ControlSection, SelectControl } from '../controls.js';

const SOURCE_OPTIONS = [
  ...CAMERA_SCENE_IDS.map((value) => ({ value, label: SCENES[value].label })),
  { value: WEBCAM_SOURCE, label: 'Webcam' },
  { value: UNAVAILABLE_SOURCE, label: 'In use by another app' },
];

export function CameraControls() {
  const [source, setSource] = useCameraSource();
  return (
    <ControlSection title="Camera">
      <SelectControl
        label="Camera scene"
        value={source}
        options={SOURCE_OPTIONS}
        onChange={setSource}
      />
    </ControlSection>
  );
}
