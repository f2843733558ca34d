import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

function convertNetworkState({ isConnected, details }) {
  // Null means unknown; a request is then attempted and reports its own failure.
  return { isConnected: isConnected !== false, isMetered: details?.isConnectionExpensive === true };
}

export function createSystemAdapters() {
  // NetInfo otherwise polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch,
    defaultServers: {
      translateUrl: process.env.EXPO_PUBLIC_TRANSLATE_URL,
      dictionaryUrl: process.env.EXPO_PUBLIC_DICTIONARY_URL,
      packsUrl: process.env.EXPO_PUBLIC_PACKS_URL,
    },
    network: {
      getState: async () => convertNetworkState(await NetInfo.fetch()),
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(convertNetworkState(state))),
    },
    appState: {
      isForeground: () => AppState.currentState === 'active',
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    deepLinks: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    uncaughtErrors: {
      subscribe(listener) {
        const defaultHandler = ErrorUtils.getGlobalHandler();
        // The default handler ends the process, so it runs after the listener's write.
        ErrorUtils.setGlobalHandler((error, isFatal) =>
          listener(error).finally(() => defaultHandler(error, isFatal)),
        );
      },
    },
    haptics: {
      // Feedback is optional: a device without a vibrator must not fail the press.
      playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {}),
    },
  };
}
