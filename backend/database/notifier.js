const MOST_UNSENT = 10_000;

/**
 * Sends NOTIFYs in order, those that gather during one statement all in the next. Each statement is a round trip and a
 * commit, which cost both ends more than the event itself does.
 */
export function createNotifier(query) {
  let gathering;
  let sending = Promise.resolve();
  let unsent = 0;

  function gather(channel) {
    const batch = { channel, payloads: new Set() };
    async function send() {
      if (gathering === batch) gathering = undefined;
      const statement = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';
      await query(statement, [channel, [...batch.payloads]]).finally(() => (unsent -= batch.payloads.size));
    }
    batch.sent = sending = sending.then(send, send);
    return batch;
  }

  return {
    notify(channel, payload) {
      if (unsent >= MOST_UNSENT) return Promise.reject(new Error('The other processes are too far behind'));
      // PostgreSQL drops a payload that its transaction has already sent.
      if (gathering?.channel !== channel || gathering.payloads.has(payload)) gathering = gather(channel);
      unsent += 1;
      gathering.payloads.add(payload);
      return gathering.sent;
    },

    /** Resolves once all that was given so far has been sent, or has failed to be. */
    drained: () => Promise.allSettled([sending]),
  };
}
