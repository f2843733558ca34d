import { useServices } from '../../../src/hooks/useServices.js';
import { DEFAULT_FREE_SPACE_BYTES, setFreeSpace } from '../../fakes/packs/limitFreeSpace.js';
import { ControlSection, SelectControl, ToggleControl } from '../controls.js';
import { useControl, useSimulator } from '../useSimulator.js';
import { PackBuildStatus } from './PackBuildStatus.js';

// 400 MB holds the real French zip but not its contents too; 300 kB does the same for a sample.
const FREE_SPACE_OPTIONS = [
  { label: '11.2 GB', value: DEFAULT_FREE_SPACE_BYTES },
  { label: '400 MB', value: 400_000_000 },
  { label: '300 kB', value: 300_000 },
  { label: '100 kB', value: 100_000 },
  { label: 'None', value: 0 },
];
const SPEED_OPTIONS = [
  { label: 'Unlimited', value: 0 },
  { label: '10 MB/s', value: 10_000_000 },
  { label: '100 kB/s', value: 100_000 },
  { label: '10 kB/s', value: 10_000 },
];

export function PackControls() {
  const simulator = useSimulator();
  const { fileSystem, packManager } = useServices();
  const [freeSpaceBytes] = useControl('freeSpaceBytes', DEFAULT_FREE_SPACE_BYTES);
  const [bytesPerSecond, setBytesPerSecond] = useControl('downloadBytesPerSecond', 0);
  const [shouldDrop, setShouldDrop] = useControl('shouldDropDownload', false);

  async function changeFreeSpace(sizeBytes) {
    await setFreeSpace({ simulator, fileSystem }, sizeBytes);
    await packManager.refreshFreeSpace();
  }

  return (
    <ControlSection title="Pack downloads">
      <SelectControl
        label="Free space"
        value={freeSpaceBytes}
        options={FREE_SPACE_OPTIONS}
        onChange={changeFreeSpace}
      />
      <SelectControl
        label="Download speed"
        value={bytesPerSecond}
        options={SPEED_OPTIONS}
        onChange={setBytesPerSecond}
      />
      <ToggleControl label="Drop the download once" value={shouldDrop} onChange={setShouldDrop} />
      <PackBuildStatus />
    </ControlSection>
  );
}
