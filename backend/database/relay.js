import pg from 'pg';
import { createNotifier } from './notifier.js';

const MOST_UNSENT = 2000;

/**
 * The connections on which server processes talk to each other. Statements share one pipelined connection, so they
 * arrive in the order in which they were sent, which a pool would not keep, and none waits for a round trip.
 */
export function openRelay(settings, report) {
  const newClient = (options) => new pg.Client({ ...settings, ...options }).on('error', report);
  let sender;
  let unsent = 0;
  let isClosed = false;

  function openSender() {
    const client = newClient({ pipeline: true });
    const opened = client.connect().then(() => client);
    const forget = () => sender === opened && (sender = undefined);
    client.on('error', forget).on('end', forget);
    opened.catch(forget);
    return opened;
  }

  async function send(text, values) {
    if (isClosed) throw new Error('The relay is closed');
    if (unsent >= MOST_UNSENT) throw new Error('The other processes are too far behind');
    unsent += 1;
    try {
      sender ??= openSender();
      return await (await sender).query(text, values);
    } finally {
      unsent -= 1;
    }
  }

  const { notify, sendGathered } = createNotifier(send);

  return {
    notify,

    query(text, values) {
      sendGathered();
      return send(text, values);
    },

    /** A connection of its own that already listens. The caller ends it. */
    async listen(channel) {
      const client = newClient();
      try {
        await client.connect();
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
        return client;
      } catch (error) {
        await client.end();
        throw error;
      }
    },

    /** Sends what is left first. */
    async close() {
      sendGathered();
      isClosed = true;
      await sender?.then((client) => client.end(), report);
    },
  };
}
