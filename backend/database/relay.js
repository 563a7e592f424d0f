import pg from 'pg';
import { createNotifier } from './notifier.js';

/**
 * The connections on which server processes talk to each other. Statements share one connection, so they
 * arrive in the order in which they were sent, which a pool would not keep.
 */
export function openRelay(settings, report) {
  const newClient = (options) => new pg.Client({ ...settings, ...options }).on('error', report);
  let sender;
  let isClosed = false;

  function openSender() {
    const client = newClient({ pipeline: true });
    const opened = client.connect().then(() => client);
    const forget = () => sender === opened && (sender = undefined);
    client.on('error', forget).on('end', forget);
    opened.catch(forget);
    return opened;
  }

  async function query(text, values) {
    if (isClosed) throw new Error('The relay is closed');
    sender ??= openSender();
    return (await sender).query(text, values);
  }

  const { notify, drained } = createNotifier(query);
  return {
    query,
    notify,
    drained,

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
      await drained();
      isClosed = true;
      await sender?.then((client) => client.end(), report);
    },
  };
}
