import { ButtonControl } from './controls.js';
import { TAPGLOT_APP_ID } from './createSimulator.js';
import { PermissionToggle } from './PermissionToggle.js';
import { SYSTEM_PERMISSIONS } from './systemPermissions.js';
import { useSessionValue, useSimulator } from './useSimulator.js';

export function SystemSettingsApp() {
  const simulator = useSimulator();
  const [permissionName] = useSessionValue('permissionName');
  const { pageTitle, switchLabel } = SYSTEM_PERMISSIONS[permissionName];
  return (
    <section className="sim-system-settings" aria-label="Android settings">
      <p className="sim-hint">Android settings (simulated)</p>
      <h1>{pageTitle}</h1>
      <PermissionToggle name={permissionName} label={switchLabel} />
      <ButtonControl label="Back to Tapglot" onClick={() => simulator.openApp(TAPGLOT_APP_ID)} />
    </section>
  );
}
