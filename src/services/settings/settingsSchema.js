import { z } from 'zod';
import { AUTO_LANGUAGE, getLanguage } from '../../data/languages.js';
import { BUBBLE_OPACITY_RANGE, SPEECH_RATE_RANGE } from '../../data/limits.js';
import { CONSENT_FEATURES } from '../privacy/getOnlineAccess.js';
import { PAIR_FEATURES } from './languagePairs.js';
import { parseServerUrl } from './serverUrl.js';

export const ENGINE_PREFERENCES = ['deviceOnly', 'preferDevice', 'onlineAllowed'];
export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'];

const flag = z.boolean().catch(false);
const languageCode = z.string().refine(getLanguage);
const sourceLanguageCode = languageCode.or(z.literal(AUTO_LANGUAGE));
const languagePair = z.object({ sourceLang: sourceLanguageCode, targetLang: languageCode });
const serverUrl = z
  .string()
  .transform((text) => parseServerUrl(text).url ?? '')
  .catch('');

const createRangeSchema = ({ minimum, maximum }) => z.number().min(minimum).max(maximum);
const createShape = (keys, schema) => Object.fromEntries(keys.map((key) => [key, schema]));

function createGroupSchema(shape) {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

const settingsSchema = createGroupSchema({
  sourceLang: sourceLanguageCode.catch(AUTO_LANGUAGE),
  // Null follows the device language.
  targetLang: languageCode.nullable().catch(null),
  // An unreadable preference may have been deviceOnly, so it must not fall back to going online.
  enginePref: z.enum(ENGINE_PREFERENCES).catch('deviceOnly'),
  speechRate: createRangeSchema(SPEECH_RATE_RANGE).catch(1),
  bubbleEnabled: flag,
  bubbleOpacity: createRangeSchema(BUBBLE_OPACITY_RANGE).catch(0.85),
  keyboardOnline: flag,
  crashReports: flag,
  isKeyboardHistoryEnabled: flag,
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  featurePairs: createGroupSchema(createShape(PAIR_FEATURES, languagePair.nullable().catch(null))),
  consents: createGroupSchema(createShape(CONSENT_FEATURES, flag)),
  hasAcceptedScreenReading: flag,
  servers: createGroupSchema({
    translateUrl: serverUrl,
    dictionaryUrl: serverUrl,
    packsUrl: serverUrl,
    apiKey: z.string().catch(''),
  }),
  recentLanguages: z
    .array(z.unknown())
    .transform((codes) => codes.filter(getLanguage))
    .catch(() => []),
  isOnboardingComplete: flag,
});

/** Returns complete settings, with a safe value for each missing or invalid field of `value`. */
export function parseSettings(value) {
  return settingsSchema.parse(value);
}

export function createDefaultSettings() {
  return parseSettings({ enginePref: 'preferDevice' });
}

/** Removes what the user entrusted to one translation server: its consents and its API key. */
export function revokeServerTrust(settings) {
  return {
    ...settings,
    consents: { ...settings.consents, bubble: false, camera: false },
    servers: { ...settings.servers, apiKey: '' },
  };
}
