import { MINUTE } from '@family/rules/time/durations';
import { LruMap } from 'toad-cache';
import { tooFast } from '../errors.js';

const MOST_KEYS = 20_000;

/**
 * Counts by the minute, in this process. @fastify/rate-limit cannot be asked without counting, and once the clock has
 * gone back its minute never ends.
 */
export function createRateLimit({ rateLimitFactor }, perMinute) {
  const most = Math.ceil(perMinute * rateLimitFactor);
  const minutes = new LruMap(MOST_KEYS);
  const isCurrent = (minute, now) => minute && now >= minute.start && now < minute.start + MINUTE;

  return {
    /** Returns the 429 to answer with, if this is one too many. */
    count(key) {
      const now = Date.now();
      let minute = minutes.get(key);
      if (!isCurrent(minute, now)) minutes.set(key, (minute = { start: now, count: 0 }));
      if (++minute.count <= most) return undefined;
      return tooFast(undefined, Math.ceil((minute.start + MINUTE - now) / 1000));
    },

    isExceeded(key) {
      const minute = minutes.get(key);
      return isCurrent(minute, Date.now()) && minute.count > most;
    },
  };
}
