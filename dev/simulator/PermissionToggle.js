import { ToggleControl } from './controls.js';
import { useControl, useSimulator } from './useSimulator.js';

export function PermissionToggle({ name, label }) {
  const simulator = useSimulator();
  const [permissions] = useControl('permissions');
  return (
    <ToggleControl
      label={label}
      value={permissions[name] === 'granted'}
      onChange={(isGranted) => simulator.setPermission(name, isGranted ? 'granted' : 'denied')}
    />
  );
}
