import { START_TIMEOUT_MS } from '../../../src/services/speech/createSpeechService.js';
import { MAX_CHUNK_LENGTH } from '../../../src/services/speech/splitIntoChunks.js';
import { VOICE_LIST_TIMEOUT_MS } from '../../../src/services/speech/voices.js';
import { setConsent, updateSettings } from '../../../src/store/settings/settingsSlice.js';
import {
  selectIsSpeaking,
  selectVoiceAvailability,
} from '../../../src/store/speech/speechSlice.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const REQUEST = { text: 'Bonjour', languageCode: 'fr' };
const LONG_REQUEST = { ...REQUEST, text: 'Le train part à huit heures. '.repeat(170) };
const RECORDING_REQUEST = { ...REQUEST, recordingUrl: 'https://audio.invalid/bonjour.mp3' };

const createPendingPromise = () => new Promise(() => {});
const createRejectedPromise = () => Promise.reject(new Error('Engine failure'));
const playWithoutEnd = ({ onStart }) => new Promise(() => onStart());
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startSpeech(options) {
  const application = await startTestApplication(options);
  const { speech, speechSynthesizer: synthesizer, audioPlayer } = application.services;
  await speech.refreshVoices();
  jest.useFakeTimers();
  const listUtterances = () => application.simulator.session.getState().utterances ?? [];
  return { ...application, speech, synthesizer, audioPlayer, listUtterances };
}

afterEach(() => jest.useRealTimers());

