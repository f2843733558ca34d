import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSnackbar } from '../design/Snackbar.js';
import { useIsScreenActive } from '../hooks/useIsScreenActive.js';
import { useLanguagePair } from '../hooks/useLanguagePair.js';
import { useServices } from '../hooks/useServices.js';
import { replacePairLanguage } from '../services/settings/languagePairs.js';
import {
  PAIR_SIDES,
  selectHasUnsavedTurn,
  selectLastFailedTurn,
  selectRecognitionPlan,
  selectTurns,
} from '../store/conversation/selectors.js';

/** Ties the conversation to the screen's visibility, and holds which sheet is open. */
export function useConversationController() {
  const { t } = useTranslation();
  const { conversation } = useServices();
  const showSnackbar = useSnackbar();
  const isActive = useIsScreenActive();
  const [pair, setPair] = useLanguagePair('conversation');
  const hasTurns = useSelector((state) => selectTurns(state).length > 0);
  const hasUnsavedTurn = useSelector(selectHasUnsavedTurn);
  const failedTurn = useSelector(selectLastFailedTurn);
  const [pickerSpeaker, setPickerSpeaker] = useState(null);
  const [setupSpeaker, setSetupSpeaker] = useState(null);
  const [pendingDiscard, setPendingDiscard] = useState(null);
  const isSetupComplete = useSelector(
    (state) => setupSpeaker !== null && selectRecognitionPlan(state, setupSpeaker).isOnDevice,
  );
  if (isSetupComplete) setSetupSpeaker(null);

  useEffect(() => {
    if (!isActive) return undefined;
    conversation.enterScreen();
    return () => {
      conversation.leaveScreen();
    };
  }, [conversation, isActive]);

  /** Runs `onConfirm`, which clears the transcript, after asking if that would lose a turn. */
  function confirmReset(onConfirm) {
    if (hasUnsavedTurn) {
      setPendingDiscard({ onConfirm });
      return;
    }
    onConfirm();
    if (hasTurns) showSnackbar({ message: t('conversation:saved') });
  }

  const pickerLanguage = pair[PAIR_SIDES[pickerSpeaker]];
  return {
    isActive,
    hasTurns,
    translationError: failedTurn?.error,
    retryTranslation: () => conversation.retryTurns('translationFailed'),
    startNewConversation: () => confirmReset(conversation.startNewConversation),

    getPanelProps: (speaker) => ({
      speaker,
      onChooseLanguage: () => setPickerSpeaker(speaker),
      onOpenSetup() {
        conversation.refreshSupport();
        setSetupSpeaker(speaker);
      },
    }),
    setupProps: { requestedSpeaker: setupSpeaker, onClose: () => setSetupSpeaker(null) },
    discardProps: pendingDiscard && { ...pendingDiscard, onClose: () => setPendingDiscard(null) },
    pickerProps: pickerSpeaker && {
      title: t(`conversation:language.${pickerSpeaker}`),
      selectedCode: pickerLanguage,
      onSelect(languageCode) {
        if (languageCode === pickerLanguage) return;
        confirmReset(() =>
          setPair(replacePairLanguage(pair, PAIR_SIDES[pickerSpeaker], languageCode)),
        );
      },
      onClose: () => setPickerSpeaker(null),
    },
  };
}
