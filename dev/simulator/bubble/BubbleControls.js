import { ControlSection, SelectControl, ToggleControl } from '../controls.js';
import { useControl, useSessionValue } from '../useSimulator.js';

const SCREENSHOT_OPTIONS = [
  { value: 'available', label: 'Available' },
  { value: 'secure', label: 'Blocked by the app' },
  { value: 'unsupported', label: 'Android 10' },
];

export function BubbleControls() {
  const [screenshotStatus, setScreenshotStatus] = useControl('screenshotStatus', 'available');
  const [isStopped, setIsStopped] = useControl('isBubbleServiceStopped', false);
  const [captureCount] = useSessionValue('bubbleCaptureCount');
  return (
    <ControlSection title="Bubble">
      <SelectControl
        label="Screenshots"
        value={screenshotStatus}
        options={SCREENSHOT_OPTIONS}
        onChange={setScreenshotStatus}
      />
      <ToggleControl label="Service terminated" value={isStopped} onChange={setIsStopped} />
      <p className="sim-hint">
        Drag the bubble to move or close it. Hold or right-click it to change languages. Screens
        read so far: {captureCount}.
      </p>
    </ControlSection>
  );
}
