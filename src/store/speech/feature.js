import { createSpeechService } from '../../services/speech/createSpeechService.js';
import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { selectVoiceAccess, setPlayback, setVoices, speechReducer } from './speechSlice.js';

export const speechFeature = {
  reducers: { speech: speechReducer },

  createServices({ services, store }) {
    const speech = createSpeechService({
      synthesizer: services.speechSynthesizer,
      audioPlayer: services.audioPlayer,
      getEnvironment: () => ({
        ...selectVoiceAccess(store.getState()),
        rate: store.getState().settings.speechRate,
        isForeground: selectIsForeground(store.getState()),
        localeTags: services.device.getLocaleTags(),
      }),
      onVoicesChange: (voices) => store.dispatch(setVoices(voices)),
      onPlaybackChange: (playback) => store.dispatch(setPlayback(playback)),
    });
    return { speech };
  },

  // A process that only the keyboard or the bubble started does not bind the speech engine.
  start({ services: { speech }, store }) {
    const applyForegroundState = (isForeground) =>
      isForeground ? speech.refreshVoices() : speech.stop();
    observeStore(store, selectIsForeground, applyForegroundState);
    applyForegroundState(selectIsForeground(store.getState()));
  },
};
