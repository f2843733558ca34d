import { maxBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import { resolveLanguageCode } from '../../data/languages.js';

export const VOICE_LIST_TIMEOUT_MS = 4000;

// The variety that the bundled phrases and the translation models are written in.
const DEFAULT_LOCALE_TAGS = [
  'de-DE',
  'en-US',
  'es-ES',
  'fr-FR',
  'nl-NL',
  'pt-BR',
  'zh-CN',
  'zh-TW',
];

// Engines tag Cantonese voices with the region alone.
const CANTONESE_LOCALE_TAG = /^zh-(Hant-)?(HK|MO)$/i;

/**
 * Resolves `{ voices, isComplete }` and never rejects. A voice counts as local only when the
 * platform has confirmed it, so a failed `listLocalVoiceIds` marks every voice as a network voice.
 */
export async function readVoices(synthesizer) {
  const readList = (list) => withTimeout(() => list, VOICE_LIST_TIMEOUT_MS).catch(() => null);
  const [engineVoices, localVoiceIds] = await Promise.all([
    readList(synthesizer.listVoices()),
    readList(synthesizer.listLocalVoiceIds()),
  ]);
  const localVoiceIdSet = new Set(localVoiceIds);
  const voices = (engineVoices ?? []).map((voice) => ({
    ...voice,
    languageCode: CANTONESE_LOCALE_TAG.test(voice.localeTag)
      ? 'yue'
      : resolveLanguageCode(voice.localeTag),
    isNetwork: !localVoiceIdSet.has(voice.id),
  }));
  return { voices, isComplete: voices.length > 0 && Boolean(localVoiceIds) };
}

/** Returns the best voice of `languageCode`: local first, then by region, then by quality. */
export function findBestVoice(voices, languageCode, deviceLocaleTags = []) {
  const computeRank = ({ isNetwork, localeTag, isEnhanced }) =>
    8 * !isNetwork +
    4 * deviceLocaleTags.includes(localeTag) +
    2 * DEFAULT_LOCALE_TAGS.includes(localeTag) +
    Boolean(isEnhanced);
  const languageVoices = voices.filter((voice) => voice.languageCode === languageCode);
  return maxBy(languageVoices, computeRank);
}

/**
 * @param onlineAccess The result of getOnlineAccess for `speechVoices`.
 * @returns {'available' | 'noVoice' | 'onlineDenied' | 'offline' | 'consentRequired'}
 */
export function getVoiceAvailability(voice, { onlineAccess, isConnected }) {
  if (!voice) return 'noVoice';
  if (!voice.isNetwork) return 'available';
  if (onlineAccess === 'denied') return 'onlineDenied';
  if (!isConnected) return 'offline';
  return onlineAccess === 'allowed' ? 'available' : 'consentRequired';
}
