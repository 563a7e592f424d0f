// Both ends of a worker thread that takes one call at a time.
import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

// A call's garbage is small, and the default nursery would hold three times this.
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

/** Starts a module that uses `answerCalls`. If its thread dies, the call under way fails and the next starts another. */
export function startThread(module, workerData, log) {
  let worker;
  let waiting;

  const start = () =>
    new Worker(module, { workerData, resourceLimits: HEAP })
      .on('message', (message) => {
        if (typeof message === 'string') waiting.resolve(JSON.parse(message));
        else if (message.warning) log.warn({ err: message.error }, message.warning);
        else waiting.reject(Object.assign(new Error(message.error.message), message.error));
      })
      .on('error', (error) => {
        log.error({ err: error }, 'a thread stopped');
        worker = undefined;
        waiting?.reject(error);
      });

  worker = start();
  return {
    call: (question = {}) =>
      new Promise((resolve, reject) => {
        waiting = { resolve, reject };
        // JSON crosses between threads faster than objects do.
        (worker ??= start()).postMessage(JSON.stringify(question));
      }),
    async close() {
      if (!worker) return;
      worker.postMessage({ close: true });
      await once(worker, 'exit');
    },
  };
}

const describe = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** A log for a worker thread, whose warnings go to the main one's. */
export const threadLog = { warn: ({ err }, warning) => parentPort.postMessage({ warning, error: describe(err) }) };

export function answerCalls(answer, close) {
  parentPort.on('message', async (message) => {
    if (message.close) {
      await close();
      parentPort.close();
      return;
    }
    try {
      parentPort.postMessage(JSON.stringify(await answer(JSON.parse(message))));
    } catch (error) {
      parentPort.postMessage({ error: describe(error) });
    }
  });
}
