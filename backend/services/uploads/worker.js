// The thread that writes uploads, so that the rules and the wait for the disk never hold up the main one.
import { workerData } from 'node:worker_threads';
import { openDatabase } from '../../database/index.js';
import { answerCalls, threadLog } from '../../thread.js';
import { storeUploads } from './storeUploads.js';

const db = openDatabase(workerData, threadLog);

answerCalls((batch) => db.write((tx) => storeUploads(tx, batch)), db.close);
