import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '@family/rules/time/durations';
import { fromNow, say } from '../../testing/messages.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { until } from '../../testing/until.js';

// More than one batch.
const TEXTS = Array.from({ length: 70 }, (_, count) => `Message ${count}`);

/** Schedules the texts for about an hour ahead, and gives the member who is to get them. */
async function scheduleMany(server) {
  const [ann, ben] = await server.family('Ann', 'Ben');
  for (const [count, text] of TEXTS.entries()) await say(ann, text, { sendAt: fromNow(server, HOUR + count * SECOND) });
  return ben;
}

const alertsTo = async (member) => (await member.inbox('message')).map(({ body }) => body);

test('messages that fall due while the server is down go out once, though it is killed as it starts', async (t) => {
  const server = await startServerProcess();
  t.after(() => server.close());
  const ben = await scheduleMany(server);

  await server.stop();
  server.aheadMs += 2 * HOUR;
  await server.start();
  await server.stop();
  await server.start();

  await until(async () => (await alertsTo(ben)).length >= TEXTS.length, 'the alerts');
  assert.deepEqual(await alertsTo(ben), TEXTS);
});
