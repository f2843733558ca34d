import { useEffect } from 'react';
import { getLanguage } from '../../../src/data/languages.js';
import { SAMPLE_ENTRIES } from '../../fakes/dictionary/createFakeDictionaryProvider.js';
import { SuggestionNotice } from '../translation/SuggestionNotice.js';
import { useSessionValue } from '../useSimulator.js';

const SUGGESTION_COUNT = 4;
const LANGUAGE_NAMES = [...SAMPLE_ENTRIES.keys()].map((code) => getLanguage(code).name).join(', ');

function submitWord(word) {
  const field = document.querySelector('[data-testid="dictionary-search"]');
  if (!field) return;
  field.select();
  document.execCommand('insertText', false, word);
  // React renders the new text before the key press.
  setTimeout(() =>
    field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true })),
  );
}

function DictionaryMissNotice() {
  const [languageCode, setLanguageCode] = useSessionValue('dictionaryMissLang');
  const dismissNotice = () => setLanguageCode(null);

  // Any tap or typing in the app makes the notice obsolete.
  useEffect(() => {
    if (!languageCode) return undefined;
    const controller = new AbortController();
    for (const eventName of ['pointerdown', 'input']) {
      document
        .querySelector('#tapglot-app')
        .addEventListener(eventName, dismissNotice, { signal: controller.signal });
    }
    return () => controller.abort();
  });

  if (!languageCode) return null;
  const words = (SAMPLE_ENTRIES.get(languageCode) ?? []).map(({ word }) => word);
  return (
    <SuggestionNotice
      label="Sample words"
      suggestions={words.slice(0, SUGGESTION_COUNT)}
      onSelect={submitWord}
      onDismiss={dismissNotice}
    >
      the fake dictionary holds only a few words
      {words.length > 0 ? '. Try:' : `, in ${LANGUAGE_NAMES}.`}
    </SuggestionNotice>
  );
}

export const dictionaryExtension = { Layer: DictionaryMissNotice };
