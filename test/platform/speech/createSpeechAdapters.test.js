import { requireNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeechAdapters } from '../../../src/platform/speech/createSpeechAdapters.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const { speechSynthesizer, audioPlayer } = createSpeechAdapters();

test('passes a bare language and the voice identifier to expo-speech', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW', quality: 'Enhanced' },
  ]);
  Speech.speak.mockImplementation((_text, { onDone }) => onDone());
  const [voice] = await speechSynthesizer.listVoices();
  await speechSynthesizer.play({ text: '謝謝', voice, rate: 0.5 });
  expect(Speech.speak.mock.calls).toMatchObject([
    ['謝謝', { language: 'zh', voice: 'cmn-tw-x-ctc-local', rate: 0.5 }],
  ]);
});

test('a missing TapglotVoices module is an error on Android and expected on iOS', async () => {
  requireNativeModule.mockImplementation((name) => {
    throw new Error(`Cannot find native module '${name}'`);
  });
  await expect(speechSynthesizer.listLocalVoiceIds()).rejects.toThrow('TapglotVoices');
  jest.replaceProperty(Platform, 'OS', 'ios');
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'Thomas', language: 'fr-FR' }]);
  await expect(speechSynthesizer.listLocalVoiceIds()).resolves.toEqual(['Thomas']);
});

test.each([
  [{ didJustFinish: true }, 'fulfilled'],
  [{ error: 'Source error' }, 'rejected'],
])(
  'after status %j playback is %s and the player is released once',
  async (status, expectedStatus) => {
    let emitStatus;
    const player = {
      addListener(_eventName, listener) {
        emitStatus = listener;
        return { remove: jest.fn() };
      },
      play: () => emitStatus(status),
      setPlaybackRate: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    };
    createAudioPlayer.mockReturnValue(player);
    const [result] = await Promise.allSettled([
      audioPlayer.play({ url: 'https://audio.invalid/word.mp3', rate: 1 }),
    ]);
    await audioPlayer.stop();
    expect(result.status).toBe(expectedStatus);
    expect(player.release).toHaveBeenCalledTimes(1);
  },
);
