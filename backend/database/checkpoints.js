// A commit goes to SQLite's write-ahead log, and a checkpoint later copies its pages to the database file. Left to
// SQLite, one unlucky commit does that and waits for thousands of scattered writes, with every upload behind it.
import { open } from 'node:fs/promises';
import { pause } from '../pause.js';
import { createThread } from '../thread.js';

// Little and often, since a commit's own sync waits behind whatever the disk is already writing.
const EVERY_MS = { busy: 10, idle: 100 };
const LONG_LOG_PAGES = 16_000;
const FEW_PAGES = 200;
const MOST_PASSES = 5;

/** Checkpoints on a thread of its own. `stop(closeDatabase)` ends that, and closes the database at the right moment. */
export async function startCheckpoints({ file, takeWriteTurn, log }) {
  const thread = createThread(new URL('checkpointWorker.js', import.meta.url), { file }, log);
  const handle = await open(file, 'r+');
  const stopping = new AbortController();

  let pages = 0;

  /** Returns whether the log has changed much. SQLite itself syncs the file only when it reaches the log's end. */
  async function copyAndSync() {
    const before = pages;
    pages = await thread.call();
    if (pages !== before) await handle.datasync();
    return Math.abs(pages - before) > FEW_PAGES;
  }

  // The log starts afresh only when a checkpoint reaches its end, which on a busy server needs a pause in the writes.
  // Each pass leaves less for that pause.
  async function checkpoint() {
    let isBehind = await copyAndSync();
    if (pages < LONG_LOG_PAGES) return;
    for (let pass = 0; pass < MOST_PASSES && isBehind; pass++) isBehind = await copyAndSync();
    await takeWriteTurn(thread.call);
  }

  async function repeat() {
    let failure;
    let changedAt = -Infinity;
    const isBusy = () => performance.now() - changedAt < EVERY_MS.idle;
    while (await pause(isBusy() ? EVERY_MS.busy : EVERY_MS.idle, stopping.signal)) {
      const [isFirstFailure, before] = [!failure, pages];
      failure = await checkpoint().catch((error) => error);
      if (pages !== before) changedAt = performance.now();
      if (failure && isFirstFailure) log.warn({ err: failure }, 'could not checkpoint the database');
    }
  }

  const repeating = repeat();
  return {
    async stop(closeDatabase) {
      stopping.abort();
      await repeating;
      await thread.close();
      await closeDatabase();
      // Last, because closing any handle on a file drops all of this process's locks on it, SQLite's included.
      await handle.close();
    },
  };
}
