import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { offsetBy } from '@family/rules/location/geo';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import fc from 'fast-check';
import lodash from 'lodash';
import { startTestApp } from '../../testing/testApp.js';
import { HOME, eventLog, familyWithHome, fixAt, ride, walk } from '../../testing/walking.js';
import { runDueTimers } from '../timers/runner.js';
import { inFamilyTransaction } from '../transactions.js';
import { findAttendance } from './attendance.js';

const server = await startTestApp();
after(() => server.close());

const told = async (reader) => (await reader.inbox('spot')).map(({ data }) => data.type);

function wait(ms) {
  server.advance(ms);
  return runDueTimers(server.context);
}

test('a ride through alerts nobody, is never "at" the spot, and is logged as passed', async () => {
  const { parent, child } = await familyWithHome(server);
  assert.equal((await ride(child, 400, 100)).pending, true);
  assert.equal((await parent.cardOf(child)).spot, null);
  await ride(child, -300);
  await wait(5 * MINUTE);
  const log = (await eventLog(parent, child)).map(({ type, confirmedAt, passed }) => [type, confirmedAt, passed]);
  assert.deepEqual(log, [['arrive', null, false], ['depart', null, true]]); // prettier-ignore
  assert.deepEqual(await told(parent), []);
});

test('a ride that ends in silence is announced after two minutes, once', async () => {
  const { parent, child } = await familyWithHome(server);
  await ride(child, 400, 100);
  const heard = await server.listen(parent);
  await wait(100 * SECOND);
  assert.deepEqual(await told(parent), []);
  await wait(20 * SECOND);
  assert.equal(heard.find(({ event }) => event === 'location:update').payload.placeName, 'Home');
  await walk(child, 100);
  assert.deepEqual(await told(parent), ['arrive']);
});

test('what is held back is dropped when the member hides or leaves', async () => {
  const [parent, hider, leaver] = await server.family('Mum', 'Hider', 'Leaver');
  await parent.addSpot({ name: 'Home', ...HOME });
  for (const member of [hider, leaver]) await ride(member, 400, 100);
  await hider.share(false);
  await leaver.ok('DELETE', `/members/${leaver.id}`);
  await wait(5 * MINUTE);
  assert.deepEqual(await told(parent), []);
});

test('a dead phone that wakes elsewhere gives both crossings their span, in order', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.addSpot({ name: 'School', ...offsetBy(HOME, 3000) });
  await walk(child, 3000);
  const { recordedAt } = (await parent.cardOf(child)).location;
  server.advance(6 * HOUR);
  await walk(child, 0);
  assert.deepEqual(
    (await eventLog(parent, child)).map(({ notBefore }) => notBefore),
    [recordedAt, recordedAt],
  );
  const bodies = (await parent.inbox('spot')).map(({ body }) => body.replaceAll(/\d\d:\d\d/g, 'T'));
  assert.deepEqual(bodies, ['Kid left School between T and T', 'Kid arrived at Home by T']);
});

test('a late check counts a stop at the place, and not a drive past it', async () => {
  const [driver, swimmer] = await server.family('Driver', 'Swimmer');
  const since = server.now();
  await ride(driver, 400, 100, -900);
  await walk(swimmer, 900, 100, 900);
  const stateOf = ({ id, familyId }) =>
    inFamilyTransaction(server.context, familyId, async (transaction) => {
      return (await findAttendance(transaction, { id, shareLocation: true }, HOME, since)).state;
    });
  assert.deepEqual([await stateOf(driver), await stateOf(swimmer)], ['notThere', 'there']);
});

test('live uploads with the timer confirm what a backlog does, however it is batched', async () => {
  const step = fc.record({
    metres: fc.integer({ min: 0, max: 500 }),
    afterMs: fc.constantFrom(15 * SECOND, MINUTE, 3 * MINUTE, 31 * MINUTE),
    speedMps: fc.constantFrom(0, 1.3, 10),
  });
  const steps = fc.array(step, { minLength: 20, maxLength: 25 });
  const property = fc.asyncProperty(steps, fc.integer({ min: 1, max: 25 }), async (journey, size) => {
    const [live, backlog] = await server.family('Live', 'Backlog');
    await live.addSpot({ name: 'Home', ...HOME });
    const points = [];
    for (const { metres, afterMs, speedMps } of journey) {
      await wait(afterMs);
      points.push({ ...fixAt(metres, server.now()), speedMps });
      await live.upload(points.slice(-1));
    }
    for (const chunk of lodash.chunk(points, size)) await backlog.upload(chunk);
    await wait(2 * MINUTE);
    const logOf = async (member) => (await eventLog(live, member)).map((it) => lodash.omit(it, 'id', 'userId'));
    assert.deepEqual(await logOf(backlog), await logOf(live));
    const types = await told(backlog);
    assert.ok(types.every((type, index) => type !== types[index - 1]));
  });
  await fc.assert(property, { seed: 12, numRuns: 6 });
});
