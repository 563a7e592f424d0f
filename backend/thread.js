// Both ends of a worker thread that answers calls.
import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

// A call's garbage is small, and the default nursery would hold three times this.
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

// JSON crosses between threads faster than objects do.
const send = (port, message) => port.postMessage(JSON.stringify(message));

/** An error as it crosses between threads, and back. */
export const packError = ({ name, code, message, stack }) => ({ name, code, message, stack });
export const unpackError = (packed) => Object.assign(new Error(packed.message), packed);

/** Runs a module that uses `answerCalls`. A call starts it if need be. If it dies, the calls under way fail. */
export function createThread(module, workerData, log) {
  const underWay = new Map();
  let lastId = 0;
  let worker;

  function onMessage(text) {
    const { id, answer, error, warning } = JSON.parse(text);
    if (warning) return log.warn({ err: error }, warning);
    const call = underWay.get(id);
    underWay.delete(id);
    return error ? call?.reject(unpackError(error)) : call?.resolve(answer);
  }

  function onDeath(error) {
    log.error({ err: error }, 'a thread stopped');
    worker = undefined;
    for (const { reject } of underWay.values()) reject(error);
    underWay.clear();
  }

  const start = () =>
    (worker ??= new Worker(module, { workerData, resourceLimits: HEAP }).on('message', onMessage).on('error', onDeath));

  return {
    start,
    call: (question) =>
      new Promise((resolve, reject) => {
        underWay.set(++lastId, { resolve, reject });
        send(start(), { id: lastId, question });
      }),
    async close() {
      if (!worker) return;
      send(worker, { close: true });
      await once(worker, 'exit');
    },
  };
}

/** A log for a worker thread, whose warnings go to the main one's. */
export const threadLog = { warn: ({ err }, warning) => send(parentPort, { warning, error: packError(err) }) };

export function answerCalls(answer, close) {
  parentPort.on('message', async (text) => {
    const { id, question, close: isLast } = JSON.parse(text);
    if (isLast) {
      await close();
      parentPort.close();
      return;
    }
    try {
      send(parentPort, { id, answer: await answer(question) });
    } catch (error) {
      send(parentPort, { id, error: packError(error) });
    }
  });
}
