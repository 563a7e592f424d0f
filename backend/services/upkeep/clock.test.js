import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { openDatabase } from '../../database/index.js';
import { migrate } from '../../database/migrate.js';
import { advanceClock } from '../../testing/clock.js';
import { createStorage } from '../../testing/storage.js';
import { openClock } from './clock.js';
import { downtimeBetween } from './serverRuns.js';

const warnings = [];
const log = { warn: (_, message) => warnings.push(message) };
const storage = await createStorage();
const db = await openDatabase({ dataDir: storage.env.DATA_DIR, databaseUrl: storage.env.DATABASE_URL }, log);
after(() => Promise.resolve(db.close()).then(storage.remove));
await migrate(db);

async function startAfter(ms) {
  advanceClock(ms);
  const clock = await openClock({ db, log });
  await clock.record();
  return clock;
}

async function runFor(clock, ms) {
  advanceClock(ms);
  await clock.record();
}

test('only the time for which no process ran is downtime', async () => {
  const first = await startAfter(0);
  const from = Date.now();
  await runFor(first, HOUR);
  const second = await startAfter(3 * HOUR);
  const third = await startAfter(0);
  await runFor(second, HOUR);
  await runFor(third, HOUR);
  await startAfter(-MINUTE);
  const hoursDown = async (...span) => Math.round((await downtimeBetween(db.read, ...span)) / HOUR);
  assert.equal(await hoursDown(from, Date.now() + DAY), 3);
  assert.equal(await hoursDown(from + 2 * HOUR, from + 3 * HOUR), 1);
  assert.equal(await hoursDown(from + 4 * HOUR, Date.now()), 0);
});

test('a start over 30 days on is held for an hour, at each start, or until the clock is put right', async () => {
  assert.equal((await startAfter(29 * DAY)).isOnHold(), false);
  const wrong = await startAfter(35 * DAY);
  assert.match(warnings.pop(), /30 days past the last run/);
  assert.deepEqual([wrong.isOnHold(), Math.round((Date.now() - wrong.earliest()) / DAY)], [true, 35]);
  await runFor(wrong, -35 * DAY);
  assert.equal(wrong.isOnHold(), false);
  wrong.refuseIfBehind(Date.now() + 40 * DAY);

  await runFor(await startAfter(35 * DAY), 59 * MINUTE);
  const again = await startAfter(MINUTE);
  assert.equal(again.isOnHold(), true);
  await runFor(again, HOUR);
  assert.deepEqual([again.isOnHold(), (await startAfter(MINUTE)).isOnHold()], [false, false]);
});

test('with the clock behind, what may be the real time is refused rather than dropped', async () => {
  const realNow = Date.now();
  const clock = await startAfter(-realNow);
  assert.match(warnings.pop(), /gone back/);
  await runFor(clock, 2 * DAY);
  assert.throws(() => clock.refuseIfBehind(realNow), { status: 503, code: 'clock_behind' });
  clock.refuseIfBehind(Date.now());
  await runFor(clock, realNow - Date.now());
  clock.refuseIfBehind(realNow + DAY);
});

test('a fast clock that was put right is believed after a day', async () => {
  const clock = await startAfter(0);
  await runFor(clock, 20 * DAY);
  const fastNow = Date.now();
  await runFor(clock, -20 * DAY);
  clock.refuseIfBehind(Date.now() + 9 * HOUR);
  assert.throws(() => clock.refuseIfBehind(fastNow), { code: 'clock_behind' });
  await runFor(clock, DAY + MINUTE);
  clock.refuseIfBehind(fastNow);
  (await startAfter(MINUTE)).refuseIfBehind(fastNow);
});
