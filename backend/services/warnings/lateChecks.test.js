import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { addEntry, putFields } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';
import { HOME } from '../../testing/walking.js';
import { openWarnings, pass, report, told } from '../../testing/warnings.js';

const server = await startTestApp();
after(() => server.close());

const NOT_ARRIVED = 'Kid has not arrived at Pool for hh:mm';
const NO_SIGN = 'No sign of Kid at Pool for hh:mm.';
const ARRIVED = 'Kid arrived at Pool hh:mm';

/** A family with a plan for the child that starts in `startsInMs`. */
async function swimming(fields, startsInMs = 5 * MINUTE, lastsMs = HOUR) {
  const [mum, kid, dad] = await server.family('Mum', 'Kid', 'Dad');
  const start = server.now() + startsInMs;
  const plan = { title: 'Swimming', start: iso(start), end: iso(start + lastsMs), place: { name: 'Pool', ...HOME } };
  return { mum, kid, dad, entry: await addEntry(mum, { ...plan, assigneeIds: [kid.id], lateAlert: true, ...fields }) };
}

async function lateKid(fields) {
  const family = await swimming(fields);
  await pass(server, 7 * MINUTE);
  await report(family.kid, 3000);
  await pass(server, 9 * MINUTE);
  return family;
}

test('the phone is asked first, the others are told once, and an arrival gives the all-clear', async () => {
  const { mum, kid } = await swimming();
  const heard = await server.listen(kid);
  await pass(server, 7 * MINUTE);
  await report(kid, 3000);
  await pass(server, 7 * MINUTE);
  assert.equal(heard.filter(({ event }) => event === 'location:request').length, 1);
  assert.deepEqual(await told(mum, 'late'), []);

  await pass(server, 5 * MINUTE);
  await report(kid, 2990);
  assert.deepEqual([await told(mum, 'late'), await told(kid, 'late')], [[NOT_ARRIVED], []]);
  await pass(server, 20 * MINUTE);
  await report(kid, 20);
  await report(kid, 22);
  assert.deepEqual([await told(mum, 'late'), await openWarnings(mum)], [[NOT_ARRIVED, ARRIVED], []]);
});

test("each date of a repeat is checked, and takes the place of the last one's warning", async () => {
  const { mum, kid } = await lateKid({ repeat: 'daily' });
  await pass(server, DAY - 5 * MINUTE);
  await report(kid, 3000);
  await pass(server, 6 * MINUTE);
  assert.deepEqual(await told(mum, 'late'), [NOT_ARRIVED, NOT_ARRIVED]);
  assert.equal((await openWarnings(mum)).length, 1);
});

const OUTCOMES = {
  'is there': [(kid) => report(kid, 50)],
  'came and left again': [
    (kid) =>
      report(kid, 50)
        .then(() => report(kid, 50))
        .then(() => pass(server, 3 * MINUTE))
        .then(() => report(kid, 500)),
  ],
  'came and then hid': [(kid) => report(kid, 50).then(() => kid.share(false))],
  'is hidden': [(kid) => report(kid, 3000).then(() => kid.share(false)), /^Location hidden$/],
  'has no position': [async () => {}, /^No position yet$/],
  'has a vague position': [(kid) => report(kid, 3000, { accuracyM: 400 }), /^Last seen near .+ hh:mm$/],
};

for (const [situation, [arrange, sighting]] of Object.entries(OUTCOMES)) {
  test(`of an assignee who ${situation}, the family hears ${sighting ? '"no sign"' : 'nothing'}`, async () => {
    const { mum, kid } = await swimming();
    await pass(server, 7 * MINUTE);
    await arrange(kid);
    await pass(server, 20 * MINUTE);
    const alerts = await told(mum, 'late');
    assert.equal(alerts.length, sighting ? 1 : 0);
    if (sighting) assert.match(alerts[0].replace(`${NO_SIGN} `, ''), sighting);
  });
}

test('a position from before the start gives "no sign", whose sighting goes when the member hides', async () => {
  const { mum, kid } = await swimming();
  await mum.addSpot({ name: 'School', lat: HOME.lat + 0.027, lng: HOME.lng });
  await report(kid, 3000, { batteryPct: 40 });
  await pass(server, 16 * MINUTE);
  assert.deepEqual(await told(mum, 'late'), [`${NO_SIGN} Last seen at School hh:mm, battery 40%`]);

  await kid.share(false);
  assert.doesNotMatch(JSON.stringify(await openWarnings(mum)), /School|40%|batteryPct/);
  await kid.share(true);
  await report(kid, 10);
  assert.equal((await told(mum, 'late')).at(-1), ARRIVED);
});

test('someone who came early, with a phone that has lain still since, is not missed', async () => {
  const { mum, kid } = await swimming({}, HOUR);
  await report(kid, 10);
  await pass(server, 80 * MINUTE);
  assert.deepEqual(await told(mum, 'late'), []);
});

test('a plan that is shorter than its grace is checked, and the grace is its own', async () => {
  const { mum, kid } = await swimming({ lateGraceMinutes: 20 }, MINUTE, 5 * MINUTE);
  await pass(server, 19 * MINUTE);
  await report(kid, 3000);
  assert.deepEqual(await told(mum, 'late'), []);
  await pass(server, 3 * MINUTE);
  assert.deepEqual(await told(mum, 'late'), [NOT_ARRIVED]);
});

test('nobody is watched by default, nor with no phone, nor for a plan that is saved long after its start', async () => {
  const unwatched = await swimming({ lateAlert: undefined });
  const recorded = await swimming({}, -HOUR, 3 * HOUR);
  const { mum, entry } = await swimming();
  await putFields(mum, entry, { assigneeIds: [(await mum.addMember('Pip')).id] });
  await pass(server, 30 * MINUTE);
  for (const reader of [unwatched.mum, recorded.mum, mum]) assert.deepEqual(await told(reader, 'late'), []);
});

test('an edit repeats no warning, and one that ends the wait withdraws it', async () => {
  const { mum, entry } = await lateKid();
  await putFields(mum, entry, { title: 'Diving' });
  await pass(server, 2 * MINUTE);
  assert.equal((await openWarnings(mum)).length, 1);
  await mum.ok('DELETE', `/entries/${entry.id}`);
  assert.deepEqual([await told(mum, 'late'), await openWarnings(mum)], [[NOT_ARRIVED], []]);
});

test('the first "I\'m on it" stands for everyone, and lapses if that member leaves', async () => {
  const { mum, kid, dad } = await lateKid();
  const [{ id }] = await openWarnings(mum);
  const answer = (member) => member.call('PUT', `/warnings/${id}/answer`, {});
  assert.equal((await answer(kid)).status, 404);
  for (const member of [dad, dad, mum]) assert.equal((await answer(member)).status, 200);
  assert.equal((await openWarnings(mum))[0].answeredBy, dad.id);

  await dad.ok('DELETE', `/members/${dad.id}`);
  assert.equal((await openWarnings(mum))[0].answeredBy, null);
  await answer(mum);
  await pass(server, 3 * HOUR);
  assert.deepEqual(await openWarnings(mum), []);
});
