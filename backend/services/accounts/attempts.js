import { tooFast } from '../../errors.js';
import { countAttempt, refundAttempt } from '../../models/accounts/attempts.js';
import { hashToken } from './tokens.js';

/**
 * Counts an attempt against each `{ key, max, windowMs }`, and refuses it if any is used up. The counts are in the
 * database, so they hold across restarts and processes, and their keys are hashed, so they name nobody.
 */
export const spendAttempt = ({ db, config }, limits, message) =>
  db.write(async (tx) => {
    for (const { key, max, windowMs } of limits) {
      const count = await countAttempt(tx, hashToken(key), Date.now(), windowMs);
      if (count > max * config.rateLimitFactor) throw tooFast(message);
    }
  });

const refund = ({ db }, limits) =>
  db.write(async (tx) => {
    for (const { key } of limits) await refundAttempt(tx, hashToken(key));
  });

/** Limits wrong guesses. A guess is counted before it is checked, so that parallel ones cannot slip through. */
export async function limitGuesses(context, limits, message, check) {
  await spendAttempt(context, limits, message);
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
