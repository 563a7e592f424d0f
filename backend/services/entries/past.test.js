import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dayIn } from '@family/rules/time/days';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import fc from 'fast-check';
import { addEntry, changeDate, listOccurrences, putFields, scoreOf, tick, untick } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const day = (offset, zone = 'Asia/Tokyo') => addDays(dayIn(zone, server.now()), offset);
const ago = (minutes) => iso(server.now() - minutes * MINUTE);
const totalOf = async (member) => (await scoreOf(member)).totalPoints;
const refusedTick = (member, { id }, date) => member.refusal('PUT', `/occurrences/${id}`, { status: 'done', date });

async function statuses(member, from, to) {
  const listed = await listOccurrences(member, day(from), day(to));
  return listed.map(({ date, status }) => `${(Date.parse(date) - Date.parse(day(0))) / DAY} ${status}`);
}

test('moving a weekly chore leaves the weeks up to its last tick as they were', async () => {
  const [ann] = await server.family('Ann');
  const chore = await addEntry(ann, { due: day(-21), repeat: 'weekly' });
  for (const offset of [-21, -7]) await tick(ann, chore, { date: day(offset) });
  await putFields(ann, chore, { due: day(-16) });
  assert.deepEqual(await statuses(ann, -30, 6), ['-21 done', '-14 missed', '-7 done', '-2 missed', '5 open']);
  assert.deepEqual(await refusedTick(ann, chore, day(-16)), [400, 'invalid']);
});

test('ticked dates stay when the repeat is ended, switched off or made a plan', async () => {
  for (const edit of [{ repeatUntil: day(-3) }, { repeat: 'none' }, { type: 'plan', repeatUntil: day(-2) }]) {
    const [ann] = await server.family('Ann');
    const chore = await addEntry(ann, { due: day(-3), repeat: 'daily' });
    await tick(ann, chore, { date: day(-2) });
    await putFields(ann, chore, edit);
    assert.deepEqual(await statuses(ann, -9, 9), ['-3 missed', '-2 done'], JSON.stringify(edit));
  }
});

test('a date that kept its points when it was un-ticked is past too', async () => {
  const [ann] = await server.family('Ann');
  const chore = await addEntry(ann, { due: day(-14), repeat: 'weekly' });
  await tick(ann, chore, { date: day(-7), changedAt: iso(server.now() - 2 * DAY) });
  await untick(ann, chore, { date: day(-7) });
  await putFields(ann, chore, { due: day(-15) });
  assert.deepEqual(await statuses(ann, -20, -2), ['-14 missed', '-7 missed']);
});

test('a done to-do that is moved and then made to repeat does not pay again', async () => {
  const [ann] = await server.family('Ann');
  const chore = await addEntry(ann, { due: day(-5) });
  await tick(ann, chore);
  await putFields(ann, chore, { due: day(0) });
  await putFields(ann, chore, { repeat: 'daily' });
  await tick(ann, chore, { date: day(0) });
  assert.deepEqual([await statuses(ann, -9, 1), await totalOf(ann)], [['0 done', '1 open'], 10]);
});

test('a repeat is ticked no further ahead than its next date, whatever is skipped or moved', async () => {
  const [ann] = await server.family('Ann');
  const chore = await addEntry(ann, { due: day(0), repeat: 'daily', repeatEvery: 3 });
  await changeDate(ann, chore, day(3), { status: 'skipped' });
  await changeDate(ann, chore, day(9), { due: day(1) });
  for (const offset of [3, 6, 9]) assert.deepEqual(await refusedTick(ann, chore, day(offset)), [400, 'invalid']);
  await untick(ann, chore, { date: day(3) });
  await tick(ann, chore, { date: day(3) });
  assert.deepEqual(await refusedTick(ann, chore, day(6)), [400, 'invalid']);
  assert.equal(await totalOf(ann), 15);
});

test('a tick made offline holds although its date was moved away or skipped before it arrived', async () => {
  for (const edit of [{ due: day(-12) }, { repeat: 'none' }, null]) {
    const [ann, bob] = await server.family('Ann', 'Bob');
    const chore = await addEntry(ann, { due: day(-7), repeat: 'weekly', changedAt: ago(9) });
    await (edit ? putFields(ann, chore, edit) : changeDate(ann, chore, day(0), { status: 'skipped' }));
    await tick(bob, chore, { date: day(0), changedAt: ago(5) });
    assert.deepEqual(await statuses(ann, -20, 0), ['-7 missed', '0 done'], JSON.stringify(edit));
  }
});

