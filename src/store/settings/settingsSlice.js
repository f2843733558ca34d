import { createSlice } from '@reduxjs/toolkit';
import { getLanguage } from '../../data/languages.js';
import { parseSettings, revokeServerTrust } from '../../services/settings/settingsSchema.js';

const MAX_RECENT_LANGUAGES = 5;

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
      state.recentLanguages = [
        ...new Set([targetLang, detectedLang ?? sourceLang, ...state.recentLanguages]),
      ]
        .filter(getLanguage)
        .slice(0, MAX_RECENT_LANGUAGES);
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

export const { restoreSettings, updateSettings, setLanguagePair, setConsent, setServers } =
  settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
