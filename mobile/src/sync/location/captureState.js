import { readStored, writeStored } from '../../device/storage';
import { exclusively } from '../../device/tabs';
import { familyKey, isInFamily } from '../../stores/session';

// The name that release 1.0 stored it under.
const KEY = 'track';

/** What the capture rule remembers between fixes, the device's issue as last reported, and what was last `armed`. */
export const readCaptureState = async () => (await readStored(familyKey(KEY))) ?? {};

/** The screen, the background task and other tabs all record, so they take turns to change the state and the buffer. */
export const changeCaptureState = (change) =>
  exclusively(KEY, async () => {
    const key = familyKey(KEY);
    const before = await readCaptureState();
    const after = (await change(before)) ?? before;
    if (after !== before && isInFamily() && key === familyKey(KEY)) await writeStored(key, after);
  });
