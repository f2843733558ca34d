import { resolveLanguageCode } from '../../data/languages.js';

// Languages whose usual locale is not the code repeated as a region, as in fr-FR.
const DEFAULT_LOCALES = {
  en: 'en-US',
  pt: 'pt-BR',
  yue: 'yue-Hant-HK',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

/**
 * Decides how `languageCode` is recognized. An installed model always wins.
 *
 * @param support `{ locales, installedLocales, hasNetworkRecognizer, deviceLocales }`
 * @param onlineAccess The result of getOnlineAccess.
 * @returns `{ locale, isOnDevice, downloadLocale, problem }`. `problem` is null, `noRecognizer`,
 *   `onlineDenied`, `offline` or `consentRequired`.
 */
export function planRecognition({ languageCode, support, onlineAccess, isConnected }) {
  const isMatch = (locale) => resolveLanguageCode(locale) === languageCode;
  const deviceLocale = support.deviceLocales.find(isMatch);
  const defaultLocale = DEFAULT_LOCALES[languageCode];
  const rankedLocales = [
    deviceLocale,
    defaultLocale,
    `${languageCode}-${languageCode.toUpperCase()}`,
  ];
  const findLocale = (locales) =>
    rankedLocales.find((locale) => locales.includes(locale)) ?? locales.find(isMatch) ?? null;

  const installedLocale = findLocale(support.installedLocales);
  if (installedLocale) {
    return { locale: installedLocale, isOnDevice: true, downloadLocale: null, problem: null };
  }

  let problem = null;
  if (!support.hasNetworkRecognizer) problem = 'noRecognizer';
  else if (onlineAccess === 'denied') problem = 'onlineDenied';
  else if (!isConnected) problem = 'offline';
  else if (onlineAccess === 'ask') problem = 'consentRequired';
  return {
    locale: deviceLocale ?? defaultLocale ?? languageCode,
    isOnDevice: false,
    downloadLocale: findLocale(support.locales),
    problem,
  };
}
