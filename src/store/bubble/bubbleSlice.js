import { createSlice } from '@reduxjs/toolkit';

// Captured text never enters the store: it lives in the controller's screen session.
const bubbleSlice = createSlice({
  name: 'bubble',
  initialState: {
    // Null until the native status has been read.
    isServiceConnected: null,
    // "Allow once" given in the app. The next tap consumes it.
    hasNextScreenConsent: false,
    // True while the Translate tab is the app's open screen and no modal covers it.
    isSwitchVisible: false,
    // OCR tries this script first, because the next page is usually in the same language.
    lastOcrScript: undefined,
  },
  reducers: {
    updateBubble(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { updateBubble } = bubbleSlice.actions;
export const bubbleReducer = bubbleSlice.reducer;

/** The service can be enabled in Android's settings without the disclosure having been shown. */
export function selectCanReadScreen({ permissions, settings }) {
  return permissions.screenReading === 'granted' && settings.hasAcceptedScreenReading;
}

/** @returns {'unavailable' | 'off' | 'needsSetup' | 'disconnected' | 'on'} */
export function selectBubbleStatus(state) {
  if (state.permissions.overlay === 'unavailable') return 'unavailable';
  if (!state.settings.bubbleEnabled) return 'off';
  if (state.permissions.overlay !== 'granted' || !selectCanReadScreen(state)) return 'needsSetup';
  return state.bubble.isServiceConnected === false ? 'disconnected' : 'on';
}

/** Over Tapglot itself the bubble would cover controls, so there it only confirms its switch. */
export function selectIsBubbleVisible(state) {
  const { device, bubble } = state;
  return selectBubbleStatus(state) === 'on' && (!device.isForeground || bubble.isSwitchVisible);
}
