import { ButtonControl } from './controls.js';
import { TAPGLOT_APP_ID } from './createSimulator.js';
import { SAMPLE_APPS } from './extensions.js';
import { useSessionValue } from './useSimulator.js';

const APPS = [{ id: TAPGLOT_APP_ID, label: 'Tapglot' }, ...SAMPLE_APPS];

export function AppSwitcher({ onSwitch }) {
  const [foregroundAppId, setForegroundAppId] = useSessionValue('foregroundAppId');
  const openApp = (appId) => {
    setForegroundAppId(appId);
    onSwitch();
  };
  return (
    <nav className="sim-section sim-apps" aria-label="Apps">
      <h2>Apps</h2>
      <div className="sim-buttons">
        {APPS.map(({ id, label }) => (
          <ButtonControl
            key={id}
            label={label}
            aria-pressed={id === foregroundAppId}
            onClick={() => openApp(id)}
          />
        ))}
      </div>
      <p className="sim-hint">
        Switch on “Translate any screen” in Tapglot, open a sample app and tap the bubble.
      </p>
    </nav>
  );
}
