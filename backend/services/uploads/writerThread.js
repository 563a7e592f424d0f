import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// A batch's garbage is small, and the default nursery would hold three times this.
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

/** Hands one batch at a time to the upload thread, and replaces the thread if it dies. */
export function startWriterThread({ config: { databaseUrl, dataDir }, db, log }) {
  let worker;
  let waiting;

  function start() {
    return new Worker(new URL('worker.js', import.meta.url), {
      workerData: { databaseUrl, dataDir },
      resourceLimits: HEAP,
    })
      .on('message', ({ outcomes, error, warning }) => {
        if (warning) log.warn({ err: error }, warning);
        else if (error) waiting.reject(Object.assign(new Error(error.message), error));
        else waiting.resolve(JSON.parse(outcomes));
      })
      .on('error', (error) => {
        log.error({ err: error }, 'the upload thread stopped');
        worker = undefined;
        waiting?.reject(error);
      });
  }

  const send = (uploads) =>
    new Promise((resolve, reject) => {
      waiting = { resolve, reject };
      worker ??= start();
      // JSON crosses between threads faster than objects do.
      worker.postMessage({ uploads: JSON.stringify(uploads), now: Date.now() });
    });

  worker = start();
  return {
    /** Calls `takeUploads` only when it is this thread's turn to write, so that the batch is as full as it can be. */
    store: (takeUploads) => db.takeWriteTurn(() => send(takeUploads())),
    async close() {
      if (!worker) return;
      worker.postMessage({ close: true });
      await once(worker, 'exit');
    },
  };
}
