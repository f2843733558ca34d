import { ButtonControl, ControlSection, ToggleControl } from './controls.js';
import { EXTENSIONS } from './extensions.js';
import { PermissionToggle } from './PermissionToggle.js';
import { SYSTEM_PERMISSIONS } from './systemPermissions.js';
import { useControl } from './useSimulator.js';

export function ControlPanel() {
  const [isAirplaneMode, setIsAirplaneMode] = useControl('isAirplaneMode');
  const [isMetered, setIsMetered] = useControl('isMetered');
  return (
    <div className="sim-controls">
      <ControlSection title="Connection">
        <div className="sim-wide-only">
          <ToggleControl
            label="Airplane mode"
            value={isAirplaneMode}
            onChange={setIsAirplaneMode}
          />
        </div>
        <ToggleControl label="Metered connection" value={isMetered} onChange={setIsMetered} />
      </ControlSection>
      <ControlSection title="System permissions">
        {Object.entries(SYSTEM_PERMISSIONS).map(([name, { pageTitle }]) => (
          <PermissionToggle key={name} name={name} label={pageTitle} />
        ))}
      </ControlSection>
      {EXTENSIONS.map(
        ({ Controls }, extensionIndex) => Controls && <Controls key={extensionIndex} />,
      )}
      <ControlSection title="Device">
        <form method="post" action="/reset">
          <ButtonControl type="submit" label="Reset to a fresh install" />
        </form>
      </ControlSection>
    </div>
  );
}
