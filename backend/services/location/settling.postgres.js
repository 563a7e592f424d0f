import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { requirePostgres, startCluster } from '../../testing/cluster.js';
import { until } from '../../testing/until.js';
import { eventLog, familyWithHome, ride } from '../../testing/walking.js';

requirePostgres();

test('two processes settle a ride that ends in silence once', async (t) => {
  const { servers, close } = await startCluster();
  t.after(close);
  const { parent, child } = await familyWithHome(servers[0]);
  const heard = await servers[1].listen(parent);
  const settled = () => heard.filter(({ event }) => event === 'spot:event');
  await ride(child, 400, 100);

  await Promise.all(servers.map((server) => server.advance(3 * MINUTE)));
  await until(() => settled().length > 0, 'the arrival');
  await ride(child, 100);
  assert.deepEqual([settled().length, (await parent.inbox('spot')).length], [1, 1]);
  assert.equal((await eventLog(parent, child)).length, 1);
});
