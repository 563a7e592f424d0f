// A small computer with no battery can start with any time at all. The server checks it against when it last ran.
import { DAY, HOUR } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { isFromTheFuture } from '@family/rules/stamps';
import { clockBehind } from '../../errors.js';
import { findLastRanAt, forgetRunsAfter } from '../../models/upkeep/serverRuns.js';
import { createRunRecorder } from './serverRuns.js';

const LONGEST_BELIEVED_BREAK_MS = 30 * DAY;
const HOLD_MS = HOUR;
// A clock that went back may be behind, or may just have been put right. One that stays there this long was put right.
const DOUBT_MS = DAY;
const EARLIEST_POSSIBLE = Date.UTC(2026, 0, 1);

export async function openClock({ db, log }) {
  const startedAt = Date.now();
  const lastRanAt = (await findLastRanAt(db.read)) ?? startedAt;
  const recordRun = createRunRecorder(db);
  const isLongAfter = (now) => now - lastRanAt > LONGEST_BELIEVED_BREAK_MS;
  const warn = (now, ranAt, message) => log.warn({ now: iso(now), lastRanAt: iso(ranAt) }, message);
  let heldUntil = isLongAfter(startedAt) ? startedAt + HOLD_MS : undefined;
  let latest = lastRanAt;
  let behindSince;

  /** Every question reads the clock anew, so that a jump counts at once. */
  function read() {
    const now = Date.now();
    if (heldUntil) heldUntil = isLongAfter(now) && now < heldUntil ? Math.min(heldUntil, now + HOLD_MS) : undefined;
    if (!heldUntil) latest = Math.max(latest, now);
    if (!isFromTheFuture(latest, now)) behindSince = undefined;
    else if (behindSince === undefined || now < behindSince) {
      behindSince = now;
      warn(now, latest, 'the clock has gone back: if it is wrong, set it right');
    }
    return now;
  }

  if (heldUntil) {
    const message = 'the clock is over 30 days past the last run: check it. For an hour nothing is erased or released';
    warn(startedAt, lastRanAt, message);
  }

  return {
    /** While true, nothing is to be erased or released because of the time. */
    isOnHold() {
      read();
      return heldUntil !== undefined;
    },

    /** How the time compares with the last run: 'ok', or far 'ahead', or 'behind'. */
    verdict() {
      read();
      if (heldUntil) return 'ahead';
      return behindSince === undefined ? 'ok' : 'behind';
    },

    /** The earliest that the time may really be. What is lost by expiring, such as a sign-in, is judged by this. */
    earliest() {
      const now = read();
      return heldUntil ? lastRanAt : now;
    },

    /** The latest that the time is known to have been. */
    latest: () => Math.max(read(), latest),

    /** Throws a 503 for a phone's stamp that may look too new only because this clock is behind. */
    refuseIfBehind(stamp) {
      const now = read();
      // If the clock is behind, the real time is past `latest`, and no phone keeps a point for over a day.
      if (behindSince !== undefined && isFromTheFuture(stamp, now) && stamp > latest - DAY) throw clockBehind();
    },

    /** Records that the server is at work. A time that is on hold is not recorded, so a restart holds again. */
    async record(options) {
      const now = read();
      if (heldUntil) return;
      if (behindSince !== undefined && now > Math.max(behindSince + DOUBT_MS, EARLIEST_POSSIBLE)) {
        await db.write((tx) => forgetRunsAfter(tx, now));
        latest = now;
      }
      await recordRun(now, options);
    },
  };
}
