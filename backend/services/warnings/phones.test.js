import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { startTestApp } from '../../testing/testApp.js';
import { familyWithHome, fixAt, walk } from '../../testing/walking.js';
import { choose, openWarnings, pass, quietNow, report, told } from '../../testing/warnings.js';

const server = await startTestApp();
after(() => server.close());

const typesOf = async (reader, kind) => (await reader.inbox(kind)).map(({ data }) => data.type);

test('a phone that goes silent on the way is reported once, after 30 minutes, and so is its return', async () => {
  const { parent, child } = await familyWithHome(server);
  await choose(parent, quietNow(server));
  await walk(child, 900, 1000);
  await report(child, 1001, { batteryPct: 42 });
  await pass(server, 29 * MINUTE);
  assert.deepEqual(await told(parent, 'silence'), []);

  await pass(server, 5 * HOUR);
  assert.match(String(await told(parent, 'silence')), /^Kid's phone has gone silent. Last seen near .+, battery 42%$/);
  assert.equal((await openWarnings(parent))[0].notification.data.silent, false);
  await report(child, 1000);
  await report(child, 1000);
  assert.deepEqual([await typesOf(parent, 'silence'), await openWarnings(parent)], [['silent', 'back'], []]);
});

const NO_CAUSE = {
  'came to rest': (child) => walk(child, 900, 1000, 1000, 1001, 1000, 1002, 1000, 1001),
  'reached a spot': (child) => walk(child, 400, 300, 180),
  'hid on the way': (child) => walk(child, 900, 1000).then(() => child.share(false)),
  async 'lies still and wavers'(child) {
    for (const metres of [900, 980, 890]) await pass(server, HOUR).then(() => report(child, metres));
  },
  async 'went through a tunnel'(child) {
    await walk(child, 9000, 8000);
    await pass(server, 25 * MINUTE);
    await walk(child, 400, 300, 180);
  },
};

for (const [situation, arrange] of Object.entries(NO_CAUSE)) {
  test(`a phone that ${situation} may be silent for hours`, async () => {
    const { parent, child } = await familyWithHome(server);
    await arrange(child);
    await pass(server, 9 * HOUR);
    assert.deepEqual(await told(parent, 'silence'), []);
  });
}

test('a backlog is no silence, since its phone has just been heard', async () => {
  const { parent, child } = await familyWithHome(server);
  const start = server.now();
  await pass(server, 2 * HOUR);
  await child.upload([fixAt(900, start + MINUTE), fixAt(1000, start + 2 * MINUTE)]);
  await pass(server, 10 * MINUTE);
  assert.deepEqual(await told(parent, 'silence'), []);
});

test('"no sign for N hours" warns the reader who asked, each time, but never of a member who is hidden', async () => {
  const [mum, gran, kid] = await server.family('Mum', 'Gran', 'Kid');
  await choose(mum, { silence: { memberId: gran.id, hours: 6 } });
  await pass(server, 4 * HOUR);
  await report(gran, 0);
  await pass(server, 5.9 * HOUR);
  assert.deepEqual(await typesOf(mum, 'silence'), []);
  await pass(server, 20 * HOUR);
  await report(gran, 0);
  await pass(server, 7 * HOUR);
  assert.deepEqual([await typesOf(mum, 'silence'), await typesOf(kid, 'silence')], [['silent', 'back', 'silent'], []]);

  await gran.share(false);
  await pass(server, DAY);
  assert.deepEqual([(await typesOf(mum, 'silence')).length, await openWarnings(mum)], [3, []]);
});

test('a battery is reported once at 10%, and again only after a recharge', async () => {
  const { parent, child } = await familyWithHome(server);
  for (const batteryPct of [11, undefined, 10, 9, 12, 10]) await report(child, 900, { batteryPct });
  await child.share(false);
  assert.deepEqual(await openWarnings(parent), []);
  await child.share(true);
  for (const batteryPct of [3, 60, 61, 8]) await report(child, 900, { batteryPct });
  assert.deepEqual(await told(parent, 'battery'), [
    "Kid's battery is at 10%",
    "Kid's phone is charged to 60%",
    "Kid's battery is at 8%",
  ]);
});

test('in quiet hours a low battery sounds, unless it is inside a spot', async () => {
  for (const [metres, silent] of [
    [900, false],
    [0, true],
  ]) {
    const { parent, child } = await familyWithHome(server);
    await choose(parent, quietNow(server));
    await report(child, metres, { batteryPct: 5 });
    assert.equal((await parent.inbox('battery'))[0].data.silent, silent);
  }
});

test('the warnings about a member, and the choices that name them, go when they leave', async () => {
  const { parent, child } = await familyWithHome(server);
  await choose(parent, { silence: { memberId: child.id, hours: 3 }, crossing: { memberId: child.id, wanted: false } });
  await report(child, 900, { batteryPct: 5 });
  await child.ok('DELETE', `/members/${child.id}`);
  await pass(server, 4 * HOUR);
  const { choices } = await parent.ok('GET', '/alert-choices');
  assert.deepEqual(choices, { crossings: [], quietHours: null, silenceHours: {} });
  const left = await server.context.db.read.selectFrom('warnings').selectAll().where('userId', '=', child.id).execute();
  assert.deepEqual([left, await told(parent, 'silence'), await told(parent, 'battery')], [[], [], []]);
});