test('a to-do that is only for a member with no phone pays them, and shows who ticked', async () => {
  const [ann] = await server.family('Ann');
  const pip = await ann.addMember('Pip');
  const [own, shared] = [[pip.id], [pip.id, ann.id]];
  const totals = async () => {
    const { members } = await ann.ok('GET', '/leaderboard');
    return [pip, ann].map(({ id }) => members.find((member) => member.id === id).totalPoints);
  };
  const chore = await addEntry(ann, { assigneeIds: own, points: 20 });
  assert.equal((await tick(ann, chore)).doneBy, ann.id);
  await tick(ann, await addEntry(ann, { assigneeIds: shared }));
  assert.deepEqual(await totals(), [20, 10]);
  await untick(ann, chore);
  assert.deepEqual(await totals(), [0, 10]);
});

for (const [name, error] of Object.entries({ 'nine hours ahead': 9 * HOUR, 'three minutes ahead': 3 * MINUTE })) {
  test(`what was stamped with the clock ${name} outranks nothing once it goes back`, async () => {
    const [ann] = await server.family('Ann');
    const [chore, daily] = [await addEntry(ann), await addEntry(ann, { due: day(9), repeat: 'daily' })];
    server.advance(error);
    await putFields(ann, chore, { title: 'Ahead' });
    await tick(ann, chore);
    await changeDate(ann, daily, daily.due, { status: 'skipped' });
    server.advance(-error);

    const changedAt = ago(1);
    assert.equal((await putFields(ann, chore, { title: 'Right', changedAt })).title, 'Right');
    assert.equal((await changeDate(ann, daily, daily.due, { isSkipped: false, changedAt })).status, 'open');
    assert.deepEqual([(await untick(ann, chore, { changedAt })).status, await totalOf(ann)], ['open', 0]);
    assert.ok(Date.parse((await tick(ann, chore)).doneAt) <= server.now());
  });
}

const offset = fc.integer({ min: -40, max: 12 });
const edit = fc.record(
  {
    due: offset,
    repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly'),
    repeatEvery: fc.integer({ min: 1, max: 3 }),
    repeatDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    repeatUntil: offset,
    fromDate: offset,
  },
  { requiredKeys: [] },
);
const step = fc.record({
  kind: fc.constantFrom('tick', 'tick', 'edit', 'edit', 'move', 'skip'),
  pick: fc.nat(),
  offset,
  edit,
});

test('no edit changes a ticked date, adds a date before one, or pays twice', async () => {
  const zones = fc.constantFrom('Europe/London', 'Pacific/Auckland', 'America/Santiago', 'America/Los_Angeles');
  const holds = fc.asyncProperty(zones, fc.array(step, { minLength: 15, maxLength: 15 }), async (timeZone, steps) => {
    const [ann] = await server.family('Ann');
    const on = (days) => (days === undefined ? undefined : day(days, timeZone));
    const list = () => listOccurrences(ann, on(-45), on(100));
    const chore = await addEntry(ann, { due: on(-30), repeat: 'weekly', timeZone });
    await tick(ann, chore, { date: on(-30) });

    for (const { kind, pick, offset: days, edit: fields } of steps) {
      const before = await list();
      const { date } = before[pick % Math.min(before.length, 12)];
      const dates = { due: on(fields.due), repeatUntil: on(fields.repeatUntil), fromDate: on(fields.fromDate) };
      const [path, body] = {
        tick: ['occurrences', { date, status: 'done' }],
        skip: ['occurrences', { date, status: 'skipped' }],
        move: ['occurrences', { date, due: on(days) }],
        edit: ['entries', { ...fields, ...dates }],
      }[kind];
      assert.ok([200, 400].includes((await ann.call('PUT', `/${path}/${chore.id}`, body)).status));

      const now = await list();
      const done = before.filter(({ status }) => status === 'done');
      const lastTicked = done
        .map((it) => it.date)
        .sort()
        .at(-1);
      const past = (listed) =>
        listed
          .map((it) => it.date)
          .filter((it) => it <= lastTicked)
          .sort();
      for (const kept of done)
        assert.deepEqual(
          now.find((it) => it.date === kept.date),
          kept,
        );
      assert.deepEqual(past(now), past(before));
      const earned = now.filter(({ status }) => status === 'done').map(({ due }) => (due >= on(0) ? 15 : 10));
      assert.equal(
        await totalOf(ann),
        earned.reduce((sum, points) => sum + points),
      );
    }
  });
  await fc.assert(holds, { seed: 13, numRuns: 12, unbiased: true, endOnFailure: true });
});
