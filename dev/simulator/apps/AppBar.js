import Ionicons from '@expo/vector-icons/Ionicons';
import { TAPGLOT_APP_ID } from '../createSimulator.js';
import { useSimulator } from '../useSimulator.js';

export function AppIconButton({ icon, label, ...props }) {
  return (
    <button type="button" className="app-icon-button" aria-label={label} {...props}>
      <Ionicons aria-hidden name={icon} size={22} color="currentColor" />
    </button>
  );
}

/** The title bar of a sample app. Its back button returns to Tapglot. */
export function AppBar({ children }) {
  const simulator = useSimulator();
  return (
    <header className="app-bar">
      <AppIconButton
        icon="arrow-back"
        label="Back to Tapglot"
        onClick={() => simulator.openApp(TAPGLOT_APP_ID)}
      />
      {children}
    </header>
  );
}
