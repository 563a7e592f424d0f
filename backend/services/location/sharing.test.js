import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { startTestApp } from '../../testing/testApp.js';
import { eventLog, familyWithHome, fixAt, routePath, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

const fromNow = (ms) => iso(server.now() + ms);
const change = async (member, fields) => (await member.ok('PATCH', '/me', fields)).user;
const pause = (member, fields) => change(member, { shareLocation: false, hiddenUntil: fromNow(HOUR), ...fields });
const resume = (member) => change(member, { shareLocation: true, resume: true, changedAt: fromNow(0) });

test('an "on" stamped before the last "off" never undoes it, even from the same phone', async () => {
  const [member] = await server.family('Kid');
  server.advance(HOUR);
  await change(member, { shareLocation: false, changedAt: fromNow(-3 * MINUTE) });
  await change(member, { shareLocation: false, changedAt: fromNow(-MINUTE) });
  assert.equal((await change(member, { shareLocation: true, changedAt: fromNow(-2 * MINUTE) })).shareLocation, false);
  assert.equal((await change(member, { shareLocation: true, changedAt: fromNow(0) })).shareLocation, true);
});

test('a pause shows its end, keeps nothing from its time, and no stay or route runs across it', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 900, 0);
  const { hiddenUntil, resumesHere } = await pause(child);
  const card = await parent.cardOf(child);
  assert.deepEqual(
    [card.shareLocation, card.location, card.hiddenUntil, resumesHere],
    [false, null, hiddenUntil, true],
  );
  assert.equal((await resume(child)).shareLocation, false);

  server.advance(HOUR);
  assert.equal((await parent.cardOf(child)).hiddenUntil, null);
  assert.equal((await resume(child)).shareLocation, true);
  assert.equal((await child.upload([fixAt(5000, server.now() - MINUTE)])).accepted, 0);
  await walk(child, 0, 900);
  assert.equal((await eventLog(parent, child)).at(-1).stay, null);
  const { points } = await parent.ok('GET', routePath(child));
  assert.deepEqual(
    points.map(({ afterHidden }) => afterHidden),
    [undefined, undefined, true, undefined],
  );
});

test('a later plain "off" cancels the return, even if the pause is sent again', async () => {
  const [phone] = await server.family('Kid');
  const sent = { changedAt: fromNow(0), hiddenUntil: fromNow(HOUR) };
  await pause(phone, sent);
  server.advance(MINUTE);
  await (await phone.signInAgain()).share(false);
  assert.equal((await pause(phone, sent)).hiddenUntil, null);
  server.advance(HOUR);
  assert.equal((await resume(phone)).shareLocation, false);
});

test('a pause from another device is ended by the phone that was sharing', async () => {
  const [phone] = await server.family('Kid');
  const laptop = await phone.signInAgain();
  assert.equal((await pause(laptop)).resumesHere, false);
  server.advance(HOUR);
  assert.deepEqual([(await resume(laptop)).reporting, (await resume(phone)).reporting], ['nowhere', 'here']);
});

test('a pause must end within a day, and go with an "off"', async () => {
  const [member] = await server.family('Kid');
  for (const [shareLocation, ms] of [
    [false, 2 * DAY],
    [false, -MINUTE],
    [true, HOUR],
  ]) {
    const refusal = await member.refusal('PATCH', '/me', { shareLocation, hiddenUntil: fromNow(ms) });
    assert.deepEqual(refusal, [400, 'invalid']);
  }
});

test('phones that share are asked for a fix, each at most once a minute', async () => {
  const [parent, child, hidden] = await server.family('Mum', 'Kid', 'Hidden');
  await hidden.share(false);
  const heard = await Promise.all([parent, child, hidden].map(server.listen));
  const counts = () => heard.map((list) => list.filter(({ event }) => event === 'location:request').length);
  const first = await parent.ok('POST', '/location-requests', {});
  assert.deepEqual(await hidden.ok('POST', '/location-requests', { memberIds: [child.id] }), first);
  assert.deepEqual(counts(), [0, 1, 0]);
  server.advance(MINUTE);
  await parent.ok('POST', '/location-requests', {});
  assert.deepEqual(counts(), [0, 2, 0]);
});
