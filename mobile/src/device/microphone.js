import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';
import { whenSpeakerIsQuiet } from './speaker';

// The low preset would record AMR on Android, which browsers and iPhones cannot play. A minute of this is 0.5 MB.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  // A browser that cannot record AAC, which every phone plays, falls back on a format of its own.
  web: { ...RecordingPresets.HIGH_QUALITY.web, mimeType: 'audio/mp4;codecs=mp4a.40.2' },
};

export const askForMicrophone = async () => (await requestRecordingPermissionsAsync()).granted;

// iOS refuses to allow recording unless sound also plays in silent mode.
const allowRecording = (allowsRecording) => setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Records one clip at a time, for as long as the component is mounted. `close` gives the clip's address. */
export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async open() {
        await whenSpeakerIsQuiet();
        await allowRecording(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      recordedMs: () => recorder.getStatus().durationMillis,
      async close() {
        try {
          await recorder.stop();
          return recorder.uri;
        } finally {
          await allowRecording(false);
        }
      },
    }),
    [recorder],
  );
}
