import { SECOND } from '@family/rules/time/durations';

const LONGEST_WAIT_MS = 60 * SECOND;

/** Doubles with each failure, and is spread out so that phones do not all return to a recovering server at once. */
export const backoffMs = (failures) => Math.min(SECOND * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
