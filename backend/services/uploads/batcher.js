import { setImmediate as letCallsIn } from 'node:timers/promises';
import lodash from 'lodash';
import { isOutage } from '../../database/outage.js';
import { packError } from '../../thread.js';
import { weightOf } from './weight.js';

const MAX_BATCH_WEIGHT = 4000;

/**
 * Joins the groups that arrive while a batch is being written into the next, so that they share a disk sync. Both
 * `store` and the function returned take `{ uploads, now, earliest }`, and give an outcome for each upload.
 */
export function createBatcher(store, { atOnce }) {
  const waiting = [];
  let draining = 0;

  function takeGroups() {
    let [count, weight] = [0, 0];
    while (count < waiting.length && weight < MAX_BATCH_WEIGHT) {
      weight += lodash.sumBy(waiting[count++].group.uploads, weightOf);
    }
    return waiting.splice(0, count);
  }

  async function write(batch) {
    try {
      return await store(batch);
    } catch (error) {
      if (batch.uploads.length === 1 || isOutage(error))
        return batch.uploads.map(() => ({ failure: packError(error) }));
      // A fault that one upload causes must not fail the strangers who shared its batch.
      const outcomes = [];
      for (const upload of batch.uploads) outcomes.push(...(await write({ ...batch, uploads: [upload] })));
      return outcomes;
    }
  }

  async function drain() {
    draining += 1;
    for (await letCallsIn(); waiting.length > 0; await letCallsIn()) {
      const taken = takeGroups();
      const outcomes = await write({ ...taken.at(-1).group, uploads: taken.flatMap(({ group }) => group.uploads) });
      for (const { group, resolve } of taken) resolve(outcomes.splice(0, group.uploads.length));
    }
    draining -= 1;
  }

  return (group) =>
    new Promise((resolve) => {
      waiting.push({ group, resolve });
      if (draining < atOnce) drain();
    });
}
