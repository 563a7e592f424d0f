import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '@family/rules/time/durations';
import { startTestApp } from '../../testing/testApp.js';
import { eventTypes, familyWithHome, routePath, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

test('a late renewal keeps the history from before the lapse and from during it', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 900, 0);
  server.advance(30 * DAY + HOUR);
  await walk(child, 900);
  server.advance(2 * DAY);
  await parent.ok('POST', '/billing/purchase', {});
  server.advance(20 * DAY);

  assert.deepEqual(await eventTypes(parent, child), ['arrive', 'depart']);
  assert.equal((await parent.inbox('spot')).length, 2);
  assert.equal((await parent.ok('GET', routePath(child))).points.length, 3);
});