describe('network voices', () => {
  test('prefers a local voice even when online voices are allowed, at the stored rate', async () => {
    const { speech, listUtterances } = await startSpeech({
      settings: { enginePref: 'onlineAllowed', speechRate: 1.5 },
    });
    expect(await speech.speak(REQUEST)).toBe('done');
    expect(listUtterances()).toEqual([{ ...REQUEST, rate: 1.5, isNetworkVoice: false }]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['deviceOnly', true, false, 'onlineDenied'],
    ['preferDevice', false, false, 'consentRequired'],
    ['preferDevice', true, false, 'done'],
    ['preferDevice', true, true, 'offline'],
    ['onlineAllowed', false, false, 'done'],
  ])(
    'enginePref=%s, hasConsent=%s and isAirplaneMode=%s resolves %s',
    async (enginePref, hasConsent, isAirplaneMode, expectedOutcome) => {
      const { speech, listUtterances } = await startSpeech({
        settings: { enginePref },
        controls: { availableVoices: 'network', isAirplaneMode },
      });
      expect(await speech.speak({ ...REQUEST, hasConsent })).toBe(expectedOutcome);
      expect(listUtterances()).toHaveLength(expectedOutcome === 'done' ? 1 : 0);
    },
  );

  test('a single consent is not remembered and a stored one is', async () => {
    const { speech, store } = await startSpeech({ controls: { availableVoices: 'network' } });
    await speech.speak({ ...REQUEST, hasConsent: true });
    expect(selectVoiceAvailability(store.getState(), 'fr')).toBe('consentRequired');
    store.dispatch(setConsent({ feature: 'speechVoices', isGranted: true }));
    expect(await speech.speak(REQUEST)).toBe('done');
  });

  test('sends no further chunk once online access is withdrawn', async () => {
    const { speech, store, synthesizer } = await startSpeech({
      settings: { enginePref: 'onlineAllowed' },
      controls: { availableVoices: 'network' },
    });
    jest
      .spyOn(synthesizer, 'play')
      .mockImplementation(async () => store.dispatch(updateSettings({ enginePref: 'deviceOnly' })));
    expect(await speech.speak(LONG_REQUEST)).toBe('onlineDenied');
    expect(synthesizer.play).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['listVoices', 'rejects', createRejectedPromise, 'noVoice'],
    ['listVoices', 'hangs', createPendingPromise, 'noVoice'],
    ['listLocalVoiceIds', 'rejects', createRejectedPromise, 'consentRequired'],
    ['listLocalVoiceIds', 'hangs', createPendingPromise, 'consentRequired'],
  ])('speaks nothing while %s %s, and recovers', async (method, _, failCall, expectedOutcome) => {
    const { speech, synthesizer, listUtterances } = await startSpeech();
    jest.spyOn(synthesizer, method).mockImplementationOnce(failCall);
    speech.refreshVoices();
    const outcome = speech.speak(REQUEST);
    await jest.advanceTimersByTimeAsync(VOICE_LIST_TIMEOUT_MS);
    expect(await outcome).toBe(expectedOutcome);
    expect(listUtterances()).toEqual([]);
    expect(await speech.speak(REQUEST)).toBe('done');
  });

  test('trusts no voice when the local list comes from another engine', async () => {
    const { speech, synthesizer } = await startSpeech();
    jest.spyOn(synthesizer, 'listLocalVoiceIds').mockResolvedValue(['other-engine-fr']);
    await speech.refreshVoices();
    expect(await speech.speak(REQUEST)).toBe('consentRequired');
  });

  test('notices a local voice that was removed while the app was in the background', async () => {
    const { speech, simulator } = await startSpeech();
    simulator.openApp('systemSettings');
    simulator.controls.setState({ availableVoices: 'network' });
    expect(await speech.speak(REQUEST)).toBe('consentRequired');
    simulator.controls.setState({ availableVoices: 'english' });
    simulator.openApp('tapglot');
    expect(await speech.speak(REQUEST)).toBe('noVoice');
  });
});

describe('playback', () => {
  test('speaks long text completely, in order, in chunks that end with a sentence', async () => {
    const { speech, listUtterances } = await startSpeech();
    await speech.speak(LONG_REQUEST);
    const chunks = listUtterances().map(({ text }) => text);
    expect(chunks.join('')).toBe(LONG_REQUEST.text);
    for (const chunk of chunks) {
      expect(chunk.length).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
      expect(chunk).toMatch(/\. $/);
    }
  });

  test('a new utterance stops the previous one and drops its remaining chunks', async () => {
    const { speech, store, synthesizer } = await startSpeech();
    jest.spyOn(synthesizer, 'play').mockImplementation(playWithoutEnd);
    jest.spyOn(synthesizer, 'stop');
    const firstOutcome = speech.speak(LONG_REQUEST);
    await flushPromises();
    speech.speak(REQUEST);
    expect(await firstOutcome).toBe('stopped');
    await flushPromises();
    expect(synthesizer.stop).toHaveBeenCalledTimes(1);
    expect(synthesizer.play).toHaveBeenCalledTimes(2);
    expect(selectIsSpeaking(store.getState(), REQUEST)).toBe(true);
  });

  test('stop cancels an utterance that is waiting for the voice list', async () => {
    const { speech, listUtterances } = await startSpeech();
    speech.refreshVoices();
    const outcome = speech.speak(REQUEST);
    speech.stop();
    expect(await outcome).toBe('stopped');
    expect(listUtterances()).toEqual([]);
  });

  test('stops when the app leaves the foreground', async () => {
    const { speech, simulator, synthesizer } = await startSpeech();
    jest.spyOn(synthesizer, 'play').mockImplementation(playWithoutEnd);
    const outcome = speech.speak(REQUEST);
    simulator.openApp('news');
    expect(await outcome).toBe('stopped');
  });

  test.each([
    ['reports an error', createRejectedPromise],
    ['never starts', createPendingPromise],
    ['never ends', playWithoutEnd],
  ])('fails and clears the playback state when the engine %s', async (_, playUtterance) => {
    const { speech, store, synthesizer } = await startSpeech();
    jest.spyOn(synthesizer, 'play').mockImplementation(playUtterance);
    jest.spyOn(synthesizer, 'stop').mockImplementation(createRejectedPromise);
    const outcome = speech.speak(REQUEST);
    await jest.advanceTimersByTimeAsync(2 * START_TIMEOUT_MS);
    expect(await outcome).toBe('failed');
    expect(selectIsSpeaking(store.getState(), REQUEST)).toBe(false);
  });

  test('plays a recording without needing a voice', async () => {
    const { speech, audioPlayer } = await startSpeech({ controls: { availableVoices: 'none' } });
    jest.spyOn(audioPlayer, 'play');
    expect(await speech.speak(RECORDING_REQUEST)).toBe('done');
    expect(audioPlayer.play.mock.calls).toMatchObject([[{ url: RECORDING_REQUEST.recordingUrl }]]);
  });

  test('speaks instead of fetching the recording under On-device only', async () => {
    const { speech, audioPlayer, listUtterances } = await startSpeech({
      settings: { enginePref: 'deviceOnly' },
    });
    jest.spyOn(audioPlayer, 'play');
    expect(await speech.speak(RECORDING_REQUEST)).toBe('done');
    expect(audioPlayer.play).not.toHaveBeenCalled();
    expect(listUtterances()).toMatchObject([REQUEST]);
  });

  test.each([
    ['fails', createRejectedPromise],
    ['never loads', createPendingPromise],
  ])('falls back to speech when the recording %s', async (_, playRecording) => {
    const { speech, audioPlayer, listUtterances } = await startSpeech();
    jest.spyOn(audioPlayer, 'play').mockImplementation(playRecording);
    jest.spyOn(audioPlayer, 'stop');
    const outcome = speech.speak(RECORDING_REQUEST);
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    expect(await outcome).toBe('done');
    expect(audioPlayer.stop).toHaveBeenCalledTimes(1);
    expect(listUtterances()).toMatchObject([REQUEST]);
  });
});
