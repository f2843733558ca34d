import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { createFakeSpeechRecognitionModule } from '../../../dev/fakes/conversation/createFakeSpeechRecognitionModule.js';
import { createSimulator } from '../../../dev/simulator/createSimulator.js';
import { createConversationAdapters } from '../../../src/platform/conversation/createConversationAdapters.js';
import { startRecognitionSession } from '../../../src/services/conversation/startRecognitionSession.js';
import { listMatches } from '../../support/kotlinSource.js';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getSupportedLocales: async () => ({ installedLocales: ['en-US'] }),
  },
}));

const SOURCE_DIRECTORY =
  'node_modules/expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition';

const listKotlinNames = (fileName, pattern) =>
  listMatches(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8'), pattern);

const { speechRecognitionModule: adapter } = createConversationAdapters();

test('the adapter and its fake have the same functions, all defined in Kotlin', () => {
  const names = Object.keys(adapter).sort();
  expect(Object.keys(createFakeSpeechRecognitionModule(createSimulator())).sort()).toEqual(names);
  // Every Expo module inherits addListener.
  expect([
    'addListener',
    ...listKotlinNames('ExpoSpeechRecognitionModule.kt', /Function\("(\w+)"/g),
  ]).toEqual(expect.arrayContaining(names));
});

test('a session uses only options and events that Kotlin defines', () => {
  const nativeModule = { addListener: jest.fn(), start: jest.fn() };
  startRecognitionSession(nativeModule, { locale: 'en-US', isOnDevice: true });
  const [options] = nativeModule.start.mock.lastCall;
  expect(listKotlinNames('ExpoSpeechRecognitionOptions.kt', /va[lr] (\w+):/g)).toEqual(
    expect.arrayContaining(Object.keys({ ...options, ...options.volumeChangeEventOptions })),
  );
  expect(listKotlinNames('ExpoSpeechService.kt', /sendEvent\(\s*"(\w+)"/g)).toEqual(
    expect.arrayContaining(nativeModule.addListener.mock.calls.map(([eventName]) => eventName)),
  );
});

test.each([
  ['android', ['en-US']],
  ['ios', []],
])('on %s the installed locales are %j', async (platformName, installedLocales) => {
  Platform.OS = platformName;
  expect(await adapter.getSupportedLocales({})).toMatchObject({ installedLocales });
});
