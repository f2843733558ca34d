import { createSlice } from '@reduxjs/toolkit';

// Rows stay in SQLite. `revision` tells mounted queries to read them again.
const databaseSlice = createSlice({
  name: 'database',
  initialState: { revision: 0, failure: null, hasArchive: false },
  reducers: {
    incrementRevision(state) {
      state.revision += 1;
    },
    updateDatabaseStatus(state, { payload }) {
      if (state.failure && payload.failure === null) state.revision += 1;
      Object.assign(state, payload);
    },
  },
});

export const { incrementRevision, updateDatabaseStatus } = databaseSlice.actions;
export const databaseReducer = databaseSlice.reducer;

export const selectDatabaseRevision = (state) => state.database.revision;
export const selectDatabaseFailure = (state) => state.database.failure;
export const selectHasArchive = (state) => state.database.hasArchive;
