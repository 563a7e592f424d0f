import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { findCheckIn } from '../../models/checkIns/checkIns.js';
import { checkIn, checkInsOf } from '../../testing/checkIns.js';
import { fromNow } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';
import { HOME } from '../../testing/walking.js';
import { runDueTimers } from '../timers/runner.js';
import { cleanUp } from '../upkeep/cleanup.js';

const server = await startTestApp();
after(() => server.close());

const point = { ...HOME, accuracyM: 12 };
const bodiesOf = async (member) => (await member.inbox('checkIn')).map(({ body }) => body);
const newestAlertOf = async (member) => (await member.inbox('checkIn')).at(-1);
const post = async (member, { id }, step) => (await member.ok('POST', `/check-ins/${id}/${step}`, {})).checkIn;

/** Lets a call for help's time to repeat come, and says whether the member was alerted anew. */
async function isRepeatedTo(member) {
  const before = await newestAlertOf(member);
  server.advance(2 * MINUTE);
  await runDueTimers(server.context);
  return (await newestAlertOf(member))?.id !== before?.id;
}

test('a check-in alerts each other member once with its place, and sharing stays off', async () => {
  const [mum, dad, mia] = await server.family('Mum', 'Dad', 'Mia');
  await mum.addSpot({ name: 'School', ...HOME });
  await mia.ok('PATCH', '/me', { shareLocation: false });

  const sent = await checkIn(mia, 'pickUp', { point });
  await mia.ok('PUT', `/check-ins/${sent.id}`, { kind: 'pickUp', point: { ...point, lat: 10 } });

  const told = ['Mia asks to be picked up. School'];
  assert.deepEqual([await bodiesOf(mum), await bodiesOf(dad), await bodiesOf(mia)], [told, told, []]);
  assert.deepEqual(await checkInsOf(mum), [{ ...sent, point: { ...point, recordedAt: sent.pressedAt } }]);
  const { shareLocation, location } = (await mum.ok('GET', '/status')).members.find(({ id }) => id === mia.id);
  assert.deepEqual([shareLocation, location], [false, null]);
  assert.equal(await isRepeatedTo(mum), false);
});

test('a call for help needs no sound point, takes one later, and says when it was pressed', async () => {
  const [mum, mia] = await server.family('Mum', 'Mia');
  const pressedAt = fromNow(server, -4 * DAY);
  const sent = await checkIn(mia, 'help', { point: { lat: 999 }, pressedAt });
  assert.deepEqual([sent.point, sent.pressedAt], [null, pressedAt]);

  await mia.ok('PUT', `/check-ins/${sent.id}`, { kind: 'help', point });
  assert.equal((await checkInsOf(mum))[0].point.lat, point.lat);
  assert.match((await bodiesOf(mum)).join('|'), /^Mia needs help\. Pressed at \d\d:\d\d$/);
});

test('a call for help sounds through every toggle, and repeats until someone answers', async () => {
  const [mum, dad, mia] = await server.family('Mum', 'Dad', 'Mia');
  const { notify } = (await mum.ok('GET', '/me')).user;
  await mum.ok('PATCH', '/me', { notify: Object.fromEntries(Object.keys(notify).map((toggle) => [toggle, false])) });
  const sent = await checkIn(mia, 'help');
  assert.deepEqual([sent.receivedBy, (await newestAlertOf(mum)).data.silent], [[], false]);

  await mum.ok('POST', '/notifications/acknowledge', { throughId: (await newestAlertOf(mum)).id });
  assert.deepEqual([await isRepeatedTo(mum), await isRepeatedTo(mum)], [true, true]);
  assert.deepEqual((await checkInsOf(mia))[0].receivedBy, [mum.id]);

  assert.deepEqual(await mia.refusal('POST', `/check-ins/${sent.id}/answer`, {}), [403, 'forbidden']);
  for (const member of [dad, dad, mum]) assert.equal((await post(member, sent, 'answer')).answeredBy, dad.id);
  assert.equal(await isRepeatedTo(mum), false);
  assert.deepEqual([await bodiesOf(mum), await bodiesOf(mia)], [['Mia needs help', 'Dad is on it'], ['Dad is on it']]);
});

test('"I\'m safe" gives one all-clear, and ends every call that came before it', async () => {
  const [mum, mia] = await server.family('Mum', 'Mia');
  await checkIn(mia, 'help');
  const second = await checkIn(mia, 'help');
  await post(mia, second, 'end');
  await post(mia, second, 'end');

  assert.deepEqual(await bodiesOf(mum), ['Mia needs help', 'Mia needs help', 'Mia is safe']);
  assert.deepEqual([await isRepeatedTo(mum), await checkInsOf(mum)], [false, []]);
});

test('a request reaches only the member asked, and their next check-in answers it', async () => {
  const [mum, dad, mia] = await server.family('Mum', 'Dad', 'Mia');
  const [stranger] = await server.family('Sam');
  for (const askedId of [undefined, '', mum.id, stranger.id, (await mum.addMember('Pip')).id]) {
    const refusal = await mum.refusal('PUT', `/check-ins/${randomUUID()}`, { kind: 'request', askedId });
    assert.deepEqual(refusal, [400, 'invalid']);
  }

  const request = await checkIn(mum, 'request', { askedId: mia.id, point });
  assert.deepEqual([await bodiesOf(mia), await checkInsOf(mia)], [['Mum asks you to check in'], [request]]);
  assert.deepEqual([request.point, await bodiesOf(dad), await checkInsOf(dad)], [null, [], []]);

  const answer = await checkIn(mia, 'here');
  assert.deepEqual(await checkInsOf(mum), [answer]);
  server.advance(HOUR);
  assert.deepEqual(await checkInsOf(mum), []);
});

for (const [going, go] of [
  ['leaving', (member) => member.ok('DELETE', `/members/${member.id}`)],
  ['deleting the account', (member) => member.ok('DELETE', '/me')],
]) {
  test(`${going} takes back a member's answer, and erases their check-ins with every alert about them`, async () => {
    const [mum, dad, gran, mia] = await server.family('Mum', 'Dad', 'Gran', 'Mia');
    const sent = await checkIn(mia, 'help', { point });
    await post(dad, sent, 'answer');
    assert.equal(await isRepeatedTo(mum), false);
    await go(dad);
    assert.equal(await isRepeatedTo(mum), true);

    await post(gran, sent, 'answer');
    await go(mia);
    assert.deepEqual([await bodiesOf(mum), await findCheckIn(server.context.db.read, sent.id)], [[], undefined]);
  });
}

test('after two days a call for help is no longer served or repeated, and the cleanup erases it', async () => {
  const [mum, mia] = await server.family('Mum', 'Mia');
  const sent = await checkIn(mia, 'help', { point });
  server.advance(2 * DAY);

  assert.deepEqual([await isRepeatedTo(mum), await checkInsOf(mum)], [false, []]);
  assert.deepEqual(await mia.refusal('PUT', `/check-ins/${sent.id}`, { kind: 'help' }), [404, 'not_found']);
  await cleanUp(server.context);
  assert.equal(await findCheckIn(server.context.db.read, sent.id), undefined);
});
