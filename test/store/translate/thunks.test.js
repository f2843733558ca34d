import { translateTypedText } from '../../../src/store/translate/thunks.js';
import { startTestApplication } from '../../support/startTestApplication.js';

test.each([
  ['Où est la gare ?', 'fr'],
  ['12:45', 'auto'],
])('under Auto, %j is recorded with sourceLang=%s', async (text, expectedSourceLang) => {
  const { store } = await startTestApplication({ controls: { installedPacks: ['fr'] } });
  expect(await store.dispatch(translateTypedText({ text }))).toMatchObject({
    sourceLang: expectedSourceLang,
    targetLang: 'en',
  });
});
