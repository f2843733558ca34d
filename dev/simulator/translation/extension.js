import { ControlSection, SelectControl, ToggleControl } from '../controls.js';
import { useControl } from '../useSimulator.js';
import { SampleMissNotice } from './SampleMissNotice.js';

const DELAY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 2000, label: '2 seconds' },
  { value: 20000, label: '20 seconds (times out)' },
];

function OnlineControls() {
  const [shouldFail, setShouldFail] = useControl('shouldFailOnline', false);
  const [delayMs, setDelayMs] = useControl('onlineDelayMs', 0);
  return (
    <ControlSection title="Online calls">
      <ToggleControl label="Fail online calls" value={shouldFail} onChange={setShouldFail} />
      <SelectControl label="Delay" value={delayMs} options={DELAY_OPTIONS} onChange={setDelayMs} />
    </ControlSection>
  );
}

export const translationExtension = { Controls: OnlineControls, Layer: SampleMissNotice };
