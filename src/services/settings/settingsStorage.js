// Stored record: { formatVersion, translateUrl, settings }. `translateUrl` is the address that was
// in effect when the record was written, so consents and the API key never carry over to another
// server, even when a new build changes the default address.
import { resolveServers } from './serverUrl.js';
import { createDefaultSettings, parseSettings, revokeServerTrust } from './settingsSchema.js';

export const SETTINGS_STORAGE_KEY = 'tapglot.settings';
const SETTINGS_FORMAT_VERSION = 1;

export function createSettingsStorage({ keyValueStorage, defaultServers }) {
  const getTranslateUrl = (settings) =>
    resolveServers(settings.servers, defaultServers).translateUrl;

  return {
    /** Never rejects: an unreadable record yields the safe value of every field. */
    async loadSettings() {
      try {
        const json = await keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
        if (json === null) return createDefaultSettings();
        const record = JSON.parse(json);
        const settings = parseSettings(record.settings);
        return record.translateUrl === getTranslateUrl(settings)
          ? settings
          : revokeServerTrust(settings);
      } catch {
        return parseSettings({});
      }
    },

    saveSettings(settings) {
      const record = {
        formatVersion: SETTINGS_FORMAT_VERSION,
        translateUrl: getTranslateUrl(settings),
        settings,
      };
      return keyValueStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(record));
    },
  };
}
