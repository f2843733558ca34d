// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './locales/de/index.js';
import * as en from './locales/en/index.js';
import * as es from './locales/es/index.js';
import * as fr from './locales/fr/index.js';
import * as ja from './locales/ja/index.js';
import * as zhHans from './locales/zh-Hans/index.js';

const FALLBACK_LANGUAGE = 'en';

/** Namespaces by interface language. */
export const RESOURCES = { en, es, fr, de, ja, 'zh-Hans': zhHans };

/** Returns the first of the device's `languageCodes` that the interface is written in. */
export function selectInterfaceLanguage(languageCodes) {
  return languageCodes.find((code) => code in RESOURCES) ?? FALLBACK_LANGUAGE;
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    // Asynchronous initialization uses a timer, which does not fire in the background.
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
