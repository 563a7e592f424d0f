import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { addEntry, changeDate, listOccurrences, putFields, readEntry } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const ago = (minutes) => iso(server.now() - minutes * MINUTE);
// The first of May 2130 is a Monday.
const may = (day, clock) => `2130-05-${String(day).padStart(2, '0')}${clock ? `T${clock}:00.000Z` : ''}`;
const LESSON = { title: 'Swimming', start: may(1, '07:00'), end: may(1, '08:00'), repeat: 'weekly' };

const inMay = (member) => listOccurrences(member, may(1), may(31));
const daysOf = (occurrences, status = 'open') =>
  occurrences.filter((it) => it.status === status).map(({ start }) => Number(start.slice(8, 10)));
const skip = (member, { id }, from, to, fields) =>
  member.ok('PUT', `/entries/${id}/skips`, { from: may(from), to: may(to), ...fields });

test('school is one entry, on weekdays until the end of term, less half-term', async () => {
  const [ann] = await server.family('Ann');
  const school = await addEntry(ann, { ...LESSON, repeatDays: [5, 4, 3, 2, 1, 1], repeatUntil: may(17) });
  await skip(ann, school, 6, 14);
  const listed = await inMay(ann);
  assert.deepEqual(daysOf(listed), [1, 2, 3, 4, 5, 15, 16, 17]);
  assert.deepEqual(daysOf(listed, 'skipped'), [8, 9, 10, 11, 12]);
  assert.equal((await changeDate(ann, school, may(9), { status: 'open' })).status, 'open');
  assert.deepEqual(daysOf(await inMay(ann), 'skipped'), [8, 10, 11, 12]);
});

test('a moved date keeps its name and its length, and is listed where it went, even outside the series', async () => {
  const [ann] = await server.family('Ann');
  const lesson = await addEntry(ann, { ...LESSON, repeatUntil: may(15) });
  await changeDate(ann, lesson, may(8), { start: '2130-07-04T09:00:00Z' });
  assert.deepEqual(daysOf(await inMay(ann)), [1, 15]);
  const [{ date, start, end }] = await listOccurrences(ann, '2130-07-04');
  assert.deepEqual([date, start, end], [may(8), '2130-07-04T09:00:00.000Z', '2130-07-04T10:00:00.000Z']);
  await changeDate(ann, lesson, may(8), { start: null });
  assert.deepEqual((await readEntry(ann, lesson)).exceptions, {});
});

test("two members' exceptions both hold, and of two for one field the later wins", async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const lesson = await addEntry(ann, LESSON);
  await changeDate(ann, lesson, may(8), { status: 'skipped', changedAt: ago(5) });
  await changeDate(ann, lesson, may(15), { start: may(15, '06:00'), changedAt: ago(5) });
  await changeDate(bob, lesson, may(15), { start: may(15, '05:00'), assigneeIds: [bob.id], changedAt: ago(9) });
  await changeDate(bob, lesson, may(15), { end: may(15, '09:00'), changedAt: ago(9) });
  await skip(bob, lesson, 7, 9, { isSkipped: false, changedAt: ago(9) });
  const [, second, third] = await inMay(ann);
  assert.equal(second.status, 'skipped');
  assert.deepEqual([third.start, third.end, third.assigneeIds], [may(15, '06:00'), may(15, '09:00'), [bob.id]]);
});

test('a resent exception does not undo a later one', async () => {
  const [ann] = await server.family('Ann');
  const lesson = await addEntry(ann, LESSON);
  const resent = { status: 'skipped', changeId: randomUUID() };
  await changeDate(ann, lesson, may(8), resent);
  await changeDate(ann, lesson, may(8), { isSkipped: false });
  assert.equal((await changeDate(ann, lesson, may(8), resent)).status, 'open');
});

