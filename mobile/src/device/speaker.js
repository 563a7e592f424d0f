import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const UPDATE_EVERY_MS = 200;
// iOS ends the audio session 100 ms after a pause, and with it any recording that has just begun.
const WIND_DOWN_MS = 200;

let windingDown;

export const whenSpeakerIsQuiet = () => windingDown;

/** Gives `{play, pause, close}` for a source. Until it is closed, it tells of its progress in seconds, its end or a fault. */
export function loadClip(source, { onProgress, onEnd, onFault }) {
  const player = createAudioPlayer(source, { updateInterval: UPDATE_EVERY_MS });
  let isWanted = false;
  let isHeard = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    // The system pauses it for a call, for unplugged headphones, and in the background. A browser's status also says
    // "not playing" while it is only loading.
    const isCutOff = isHeard && !status.playing && !status.isBuffering && player.paused;
    isHeard ||= isWanted && status.playing;
    if (status.error) onFault();
    else if (status.didJustFinish || isCutOff) onEnd();
    else onProgress(status.currentTime);
  });

  function pause() {
    isWanted = false;
    isHeard = false;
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
