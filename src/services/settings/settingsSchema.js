import { z } from 'zod';
import { AUTO_LANGUAGE, getLanguage } from '../../data/languages.js';
import { BUBBLE_OPACITY_RANGE, SPEECH_RATE_RANGE } from '../../data/limits.js';
import { CONSENT_FEATURES } from '../privacy/getOnlineAccess.js';
import { PAIR_FEATURES } from './languagePairs.js';
import { parseServerUrl } from './serverUrl.js';

export const ENGINE_PREFERENCES = ['deviceOnly', 'preferDevice', 'onlineAllowed'];
export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'];

const flagSchema = z.boolean().catch(false);
const languageCodeSchema = z.string().refine(getLanguage);
const sourceLangSchema = languageCodeSchema.or(z.literal(AUTO_LANGUAGE));
const languagePairSchema = z.object({
  sourceLang: sourceLangSchema,
  targetLang: languageCodeSchema,
});
const serverUrlSchema = z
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
  sourceLang: sourceLangSchema.catch(AUTO_LANGUAGE),
  // Null follows the device language.
  targetLang: languageCodeSchema.nullable().catch(null),
  // An unreadable preference may have been deviceOnly, so it must not fall back to going online.
  enginePref: z.enum(ENGINE_PREFERENCES).catch('deviceOnly'),
  speechRate: createRangeSchema(SPEECH_RATE_RANGE).catch(1),
  bubbleEnabled: flagSchema,
  bubbleOpacity: createRangeSchema(BUBBLE_OPACITY_RANGE).catch(0.85),
  keyboardOnline: flagSchema,
  crashReports: flagSchema,
  isKeyboardHistoryEnabled: flagSchema,
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  featurePairs: createGroupSchema(
    createShape(PAIR_FEATURES, languagePairSchema.nullable().catch(null)),
  ),
  consents: createGroupSchema(createShape(CONSENT_FEATURES, flagSchema)),
  hasAcceptedScreenReading: flagSchema,
  servers: createGroupSchema({
    translateUrl: serverUrlSchema,
    dictionaryUrl: serverUrlSchema,
    packsUrl: serverUrlSchema,
    apiKey: z.string().catch(''),
  }),
  recentLanguages: z
    .array(z.unknown())
    .transform((codes) => codes.filter(getLanguage))
    .catch(() => []),
  isOnboardingComplete: flagSchema,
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
