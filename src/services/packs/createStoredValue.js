const FORMAT_VERSION = 1;

/** A versioned JSON value that the app can work without: a storage error never rejects. */
export function createStoredValue(keyValueStorage, key) {
  let storedText = null;
  return {
    /** Resolves null if the value is missing, unreadable or in another format. */
    async readValue() {
      try {
        const stored = JSON.parse(await keyValueStorage.getItem(key));
        return stored?.formatVersion === FORMAT_VERSION ? stored.value : null;
      } catch {
        return null;
      }
    },

    async writeValue(value) {
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      if (text === storedText) return;
      storedText = text;
      try {
        await keyValueStorage.setItem(key, text);
      } catch {
        storedText = null;
      }
    },
  };
}
