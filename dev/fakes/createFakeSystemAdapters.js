import { observeStore } from '../../src/store/observeStore.js';
import { TAPGLOT_APP_ID } from '../simulator/createSimulator.js';
import { createFakePermissions } from './createFakePermissions.js';

function createFakeNetwork({ controls, showDialog }) {
  function getNetworkState() {
    const { isAirplaneMode, isMetered } = controls.getState();
    return { isConnected: !isAirplaneMode, isMetered };
  }
  return {
    getState: async () => getNetworkState(),
    subscribe: (listener) =>
      observeStore(
        controls,
        () => JSON.stringify(getNetworkState()),
        () => listener(getNetworkState()),
      ),
    async openSettings() {
      const shouldConnect = await showDialog({
        title: 'Network & internet',
        choices: [
          { label: 'Turn off airplane mode', value: true },
          { label: 'Back to Tapglot', value: false },
        ],
      });
      if (shouldConnect) controls.setState({ isAirplaneMode: false });
    },
  };
}

/** The counterpart of createSystemAdapters and createPermissionAdapters. */
export function createFakeSystemAdapters({ simulator, serverUrl, fetch }) {
  const { controls, session } = simulator;
  const isForeground = () => session.getState().foregroundAppId === TAPGLOT_APP_ID;
  return {
    async fetch(url, options) {
      if (controls.getState().isAirplaneMode) throw new TypeError('Airplane mode is on');
      return fetch(url, options);
    },
    defaultServers: {
      translateUrl: `${serverUrl}/api/translation`,
      dictionaryUrl: `${serverUrl}/api/dictionary`,
      packsUrl: `${serverUrl}/packs`,
    },
    network: createFakeNetwork(simulator),
    appState: {
      isForeground,
      subscribe: (listener) => observeStore(session, isForeground, listener),
    },
    deepLinks: {
      getInitialUrl: async () => null,
      subscribe: (listener) =>
        observeStore(
          session,
          (state) => state.deepLink,
          ({ url }) => listener(url),
        ),
    },
    haptics: {
      playImpact: async () => session.setState((state) => ({ hapticCount: state.hapticCount + 1 })),
    },
    permissions: createFakePermissions(simulator),
  };
}
