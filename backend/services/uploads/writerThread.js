import { unavailable } from '../../errors.js';
import { createThread, unpackError } from '../../thread.js';
import { weightOf } from './weight.js';

// Sixteen single points. Phones wait for a reply before they send again, so if all were handed over at once, the two
// threads would take turns.
const GROUP_WEIGHT = 176;
const MAX_WAITING_WEIGHT = 50_000;

/** Passes uploads to the upload thread in small groups, so that it has its next batch before it has ended the last. */
export function createWriterThread({ config: { databaseUrl, dataDir }, db, clock, log }) {
  const thread = createThread(new URL('worker.js', import.meta.url), { databaseUrl, dataDir }, log);
  const underWay = new Set();
  let waitingWeight = 0;
  let gathering;

  async function write(group) {
    await new Promise((resolve) => {
      group.close = resolve;
      setImmediate(resolve);
    });
    if (gathering === group) gathering = undefined;
    try {
      const { uploads } = group;
      return await db.lendWriteTurn(() => thread.call({ uploads, now: Date.now(), earliest: clock.earliest() }));
    } finally {
      waitingWeight -= group.weight;
      underWay.delete(group.written);
    }
  }

  function openGroup() {
    const group = { uploads: [], weight: 0 };
    underWay.add((group.written = write(group)));
    return group;
  }

  return {
    /** Spares the first upload the wait for the thread's start. */
    warmUp: thread.start,
    async submit(upload) {
      if (waitingWeight > MAX_WAITING_WEIGHT) throw unavailable();
      const group = (gathering ??= openGroup());
      const index = group.uploads.push(upload) - 1;
      waitingWeight += weightOf(upload);
      group.weight += weightOf(upload);
      if (group.weight >= GROUP_WEIGHT) group.close();
      const outcome = (await group.written)[index];
      if (outcome.failure) throw unpackError(outcome.failure);
      return outcome;
    },
    async close() {
      await Promise.allSettled(underWay);
      await thread.close();
    },
  };
}
