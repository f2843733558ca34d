import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_INPUT_LENGTH } from '../data/limits.js';
import { useSnackbar } from '../design/Snackbar.js';
import { useStoredTranslation } from '../hooks/history/useStoredTranslation.js';
import { normalizeText } from '../services/translation/text/normalizeText.js';
import { saveTranslation, setTranslationStarred } from '../store/history/thunks.js';
import { chooseLanguagePair } from '../store/settings/thunks.js';
import { translateTypedText } from '../store/translate/thunks.js';
import { countCharacters } from '../utils/countCharacters.js';

const IDLE_REQUEST = { isPending: false, translation: null, historyId: null, error: null };

/**
 * State of the Translate screen. Any edit aborts the pending request and drops the result, so
 * what is shown always belongs to the text in the box.
 *
 * @param initialRequest `{ text, sourceLang, targetLang }` to translate on arrival.
 * @param onLowConfidence Receives the detector's candidate codes.
 */
export function useTranslateController({ initialRequest, onLowConfidence }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [inputText, setInputText] = useState('');
  const [request, setRequest] = useState(IDLE_REQUEST);
  const abortControllerRef = useRef(null);
  const storedTranslation = useStoredTranslation(request.historyId);

  const reportFailedSave = () => showSnackbar({ message: t('saveFailed') });

  async function saveToHistory(translation) {
    const { id } = await dispatch(saveTranslation(translation));
    setRequest((current) =>
      current.translation === translation ? { ...current, historyId: id } : current,
    );
    return id;
  }

  function changeText(text) {
    abortControllerRef.current?.abort();
    setInputText(text);
    setRequest(IDLE_REQUEST);
  }

  async function submitText(rawText) {
    changeText(rawText);
    const text = rawText.trim();
    if (normalizeText(text).trim() === '' || countCharacters(rawText) > MAX_INPUT_LENGTH) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    Keyboard.dismiss();
    setRequest({ ...IDLE_REQUEST, isPending: true });
    try {
      const translation = await dispatch(translateTypedText({ text, signal }));
      setRequest({ ...IDLE_REQUEST, translation });
      await saveToHistory(translation).catch(reportFailedSave);
    } catch (error) {
      if (signal.aborted) return;
      setRequest({ ...IDLE_REQUEST, error });
      if (error.code === 'lowConfidence') onLowConfidence(error.details.candidates);
    }
  }

  async function toggleStar() {
    // The item is saved again if it was deleted from History in the meantime.
    const id = storedTranslation?.id ?? (await saveToHistory(request.translation));
    await dispatch(setTranslationStarred({ id, starred: !storedTranslation?.starred }));
  }

  const submitRequest = useEffectEvent(({ text, sourceLang, targetLang }) => {
    dispatch(chooseLanguagePair({ feature: 'text', sourceLang, targetLang }));
    // A translated text is in History; an untranslated draft exists nowhere else.
    if (inputText.trim() && !request.translation) {
      showSnackbar({
        message: t('translate:draftReplaced'),
        actionLabel: t('undo'),
        onAction: () => changeText(inputText),
      });
    }
    submitText(text);
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- new route params are an external event
    if (initialRequest?.text) submitRequest(initialRequest);
  }, [initialRequest]);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    ...request,
    inputText,
    isStarred: Boolean(storedTranslation?.starred),
    changeText,
    submitInput: () => submitText(inputText),
    handlePairChange: ({ isSwap }) =>
      submitText((isSwap && request.translation?.translatedText) || inputText),
    toggleStar: () => toggleStar().catch(reportFailedSave),
  };
}
