// The thread that writes uploads, so that the rules and the wait for the disk never hold up the main one.
import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../../database/index.js';
import { storeUploads } from './storeUploads.js';

const describe = ({ name, code, message, stack }) => ({ name, code, message, stack });
const log = { warn: ({ err }, warning) => parentPort.postMessage({ warning, error: describe(err) }) };
const db = openDatabase(workerData, log);

parentPort.on('message', async ({ uploads, now, close }) => {
  if (close) {
    await db.close();
    parentPort.close();
    return;
  }
  try {
    const outcomes = await db.write((tx) => storeUploads(tx, JSON.parse(uploads), now));
    parentPort.postMessage({ outcomes: JSON.stringify(outcomes) });
  } catch (error) {
    parentPort.postMessage({ error: describe(error) });
  }
});
