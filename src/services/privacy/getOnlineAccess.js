/** Features that capture text or audio passively and need consent under `preferDevice`. */
export const CONSENT_FEATURES = ['bubble', 'camera', 'speechRecognition', 'speechVoices'];

const EXPLICIT_FEATURES = ['text', 'conversation', 'gallery', 'phrase', 'dictionary'];

/**
 * Decides whether `feature` may send user content over the network. Every such request passes
 * through this function; an unknown feature is denied.
 *
 * @returns {'allowed' | 'ask' | 'denied'}
 */
export function getOnlineAccess(feature, { enginePref, keyboardOnline, consents }) {
  if (enginePref === 'deviceOnly') return 'denied';
  if (feature === 'keyboard') return keyboardOnline ? 'allowed' : 'denied';
  if (CONSENT_FEATURES.includes(feature)) {
    return enginePref === 'onlineAllowed' || consents[feature] ? 'allowed' : 'ask';
  }
  return EXPLICIT_FEATURES.includes(feature) ? 'allowed' : 'denied';
}
