import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addMonths, dayIn, startOfDay } from '@family/rules/time/days';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { addEntry, putFields, scoreOf, tick, untick } from '../testing/entries.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const ZONE = 'Asia/Tokyo';
const fromNow = (ms) => iso(server.now() + ms);
const totals = (...members) => Promise.all(members.map(async (member) => (await scoreOf(member)).totalPoints));
const badgeNews = async (member) => (await member.inbox('badge')).map(({ body }) => body);
const earn = async (member, points) => tick(member, await addEntry(member, { points }));

test('acceptance 7: a tick before the due time pays 15 points and tells the rest of the family', async () => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const entry = await addEntry(mum, { title: 'Homework', assigneeIds: [kid.id], due: fromNow(30 * MINUTE) });
  const heard = await server.listen(mum);
  const occurrence = await tick(kid, entry);
  await tick(kid, entry);

  assert.deepEqual([occurrence.status, occurrence.doneBy], ['done', kid.id]);
  assert.deepEqual(await totals(mum, kid), [0, 15]);
  const [alert, ...more] = await mum.inbox('todo');
  assert.deepEqual([alert.body, alert.data.entryId, more], ['Kid completed Homework', entry.id, []]);
  assert.deepEqual(await kid.inbox('todo'), []);
  assert.deepEqual(
    heard.filter(({ event }) => event === 'todo:done').map(({ payload }) => payload),
    [{ ...occurrence, userId: kid.id, title: 'Homework' }],
  );
});

test('the bonus needs a due time that has not passed, and an offline tick counts at its own time', async () => {
  const due = fromNow(-HOUR);
  const day = dayIn(ZONE, server.now() - 2 * DAY);
  const dayEnd = startOfDay(day, ZONE) + DAY;
  const cases = [
    [{ due }, undefined, 10],
    [{ due }, due, 15],
    [{ due }, iso(Date.parse(due) + 1), 10],
    [{ due: day }, iso(dayEnd - 1), 15],
    [{ due: day }, iso(dayEnd), 10],
    [{}, undefined, 10],
  ];
  const [ann] = await server.family('Ann');
  for (const [fields, changedAt, points] of cases) {
    const [before] = await totals(ann);
    await tick(ann, await addEntry(ann, fields), { changedAt });
    assert.deepEqual(await totals(ann), [before + points], JSON.stringify([fields, changedAt]));
  }
});

test('un-ticking within 24 hours takes back what was paid, and the next tick pays afresh', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann, { due: fromNow(HOUR) });
  await tick(ann, entry);
  await putFields(ann, entry, { points: 30 });
  server.advance(DAY - 10 * MINUTE);
  await untick(bob, entry);
  assert.deepEqual(await totals(ann, bob), [0, 0]);
  await tick(bob, entry);
  assert.deepEqual(await totals(ann, bob), [0, 30]);
});

test('after 24 hours the points stay, and a second tick pays nothing', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann);
  await tick(ann, entry);
  server.advance(DAY + MINUTE);
  assert.equal((await untick(ann, entry)).status, 'open');
  assert.equal((await tick(bob, entry)).doneBy, bob.id);
  await untick(bob, entry);
  await ann.ok('DELETE', `/entries/${entry.id}`);
  assert.deepEqual(await totals(ann, bob), [10, 0]);
});

test('the points go to whoever ticked first, even if their phone was the last to say so', async () => {
  const [ann, bob, cat] = await server.family('Ann', 'Bob', 'Cat');
  const entry = await addEntry(ann, { due: fromNow(-10 * MINUTE) });
  await tick(ann, entry);
  assert.equal((await tick(bob, entry, { changedAt: fromNow(-20 * MINUTE) })).doneBy, bob.id);
  assert.deepEqual(await totals(ann, bob), [0, 15]);
  assert.equal((await cat.inbox('todo')).length, 1);
});

test('ticks at the same moment pay once', async () => {
  const members = await server.family('Ann', 'Bob', 'Cat');
  const entry = await addEntry(members[0]);
  await Promise.all([...members, ...members].map((member) => tick(member, entry)));
  assert.deepEqual((await totals(...members)).sort(), [0, 0, 10]);
});

test('a resent tick does not undo a later un-tick', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  for (const resent of [{ changedAt: fromNow(-MINUTE) }, { changedAt: fromNow(DAY), changeId: randomUUID() }]) {
    const entry = await addEntry(ann);
    await tick(ann, entry, resent);
    await untick(bob, entry);
    assert.equal((await tick(ann, entry, resent)).status, 'open');
  }
  assert.deepEqual(await totals(ann), [0]);
});

test('acceptance 8: reaching 50 points awards a badge that others can praise, once each', async () => {
  const [[mum, kid], [stranger]] = [await server.family('Mum', 'Kid'), await server.family('Eve')];
  const praise = `/members/${kid.id}/badges/points50/praise`;
  await earn(kid, 45);
  assert.deepEqual(await mum.refusal('POST', praise, {}), [404, 'not_found']);
  await earn(kid, 10);

  await mum.ok('POST', praise, {});
  const { badge } = await mum.ok('POST', praise, {});
  assert.deepEqual([badge.badgeCode, badge.praisedBy], ['points50', [mum.id]]);
  assert.deepEqual((await scoreOf(kid)).badges, [badge]);
  assert.deepEqual(await kid.refusal('POST', praise, {}), [403, 'forbidden']);
  assert.deepEqual(await stranger.refusal('POST', praise, {}), [404, 'not_found']);
  assert.deepEqual(await badgeNews(kid), ['You earned the 50-point badge', 'Mum praised your 50-point badge']);
  assert.deepEqual(await badgeNews(mum), ['Kid earned the 50-point badge']);
});

test('a badge stays after a reversal, and is awarded only once', async () => {
  const [ann] = await server.family('Ann');
  const entry = await addEntry(ann, { points: 50 });
  await tick(ann, entry);
  const { badges } = await scoreOf(ann);
  await untick(ann, entry);
  assert.deepEqual(await scoreOf(ann), { id: ann.id, monthPoints: 0, totalPoints: 0, badges });
  for (let count = 0; count < 4; count++) await earn(ann, 50);
  const [first, ...others] = (await scoreOf(ann)).badges;
  assert.deepEqual([first, others.map(({ badgeCode }) => badgeCode)], [badges[0], ['points200']]);
  assert.deepEqual(await badgeNews(ann), ['You earned the 50-point badge', 'You earned the 200-point badge']);
});

test("the month turns in the family's time zone, and its leader comes first", async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const nextMonth = addMonths(`${dayIn(ZONE, server.now() + HOUR).slice(0, 7)}-01`, 1);
  server.advance(startOfDay(nextMonth, ZONE) - 10 * MINUTE - server.now());
  await earn(ann, 40);
  server.advance(10 * MINUTE);
  await earn(bob, 5);
  assert.deepEqual((await ann.ok('GET', '/leaderboard')).members, [
    { id: bob.id, monthPoints: 5, totalPoints: 5, badges: [] },
    { id: ann.id, monthPoints: 0, totalPoints: 40, badges: [] },
  ]);
});
