import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isConnected: true,
    isMetered: false,
    isForeground: false,
    colorScheme: 'light',
    languageCode: 'en',
  },
  reducers: {
    updateDevice(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { updateDevice } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

export const selectIsConnected = (state) => state.device.isConnected;
export const selectIsForeground = (state) => state.device.isForeground;
