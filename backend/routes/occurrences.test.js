import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, dayIn, startOfDay } from '@family/rules/time/days';
import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { findRecord } from '../models/entries/entries.js';
import { listOccurrences as listByHour } from '../services/entries/occurrences.js';
import { publish } from '../services/entries/records.js';
import { inFamilyTransaction } from '../services/transactions.js';
import { addEntry, putFields, listOccurrences, tick } from '../testing/entries.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const ZONE = 'Asia/Tokyo';
const today = () => dayIn(ZONE, server.now());

test("occurrences come oldest first, on their days in the entry's zone", async () => {
  const [ann] = await server.family('Ann');
  const late = await addEntry(ann, { due: '2130-05-01T23:00:00Z' });
  const trip = await addEntry(ann, { start: '2130-04-28', end: '2130-05-02' });
  const early = await addEntry(ann, { start: '2130-05-01T15:30:00Z' });
  await addEntry(ann, { start: '2130-05-01T14:00:00Z', end: '2130-05-01T15:00:00Z' });
  await addEntry(ann, { due: '2130-05-03' });
  const open = { assigneeIds: [ann.id], start: null, end: null, due: null, status: 'open', doneBy: null, doneAt: null };
  assert.deepEqual(await listOccurrences(ann, '2130-05-02'), [
    { ...open, entryId: trip.id, date: '2130-04-28', start: '2130-04-28', end: '2130-05-02' },
    { ...open, entryId: early.id, date: '2130-05-02', start: early.start },
    { ...open, entryId: late.id, date: '2130-05-02', due: late.due },
  ]);
});

test('each date of a repeat is ticked by itself', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann, { due: '2020-01-31', repeat: 'monthly' });
  await tick(ann, entry, { date: '2020-02-29' });
  const listed = await listOccurrences(ann, '2020-01-01', '2020-03-31');
  assert.deepEqual(
    listed.map(({ date, status }) => `${date} ${status}`),
    ['2020-01-31 missed', '2020-02-29 done', '2020-03-31 missed'],
  );
  for (const date of [undefined, '2020-03-28', '2019-12-31']) {
    assert.deepEqual(await ann.refusal('PUT', `/occurrences/${entry.id}`, { status: 'done', date }), [400, 'invalid']);
  }
});

test('an entry that does not repeat keeps its status through edits', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann, { due: '2130-05-01' });
  await tick(ann, entry);
  await putFields(ann, entry, { title: 'Moved', due: '2130-08-01T09:00:00Z' });
  assert.deepEqual(await listOccurrences(ann, '2130-05-01'), []);
  assert.equal((await listOccurrences(ann, '2130-08-01'))[0].status, 'done');
});

test('a done to-do that is made to repeat stays done on that date alone', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann, { due: '2130-05-01' });
  await tick(ann, entry);
  await putFields(ann, entry, { repeat: 'daily' });
  const listed = await listOccurrences(ann, '2130-05-01', '2130-05-02');
  assert.deepEqual([listed[0].status, listed[1].status], ['done', 'open']);
});

test('a to-do is missed when its due day ends, and can still be ticked', async () => {
  const [ann] = await server.family('Ann');
  const day = addDays(today(), 1);
  const entry = await addEntry(ann, { due: iso(startOfDay(day, ZONE) + MINUTE) });
  const status = async () => (await listOccurrences(ann, day))[0].status;
  server.advance(startOfDay(addDays(day, 1), ZONE) - 10 * MINUTE - server.now());
  assert.equal(await status(), 'open');
  server.advance(10 * MINUTE);
  assert.equal(await status(), 'missed');
  await tick(ann, entry);
  assert.equal(await status(), 'done');
});

test('a to-do with no due time is listed on the day it was made, and is never missed', async () => {
  const [ann] = await server.family('Ann');
  await addEntry(ann, { changedAt: '2020-02-02T20:00:00Z' });
  assert.equal((await listOccurrences(ann, '2020-02-03'))[0].status, 'open');
});

test("a plan cannot be ticked, nor another family's to-do", async () => {
  const [[ann], [stranger]] = [await server.family('Ann'), await server.family('Eve')];
  const [plan, todo] = [await addEntry(ann, { start: '2130-05-01' }), await addEntry(ann, { due: '2130-05-01' })];
  assert.deepEqual(await ann.refusal('PUT', `/occurrences/${plan.id}`, { status: 'done' }), [400, 'invalid']);
  assert.deepEqual(await ann.refusal('PUT', `/occurrences/${todo.id}`, { status: 'missed' }), [400, 'invalid']);
  assert.deepEqual(await stranger.refusal('PUT', `/occurrences/${todo.id}`, { status: 'done' }), [404, 'not_found']);
  assert.deepEqual(await listOccurrences(stranger, '2130-05-01'), []);
});

test('a query covers at most 400 days', async () => {
  const [ann] = await server.family('Ann');
  await addEntry(ann, { due: '2030-01-01', repeat: 'daily' });
  assert.equal((await listOccurrences(ann, '2030-01-01', addDays('2030-01-01', 399))).length, 400);
  const from = 'from=2030-01-01';
  for (const query of [`${from}&to=${addDays('2030-01-01', 400)}`, `${from}&to=2029-12-31`, from, 'from=x&to=y']) {
    assert.deepEqual(await ann.refusal('GET', `/occurrences?${query}`), [400, 'invalid'], query);
  }
});

test('a long list comes whole and in order, and other work runs while it is made', async () => {
  const [ann] = await server.family('Ann');
  const record = await findRecord(
    server.context.db.read,
    (await addEntry(ann, { due: '2030-01-01', repeat: 'daily' })).id,
  );
  const copies = Array.from({ length: 600 }, () => ({ ...record, id: randomUUID() }));
  await inFamilyTransaction(server.context, ann.familyId, (transaction) => publish(transaction, copies));

  let turns = 0;
  const timer = setInterval(() => turns++);
  await listByHour(server.context, ann, { from: '2030-01-01', to: '2030-01-31' });
  clearInterval(timer);
  assert.ok(turns > 0);

  const keys = (await listOccurrences(ann, '2030-01-01', '2030-01-31')).map(({ date, entryId }) => date + entryId);
  assert.deepEqual([keys.length, keys], [601 * 31, [...new Set(keys)].sort()]);
});
