import { getOnlineAccess } from '../../../src/services/privacy/getOnlineAccess.js';

const ENGINE_PREFERENCES = ['deviceOnly', 'preferDevice', 'onlineAllowed'];

function getAccessByPreference(feature, overrides) {
  return ENGINE_PREFERENCES.map((enginePref) =>
    getOnlineAccess(feature, { enginePref, keyboardOnline: false, consents: {}, ...overrides }),
  );
}

test.each(['text', 'conversation', 'gallery', 'phrase', 'dictionary'])(
  'allows %s unless the preference is deviceOnly',
  (feature) => {
    expect(getAccessByPreference(feature)).toEqual(['denied', 'allowed', 'allowed']);
  },
);

test.each(['bubble', 'camera', 'speechRecognition', 'speechVoices'])(
  'requires consent for %s under preferDevice',
  (feature) => {
    expect(getAccessByPreference(feature)).toEqual(['denied', 'ask', 'allowed']);
    expect(getAccessByPreference(feature, { consents: { [feature]: true } })).toEqual([
      'denied',
      'allowed',
      'allowed',
    ]);
  },
);

test('allows the keyboard only with keyboardOnline', () => {
  expect(getAccessByPreference('keyboard')).toEqual(['denied', 'denied', 'denied']);
  expect(getAccessByPreference('keyboard', { keyboardOnline: true })).toEqual([
    'denied',
    'allowed',
    'allowed',
  ]);
});

test('denies an unknown feature', () => {
  expect(getAccessByPreference('telemetry')).toEqual(['denied', 'denied', 'denied']);
});
