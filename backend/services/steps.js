// One transaction over months of rows would hold up every upload, and so every alert. Such work goes a batch at a time.
import { setTimeout as sleep } from 'node:timers/promises';

export const ROWS_PER_BATCH = 200;
// A member's points lie side by side, under no other index.
export const POINTS_PER_BATCH = 2000;

/** What a step returns to be run again. */
export const UNFINISHED = Symbol('unfinished');

/** Runs a step until it finishes. It rests for as long as each took, so a busy server gives it at most half its time. */
export async function inSteps(step) {
  for (;;) {
    const startedAt = performance.now();
    const result = await step();
    if (result !== UNFINISHED) return result;
    await sleep(performance.now() - startedAt);
  }
}

/** Calls `doSome(limit)`, which returns how many rows it dealt with, until a batch is not full. */
export const inBatches = (doSome, stopping, limit = ROWS_PER_BATCH) =>
  inSteps(async () => (!stopping?.aborted && (await doSome(limit)) === limit ? UNFINISHED : undefined));
