import { resolveServers } from '../../services/settings/serverUrl.js';
import { selectAlternativeLanguage, selectServers } from './selectors.js';
import { setLanguagePair, setServers, updateSettings } from './settingsSlice.js';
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

/** Probes one server without sending user text. Resolves `{ count }` or `{ failureReason }`. */
export const testServerConnection =
  ({ urlKey, url, apiKey }) =>
  async (_dispatch, getState, { translator, dictionary, packManager }) => {
    if (!getState().device.isConnected) return { failureReason: 'offline' };
    const service = { translateUrl: translator, dictionaryUrl: dictionary, packsUrl: packManager }[
      urlKey
    ];
    try {
      const result = await service.testServer({
        [urlKey]: url,
        ...(urlKey === 'translateUrl' && { apiKey }),
      });
      return { count: result?.languageCount ?? result?.packCount };
    } catch (error) {
      return { failureReason: error.details?.reason ?? error.code ?? 'invalidResponse' };
    }
  };

/** A user who set up both bubble permissions expects the bubble to be on afterwards. */
export const completeOnboarding = () => (dispatch, getState) => {
  const { permissions, settings } = getState();
  const bubbleEnabled =
    settings.hasAcceptedScreenReading &&
    permissions.overlay === 'granted' &&
    permissions.screenReading === 'granted';
  dispatch(updateSettings({ isOnboardingComplete: true, bubbleEnabled }));
};
