import { createSelector, createSlice } from '@reduxjs/toolkit';

export const PERMISSION_NAMES = ['overlay', 'screenReading', 'keyboard', 'camera', 'microphone'];

// A status is granted, denied, undetermined (not requested yet) or unavailable (not on this platform).
const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: Object.fromEntries(PERMISSION_NAMES.map((name) => [name, 'undetermined'])),
  reducers: {
    setPermissionStatus(state, { payload: { name, status } }) {
      state[name] = status;
    },
  },
});

export const { setPermissionStatus } = permissionsSlice.actions;
export const permissionsReducer = permissionsSlice.reducer;

export const selectAvailablePermissionNames = createSelector(
  [(state) => state.permissions],
  (statuses) => PERMISSION_NAMES.filter((name) => statuses[name] !== 'unavailable'),
);
