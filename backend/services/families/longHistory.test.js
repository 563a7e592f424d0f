import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import lodash from 'lodash';
import { say } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';
import { familyWithHome, fixAt, routePath, walk } from '../../testing/walking.js';
import { addEntry, uploadImage } from '../../testing/entries.js';
import { readPointsOf, readTable } from '../../testing/traces.js';
import { POINTS_PER_BATCH, ROWS_PER_BATCH } from '../steps.js';

const POINTS = 20_000;

const server = await startTestApp();
after(() => server.close());

const countPoints = async (member) => (await readPointsOf(server.context, member)).length;

test("removing a member with a long history lets another family's alert through, and a refusal deletes none", async () => {
  const [heavy, other] = await server.family('Heavy', 'Other');
  const { parent, child } = await familyWithHome(server);
  server.advance(6 * HOUR);
  const points = lodash.times(POINTS, (index) => fixAt(5000, server.now() - (POINTS - index) * SECOND));
  for (const chunk of lodash.chunk(points, 500)) await heavy.upload(chunk);
  await walk(child, 900);
  await other.ok('POST', '/billing/purchase', {});
  const route = await other.ok('GET', routePath(heavy));
  assert.deepEqual(lodash.map(route.points, 'recordedAt'), lodash.map(points, 'recordedAt'));

  assert.deepEqual(await heavy.refusal('DELETE', '/me'), [409, 'organiser_stays']);
  assert.deepEqual(await other.refusal('DELETE', `/members/${heavy.id}`), [403, 'forbidden']);
  assert.equal(await countPoints(heavy), POINTS);

  await heavy.ok('PATCH', '/family', { organiserId: other.id });
  const removal = other.ok('DELETE', `/members/${heavy.id}`);
  await until(async () => (await countPoints(heavy)) < POINTS, 'the removal to begin');
  await walk(child, 0);
  assert.ok((await countPoints(heavy)) > 0, 'the alert waited for the whole removal');
  assert.equal((await parent.inbox('spot')).length, 1);
  await removal;
  assert.deepEqual([await countPoints(heavy), await other.cardOf(heavy)], [0, undefined]);
});

test('a removal that is cut short is finished without being asked for again', async () => {
  const [organiser, heavy, other] = await server.family('Organiser', 'Heavy', 'Other');
  server.advance(HOUR);
  const points = lodash.times(POINTS_PER_BATCH + 500, (index) => fixAt(5000, server.now() - index * SECOND));
  for (const chunk of lodash.chunk(points, 500)) await heavy.upload(chunk);
  await Promise.all(lodash.times(ROWS_PER_BATCH + 1, () => addEntry(other, { assigneeIds: [heavy.id, other.id] })));
  const rename = (from, to) => server.context.db.write((tx) => tx.schema.alterTable(from).renameTo(to).execute());

  await rename('entries', 'outOfReach');
  const { status } = await organiser.call('DELETE', `/members/${heavy.id}`);
  await rename('outOfReach', 'entries');
  assert.equal(status, 500);
  assert.ok((await countPoints(heavy)) < points.length);
  assert.ok(await organiser.cardOf(heavy));

  server.advance(MINUTE);
  await until(async () => !(await organiser.cardOf(heavy)), 'the removal to end');
  const { entries } = await other.ok('GET', '/entries/changes');
  assert.deepEqual([await countPoints(heavy), lodash.uniq(lodash.flatMap(entries, 'assigneeIds'))], [0, [other.id]]);
  assert.equal((await other.inbox('family')).at(-1).data.type, 'removed');
});

test('an account with more messages than one batch loses them all, and nobody else loses any', async () => {
  const [stayer, talker] = await server.family('Stayer', 'Talker');
  const kept = await say(stayer, 'Mine');
  const { id } = await say(talker, 'Again');
  const { read, write } = server.context.db;
  const row = await read.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  const copies = lodash.times(ROWS_PER_BATCH + 10, (index) => ({
    ...row,
    id: randomUUID(),
    position: row.position + index + 1,
  }));
  await write((tx) => tx.insertInto('messages').values(copies).execute());

  await talker.ok('DELETE', '/me');
  assert.deepEqual(lodash.map((await stayer.ok('GET', '/messages?with=everyone')).messages, 'id'), [kept.id]);
});

test('on a calendar of several batches, an account loses its own entries and is taken off all the others', async () => {
  const [stayer, goer] = await server.family('Stayer', 'Goer');
  const kinds = [
    [goer, 'Own', [goer.id]],
    [goer, 'Shared', [goer.id, stayer.id]],
    [stayer, 'Given', [goer.id, stayer.id]],
  ];
  for (let round = 0; round < ROWS_PER_BATCH * 0.6; round++) {
    await Promise.all(kinds.map(([author, title, assigneeIds]) => addEntry(author, { title, assigneeIds })));
  }

  await goer.ok('DELETE', '/me');
  const { entries } = await stayer.ok('GET', '/entries/changes');
  const left = lodash.countBy(entries, ({ title, assigneeIds, createdBy }) => [title, assigneeIds, createdBy].join());
  assert.deepEqual(left, { [`Shared,${stayer.id},`]: 120, [`Given,${stayer.id},${stayer.id}`]: 120 });

  await stayer.ok('DELETE', `/members/${stayer.id}`);
  assert.deepEqual(lodash.filter(await readTable(server.context, 'entries'), { familyId: stayer.familyId }), []);
});

test('a member cannot hold off removal with entries that have their id as a title', { timeout: 120_000 }, async () => {
  const [organiser, clinger] = await server.family('Organiser', 'Clinger');
  for (let count = 0; count < ROWS_PER_BATCH; count++) await addEntry(clinger, { title: clinger.id, assigneeIds: [] });
  await organiser.ok('DELETE', `/members/${clinger.id}`);
  assert.equal(await organiser.cardOf(clinger), undefined);
});

test('the last one out can delete an account whose photo is on an entry for anyone', async () => {
  const [last] = await server.family('Last');
  await addEntry(last, { assigneeIds: [], imageKeys: [await uploadImage(last)] });
  await last.ok('DELETE', '/me');
  assert.deepEqual(lodash.filter(await readTable(server.context, 'media'), { familyId: last.familyId }), []);
});

test('more alerts than one batch are all marked read, and no later one', async () => {
  const [reader, talker] = await server.family('Reader', 'Talker');
  for (let count = 0; count <= ROWS_PER_BATCH + 10; count++) await say(talker, 'Again');
  const [last, lastButOne] = (await reader.ok('GET', '/notifications')).notifications;
  const unread = await reader.ok('POST', '/notifications/read', { throughId: lastButOne.id });
  assert.deepEqual(unread, { count: 1, ids: [last.id] });
});
