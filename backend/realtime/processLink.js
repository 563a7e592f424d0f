import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';

const CHANNEL = 'socket.io#/';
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

  async function connect() {
    const client = await relay.listen(CHANNEL);
    client.release = () => client.end();
    client.once('end', () => {
      isUp = false;
      onBreak();
    });
    isUp = true;
    link.emit('up');
    return client;
  }

  io.adapter(createAdapter({ connect, query: relay.query }, { errorHandler, payloadThreshold: LONGEST_NOTIFY_BYTES }));
  return {
    /** Rejects if this process does not hear the others soon. */
    whenUp: async () => isUp || once(link, 'up', { signal: AbortSignal.timeout(WAIT_FOR_LINK_MS) }),
    /** Resolves once all that was sent so far has reached PostgreSQL, or has failed to. */
    flush: () => relay.query('select').catch(errorHandler),
  };
}
