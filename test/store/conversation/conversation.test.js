import { delay } from 'es-toolkit/promise';
import { answerConsent } from '../../../src/store/conversation/conversationSlice.js';
import { RESUME_WINDOW_MS } from '../../../src/store/conversation/createConversationController.js';
import { MAX_RECORDING_MS } from '../../../src/store/conversation/createRecordingController.js';
import { selectRecognitionPlan } from '../../../src/store/conversation/selectors.js';
import { clearHistory } from '../../../src/store/history/thunks.js';
import { downloadPack } from '../../../src/store/packs/thunks.js';
import { updateSettings } from '../../../src/store/settings/settingsSlice.js';
import { chooseLanguagePair } from '../../../src/store/settings/thunks.js';
import { AppError } from '../../../src/utils/AppError.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const QUESTION = 'Does this train go to the airport?';

let services, store, simulator, conversation;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getState = () => store.getState().conversation;
const getRecognition = () => simulator.session.getState().recognition ?? null;
const listUtterances = () => simulator.session.getState().utterances ?? [];

async function openConversation({ settings, controls } = {}) {
  ({ services, store, simulator } = await startTestApplication({
    settings: { sourceLang: 'en', targetLang: 'ja', ...settings },
    controls: { installedPacks: ['ja'], permissions: { microphone: 'granted' }, ...controls },
  }));
  ({ conversation } = services);
  jest.useFakeTimers();
  await conversation.enterScreen();
}
afterEach(() => jest.useRealTimers());

function holdMicrophone(speaker, durationMs = 1500) {
  conversation.startRecording({ speaker, isHeld: true });
  return advanceTime(durationMs);
}

async function speakPhrase(speaker, durationMs) {
  await holdMicrophone(speaker, durationMs);
  conversation.stopRecording(speaker);
  await advanceTime(10);
}

async function getLatestTranscript() {
  const { translations } = await services.history.listTranslations();
  return services.history.getTranscript(translations[0].id);
}

function delayNextTranslation(delayMs) {
  const { translateText } = services.translator;
  jest.spyOn(services.translator, 'translateText').mockImplementationOnce(async (request) => {
    await delay(delayMs);
    return translateText(request);
  });
}

test('translates, speaks and saves both directions offline', async () => {
  await openConversation({ controls: { isAirplaneMode: true } });
  await speakPhrase('A');
  await speakPhrase('B');
  expect(listUtterances()).toMatchObject([
    { text: 'この電車は空港に行きますか？', languageCode: 'ja' },
    { text: 'Yes, it leaves in ten minutes.', languageCode: 'en' },
  ]);
  expect((await getLatestTranscript()).turns).toMatchObject([
    { speaker: 'A', translation: { sourceLang: 'en', engine: 'device' } },
    { speaker: 'B', translation: { sourceLang: 'ja', engine: 'device' } },
  ]);
});

describe('microphone', () => {
  beforeEach(() => openConversation());

  test('a press stops playback, vibrates and excludes the other speaker', async () => {
    jest.spyOn(services.speech, 'stop');
    await holdMicrophone('A', 400);
    expect(getState().recording).toMatchObject({ partialText: 'Does this', level: 0.6 });
    await speakPhrase('B');
    expect(getRecognition()).toMatchObject({ lang: 'en', requiresOnDeviceRecognition: true });
    expect(services.speech.stop).toHaveBeenCalledTimes(1);
    expect(simulator.session.getState().hapticCount).toBe(1);
  });

  test('a press during the wait for the final result starts after it', async () => {
    await holdMicrophone('A');
    conversation.stopRecording('A');
    await holdMicrophone('B');
    expect(getRecognition().lang).toBe('ja');
    expect(getState().turns).toMatchObject([{ sourceText: QUESTION, status: 'saved' }]);
    expect(listUtterances()).toEqual([]);
  });

  test('stops by itself after 60 seconds and translates once', async () => {
    await holdMicrophone('A', MAX_RECORDING_MS - 1);
    expect(getRecognition()).not.toBeNull();
    await advanceTime(1);
    expect(getRecognition()).toBeNull();
    conversation.stopRecording('A');
    await advanceTime(10);
    expect(getState()).toMatchObject({
      hint: { promptKey: 'timeLimit' },
      turns: [{ status: 'saved' }],
    });
  });

  test.each([
    ['phrase', 100, { hint: { speaker: 'B', promptKey: 'tooShort' } }],
    ['silence', 1500, { hint: { speaker: 'B', promptKey: 'noSpeech' }, failure: null }],
    ['busy', 1500, { failure: { code: 'microphoneBusy' } }],
  ])('input %s held for %d ms adds no turn', async (microphoneInput, durationMs, expectedState) => {
    simulator.controls.setState({ microphoneInput });
    await speakPhrase('B', durationMs);
    expect(getState()).toMatchObject({ ...expectedState, turns: [], recording: null });
    expect(getRecognition()).toBeNull();
  });

  test('leaving closes it at once, saves what was heard silently and sets endedAt', async () => {
    await holdMicrophone('A');
    const endedAt = new Date().toISOString();
    conversation.leaveScreen();
    expect(getRecognition()).toBeNull();
    await holdMicrophone('A');
    expect(getRecognition()).toBeNull();
    expect(listUtterances()).toEqual([]);
    expect(await getLatestTranscript()).toMatchObject({
      conversation: { endedAt },
      turns: [{ translation: { sourceText: QUESTION } }],
    });
  });
});

