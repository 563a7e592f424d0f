// Deleting months of a member's history in one transaction would hold up every upload, and so every alert. It goes a
// batch at a time before the member does, and the transaction that finds little left finishes the job.
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteHistoryOf } from '../../models/location/history.js';

export const ROWS_PER_BATCH = 250;

/** What a step returns to be run again. */
export const UNFINISHED = Symbol('unfinished');

/** Deletes one batch of a member's points, events and alerts. Returns whether more may be left. */
export const shedHistory = async ({ tx }, userId) =>
  (await deleteHistoryOf(tx, userId, ROWS_PER_BATCH)) === ROWS_PER_BATCH;

/** Runs a transaction until it finishes, resting in between for as long as it took. */
export async function inSteps(step) {
  for (;;) {
    const startedAt = performance.now();
    const result = await step();
    if (result !== UNFINISHED) return result;
    await sleep(performance.now() - startedAt);
  }
}
