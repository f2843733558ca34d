import { createSlice } from '@reduxjs/toolkit';

/** A mirror of the pack manager's state. */
const packsSlice = createSlice({
  name: 'packs',
  initialState: {
    statuses: {},
    catalog: { listing: null, failure: null },
    freeBytes: null,
  },
  reducers: {
    setPackStatus(state, { payload }) {
      state.statuses[payload.languageCode] = payload;
    },
    updateCatalog(state, { payload }) {
      Object.assign(state.catalog, payload);
    },
    setFreeBytes(state, { payload }) {
      state.freeBytes = payload;
    },
  },
});

export const { setPackStatus, updateCatalog, setFreeBytes } = packsSlice.actions;
export const packsReducer = packsSlice.reducer;