test('a holiday covers what falls in it, and holds when the lesson changes its weekday', async () => {
  const [ann] = await server.family('Ann');
  const lesson = await addEntry(ann, LESSON);
  await changeDate(ann, lesson, may(1), { start: may(10, '07:00') });
  await changeDate(ann, lesson, may(8), { start: may(20, '07:00') });
  await skip(ann, lesson, 8, 16);
  assert.deepEqual(daysOf(await inMay(ann)), [20, 22, 29]);
  await putFields(ann, lesson, { repeatDays: [4] });
  assert.deepEqual(daysOf(await inMay(ann)), [4, 18, 25]);
});

test("one member's holiday leaves a shared plan on for the others, and can be undone", async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const lesson = await addEntry(ann, { ...LESSON, assigneeIds: [ann.id, bob.id] });
  await skip(ann, lesson, 7, 9, { memberId: bob.id });
  const [{ status, assigneeIds }] = await listOccurrences(ann, may(8));
  assert.deepEqual([status, assigneeIds], ['open', [ann.id]]);
  assert.deepEqual((await skip(ann, lesson, 7, 9, { memberId: bob.id, isSkipped: false })).entry.exceptions, {});
});

test('an edit from one date on leaves the earlier dates as they were, and one to all reaches them', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const lesson = await addEntry(ann, LESSON);
  const later = { start: may(17, '07:00'), end: may(17, '08:00'), assigneeIds: [bob.id] };
  await putFields(ann, lesson, { ...later, fromDate: may(15) });
  const listed = await inMay(ann);
  assert.deepEqual(daysOf(listed), [1, 8, 17, 24, 31]);
  assert.deepEqual(
    listed.flatMap(({ assigneeIds }) => assigneeIds),
    [ann.id, ann.id, bob.id, bob.id, bob.id],
  );
  await putFields(ann, lesson, { assigneeIds: [bob.id] });
  assert.deepEqual((await inMay(ann))[0].assigneeIds, [bob.id]);
});

test('a bad exception is refused on its field', async () => {
  const [[ann], [stranger]] = [await server.family('Ann'), await server.family('Eve')];
  const { id } = await addEntry(ann, LESSON);
  const cases = [
    ['date', { status: 'skipped', date: may(9) }],
    ['date', { status: 'skipped', date: undefined }],
    ['status', {}],
    ['end', { end: may(8, '06:00') }],
    ['end', { start: may(8), end: may(8, '09:00') }],
    ['due', { due: may(8, '09:00') }],
    ['assigneeIds', { assigneeIds: [stranger.id] }],
  ];
  for (const [field, wrong] of cases) {
    const { status, body } = await ann.call('PUT', `/occurrences/${id}`, { date: may(8), ...wrong });
    assert.deepEqual([status, Object.keys(body.error?.fields ?? {})], [400, [field]], JSON.stringify(wrong));
  }
  assert.deepEqual(await ann.refusal('PUT', `/entries/${id}/skips`, { from: may(9), to: may(8) }), [400, 'invalid']);
});

test('an entry cannot grow without bound, and can still be deleted', async () => {
  const [ann] = await server.family('Ann');
  const { id } = await addEntry(ann, LESSON);
  const skipYear = (year) => ann.call('PUT', `/entries/${id}/skips`, { from: `${year}-01-01`, to: `${year}-12-31` });
  const codes = [];
  for (let year = 2131; year < 2141; year++) codes.push((await skipYear(year)).body.error?.code);
  assert.deepEqual([codes[5], codes.at(-1)], [undefined, 'too_many_changes']);
  await ann.ok('DELETE', `/entries/${id}`);
});

test('a member who leaves is taken off the dates that were handed to them', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const lesson = await addEntry(ann, { ...LESSON, assigneeIds: [bob.id] });
  await putFields(ann, lesson, { assigneeIds: [ann.id], fromDate: may(8) });
  await changeDate(ann, lesson, may(15), { assigneeIds: [bob.id] });
  await bob.ok('DELETE', `/members/${bob.id}`);
  assert.equal(JSON.stringify(await readEntry(ann, lesson)).includes(bob.id), false);
});
