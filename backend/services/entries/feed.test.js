import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@family/rules/time/durations';
import { restartFeeds } from '../../models/entries/calendars.js';
import { addEntry, putFields, tick } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const changes = (member, cursor = 0) => member.ok('GET', `/entries/changes?cursor=${cursor}`);
const ids = ({ entries, deletedIds, marks }) => [entries.map((it) => it.id), deletedIds, marks.map((it) => it.entryId)];

test('a cursor gives only what has changed since, deletes included', async () => {
  const [[ann], [stranger]] = [await server.family('Ann'), await server.family('Eve')];
  const [, edited, deleted, ticked] = await Promise.all([1, 2, 3, 4].map(() => addEntry(ann)));
  const { cursor } = await changes(ann);
  for (const title of ['Once', 'Twice']) await putFields(ann, edited, { title });
  await ann.ok('DELETE', `/entries/${deleted.id}`);
  await tick(ann, ticked);

  const page = await changes(ann, cursor);
  assert.deepEqual(ids(page), [[edited.id], [deleted.id], [ticked.id]]);
  assert.deepEqual(ids(await changes(ann, page.cursor)), [[], [], []]);
  assert.deepEqual(ids(await changes(stranger)), [[], [], []]);
});

test('a long catch-up comes in pages, and misses nothing that changes between them', async () => {
  const [ann] = await server.family('Ann');
  const entries = [];
  for (let count = 0; count < 251; count++) {
    entries.push(await addEntry(ann));
    await tick(ann, entries.at(-1));
  }
  const first = await changes(ann);
  assert.deepEqual([first.entries.length, first.marks.length, first.hasMore], [250, 250, true]);
  await putFields(ann, entries[0], { title: 'Changed' });
  const second = await changes(ann, first.cursor);
  assert.deepEqual([ids(second), second.hasMore], [[[entries[250].id, entries[0].id], [], [entries[250].id]], false]);
});

test('after a restore every earlier cursor starts again', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann);
  await tick(ann, entry);
  const { cursor } = await changes(ann);
  server.advance(HOUR);
  await server.context.db.write((tx) => restartFeeds(tx, server.now()));
  const page = await changes(ann, cursor + 5);
  assert.deepEqual([page.after, ids(page)], [0, [[entry.id], [], [entry.id]]]);
  assert.equal((await changes(ann, page.cursor)).after, page.cursor);
});
