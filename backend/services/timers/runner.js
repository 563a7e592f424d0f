import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import { CLOCK_TOLERANCE_MS } from '@family/rules/stamps';
import { isOutage } from '../../database/outage.js';
import { bringTimersForward, claimTimer, listDueTimers, postponeTimer } from '../../models/timers.js';
import { inFamilyTransaction, inTransaction } from '../transactions.js';
import { TIMER_KINDS } from './kinds.js';

const TIMERS_PER_PAGE = 100;
const FIRST_RETRY_MS = 5 * SECOND;
const LONGEST_RETRY_MS = 10 * MINUTE;

/** The claim and the work commit together under the family's lock, so it happens once in whichever process. */
const runTimer = (context, listed) =>
  inFamilyTransaction(context, listed.familyId, async (transaction) => {
    const timer = await claimTimer(transaction.tx, listed, transaction.now);
    if (timer) await TIMER_KINDS[timer.kind].run(transaction, timer);
  });

async function retryLater(context, timer, error) {
  if (isOutage(error)) throw error;
  context.log.error({ err: error, timer: timer.kind, familyId: timer.familyId }, 'a timer failed');
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** timer.failures, LONGEST_RETRY_MS);
  await inTransaction(context, ({ tx, now }) => postponeTimer(tx, timer, now, now + waitMs));
}

/** Runs every timer that is due, oldest first. One that fails is tried again later, and holds up no other. */
export async function runDueTimers(context) {
  const mayRun = () => !context.stopping.aborted && !context.clock.isOnHold();
  while (mayRun()) {
    const timers = await listDueTimers(context.db.read, Date.now(), TIMERS_PER_PAGE);
    if (timers.length === 0) return;
    for (const timer of timers) {
      if (!mayRun()) return;
      await runTimer(context, timer).catch((error) => retryLater(context, timer, error));
      await letRequestsIn();
    }
  }
}

/** For when the clock has gone back: what was set in the future is looked at again now. */
export function rewindTimers(context) {
  const kinds = Object.keys(TIMER_KINDS).filter((kind) => !TIMER_KINDS[kind].isFixed);
  return inTransaction(context, ({ tx, now }) => bringTimersForward(tx, kinds, now + CLOCK_TOLERANCE_MS, now));
}
