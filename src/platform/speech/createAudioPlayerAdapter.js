import { createAudioPlayer } from 'expo-audio';

/** Streams one recording at a time. Creating a player requests its URL, so `play` creates it. */
export function createAudioPlayerAdapter() {
  let releasePlayer = null;

  async function stop() {
    const release = releasePlayer;
    releasePlayer = null;
    release?.();
  }

  /** Resolves when the recording has ended. After a rejection the caller calls `stop`. */
  const play = ({ url, rate, onStart }) =>
    new Promise((resolve, reject) => {
      const player = createAudioPlayer({ uri: url });
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        // `status.error` can contain the URL, and with it the user's word.
        if (status.error) reject(new Error('The audio player reported a playback error'));
        else if (status.didJustFinish) resolve(stop());
        else if (status.isLoaded && status.playing) onStart();
      });
      releasePlayer = () => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      };
      player.setPlaybackRate(rate, 'high');
      player.play();
    });

  return { play, stop };
}
