import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Appearance, AppState, Platform } from 'react-native';
import { subscribeToUncaughtErrors } from './subscribeToUncaughtErrors.js';

function convertNetworkState({ isConnected, details }) {
  // Null means unknown; a request is then attempted and reports its own failure.
  return { isConnected: isConnected !== false, isMetered: details?.isConnectionExpensive === true };
}

/** Android's HTTP client caches GET responses on disk, and a dictionary URL holds the user's word. */
function fetchWithoutCache(url, options) {
  return fetch(url, { ...options, headers: { ...options.headers, 'Cache-Control': 'no-store' } });
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Android reports a change of night mode only to an Activity, and the process can outlive it. */
function createUncachedAppearance(appearance) {
  function getColorScheme() {
    // This replaces React Native's cached scheme with the system's.
    Appearance.setColorScheme('unspecified');
    return appearance.getColorScheme();
  }
  function subscribe(listener) {
    appearance.subscribe(listener);
    subscribeToAppState((isForeground) => isForeground && listener(getColorScheme()));
  }
  return { getColorScheme, subscribe };
}

export function createSystemAdapters({ appearance }) {
  // NetInfo otherwise polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change of connection to an app in the background.
  subscribeToAppState((isForeground) => isForeground && NetInfo.refresh());
  return {
    fetch: fetchWithoutCache,
    appearance: createUncachedAppearance(appearance),
    defaultServers: {
      translateUrl: process.env.EXPO_PUBLIC_TRANSLATE_URL,
      dictionaryUrl: process.env.EXPO_PUBLIC_DICTIONARY_URL,
      packsUrl: process.env.EXPO_PUBLIC_PACKS_URL,
    },
    network: {
      getState: async () => convertNetworkState(await NetInfo.fetch()),
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(convertNetworkState(state))),
      // iOS lets an app open only its own page, which has its mobile data switch.
      openSettings: () =>
        Platform.OS === 'android'
          ? Linking.sendIntent('android.settings.WIRELESS_SETTINGS')
          : Linking.openSettings(),
    },
    appState: {
      isForeground: () => AppState.currentState === 'active',
      subscribe: subscribeToAppState,
    },
    deepLinks: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    uncaughtErrors: { subscribe: subscribeToUncaughtErrors },
    haptics: {
      // Feedback is optional: a device without a vibrator must not fail the press.
      playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {}),
    },
  };
}
