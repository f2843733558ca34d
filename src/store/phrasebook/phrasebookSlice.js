import { createSelector, createSlice } from '@reduxjs/toolkit';
import { listPhrases } from '../../services/phrasebook/listPhrases.js';
import { selectLanguagePair } from '../settings/selectors.js';

const phrasebookSlice = createSlice({
  name: 'phrasebook',
  initialState: { machineTranslations: {} },
  reducers: {
    addMachineTranslations({ machineTranslations }, { payload: { languageCode, translations } }) {
      machineTranslations[languageCode] = { ...machineTranslations[languageCode], ...translations };
    },
  },
});

export const { addMachineTranslations } = phrasebookSlice.actions;
export const phrasebookReducer = phrasebookSlice.reducer;

export const selectMachineTranslations = (state) => state.phrasebook.machineTranslations;

export const selectPhrases = createSelector(
  [(state) => selectLanguagePair(state, 'phrasebook'), selectMachineTranslations],
  listPhrases,
);
