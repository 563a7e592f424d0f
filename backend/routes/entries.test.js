import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { LIMITS } from '@family/rules/limits';
import { iso } from '@family/rules/time/iso';
import { addEntry, putFields, readEntry, uploadImage } from '../testing/entries.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const ago = (minutes) => iso(server.now() - minutes * MINUTE);
const SWIMMING = { type: 'plan', title: 'Swimming', start: '2030-05-01T16:00:00Z', end: '2030-05-01T17:00:00Z' };

test('an entry needs only a title, and the family hears of it', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const heard = await server.listen(bob);
  const { id, createdAt, ...entry } = await addEntry(ann, { title: '  Take   out bins ' });
  assert.deepEqual(entry, {
    ...{ familyId: ann.familyId, createdBy: ann.id, assigneeIds: [ann.id], type: 'todo', title: 'Take out bins' },
    ...{ note: '', start: null, end: null, due: null, allDay: false, timeZone: 'Asia/Tokyo', repeat: 'none' },
    ...{ imageKeys: [], place: null, alertMinutes: null, points: 10, lateAlert: false, lateGraceMinutes: 10 },
    ...{ repeatEvery: 1, repeatDays: null, repeatUntil: null, earlier: [], exceptions: {} },
  });
  assert.deepEqual(await readEntry(bob, { id }), { id, createdAt, ...entry });
  assert.deepEqual(heard, [{ event: 'changed', payload: { topics: ['entries'] } }]);
});

test('instants go in with any offset and come out in UTC, and dates stay dates', async () => {
  const [ann] = await server.family('Ann');
  const timed = await addEntry(ann, { start: '2030-05-01T16:00+09:00' });
  assert.deepEqual([timed.type, timed.start, timed.allDay], ['plan', '2030-05-01T07:00:00.000Z', false]);
  const allDay = await addEntry(ann, { due: '2030-05-01' });
  assert.deepEqual([allDay.type, allDay.due, allDay.allDay], ['todo', '2030-05-01', true]);
});

test('a wrong field is refused by name, and nothing is saved', async () => {
  const [[ann], [stranger]] = [await server.family('Ann'), await server.family('Eve')];
  const cases = [
    ['title', { title: undefined }],
    ['title', { title: ' ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['note', { note: 'x'.repeat(1001) }],
    ['type', { type: 'event' }],
    ['end', { end: '2030-05-01T15:59:00Z' }],
    ['start', { start: '2030-05-01T16:00:00' }],
    ['start', { start: '2030-02-30' }],
    ['start', { start: ['2030-05-01'] }],
    ['start', { start: '' }],
    ['start', { allDay: true }],
    ['points', { points: 51 }],
    ['repeat', { repeat: 'hourly' }],
    ['repeatEvery', { repeat: 'daily', repeatEvery: 0 }],
    ['repeatDays', { repeat: 'weekly', repeatDays: [] }],
    ['repeatDays', { repeat: 'weekly', repeatDays: [0, 1] }],
    ['repeatUntil', { repeat: 'weekly', repeatUntil: '2030-04-30' }],
    ['repeatUntil', { repeat: 'weekly', repeatDays: [1], repeatUntil: '2030-05-04' }],
    ['end', { repeat: 'daily', start: '1900-01-01', end: '2999-12-31' }],
    ['lateGraceMinutes', { lateGraceMinutes: 121 }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['place.lat', { place: { name: 'Pool', lat: 91, lng: 0 } }],
    ['assigneeIds', { assigneeIds: [stranger.id] }],
    ['imageKeys', { imageKeys: ['1', '2', '3', '4', '5'] }],
    ['imageKeys', { imageKeys: [randomUUID()] }],
  ];
  const path = `/entries/${randomUUID()}`;
  for (const [field, wrong] of cases) {
    const { status, body } = await ann.call('PUT', path, { ...SWIMMING, ...wrong });
    assert.deepEqual([status, Object.keys(body.error?.fields ?? {})], [400, [field]], JSON.stringify(wrong));
  }
  assert.deepEqual(await ann.refusal('GET', path), [404, 'not_found']);
  assert.deepEqual(await ann.refusal('PUT', '/entries/1', SWIMMING), [400, 'invalid']);
});

test('an edit cannot put the end before the stored start', async () => {
  const [ann] = await server.family('Ann');
  const { id } = await addEntry(ann, SWIMMING);
  assert.deepEqual(await ann.refusal('PUT', `/entries/${id}`, { end: '2030-05-01T15:00:00Z' }), [400, 'invalid']);
});

test('the later change to each field wins, whichever arrives first', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann, { note: 'First', changedAt: ago(60) });
  await putFields(bob, entry, { title: 'Later', changedAt: ago(10) });
  const merged = await putFields(ann, entry, { title: 'Earlier', note: 'Second', changedAt: ago(20) });
  assert.deepEqual([merged.title, merged.note], ['Later', 'Second']);
});

test('a change from the future counts as made now, and resending it changes nothing', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann);
  const fromFuture = { title: 'Future', changedAt: iso(server.now() + DAY), changeId: randomUUID() };
  assert.equal((await putFields(ann, entry, fromFuture)).title, 'Future');
  assert.equal((await putFields(bob, entry, { title: 'Present' })).title, 'Present');
  server.advance(HOUR);
  assert.equal((await putFields(ann, entry, fromFuture)).title, 'Present');
});

