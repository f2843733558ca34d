import { createDictionary } from '../../services/dictionary/createDictionary.js';
import { createHttpDictionaryProvider } from '../../services/dictionary/createHttpDictionaryProvider.js';
import { selectServers } from '../settings/selectors.js';
import { selectDictionaryBlockReason } from './selectors.js';

export const dictionaryFeature = {
  createServices: ({ services: { fetch }, store }) => ({
    dictionary: createDictionary({
      createProvider: (dictionaryUrl) => createHttpDictionaryProvider({ fetch, dictionaryUrl }),
      getDictionaryUrl: () => selectServers(store.getState()).dictionaryUrl,
      getBlockReason: () => selectDictionaryBlockReason(store.getState()),
    }),
  }),
};
