import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import appConfig from '../../app.json' with { type: 'json' };

// Android's regional preferences, as in en-GB-u-mu-celsius, would match no voice or speech model.
const LOCALE_EXTENSIONS = /-\w-.*/;

const getColorScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Adapters whose libraries work both on phones and in browsers. */
export function createUniversalAdapters() {
  return {
    keyValueStorage: AsyncStorage,
    appearance: {
      getColorScheme,
      subscribe(listener) {
        Appearance.addChangeListener(() => listener(getColorScheme()));
      },
    },
    clipboard: {
      copyText: (text) => Clipboard.setStringAsync(text),
      readText: () => Clipboard.getStringAsync(),
    },
    device: {
      appVersion: appConfig.expo.version,
      createId: randomUUID,
      getLocaleTags: () =>
        getLocales().map((locale) => locale.languageTag.replace(LOCALE_EXTENSIONS, '')),
    },
  };
}
