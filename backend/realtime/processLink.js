import { EventEmitter, once } from 'node:events';
import { setImmediate as letAdapterReact } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';

const CHANNEL = 'socket.io#/';
const NOTIFY = 'SELECT pg_notify($1, $2)';
// PostgreSQL takes fewer than 8000 bytes, and the adapter's default lets exactly 8000 through.
const LONGEST_NOTIFY_BYTES = 7999;
const WAIT_FOR_LINK_MS = 5000;

/**
 * Joins this process's sockets to those of the others. Given a pool, the adapter would send events out of order, leak a
 * connection each time PostgreSQL restarts, and not say that it had gone deaf, so it gets the relay in a pool's shape.
 */
export function linkProcesses(io, { relay, log, onBreak }) {
  const link = new EventEmitter().setMaxListeners(0);
  const errorHandler = (error) => log.warn({ err: error }, 'could not reach the other processes');
  let isUp = false;
  let isClosed = false;
  let listening;

  async function listen() {
    const client = await relay.listen(CHANNEL);
    client.release = () => {};
    client.once('end', () => {
      isUp = false;
      onBreak();
    });
    isUp = true;
    link.emit('up');
    return client;
  }

  // The adapter's `close` misses a connection that is still opening, and then reconnects for ever. So the link ends
  // its own connection, and leaves any later attempt unanswered.
  const connect = () => (isClosed ? new Promise(() => {}) : (listening = listen()));

  const query = (text, values) => (text === NOTIFY ? relay.notify(...values) : relay.query(text, values));
  io.adapter(createAdapter({ connect, query }, { errorHandler, payloadThreshold: LONGEST_NOTIFY_BYTES }));
  return {
    /** Rejects if this process does not hear the others soon. */
    whenUp: async () => isUp || once(link, 'up', { signal: AbortSignal.timeout(WAIT_FOR_LINK_MS) }),
    /** Resolves once all that was sent so far has reached PostgreSQL, or has failed to. */
    flush: () => relay.query('select').catch(errorHandler),
    async close() {
      isClosed = true;
      await listening.then((client) => client.removeAllListeners('end').end(), errorHandler);
      // Last, since the adapter sets a timer to reconnect when an attempt fails.
      await letAdapterReact();
      await io.sockets.adapter.close();
    },
  };
}
