import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '@family/rules/time/durations';
import { runDueTimers } from '../timers/runner.js';
import { inFamilyTransaction } from '../transactions.js';
import { setPlan } from './tiers.js';
import { startTestApp } from '../../testing/testApp.js';
import { eventTypes, familyWithHome, routePath, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

test('a late renewal keeps the history from before the lapse and from during it', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 900, 0);
  server.advance(30 * DAY + HOUR);
  await walk(child, 900, 950);
  server.advance(2 * DAY);
  await parent.ok('POST', '/billing/purchase', {});
  server.advance(20 * DAY);

  assert.deepEqual(await eventTypes(parent, child), ['arrive', 'depart']);
  assert.equal((await parent.inbox('spot')).length, 2);
  assert.equal((await parent.ok('GET', routePath(child))).points.length, 4);
});

test('an upgrade whose server stopped just after the commit still extends the history', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  const plan = { subscriberId: parent.id, expiresAt: server.now() + 30 * DAY };
  await inFamilyTransaction(server.context, parent.familyId, (transaction) =>
    setPlan({ ...transaction, afterCommit: () => {} }, plan),
  );
  server.advance(10 * DAY);
  await runDueTimers(server.context);
  assert.deepEqual(await eventTypes(parent, child), ['arrive']);
  assert.equal((await parent.ok('GET', routePath(child))).points.length, 2);
});
