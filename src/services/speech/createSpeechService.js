// Every utterance of the app passes through this service.
// - The engine receives text only together with a voice that the user's settings allow. It would
//   otherwise pick its default voice, which may be a network voice.
// - One playback is current. A new one, or stop(), ends it even if the engine never answers.
// - No call rejects, and every wait on the engine has a timeout.
import { withTimeout } from 'es-toolkit/promise';
import { splitIntoChunks } from './splitIntoChunks.js';
import { findBestVoice, getVoiceAvailability, readVoices } from './voices.js';

export const START_TIMEOUT_MS = 8000;
// An upper bound at rate 1; a digit or a Han character can take several syllables.
const MAX_CHARACTER_DURATION_MS = 600;

/**
 * @param getEnvironment Returns `{ rate, onlineAccess, isConnected, isForeground, localeTags }`.
 * @param onVoicesChange Receives the voice list after each read.
 * @param onPlaybackChange Receives `{ text, languageCode }`, or null when nothing is playing.
 */
export function createSpeechService({
  synthesizer,
  audioPlayer,
  getEnvironment,
  onVoicesChange,
  onPlaybackChange,
}) {
  let cachedVoices = null;
  let pendingRead = null;
  let currentPlayback = null;

  function refreshVoices() {
    cachedVoices = null;
    pendingRead ??= readVoices(synthesizer).then(({ voices, isComplete }) => {
      pendingRead = null;
      cachedVoices = isComplete ? voices : null;
      onVoicesChange(voices);
      return voices;
    });
    return pendingRead;
  }

  function stop() {
    if (!currentPlayback) return;
    currentPlayback.abort();
    currentPlayback = null;
    onPlaybackChange(null);
  }

  /** Resolves true if `player` played `source` to its end. Otherwise the player is stopped. */
  async function playSource(player, source, { signal, timeoutMs }) {
    if (signal.aborted) return false;
    let onStart;
    let cancelSource;
    const start = new Promise((resolve) => (onStart = resolve));
    const cancellation = new Promise((resolve) => {
      cancelSource = () => {
        player.stop().catch(() => {});
        resolve(false);
      };
    });
    signal.addEventListener('abort', cancelSource);
    try {
      const end = Promise.race([
        player.play({ ...source, onStart }).then(() => true),
        cancellation,
      ]);
      await withTimeout(() => Promise.race([start, end]), START_TIMEOUT_MS);
      return await withTimeout(() => end, timeoutMs);
    } catch {
      cancelSource();
      return false;
    } finally {
      signal.removeEventListener('abort', cancelSource);
    }
  }

  async function playRequest({ text, languageCode, recordingUrl, hasConsent }, signal) {
    const { rate, isForeground, onlineAccess } = getEnvironment();
    const createLimits = ({ length }) => ({
      signal,
      timeoutMs: START_TIMEOUT_MS + (length * MAX_CHARACTER_DURATION_MS) / rate,
    });
    const recording = { url: recordingUrl, rate };
    // The address of a recording names its word.
    const canFetchRecording = recordingUrl && onlineAccess !== 'denied';
    if (canFetchRecording && (await playSource(audioPlayer, recording, createLimits(text)))) {
      return 'done';
    }

    // Voices are installed and removed in the system settings, while the app is in the background.
    const voices = (isForeground && cachedVoices) || (await refreshVoices());
    const voice = findBestVoice(voices, languageCode, getEnvironment().localeTags);
    for (const chunk of splitIntoChunks(text)) {
      const availability = getVoiceAvailability(voice, getEnvironment());
      const isAllowedOnce = availability === 'consentRequired' && hasConsent;
      if (availability !== 'available' && !isAllowedOnce) return availability;
      if (!(await playSource(synthesizer, { text: chunk, voice, rate }, createLimits(chunk)))) {
        return 'failed';
      }
    }
    return 'done';
  }

  /**
   * Plays `request.recordingUrl` if given, and otherwise, or if that fails, speaks `request.text`.
   *
   * @param request `{ text, languageCode, recordingUrl?, hasConsent? }`
   * @returns `done`, `stopped`, `failed`, or the voice availability that prevented playback.
   */
  async function speak(request) {
    stop();
    const playback = new AbortController();
    currentPlayback = playback;
    onPlaybackChange({ text: request.text, languageCode: request.languageCode });
    const outcome = await playRequest(request, playback.signal);
    if (playback.signal.aborted) return 'stopped';
    stop();
    return outcome;
  }

  return { speak, stop, refreshVoices };
}
