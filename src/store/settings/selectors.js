import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  getAlternativeLanguage,
  resolveLanguagePair,
} from '../../services/settings/languagePairs.js';
import { resolveServers } from '../../services/settings/serverUrl.js';

export const selectSettings = (state) => state.settings;

const internPair = weakMapMemoize((sourceLang, targetLang) => ({ sourceLang, targetLang }));

/** Equal pairs are the same object, so the result is a valid effect dependency. */
export function selectLanguagePair(state, feature) {
  const { sourceLang, targetLang } = resolveLanguagePair({
    feature,
    settings: state.settings,
    deviceLanguage: state.device.languageCode,
  });
  return internPair(sourceLang, targetLang);
}

export function selectAlternativeLanguage(state, languageCode) {
  return getAlternativeLanguage({
    languageCode,
    recentLanguages: state.settings.recentLanguages,
    deviceLanguage: state.device.languageCode,
  });
}

export const selectServers = createSelector(
  [(state) => state.settings.servers, (state) => state.defaultServers],
  resolveServers,
);

export function selectThemeName(state) {
  return state.settings.theme === 'system' ? state.device.colorScheme : state.settings.theme;
}
