import { useEffect, useState } from 'react';
import { getLanguage, PIVOT_LANGUAGE } from '../../../src/data/languages.js';
import { useServices } from '../../../src/hooks/useServices.js';
import { findSampleMiss, translateSampleText } from '../../fakes/translation/sampleTable.js';
import { SuggestionNotice } from './SuggestionNotice.js';

const SCAN_DELAY_MS = 400;
const SUGGESTED_SENTENCES = ['Where is the station?', 'The weather is nice today.'];

function getForegroundScreen() {
  return document.querySelector('#foreground-app') ?? document.querySelector('#tapglot-app');
}

function readVisibleText() {
  const layers = document.querySelectorAll('#overlay-layers > :not(.sample-miss)');
  return [getForegroundScreen(), ...layers].map((element) => element.innerText).join('\n');
}

/** The first "[fr] text" on the phone's screen, whichever feature or engine produced it. */
function useVisibleMissText() {
  const [missText, setMissText] = useState(null);
  useEffect(() => {
    let timerId = null;
    const observer = new MutationObserver(() => {
      timerId ??= setTimeout(() => {
        timerId = null;
        setMissText(findSampleMiss(readVisibleText())?.text ?? null);
      }, SCAN_DELAY_MS);
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    return () => {
      observer.disconnect();
      clearTimeout(timerId);
    };
  }, []);
  return missText;
}

function findVisibleTextField() {
  const fields = getForegroundScreen().querySelectorAll('textarea');
  return [...fields].find((field) => field.checkVisibility());
}

/** Explains a sample-table miss. A tapped sentence is typed into the text field, or copied. */
export function SampleMissNotice() {
  const { clipboard } = useServices();
  const missText = useVisibleMissText();
  const [dismissedText, setDismissedText] = useState(null);
  if (!missText || missText === dismissedText) return null;

  const { languageCode } = findSampleMiss(missText);
  const sourceLang = languageCode === PIVOT_LANGUAGE ? 'fr' : PIVOT_LANGUAGE;

  function enterSentence(sentence) {
    const field = findVisibleTextField();
    if (field) {
      field.select();
      // Unlike assigning `value`, this reaches React's change handler.
      document.execCommand('insertText', false, sentence);
    } else clipboard.copyText(sentence);
    setDismissedText(missText);
  }

  return (
    <SuggestionNotice
      label="Sample translations"
      suggestions={SUGGESTED_SENTENCES.map((text) =>
        translateSampleText(text, PIVOT_LANGUAGE, sourceLang),
      )}
      onSelect={enterSentence}
      onDismiss={() => setDismissedText(missText)}
    >
      sample packs and the fake server know a fixed set of sentences, and have no{' '}
      {getLanguage(languageCode).name} for this one. A real pack translates any text. Try:
    </SuggestionNotice>
  );
}
