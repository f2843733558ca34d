import { selectEngine } from '../../../src/services/translation/selectEngine.js';

function selectOutcome({ request, settings, ...environment }) {
  const { engine, error } = selectEngine(
    { sourceLang: 'en', targetLang: 'de', feature: 'text', ...request },
    {
      readyLanguageCodes: ['en', 'fr'],
      isConnected: true,
      translateUrl: 'https://translate.example',
      settings: { enginePref: 'preferDevice', keyboardOnline: false, consents: {}, ...settings },
      ...environment,
    },
  );
  return engine ?? [error.code, ...(error.details.languageCodes ?? [])].join(' ');
}

const AUTO_TO_ENGLISH = { sourceLang: 'auto', targetLang: 'en', feature: 'bubble' };

test.each([
  ['device', { request: { targetLang: 'fr' }, settings: { enginePref: 'onlineAllowed' } }],
  ['device', { request: { sourceLang: 'zh-Hans', targetLang: 'zh-Hant' }, isConnected: false }],
  ['device', { request: AUTO_TO_ENGLISH }],
  ['online', {}],
  ['online', { request: { feature: 'bubble', hasConsent: true } }],
  ['online', { request: { feature: 'keyboard' }, settings: { keyboardOnline: true } }],
  ['packMissing de', { isConnected: false }],
  ['packMissing ja de', { request: { sourceLang: 'ja' }, isConnected: false }],
  ['packMissing de', { request: { hasConsent: true }, settings: { enginePref: 'deviceOnly' } }],
  ['packMissing de', { request: { feature: 'keyboard', hasConsent: true } }],
  ['packMissing de', { request: { isOnlineBlocked: true } }],
  ['consentRequired de', { request: { feature: 'camera' } }],
  ['consentRequired', { request: AUTO_TO_ENGLISH, readyLanguageCodes: ['en'] }],
  ['serverNotConfigured de', { translateUrl: '' }],
  ['sameLanguage', { request: { targetLang: 'en' } }],
])('gives %s for %j', (expectedOutcome, options) => {
  expect(selectOutcome(options)).toBe(expectedOutcome);
});
