import { MINUTE, SECOND } from '@family/rules/time/durations';
import { tooFast } from '../../errors.js';
import { countAttempt, refundAttempt } from '../../models/accounts/attempts.js';
import { hashToken } from './tokens.js';

function lockedOut({ cause, wayIn }, waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait = `Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  return tooFast(`${cause}. ${[wait, wayIn].filter(Boolean).join(', or ')}`, Math.ceil(waitMs / SECOND));
}

/**
 * Counts an attempt against each `{ key, max, windowMs }`, and refuses it if any is used up. The refusal gives the
 * `cause`, the wait and any other `wayIn`. The counts are in the database, so they hold across restarts and processes,
 * and their keys are hashed, so they name nobody.
 */
export const spendAttempt = ({ db, config }, limits, words) =>
  db.write(async (tx) => {
    const now = Date.now();
    let waitMs = 0;
    for (const { key, max, windowMs } of limits) {
      const { count, expiresAt } = await countAttempt(tx, hashToken(key), now, windowMs);
      if (count > max * config.rateLimitFactor) waitMs = Math.max(waitMs, expiresAt - now);
    }
    if (waitMs > 0) throw lockedOut(words, waitMs);
  });

const refund = ({ db }, limits) =>
  db.write(async (tx) => {
    for (const { key } of limits) await refundAttempt(tx, hashToken(key));
  });

/** Limits wrong guesses. A guess is counted before it is checked, so that parallel ones cannot slip through. */
export async function limitGuesses(context, limits, words, check) {
  await spendAttempt(context, limits, words);
  let isWrong = false;
  try {
    const found = await check();
    isWrong = !found;
    return found;
  } finally {
    // Also when a busy server could not check it, or trying again would lock its member out.
    if (!isWrong) await refund(context, limits);
  }
}
