import { createSelector } from '@reduxjs/toolkit';
import { planRecognition } from '../../services/conversation/planRecognition.js';
import { getOnlineAccess } from '../../services/privacy/getOnlineAccess.js';
import { selectIsConnected } from '../device/deviceSlice.js';
import { selectLanguagePair } from '../settings/selectors.js';

/** The side of the language pair that each speaker uses. A holds the phone. */
export const PAIR_SIDES = { A: 'sourceLang', B: 'targetLang' };
export const SPEAKERS = Object.keys(PAIR_SIDES);

export const selectTurns = (state) => state.conversation.turns;
export const selectRecording = (state) => state.conversation.recording;
export const selectHasUnsavedTurn = (state) =>
  selectTurns(state).some(({ status }) => status !== 'saved');
export const selectLastFailedTurn = (state) =>
  selectTurns(state).findLast(({ status }) => status === 'translationFailed');

export const selectSpeakerLanguage = (state, speaker) =>
  selectLanguagePair(state, 'conversation')[PAIR_SIDES[speaker]];

function selectRecognitionAccess({ settings, conversation }) {
  const access = getOnlineAccess('speechRecognition', settings);
  return access === 'ask' && conversation.consentAnswers.speechRecognition ? 'allowed' : access;
}

/** Takes `(state, speaker)`. Returns the result of planRecognition, or null before it is known. */
export const selectRecognitionPlan = createSelector(
  [
    selectSpeakerLanguage,
    (state) => state.conversation.support,
    selectRecognitionAccess,
    selectIsConnected,
  ],
  (languageCode, support, onlineAccess, isConnected) =>
    support && planRecognition({ languageCode, support, onlineAccess, isConnected }),
);
