import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** What the phone's recognizers offer; null until it has been read. */
  support: null,
  /** `{ id, speaker, sourceText, sourceLang, targetLang, status, translatedText?, engine?, error? }` */
  turns: [],
  /** `{ speaker, isHeld, isStopping, partialText, level }` */
  recording: null,
  /** `{ speaker, promptKey }`: why the last recording ended, for that speaker's half. */
  hint: null,
  /** `{ source: 'recognition' | 'speech', code, languageCode }` */
  failure: null,
  /** By feature, whether going online was allowed for this conversation only. */
  consentAnswers: {},
};

const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    updateConversation(state, { payload }) {
      Object.assign(state, payload);
    },
    updateRecording(state, { payload }) {
      if (state.recording) Object.assign(state.recording, payload);
    },
    addTurn(state, { payload }) {
      state.turns.push(payload);
    },
    updateTurn(state, { payload }) {
      const turn = state.turns.find(({ id }) => id === payload.id);
      if (turn) Object.assign(turn, payload);
    },
    answerConsent(state, { payload: { feature, isAllowed } }) {
      state.consentAnswers[feature] = isAllowed;
    },
    resetConversation: ({ support }) => ({ ...initialState, support }),
  },
});

export const {
  addTurn,
  answerConsent,
  resetConversation,
  updateConversation,
  updateRecording,
  updateTurn,
} = conversationSlice.actions;
export const conversationReducer = conversationSlice.reducer;
