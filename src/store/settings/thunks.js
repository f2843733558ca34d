import { resolveServers } from '../../services/settings/serverUrl.js';
import { selectAlternativeLanguage, selectServers } from './selectors.js';
import { setLanguagePair, setServers } from './settingsSlice.js';
import { reportFailedSave } from './settingsStorageSlice.js';

/** Stores a pair for `feature`. Equal sides get the most recent other language as the target. */
export const chooseLanguagePair =
  ({ feature, sourceLang, targetLang }) =>
  (dispatch, getState) => {
    const distinctTargetLang =
      sourceLang === targetLang ? selectAlternativeLanguage(getState(), sourceLang) : targetLang;
    dispatch(setLanguagePair({ feature, sourceLang, targetLang: distinctTargetLang }));
  };

/** Stores server overrides. A new translation address drops the old one's consents and API key. */
export const changeServers = (servers) => (dispatch, getState) => {
  const state = getState();
  const { translateUrl } = resolveServers(
    { ...state.settings.servers, ...servers },
    state.defaultServers,
  );
  const isTranslateServerChanged = translateUrl !== selectServers(state).translateUrl;
  dispatch(setServers({ servers, isTranslateServerChanged }));
};

export const persistSettings = () => (dispatch, getState, services) =>
  services.settingsStorage
    .saveSettings(getState().settings)
    .catch(() => dispatch(reportFailedSave()));
