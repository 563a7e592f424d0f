import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const UPDATE_EVERY_MS = 200;
// iOS ends the audio session 100 ms after a pause, and with it any recording that has just begun.
const WIND_DOWN_MS = 200;

let windingDown;

export const whenSpeakerIsQuiet = () => windingDown;

/** Gives `{play, pause, close}` for a source. `onStatus` gets `{currentTime, didJustFinish, error}` until it is closed. */
export function loadClip(source, onStatus) {
  const player = createAudioPlayer(source, { updateInterval: UPDATE_EVERY_MS });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  let isWanted = false;

  function pause() {
    isWanted = false;
    player.pause();
    windingDown = new Promise((resolve) => setTimeout(resolve, WIND_DOWN_MS));
  }

  return {
    async play() {
      isWanted = true;
      // Someone who presses play wants to hear it, whatever the phone's silent switch says.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (isWanted) player.play();
    },
    pause,
    close() {
      subscription.remove();
      pause();
      player.remove();
      player.release();
    },
  };
}
