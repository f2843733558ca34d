import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getOnlineAccess } from '../../services/privacy/getOnlineAccess.js';
import { findBestVoice, getVoiceAvailability } from '../../services/speech/voices.js';

const speechSlice = createSlice({
  name: 'speech',
  initialState: { voices: null, playback: null },
  reducers: {
    setVoices: (state, { payload }) => ({ ...state, voices: payload }),
    setPlayback: (state, { payload }) => ({ ...state, playback: payload }),
  },
});

export const { setVoices, setPlayback } = speechSlice.actions;
export const speechReducer = speechSlice.reducer;

const selectBestVoice = createSelector(
  [(state) => state.speech.voices, (_state, languageCode) => languageCode],
  (voices, languageCode) => findBestVoice(voices, languageCode),
);

export function selectVoiceAccess({ settings, device }) {
  return {
    onlineAccess: getOnlineAccess('speechVoices', settings),
    isConnected: device.isConnected,
  };
}

/** Returns the result of getVoiceAvailability, or `unknown` until the voice list has been read. */
export function selectVoiceAvailability(state, languageCode) {
  if (!state.speech.voices) return 'unknown';
  return getVoiceAvailability(selectBestVoice(state, languageCode), selectVoiceAccess(state));
}

export function selectIsSpeaking({ speech: { playback } }, { text, languageCode }) {
  return playback !== null && playback.text === text && playback.languageCode === languageCode;
}
