// The thread that writes uploads, so that the rules and the wait for the disk never hold up the main one.
import { workerData } from 'node:worker_threads';
import { openDatabase } from '../../database/index.js';
import { answerCalls, threadLog } from '../../thread.js';
import { createBatcher } from './batcher.js';
import { storeUploads } from './storeUploads.js';

const db = await openDatabase(workerData, threadLog);
// On PostgreSQL a batch mostly waits, for round trips or a family's lock, and others can go on meanwhile.
const atOnce = workerData.databaseUrl ? 3 : 1;

answerCalls(
  createBatcher((batch) => db.write((tx) => storeUploads(tx, batch)), { atOnce }),
  db.close,
);
