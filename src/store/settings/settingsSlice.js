import { createSlice } from '@reduxjs/toolkit';
import { getLanguage } from '../../data/languages.js';
import { parseSettings, revokeServerTrust } from '../../services/settings/settingsSchema.js';

const MAX_RECENT_LANGUAGES = 5;

function prependRecentLanguages(state, languageCodes) {
  state.recentLanguages = [...new Set([...languageCodes, ...state.recentLanguages])]
    .filter(getLanguage)
    .slice(0, MAX_RECENT_LANGUAGES);
}

const settingsSlice = createSlice({
  name: 'settings',
  // The safe values apply until the stored settings are read.
  initialState: () => parseSettings({}),
  reducers: {
    restoreSettings: (_state, { payload }) => payload,
    updateSettings(state, { payload }) {
      Object.assign(state, payload);
    },
    setLanguagePair(state, { payload: { feature, sourceLang, targetLang, detectedLang } }) {
      if (feature === 'text') Object.assign(state, { sourceLang, targetLang });
      else state.featurePairs[feature] = { sourceLang, targetLang };
      prependRecentLanguages(state, [targetLang, detectedLang ?? sourceLang]);
    },
    addRecentLanguage(state, { payload: languageCode }) {
      prependRecentLanguages(state, [languageCode]);
    },
    setConsent(state, { payload: { feature, isGranted } }) {
      state.consents[feature] = isGranted;
    },
    setServers(state, { payload: { servers, isTranslateServerChanged } }) {
      const settings = isTranslateServerChanged ? revokeServerTrust(state) : state;
      return { ...settings, servers: { ...settings.servers, ...servers } };
    },
  },
});

export const {
  restoreSettings,
  updateSettings,
  setLanguagePair,
  addRecentLanguage,
  setConsent,
  setServers,
} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
