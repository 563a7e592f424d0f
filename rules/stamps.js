import { MINUTE } from './time/durations.js';

/** How far two clocks that are both right may differ. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE;

export const isFromTheFuture = (stamp, now) => stamp > now + CLOCK_TOLERANCE_MS;

/** A stored stamp, for comparing with a new one. One that a fast clock made counts as older than anything. */
export const trustedStamp = (stamp, now) => (isFromTheFuture(stamp, now) ? 0 : stamp);
