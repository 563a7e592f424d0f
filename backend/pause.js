import { setTimeout as sleep } from 'node:timers/promises';

/** Waits, and gives true, unless the signal ends the wait first. */
export const pause = (ms, signal) => sleep(ms, true, { signal }).catch(() => false);
