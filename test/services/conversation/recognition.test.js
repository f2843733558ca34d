import prompts from '../../../src/data/conversationPrompts.json' with { type: 'json' };
import { PHRASEBOOK_LANGUAGE_CODES } from '../../../src/data/phrasebook/index.js';
import {
  createSpeechRecognizer,
  SUPPORT_TIMEOUT_MS,
} from '../../../src/services/conversation/createSpeechRecognizer.js';
import { planRecognition } from '../../../src/services/conversation/planRecognition.js';
import {
  FINAL_RESULT_TIMEOUT_MS,
  startRecognitionSession,
} from '../../../src/services/conversation/startRecognitionSession.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startRecognitionSession', () => {
  const AUDIO_START = ['audiostart'];
  const END = ['end'];
  const createPartial = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
  const createFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }];
  const createError = (error) => ['error', { error }];

  function replayEvents(events, locale = 'en-US') {
    const listeners = new Map();
    const nativeModule = {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      addListener(eventName, listener) {
        listeners.set(eventName, listener);
        return { remove: () => listeners.delete(eventName) };
      },
    };
    const session = startRecognitionSession(nativeModule, { locale, onProgress: jest.fn() });
    for (const [eventName, event] of events) listeners.get(eventName)?.(event);
    return { session, nativeModule, listeners };
  }

  test.each([
    [
      'joins final results',
      [AUDIO_START, createPartial('he'), createFinal('Hello.'), createFinal(' Bye.'), END],
      'Hello. Bye.',
      null,
    ],
    [
      'keeps partial text after an empty final result',
      [AUDIO_START, createPartial('hello'), createFinal(''), END],
      'hello',
      null,
    ],
    [
      'keeps text before an error',
      [AUDIO_START, createPartial('hello'), createError('network')],
      'hello',
      'network',
    ],
    ['treats a lone nomatch as silence', [AUDIO_START, ['nomatch'], END], '', null],
    [
      'treats speech-timeout as silence',
      [AUDIO_START, createError('speech-timeout'), END],
      '',
      null,
    ],
    [
      'reports an error that precedes audiostart',
      [createError('not-allowed'), END],
      '',
      'permissionDenied',
    ],
    [
      "discards the previous session's events",
      [createFinal('old'), createError('aborted'), END, AUDIO_START, createFinal('new'), END],
      'new',
      null,
    ],
  ])('%s', async (_title, events, text, errorCode) => {
    const { session, listeners } = replayEvents(events);
    expect(await session.result).toEqual({ text, errorCode });
    expect(listeners.size).toBe(0);
  });

  test('joins Japanese segments without a space', async () => {
    const events = [AUDIO_START, createFinal('はい。'), createFinal('どうぞ。'), END];
    expect((await replayEvents(events, 'ja-JP').session.result).text).toBe('はい。どうぞ。');
  });

  test('closes the microphone when the recognizer never answers stop', async () => {
    const { session, nativeModule } = replayEvents([AUDIO_START, createPartial('hello')]);
    session.stop();
    jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(await session.result).toEqual({ text: 'hello', errorCode: null });
  });
});

describe('planRecognition', () => {
  const installedLocales = ['en-AU', 'en-GB', 'fr-CA', 'fr-FR', 'cmn-Hans-CN', 'iw-IL'];
  const support = {
    installedLocales,
    locales: [...installedLocales, 'cmn-Hant-TW'],
    deviceLocales: ['en-GB'],
    hasNetworkRecognizer: true,
  };

  test.each([
    ['en', { locale: 'en-GB', isOnDevice: true }],
    ['fr', { locale: 'fr-FR', isOnDevice: true }],
    ['he', { locale: 'iw-IL', isOnDevice: true }],
    ['zh-Hans', { locale: 'cmn-Hans-CN', isOnDevice: true }],
    ['zh-Hant', { locale: 'zh-TW', isOnDevice: false, downloadLocale: 'cmn-Hant-TW' }],
    ['sw', { locale: 'sw', isOnDevice: false, downloadLocale: null }],
  ])('plans %s as %j', (languageCode, expectedPlan) => {
    const request = { languageCode, support, onlineAccess: 'allowed', isConnected: true };
    expect(planRecognition(request)).toMatchObject(expectedPlan);
  });
});

test.each([
  ['rejects', () => Promise.reject(new Error('error_14'))],
  ['never settles', () => new Promise(() => {})],
])('no model counts as installed when the locale query %s', async (_title, getSupportedLocales) => {
  const support = createSpeechRecognizer({
    speechRecognitionModule: { getSupportedLocales, isRecognitionAvailable: () => true },
    device: { getLocaleTags: () => [] },
  }).getSupport();
  await jest.advanceTimersByTimeAsync(SUPPORT_TIMEOUT_MS);
  expect(await support).toMatchObject({ installedLocales: [], hasNetworkRecognizer: true });
});

test('every phrasebook language has every prompt', () => {
  for (const languageCode of PHRASEBOOK_LANGUAGE_CODES) {
    expect(Object.keys(prompts[languageCode])).toEqual(Object.keys(prompts.en));
  }
});
