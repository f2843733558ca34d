import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { AUTO_LANGUAGE } from '../data/languages.js';
import { useServices } from '../hooks/useServices.js';
import { selectDictionaryBlockReason } from '../store/dictionary/selectors.js';
import { selectLanguagePair } from '../store/settings/selectors.js';

function selectDefaultLanguage(state) {
  const { sourceLang } = selectLanguagePair(state, 'text');
  return sourceLang === AUTO_LANGUAGE ? state.device.languageCode : sourceLang;
}

/**
 * State of the Dictionary screen. A word is sent only once it is submitted. A lookup that was
 * blocked runs as soon as the block ends, and an entry stays on screen when the connection drops.
 */
export function useDictionaryController({ word: initialWord = '', lang: initialLang } = {}) {
  const { dictionary } = useServices();
  const blockReason = useSelector(selectDictionaryBlockReason);
  const defaultLang = useSelector(selectDefaultLanguage);
  const [inputText, setInputText] = useState(initialWord);
  const [request, setRequest] = useState({ word: initialWord, lang: initialLang ?? defaultLang });
  const [result, setResult] = useState(null);
  const isPending = request.word !== '' && result?.request !== request;

  useEffect(() => {
    if (!isPending || blockReason) return undefined;
    const controller = new AbortController();
    dictionary
      .lookup(request.word, request.lang, { signal: controller.signal })
      .then(
        (entry) => (entry ? { entry } : { problemCode: 'noEntry' }),
        (error) => ({ problemCode: error.code ?? 'serverError' }),
      )
      .then((outcome) => !controller.signal.aborted && setResult({ request, ...outcome }));
    return () => controller.abort();
  }, [blockReason, dictionary, isPending, request]);

  function lookUpWord({ word = inputText, lang = request.lang } = {}) {
    Keyboard.dismiss();
    setInputText(word);
    setRequest({ word: word.trim(), lang });
  }

  function changeText(text) {
    setInputText(text);
    if (text.trim() === '') setRequest({ word: '', lang: request.lang });
  }

  const { entry, problemCode } =
    result?.request === request ? result : { problemCode: blockReason };
  return {
    inputText,
    lang: request.lang,
    entry,
    problemCode,
    isIdle: request.word === '',
    hasUnsentText: inputText.trim() !== request.word,
    isLoading: isPending && !blockReason,
    changeText,
    lookUpWord,
  };
}
