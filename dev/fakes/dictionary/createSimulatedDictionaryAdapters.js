import { resolveLanguageCode } from '../../../src/data/languages.js';

/** Records in the session's `dictionaryMissLang` that the sample dictionary lacked a word. */
export function createSimulatedDictionaryAdapters({ simulator: { session }, adapters }) {
  const urlPrefix = `${adapters.defaultServers.dictionaryUrl}/`;
  return {
    async fetch(url, options) {
      const response = await adapters.fetch(url, options);
      if (response.status === 404 && response.url.startsWith(urlPrefix)) {
        const [localeTag] = response.url.slice(urlPrefix.length).split('/');
        session.setState({ dictionaryMissLang: resolveLanguageCode(localeTag) });
      }
      return response;
    },
  };
}
