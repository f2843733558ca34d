import { SETTINGS_STORAGE_KEY } from '../../../src/services/settings/settingsStorage.js';
import { selectServers } from '../../../src/store/settings/selectors.js';
import { setConsent, updateSettings } from '../../../src/store/settings/settingsSlice.js';
import { changeServers, chooseLanguagePair } from '../../../src/store/settings/thunks.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { startTestApplication } from '../../support/startTestApplication.js';

async function loadSettingsFrom(json) {
  const keyValueStorage = createMemoryStorage({ [SETTINGS_STORAGE_KEY]: json });
  const { store } = await startTestApplication({ overrides: { keyValueStorage } });
  return store.getState().settings;
}

async function startWithTrustedServer() {
  const application = await startTestApplication();
  application.store.dispatch(changeServers({ apiKey: 'key-1' }));
  for (const feature of ['bubble', 'camera', 'speechVoices']) {
    application.store.dispatch(setConsent({ feature, isGranted: true }));
  }
  return application;
}

const REVOKED_TRUST = {
  consents: { bubble: false, camera: false, speechVoices: true },
  servers: { apiKey: '' },
};

test('a fresh install prefers the device and has every opt-in off', async () => {
  const { store } = await startTestApplication();
  expect(store.getState().settings).toMatchObject({
    enginePref: 'preferDevice',
    bubbleEnabled: false,
    keyboardOnline: false,
    isKeyboardHistoryEnabled: false,
    crashReports: false,
    consents: { bubble: false, camera: false, speechRecognition: false, speechVoices: false },
  });
});

test('settings, consents and the API key survive a restart', async () => {
  const { store, services } = await startWithTrustedServer();
  store.dispatch(updateSettings({ theme: 'highContrast', speechRate: 1.7, keyboardOnline: true }));
  store.dispatch(chooseLanguagePair({ feature: 'camera', sourceLang: 'ja', targetLang: 'fr' }));
  const restartedApplication = await startTestApplication({
    overrides: { keyValueStorage: services.keyValueStorage },
  });
  expect(restartedApplication.store.getState().settings).toEqual(store.getState().settings);
});

test('each invalid field falls back to its safe value and valid fields are kept', async () => {
  const settings = await loadSettingsFrom(
    JSON.stringify({
      formatVersion: 1,
      settings: {
        theme: 'dark',
        targetLang: 'ja',
        sourceLang: 'xx',
        enginePref: 7,
        speechRate: 99,
        keyboardOnline: 'true',
        recentLanguages: ['fr', null, 'xx'],
        featurePairs: { bubble: { sourceLang: 'fr', targetLang: 'de' }, camera: 'fr' },
        servers: { translateUrl: 'http://example.com', packsUrl: 'https://example.com/packs' },
      },
    }),
  );
  expect(settings).toMatchObject({
    theme: 'dark',
    targetLang: 'ja',
    sourceLang: 'auto',
    enginePref: 'deviceOnly',
    speechRate: 1,
    keyboardOnline: false,
    recentLanguages: ['fr'],
    featurePairs: { bubble: { sourceLang: 'fr', targetLang: 'de' }, camera: null },
    servers: { translateUrl: '', packsUrl: 'https://example.com/packs' },
  });
});

test.each(['{"formatVersion":1,"sett', 'null', '[]'])(
  'the unreadable record %s keeps all text on the device',
  async (json) => {
    expect((await loadSettingsFrom(json)).enginePref).toBe('deviceOnly');
  },
);

test('a failed write is counted and the change stays in effect', async () => {
  const keyValueStorage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('ENOSPC')),
  };
  const { store } = await startTestApplication({ overrides: { keyValueStorage } });
  store.dispatch(updateSettings({ theme: 'dark' }));
  await new Promise(setImmediate);
  expect(store.getState()).toMatchObject({
    settings: { theme: 'dark' },
    settingsStorage: { failedSaveCount: 1 },
  });
});

test('changing the translation address revokes its consents and API key', async () => {
  const { store } = await startWithTrustedServer();
  store.dispatch(changeServers({ translateUrl: 'https://other.example.com' }));
  expect(store.getState().settings).toMatchObject(REVOKED_TRUST);
});

test('changing the packs address keeps the translation consents and API key', async () => {
  const { store } = await startWithTrustedServer();
  store.dispatch(changeServers({ packsUrl: 'https://other.example.com' }));
  expect(store.getState().settings).toMatchObject({
    consents: { bubble: true },
    servers: { apiKey: 'key-1' },
  });
});

test('a build with another default translation address revokes the consents and API key', async () => {
  const { services } = await startWithTrustedServer();
  const { store } = await startTestApplication({
    overrides: {
      keyValueStorage: services.keyValueStorage,
      defaultServers: { translateUrl: 'https://other.example.com' },
    },
  });
  expect(store.getState().settings).toMatchObject(REVOKED_TRUST);
});

test('a missing or insecure build default counts as unset', async () => {
  const { store } = await startTestApplication({
    overrides: { defaultServers: { translateUrl: 'http://example.com' } },
  });
  expect(selectServers(store.getState())).toEqual({
    translateUrl: '',
    dictionaryUrl: '',
    packsUrl: '',
    apiKey: '',
  });
});