test('a delete beats any edit', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann);
  const path = `/entries/${entry.id}`;
  assert.deepEqual(await bob.ok('DELETE', path), { entry });
  for (const [method, body] of [['GET'], ['DELETE'], ['PUT', { title: 'Back', changedAt: iso(server.now() + DAY) }]]) {
    assert.deepEqual(await ann.refusal(method, path, body), [404, 'not_found']);
  }
});

test("another family's entry is not there", async () => {
  const [[ann], [stranger]] = [await server.family('Ann'), await server.family('Eve')];
  const entry = await addEntry(ann);
  for (const [method, body] of [['GET'], ['DELETE'], ['PUT', { title: 'Mine' }]]) {
    assert.deepEqual(await stranger.refusal(method, `/entries/${entry.id}`, body), [404, 'not_found']);
  }
  assert.deepEqual(await readEntry(ann, entry), entry);
});

test('images are added and removed singly, and a fifth is refused', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann);
  const path = (key) => `/entries/${entry.id}/images/${key}`;
  const keys = [];
  for (const member of [ann, bob, ann, bob]) {
    keys.push(await uploadImage(member));
    await member.ok('PUT', path(keys.at(-1)));
  }
  const fifth = await uploadImage(ann);
  assert.deepEqual(await ann.refusal('PUT', path(fifth)), [409, 'too_many_images']);
  assert.deepEqual((await ann.ok('PUT', path(keys[0]))).entry.imageKeys, keys);

  await bob.ok('DELETE', path(keys[0]));
  await ann.ok('PUT', path(keys[0]));
  assert.deepEqual((await ann.ok('PUT', path(fifth))).entry.imageKeys, [...keys.slice(1), fifth]);
});

test('a removal that overtakes its addition still wins', async () => {
  const [ann] = await server.family('Ann');
  const path = `/entries/${(await addEntry(ann)).id}/images/${await uploadImage(ann)}`;
  await ann.ok('DELETE', path);
  assert.deepEqual((await ann.ok('PUT', path)).entry.imageKeys, []);
});

test('a full calendar refuses a new entry until one is deleted', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann);
  const entryCount = LIMITS.entriesPerFamily;
  await server.context.db.write((tx) =>
    tx.updateTable('calendars').set({ entryCount }).where('familyId', '=', ann.familyId).execute(),
  );
  assert.deepEqual(await ann.refusal('PUT', `/entries/${randomUUID()}`, SWIMMING), [409, 'too_many_entries']);
  await putFields(ann, entry, { title: 'Still editable' });
  await ann.ok('DELETE', `/entries/${entry.id}`);
  await addEntry(ann);
});
