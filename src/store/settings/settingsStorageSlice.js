import { createSlice } from '@reduxjs/toolkit';
import { restoreSettings } from './settingsSlice.js';

const settingsStorageSlice = createSlice({
  name: 'settingsStorage',
  initialState: { isLoaded: false, failedSaveCount: 0 },
  reducers: {
    reportFailedSave(state) {
      state.failedSaveCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restoreSettings, (state) => {
      state.isLoaded = true;
    }),
});

export const { reportFailedSave } = settingsStorageSlice.actions;
export const settingsStorageReducer = settingsStorageSlice.reducer;
