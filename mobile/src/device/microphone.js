import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { whenSpeakerIsQuiet } from './speaker';

// The low preset would record AMR on Android, which browsers and iPhones cannot play. A minute of this is 0.5 MB.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  // A browser that cannot record AAC, which every phone plays, falls back on a format of its own.
  web: { ...RecordingPresets.HIGH_QUALITY.web, mimeType: 'audio/mp4;codecs=mp4a.40.2' },
};

/** Looks first: on Android a request pauses the app even when it is already granted, and so would end a held press. */
export async function askForMicrophone() {
  const { granted } = await getRecordingPermissionsAsync();
  // In a browser, looking also asks.
  if (granted || Platform.OS === 'web') return granted;
  return (await requestRecordingPermissionsAsync()).granted;
}

/** A phone pauses a recording in the background, where timers stand still too, and resumes it unasked on return. */
export { onBackground as onMicrophoneLost } from './appState';

// iOS refuses to allow recording unless sound also plays in silent mode.
const allowRecording = (allowsRecording) => setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

async function stop(recorder) {
  try {
    await recorder.stop();
    return recorder.uri;
  } finally {
    await allowRecording(false);
  }
}

async function start(recorder) {
  await whenSpeakerIsQuiet();
  await allowRecording(true);
  await recorder.prepareToRecordAsync();
  try {
    recorder.record();
  } catch (error) {
    // Android refuses to prepare a recorder again until it has been stopped.
    await stop(recorder);
    throw error;
  }
}

/** Records one clip at a time, for as long as the component is mounted. `close` gives the clip's address. */
export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      open: () => start(recorder),
      recordedMs: () => recorder.getStatus().durationMillis,
      close: () => stop(recorder),
    }),
    [recorder],
  );
}
