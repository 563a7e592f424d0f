import { setTimeout as sleep } from 'node:timers/promises';
import lodash from 'lodash';
import { listListeners } from '../models/accounts/listeners.js';
import { roomsOf } from './rooms.js';

const AUDIT_EVERY_MS = 10_000;
const NEWS_TRAVELS_MS = 1000;

async function findMisplaced(db, sockets) {
  const sessionIds = lodash.uniq(sockets.map(({ data }) => data.sessionId));
  const listeners = lodash.keyBy(await listListeners(db.read, sessionIds), 'sessionId');
  return sockets.filter(({ id, rooms, data }) => {
    const listener = listeners[data.sessionId];
    return !listener || lodash.xor([...rooms], [id, ...roomsOf(listener)]).length > 0;
  });
}

async function audit(io, db) {
  const suspects = await findMisplaced(db, [...io.sockets.sockets.values()]);
  if (suspects.length === 0) return;
  // The change may have only just been committed, with word of it on the way.
  await sleep(NEWS_TRAVELS_MS, undefined, { ref: false });
  for (const socket of await findMisplaced(db, suspects)) socket.conn.close();
}

/**
 * A process can die between committing a removal and telling the others. So each one also checks its sockets against
 * the database, and drops any that is in the wrong rooms. Returns a function that stops the checks.
 */
export function auditSockets(io, { db, log }) {
  const report = (error) => log.warn({ err: error }, 'could not check the sockets');
  const timer = setInterval(() => audit(io, db).catch(report), AUDIT_EVERY_MS);
  return () => clearInterval(timer);
}
