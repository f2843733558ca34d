import { createStore } from 'zustand/vanilla';

export const TAPGLOT_APP_ID = 'tapglot';
export const SYSTEM_SETTINGS_APP_ID = 'systemSettings';
export const CONTROLS_STORAGE_KEY = 'simulator.controls';

const DEFAULT_CONTROLS = {
  isAirplaneMode: false,
  isMetered: false,
  permissions: {
    overlay: 'denied',
    screenReading: 'denied',
    keyboard: 'denied',
    camera: 'undetermined',
    microphone: 'undetermined',
  },
};

/**
 * The state of the simulated phone, with no DOM dependency. `controls` is written to `storage` and
 * survives a reload; `session` does not. Fakes add their own keys to either store.
 */
export function createSimulator({ storage, controls: initialControls } = {}) {
  const storedControls =
    initialControls ?? JSON.parse(storage?.getItem(CONTROLS_STORAGE_KEY) ?? '{}');
  const controls = createStore(() => ({
    ...DEFAULT_CONTROLS,
    ...storedControls,
    permissions: { ...DEFAULT_CONTROLS.permissions, ...storedControls.permissions },
  }));
  controls.subscribe((state) => storage?.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(state)));
  const session = createStore(() => ({ foregroundAppId: TAPGLOT_APP_ID, hapticCount: 0 }));

  return {
    controls,
    session,
    openApp: (foregroundAppId) => session.setState({ foregroundAppId }),
    openDeepLink: (url) => session.setState({ foregroundAppId: TAPGLOT_APP_ID, deepLink: { url } }),
    openSystemSettings: (permissionName) =>
      session.setState({ foregroundAppId: SYSTEM_SETTINGS_APP_ID, permissionName }),

    setPermission(name, status) {
      controls.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
      // On Android a permission changes only while the app is paused, and it is read on resume.
      if (session.getState().foregroundAppId === TAPGLOT_APP_ID) {
        session.setState({ foregroundAppId: null });
        session.setState({ foregroundAppId: TAPGLOT_APP_ID });
      }
    },

    /** Shows `{ title, message?, choices: [{ label, value }] }` and resolves the chosen value. */
    async showDialog(dialog) {
      const value = await new Promise((resolve) =>
        session.setState({ dialog: { ...dialog, resolve } }),
      );
      session.setState({ dialog: null });
      return value;
    },
  };
}
