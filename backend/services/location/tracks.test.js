import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { findTrack } from '../../models/location/tracks.js';
import { startTestApp } from '../../testing/testApp.js';
import { familyWithHome, fixAt, walk } from '../../testing/walking.js';
import { cleanUp } from '../upkeep/cleanup.js';

const server = await startTestApp();
after(() => server.close());

test('"at Home since" goes with the history, from Status, the socket and the disk', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  const { since } = (await parent.cardOf(child)).spot;
  server.advance(2 * DAY);
  await walk(child, 0);
  server.advance(2 * DAY);
  assert.equal((await parent.cardOf(child)).spot.since, null);

  await cleanUp(server.context);
  const stored = JSON.stringify(await findTrack(server.context.db.read, child.id));
  assert.ok(!stored.includes(String(Date.parse(since))));
  const heard = await server.listen(parent);
  await walk(child, 0);
  assert.equal(heard.find(({ event }) => event === 'location:update').payload.spot.since, null);
});

test('once a fast clock is put right, its points and switches outrank nothing', async () => {
  const [parent, walker, switcher, hider] = await server.family('Mum', 'Walker', 'Switcher', 'Hider');
  await parent.addSpot({ name: 'Home', ...fixAt(0, 0) });
  await switcher.share(false);
  server.advance(9 * HOUR);
  await walk(walker, 0, 900);
  await switcher.share(true);
  await hider.share(false);
  server.advance(-9 * HOUR);

  await walk(walker, 0);
  const { placeName, lastSpotEvent } = await parent.cardOf(walker);
  assert.deepEqual([placeName, lastSpotEvent.type], ['Home', 'arrive']);
  assert.equal((await parent.inbox('spot')).at(-1).data.type, 'arrive');
  assert.equal((await walk(switcher, 900)).accepted, 1);
  await hider.ok('PATCH', '/me', { shareLocation: true, changedAt: iso(server.now()) });
  assert.equal((await walk(hider, 900)).accepted, 1);
});

test('with its clock behind, the server asks for points again rather than drop them', async () => {
  const [member] = await server.family('Kid');
  server.advance(DAY);
  await walk(member, 0);
  const point = fixAt(900, server.now() + MINUTE);
  server.advance(-HOUR);
  assert.deepEqual(await member.refusal('POST', '/locations', { points: [point] }), [503, 'clock_behind']);
  server.advance(HOUR);
  assert.equal((await member.upload([point])).accepted, 1);
});
