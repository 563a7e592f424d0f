const MOST_IN_BATCH = 50;
const NOTIFY_ALL = 'select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as given(channel, payload)';

/** A statement costs more than its notification, so those that come while one is on its way share the next. */
export function createNotifier(query) {
  let gathering;
  let underWay = 0;

  function openBatch() {
    const batch = { channels: [], payloads: new Set() };
    batch.sent = new Promise((resolve) => (batch.follow = resolve));
    return batch;
  }

  function sendGathered() {
    if (!gathering) return;
    const { channels, payloads, follow } = gathering;
    gathering = undefined;
    underWay += 1;
    follow(query(NOTIFY_ALL, [channels, [...payloads]]).finally(() => --underWay === 0 && sendGathered()));
  }

  return {
    sendGathered,
    notify(channel, payload) {
      // PostgreSQL would deliver only the first of two that are alike.
      if (gathering?.payloads.has(payload) || gathering?.payloads.size === MOST_IN_BATCH) sendGathered();
      if (!gathering && underWay === 0) queueMicrotask(sendGathered);
      gathering ??= openBatch();
      gathering.channels.push(channel);
      gathering.payloads.add(payload);
      return gathering.sent;
    },
  };
}
