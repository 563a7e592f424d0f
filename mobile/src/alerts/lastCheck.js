import { isInForeground } from '../device/appState';
import { readStored, writeStored } from '../device/storage';
import { familyKey, isInFamily } from '../stores/session';
import { serverNow } from '../sync/clock';

const KEY = 'lastAlertCheck';

/** An open app checks all the time, so what tells a member something is when it last did so from their pocket. */
export const noteCheck = async () => isInFamily() && !isInForeground() && writeStored(familyKey(KEY), serverNow());

export const readLastCheck = async () => (await readStored(familyKey(KEY))) ?? null;
