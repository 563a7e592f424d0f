import lodash from 'lodash';
import { listListeners } from '../models/listeners.js';
import { roomsOf } from './rooms.js';

const AUDIT_EVERY_MS = 10_000;

async function audit(io, db) {
  const sockets = [...io.sockets.sockets.values()];
  const sessionIds = lodash.uniq(sockets.map(({ data }) => data.sessionId));
  const listeners = lodash.keyBy(await listListeners(db.read, sessionIds), 'sessionId');
  for (const socket of sockets) {
    const listener = listeners[socket.data.sessionId];
    const isRight = listener && lodash.xor([...socket.rooms], [socket.id, ...roomsOf(listener)]).length === 0;
    if (!isRight) socket.conn.close();
  }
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
