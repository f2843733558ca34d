// The only actions through which captured text leaves a session: save, star, copy and speak.
import { AUTO_LANGUAGE } from '../../data/languages.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { summarizeSession } from '../../services/bubble/summarizeSession.js';
import { saveTranslation, setTranslationStarred } from '../history/thunks.js';
import { setConsent } from '../settings/settingsSlice.js';

const SILENT_SPEECH_OUTCOMES = ['done', 'stopped'];

export function createResultActions({ services, store, getState, updateControls, showNotice }) {
  const { t } = services.i18n;
  const resultsBeingStored = new Set();

  function storeTranslation({ sourceText, translatedText, sourceLang, engine, starred }) {
    const { pair } = getState().session;
    return store.dispatch(
      saveTranslation({
        sourceText,
        translatedText,
        sourceLang,
        targetLang: pair.targetLang,
        detectedLang: pair.sourceLang === AUTO_LANGUAGE ? sourceLang : null,
        origin: 'bubble',
        engine,
        starred,
      }),
    );
  }

  async function saveScreen() {
    const { session, controls } = getState();
    const { translations, sourceLangs, engine } = summarizeSession(session);
    if (controls.savedResults === session.results || translations.length === 0) return;
    const joinField = (name) => translations.map((translation) => translation[name]).join('\n');
    // Set before the write, so that a double tap stores one item.
    updateControls({ savedResults: session.results });
    try {
      await storeTranslation({
        sourceText: joinField('sourceText'),
        translatedText: joinField('translatedText'),
        sourceLang: sourceLangs[0],
        engine,
      });
      showNotice(t('savedToHistory'));
    } catch {
      updateControls({ savedResults: null });
      showNotice(t('saveFailed'));
    }
  }

  async function toggleBlockStar({ result, sourceText }) {
    if (resultsBeingStored.has(result)) return;
    resultsBeingStored.add(result);
    const previous = getState().controls.storedBlocks.get(result);
    const starred = !previous?.starred;
    try {
      const { id } = previous ?? (await storeTranslation({ ...result, sourceText, starred }));
      if (previous) await store.dispatch(setTranslationStarred({ id, starred }));
      const { storedBlocks } = getState().controls;
      updateControls({ storedBlocks: new Map(storedBlocks).set(result, { id, starred }) });
      if (!previous) showNotice(t('savedToHistory'));
    } catch {
      showNotice(t('saveFailed'));
    } finally {
      resultsBeingStored.delete(result);
    }
  }

  async function copyBlock({ result }) {
    try {
      await services.clipboard.copyText(result.translatedText);
      showNotice(t('copied'));
    } catch {
      showNotice(t('copyFailed'));
    }
  }

  async function speakBlock({ result, blockIndex, hasConsent }) {
    const languageCode = getState().session.pair.targetLang;
    const playback = { blockIndex };
    updateControls({ playback, voiceConsentRequest: null });
    const text = result.translatedText;
    const outcome = await services.speech.speak({ text, languageCode, hasConsent });
    if (getState().controls.playback !== playback) return;
    const needsConsent = outcome === 'consentRequired';
    updateControls({ playback: null, voiceConsentRequest: needsConsent ? playback : null });
    if (!needsConsent && !SILENT_SPEECH_OUTCOMES.includes(outcome)) {
      showNotice(t(`speech:problems.${outcome}`, { language: getLanguageName(languageCode, t) }));
    }
  }

  const createBlockAction = (runAction) => (action) => {
    const { blocks, results } = getState().session;
    const result = results[action.blockIndex];
    if (result?.status !== 'translated') return;
    runAction({ ...action, result, sourceText: blocks[action.blockIndex].text });
  };

  return {
    saveScreen,
    toggleBlockStar: createBlockAction(toggleBlockStar),
    copyBlock: createBlockAction(copyBlock),
    speakBlock: createBlockAction(speakBlock),
    stopSpeech: () => services.speech.stop(),
    allowVoice({ isPermanent }) {
      if (isPermanent) store.dispatch(setConsent({ feature: 'speechVoices', isGranted: true }));
      const { voiceConsentRequest } = getState().controls;
      createBlockAction(speakBlock)({ ...voiceConsentRequest, hasConsent: true });
    },
  };
}
