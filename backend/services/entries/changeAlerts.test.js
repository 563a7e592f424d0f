import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dayIn } from '@family/rules/time/days';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { addEntry, changeDate, putFields, readEntry, tick } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';
import { runDueTimers } from '../timers/runner.js';

const server = await startTestApp();
after(() => server.close());

const SWIMMING = { title: 'Swimming', start: '2130-05-01T16:00+09:00', end: '2130-05-01T17:00+09:00' };
const ago = (minutes) => iso(server.now() - minutes * MINUTE);

const told = async (member) =>
  (await member.ok('GET', '/notifications')).notifications
    .filter(({ data }) => data.kind === 'entry')
    .map(({ body }) => body)
    .reverse();

async function pass(ms) {
  server.advance(ms);
  await runDueTimers(server.context);
}

/** What a member is told of all that `work` does. */
async function toldOf(member, work) {
  const before = await told(member);
  await work();
  await pass(MINUTE);
  return (await told(member)).slice(before.length);
}

test('several quick edits give the assignee one alert, and nobody else any', async () => {
  const [ann, bob, cat] = await server.family('Ann', 'Bob', 'Cat');
  const entry = await addEntry(ann, { ...SWIMMING, assigneeIds: [ann.id, bob.id] });
  await pass(30 * SECOND);
  await putFields(ann, entry, { title: 'Diving', start: '2130-05-01T15:00+09:00' });
  await pass(40 * SECOND);
  assert.deepEqual(await told(bob), []);
  await pass(20 * SECOND);
  assert.deepEqual([await told(ann), await told(bob), await told(cat)], [[], ['Ann gave you Diving'], []]);
});

test('edits that never stop are told after five minutes', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(ann, { ...SWIMMING, assigneeIds: [bob.id] });
  for (let minute = 10; minute < 20; minute++) {
    await putFields(ann, entry, { end: `2130-05-01T17:${minute}+09:00` });
    await pass(30 * SECOND);
  }
  assert.deepEqual(await told(bob), ['Ann gave you Swimming']);
});

test('each change to a repeat is told as what it is', async () => {
  const [ann, bob, cat] = await server.family('Ann', 'Bob', 'Cat');
  const first = addDays(dayIn('Asia/Tokyo', server.now()), 2);
  const [second, third] = [addDays(first, 7), addDays(first, 14)];
  const entry = await addEntry(ann, { title: 'Judo', start: `${first}T16:00+09:00`, repeat: 'weekly' });
  const skip = (fields) => ann.ok('PUT', `/entries/${entry.id}/skips`, { from: second, to: third, ...fields });
  const steps = [
    [() => putFields(ann, entry, { assigneeIds: [bob.id] }), /^Ann gave you Judo$/],
    [
      () => changeDate(ann, entry, first, { start: `${first}T18:00+09:00` }),
      /^Ann moved Judo to \w{3} \d+ \w{3} 18:00$/,
    ],
    [() => skip(), /^Ann cancelled Judo on 2 dates from \w{3} \d+ \w{3}$/],
    [() => skip({ isSkipped: false }), /^Ann restored Judo on 2 dates/],
    [() => changeDate(cat, entry, second, { assigneeIds: [cat.id] }), /^Cat took you off Judo on \w{3} \d+ \w{3}$/],
    [() => ann.ok('DELETE', `/entries/${entry.id}`), /^Ann cancelled Judo$/],
  ];
  for (const [work, words] of steps) assert.match((await toldOf(bob, work)).join('\n'), words);
});

test('nothing is told of a note, a change undone, a done to-do tidied away, or with the toggle off', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const [entry, chore] = [await addEntry(bob, SWIMMING), await addEntry(bob)];
  await tick(bob, chore);
  const quiet = await toldOf(bob, async () => {
    await putFields(ann, entry, { note: 'Goggles' });
    await changeDate(ann, entry, undefined, { status: 'skipped' });
    await changeDate(ann, entry, undefined, { status: 'open' });
    await ann.ok('DELETE', `/entries/${chore.id}`);
    await ann.ok('DELETE', `/entries/${(await addEntry(ann, { assigneeIds: [bob.id] })).id}`);
  });
  assert.deepEqual(quiet, []);
  await bob.ok('PATCH', '/me', { notify: { entries: false } });
  assert.deepEqual(await toldOf(bob, () => ann.ok('DELETE', `/entries/${entry.id}`)), []);
});

test('many entries changed together give one alert', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const give = (title) => addEntry(ann, { title, assigneeIds: [bob.id] });
  assert.deepEqual(await toldOf(bob, () => Promise.all(['A', 'B', 'C', 'D'].map(give))), [
    'Ann changed 4 of your plans and to-dos',
  ]);
});

test('a member who has left is not told, nor told of', async () => {
  const [ann, bob, cat] = await server.family('Ann', 'Bob', 'Cat');
  await addEntry(ann, { assigneeIds: [bob.id] });
  await addEntry(bob, { assigneeIds: [cat.id] });
  assert.deepEqual(await toldOf(cat, () => bob.ok('DELETE', `/members/${bob.id}`)), []);
  assert.deepEqual(await server.context.db.read.selectFrom('untoldChanges').selectAll().execute(), []);
});

const orders = (edits) => [edits, edits.toReversed()];

test("one member's start and another's end both hold", async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  for (const edits of orders([
    [ann, { start: '2130-05-01T15:30+09:00', changedAt: ago(10) }],
    [bob, { end: '2130-05-01T17:30+09:00', changedAt: ago(20) }],
  ])) {
    const entry = await addEntry(ann, { ...SWIMMING, changedAt: ago(60) });
    for (const [member, fields] of edits) await putFields(member, entry, fields);
    const { start, end } = await readEntry(ann, entry);
    assert.deepEqual([start, end], ['2130-05-01T06:30:00.000Z', '2130-05-01T08:30:00.000Z']);
  }
});

for (const [startAge, endAge] of orders([10, 20])) {
  test(`times that clash are those of the ${startAge < endAge ? 'later' : 'earlier'} edit, which set the start`, async () => {
    for (const order of orders([0, 1])) {
      const [ann, bob] = await server.family('Ann', 'Bob');
      const entry = await addEntry(ann, { ...SWIMMING, changedAt: ago(60) });
      const edits = [
        [ann, { start: '2130-05-01T16:45+09:00', changedAt: ago(startAge) }],
        [bob, { end: '2130-05-01T16:30+09:00', note: 'Goggles', changedAt: ago(endAge) }],
      ];
      for (const index of [...order, ...order]) await putFields(edits[index][0], entry, edits[index][1]);
      const { start, end, note } = await readEntry(ann, entry);
      assert.deepEqual([start, end, note], ['2130-05-01T07:45:00.000Z', '2130-05-01T08:00:00.000Z', 'Goggles']);
      const lost = 'Your new time for Swimming was not kept, as it clashed with another change';
      assert.deepEqual([await told(ann), await told(bob)], [[], [lost]]);
    }
  });
}