describe('turns', () => {
  beforeEach(() => openConversation());

  test('a slow translation does not reorder them', async () => {
    delayNextTranslation(5000);
    await speakPhrase('A');
    await speakPhrase('B');
    await advanceTime(5000);
    expect((await getLatestTranscript()).turns).toMatchObject([{ speaker: 'A' }, { speaker: 'B' }]);
  });

  test.each([
    ['translationFailed', 'translator', 'translateText'],
    ['saveFailed', 'history', 'saveTurn'],
  ])('%s keeps the text, and a repeated Retry saves one turn', async (status, service, method) => {
    jest.spyOn(services[service], method).mockRejectedValueOnce(new AppError('failed', 'Failed'));
    await speakPhrase('A');
    expect(getState().turns).toMatchObject([{ sourceText: QUESTION, status }]);
    conversation.retryTurns(status);
    conversation.retryTurns(status);
    await advanceTime(10);
    expect((await getLatestTranscript()).turns).toHaveLength(1);
    expect(listUtterances()).toHaveLength(1);
  });

  async function reenterScreenAfter(durationMs) {
    conversation.leaveScreen();
    await advanceTime(durationMs);
    await conversation.enterScreen();
  }
  const swapLanguages = () =>
    store.dispatch(
      chooseLanguagePair({ feature: 'conversation', sourceLang: 'ja', targetLang: 'en' }),
    );

  test.each([
    ['a short absence', 2, () => reenterScreenAfter(RESUME_WINDOW_MS)],
    ['a long absence', 1, () => reenterScreenAfter(RESUME_WINDOW_MS + 1)],
    ['New conversation', 1, () => conversation.startNewConversation()],
    ['a language change', 1, swapLanguages],
  ])('after %s the next one is number %d', async (_title, turnCount, interruptConversation) => {
    await speakPhrase('A');
    await interruptConversation();
    await speakPhrase('B');
    const transcript = await getLatestTranscript();
    expect(transcript.conversation.endedAt).toBeNull();
    expect(transcript.turns).toHaveLength(turnCount);
    expect(getState().turns).toHaveLength(turnCount);
  });

  test('an unsaved one survives a long absence and a change of the pair on Translate', async () => {
    jest.spyOn(services.history, 'saveTurn').mockRejectedValue(new Error('disk I/O error'));
    await speakPhrase('A');
    await reenterScreenAfter(RESUME_WINDOW_MS + 1);
    store.dispatch(chooseLanguagePair({ feature: 'text', sourceLang: 'fr', targetLang: 'de' }));
    expect(getState().turns).toMatchObject([{ sourceText: QUESTION }]);
  });
});

test('downloading the pack of another language keeps a turn that failed to translate', async () => {
  await openConversation({ settings: { sourceLang: 'auto', targetLang: null } });
  await speakPhrase('A');
  await store.dispatch(downloadPack('fr'));
  expect(getState().turns).toMatchObject([
    { sourceText: QUESTION, targetLang: 'es', status: 'translationFailed' },
  ]);
});

test('a missing voice is reported and the turn is still saved', async () => {
  await openConversation({ controls: { availableVoices: 'english' } });
  await speakPhrase('A');
  expect(getState()).toMatchObject({ failure: { code: 'noVoice' }, turns: [{ status: 'saved' }] });
});

describe('network recognition', () => {
  test.each([
    ['deviceOnly', {}, 'onlineDenied'],
    ['preferDevice', {}, 'consentRequired'],
    ['onlineAllowed', { isAirplaneMode: true }, 'offline'],
    ['onlineAllowed', { speechModels: 'noRecognizer' }, 'noRecognizer'],
    ['onlineAllowed', {}, null],
  ])('under %s with %j the problem is %s', async (enginePref, controls, expectedProblem) => {
    await openConversation({
      settings: { enginePref },
      controls: { speechModels: 'networkOnly', ...controls },
    });
    jest.spyOn(services.speechRecognitionModule, 'start');
    await speakPhrase('A');
    expect(selectRecognitionPlan(store.getState(), 'A').problem).toBe(expectedProblem);
    expect(services.speechRecognitionModule.start).toHaveBeenCalledTimes(expectedProblem ? 0 : 1);
  });

  test('"Allow once" yields to On-device only and ends with the conversation', async () => {
    await openConversation({ controls: { speechModels: 'networkOnly' } });
    const getProblem = () => selectRecognitionPlan(store.getState(), 'A').problem;
    store.dispatch(answerConsent({ feature: 'speechRecognition', isAllowed: true }));
    expect(getProblem()).toBeNull();
    store.dispatch(updateSettings({ enginePref: 'deviceOnly' }));
    expect(getProblem()).toBe('onlineDenied');
    store.dispatch(updateSettings({ enginePref: 'preferDevice' }));
    await conversation.startNewConversation();
    expect(getProblem()).toBe('consentRequired');
  });
});

test('clearing the history empties the transcript', async () => {
  await openConversation();
  await speakPhrase('A');
  expect(getState().turns).toHaveLength(1);
  await store.dispatch(clearHistory());
  expect(getState().turns).toEqual([]);
});
