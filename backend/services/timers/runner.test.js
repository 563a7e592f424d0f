import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import pino from 'pino';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';
import { inFamilyTransaction } from '../transactions.js';
import { TIMER_KINDS } from './kinds.js';
import { runDueTimers } from './runner.js';
import { cancelTimer, setTimer } from './timers.js';

const server = await startTestApp({}, { log: pino({ level: 'silent' }) });
after(() => server.close());

const ran = [];
const broken = new Set();
function run({ afterCommit }, { key }) {
  if (broken.has(key)) throw new Error('broken');
  afterCommit(() => ran.push(key));
}
Object.assign(TIMER_KINDS, { test: { run }, chosen: { run, isFixed: true } });

const inFamilyOf = ({ familyId }, work) => inFamilyTransaction(server.context, familyId, work);
const set = (member, key, inMs, more) =>
  inFamilyOf(member, (transaction) =>
    setTimer(transaction, { kind: 'test', key, dueAt: server.now() + inMs, ...more }),
  );

async function runAfter(ms) {
  server.advance(ms);
  await Promise.all([runDueTimers(server.context), runDueTimers(server.context)]);
  return ran.splice(0);
}

test('a timer runs once, at the time last set, unless it is cancelled', async () => {
  const [member] = await server.family('A');
  await set(member, 'moved', MINUTE);
  await set(member, 'moved', HOUR);
  await set(member, 'kept', MINUTE);
  await set(member, 'cancelled', MINUTE);
  await inFamilyOf(member, (transaction) => cancelTimer(transaction, { kind: 'test', key: 'cancelled' }));
  assert.deepEqual([await runAfter(MINUTE), await runAfter(HOUR), await runAfter(DAY)], [['kept'], ['moved'], []]);
});

test("one family's failing timer stops no other's, and is tried again", async () => {
  const [[first], [second]] = [await server.family('A'), await server.family('B')];
  broken.add('first');
  await set(first, 'first', MINUTE);
  await set(second, 'second', 2 * MINUTE);
  assert.deepEqual(await runAfter(HOUR), ['second']);
  broken.clear();
  assert.deepEqual(await runAfter(MINUTE), ['first']);
});

test('timers go with their member and with their family', async () => {
  const [organiser, leaver, deleted] = await server.family('A', 'B', 'C');
  const [alone] = await server.family('D');
  for (const member of [organiser, leaver, deleted]) await set(member, member.nickname, HOUR, { userId: member.id });
  await set(alone, 'D', HOUR);
  await leaver.ok('DELETE', `/members/${leaver.id}`);
  await deleted.ok('DELETE', '/me');
  await alone.ok('DELETE', `/members/${alone.id}`);
  assert.deepEqual(await runAfter(HOUR), ['A']);
});

test('what a fast clock set is looked at again once it is put right, unless a person chose the time', async () => {
  const [member] = await server.family('A');
  await set(member, 'set before', 30 * HOUR);
  server.advance(9 * HOUR);
  await set(member, 'seen', 0);
  await until(() => ran.pop(), 'the runner to see the fast clock');
  await set(member, 'worked out', HOUR);
  await set(member, 'chosen', HOUR, { kind: 'chosen' });
  server.advance(-9 * HOUR);
  await until(() => ran.length > 0, 'the timer');
  assert.deepEqual([await runAfter(0), await runAfter(10 * HOUR)], [['worked out'], ['chosen']]);
});
