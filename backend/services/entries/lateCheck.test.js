import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { iso } from '@family/rules/time/iso';
import { addEntry } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';
import { checkLateArrivals } from './lateCheck.js';

const server = await startTestApp();
after(() => server.close());

const POOL = { name: 'Pool', lat: 35, lng: 135 };

/** A family with a plan for the child that starts in 5 minutes. */
async function swimming(fields) {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const start = server.now() + 5 * MINUTE;
  const times = { start: iso(start), end: iso(start + HOUR) };
  await addEntry(mum, { title: 'Swimming', ...times, place: POOL, assigneeIds: [kid.id], lateAlert: true, ...fields });
  return { mum, kid };
}

const report = (member, metres, accuracyM = 15) =>
  member.upload([{ ...offsetBy(POOL, metres), accuracyM, recordedAt: iso(server.now()) }]);

/** Checks twice at once, as two processes would. */
async function noticesAfter(ms, reader) {
  server.advance(ms);
  await Promise.all([checkLateArrivals(server.context), checkLateArrivals(server.context)]);
  return (await reader.inbox('late')).map(({ body }) => body);
}

test('the family is told once, 10 minutes after the start, and again for the next date of a repeat', async () => {
  const { mum, kid } = await swimming({ repeat: 'daily' });
  server.advance(7 * MINUTE);
  await report(kid, 3000);
  assert.deepEqual(await noticesAfter(5 * MINUTE, mum), []);
  assert.match(String(await noticesAfter(4 * MINUTE, mum)), /^Kid has not arrived at Pool for \d\d:\d\d$/);
  assert.equal((await noticesAfter(MINUTE, mum)).length, 1);
  assert.deepEqual(await kid.inbox('late'), []);

  server.advance(DAY);
  await report(kid, 3000);
  assert.equal((await noticesAfter(0, mum)).length, 2);
});

test('a position from before the start proves nothing, so the check waits for a fresh one', async () => {
  const { mum, kid } = await swimming();
  await report(kid, 3000);
  assert.deepEqual(await noticesAfter(16 * MINUTE, mum), []);
  await report(kid, 3000);
  assert.equal((await noticesAfter(MINUTE, mum)).length, 1);
});

const NEVER_LATE = {
  'is there': (kid) => report(kid, 50),
  'is hidden': (kid) => report(kid, 3000).then(() => kid.share(false)),
  'has no position': async () => {},
  'has a vague position': (kid) => report(kid, 3000, 400),
  async 'came and left again'(kid) {
    await report(kid, 50);
    server.advance(3 * MINUTE);
    await report(kid, 1500);
  },
  async 'is heard of only long after the start'(kid) {
    server.advance(40 * MINUTE);
    await report(kid, 3000);
  },
};

for (const [situation, arrange] of Object.entries(NEVER_LATE)) {
  test(`an assignee who ${situation} is not reported`, async () => {
    const { mum, kid } = await swimming();
    server.advance(7 * MINUTE);
    await arrange(kid);
    assert.deepEqual(await noticesAfter(9 * MINUTE, mum), []);
  });
}

test('the switch is off by default', async () => {
  const { mum, kid } = await swimming({ lateAlert: undefined });
  server.advance(16 * MINUTE);
  await report(kid, 3000);
  assert.deepEqual(await noticesAfter(0, mum), []);
});
