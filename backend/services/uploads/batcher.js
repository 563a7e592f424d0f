import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { isOutage } from '../../database/outage.js';
import { unavailable } from '../../errors.js';

const MAX_BATCH_WEIGHT = 4000;
const MIN_SPLIT = 16;
const MAX_WAITING_WEIGHT = 50_000;

// An upload costs about as much as ten of its points do.
const weightOf = ({ points }) => 10 + points.length;

/** Gathers the uploads that arrive while one batch is being written into the next, so that they share a disk sync. */
export function createBatcher(writer) {
  const waiting = [];
  let waitingWeight = 0;
  let lastCount = 0;
  let draining;

  // Phones wait for a reply before they send again. With all of them in one batch the two threads would take
  // turns; with half, one half is being written while the other is answered and read.
  function takeBatch() {
    const most = Math.min(waiting.length, Math.max(MIN_SPLIT, (waiting.length + lastCount) / 2));
    let [count, weight] = [0, 0];
    while (count < most && weight < MAX_BATCH_WEIGHT) weight += weightOf(waiting[count++].upload);
    waitingWeight -= weight;
    lastCount = count;
    return waiting.splice(0, count);
  }

  async function write(take) {
    let batch;
    try {
      const outcomes = await writer.store(() => (batch = take()).map(({ upload }) => upload));
      // After the next batch has been handed over, so that the writer is not kept waiting for these replies.
      setImmediate(() => batch.forEach(({ resolve }, index) => resolve(outcomes[index])));
    } catch (error) {
      batch ??= take();
      // A fault that one upload causes must not fail the strangers who shared its batch.
      if (batch.length > 1 && !isOutage(error)) for (const item of batch) await write(() => [item]);
      else for (const { reject } of batch) reject(error);
    }
  }

  async function drain() {
    await afterThisTurn();
    while (waiting.length > 0) await write(takeBatch);
    draining = undefined;
  }

  return {
    submit(upload) {
      if (waitingWeight > MAX_WAITING_WEIGHT) return Promise.reject(unavailable());
      waitingWeight += weightOf(upload);
      draining ??= drain();
      return new Promise((resolve, reject) => waiting.push({ upload, resolve, reject }));
    },
    async close() {
      await draining;
      await writer.close();
    },
  };
}
