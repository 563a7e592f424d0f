import { startThread } from '../../thread.js';

/** Hands one batch at a time to the upload thread. */
export function startWriterThread({ config: { databaseUrl, dataDir }, db, clock, log }) {
  const thread = startThread(new URL('worker.js', import.meta.url), { databaseUrl, dataDir }, log);
  return {
    /** Calls `takeUploads` only when it is this thread's turn to write, so that the batch is as full as it can be. */
    store: (takeUploads) =>
      db.takeWriteTurn(() => thread.call({ uploads: takeUploads(), now: Date.now(), earliest: clock.earliest() })),
    close: thread.close,
  };
}
