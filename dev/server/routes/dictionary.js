// Serves the fake DictionaryProvider in the Free Dictionary API's format.
import express from 'express';
import { resolveLanguageCode } from '../../../src/data/languages.js';
import { createFakeDictionaryProvider } from '../../fakes/dictionary/createFakeDictionaryProvider.js';

export function createDictionaryRouter() {
  const provider = createFakeDictionaryProvider();
  return express.Router().get('/api/dictionary/:lang/:word', async ({ params }, response) => {
    const entry = await provider.lookup(params.word, resolveLanguageCode(params.lang));
    if (!entry) {
      response.status(404).json({ title: 'No Definitions Found' });
      return;
    }
    const { word, phonetic, meanings } = entry;
    response.json([{ word, phonetics: phonetic ? [{ text: phonetic, audio: '' }] : [], meanings }]);
  });
}
