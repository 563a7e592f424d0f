import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { answerCalls } from '../thread.js';

const connection = new Sqlite(workerData.file, { fileMustExist: true });
connection.pragma('synchronous = FULL');

// A passive checkpoint copies what it can from the log, and makes no reader or writer wait. `log` is the log's length.
answerCalls(
  () => connection.pragma('wal_checkpoint(PASSIVE)')[0].log,
  () => connection.close(),
);
