import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { startTestApp } from '../../testing/testApp.js';
import { eventTypes, familyWithHome, fixAt, routePath, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

const ago = (ms) => new Date(server.now() - ms).toISOString();

test('sharing is off until the member turns it on', async () => {
  const member = await server.signUp();
  const { user } = await member.ok('POST', '/families', { name: 'Us', timeZone: 'UTC', nickname: 'A', character: 0 });
  const { accepted, sharing } = await walk(member, 0);
  assert.deepEqual([user.shareLocation, accepted, sharing], [false, 0, false]);
});

test('with sharing off, others get only the last confirmed event, and the member their own history', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 0, 900, 0, 215);
  await child.share(false);

  const { location, placeName, spot, issue, lastSpotEvent } = await parent.cardOf(child);
  assert.deepEqual([location, placeName, spot, issue, lastSpotEvent.type], [null, null, null, null, 'arrive']);
  assert.deepEqual(await eventTypes(parent, child), ['arrive']);
  assert.deepEqual((await parent.ok('GET', routePath(child))).points, []);
  assert.deepEqual(await eventTypes(child, child), ['depart', 'arrive', 'depart']);
  assert.equal((await child.ok('GET', routePath(child))).points.length, 4);
});

test('turning sharing on again takes nothing from the time that it was off', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 0);
  await child.share(false);
  server.advance(HOUR);
  await child.ok('PATCH', '/me', { shareLocation: true, changedAt: ago(10 * MINUTE) });
  const points = [20, 5].map((minutes) => fixAt(900, server.now() - minutes * MINUTE));
  assert.equal((await child.upload(points)).accepted, 1);
  assert.deepEqual(await eventTypes(parent, child), []);
});

test('a repeated "on" keeps the state and the buffered points', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 0);
  server.advance(HOUR);
  await child.share(true);
  await child.upload([fixAt(900, server.now() - MINUTE)]);
  assert.deepEqual(await eventTypes(parent, child), ['depart']);
});

test('only the sign-in that last turned sharing on reports, and the card says when it has ended', async () => {
  const [parent, phone] = await server.family('Mum', 'Kid');
  const tablet = await phone.signInAgain();
  const reporting = async (client) => (await client.ok('GET', '/me')).user.reporting;
  assert.deepEqual(await tablet.refusal('POST', '/locations', { points: [] }), [409, 'not_reporting']);
  assert.deepEqual([await reporting(phone), await reporting(tablet)], ['here', 'elsewhere']);

  await tablet.share(true);
  assert.deepEqual(await phone.refusal('POST', '/locations', { points: [] }), [409, 'not_reporting']);
  await phone.ok('PUT', '/me/device', { issue: 'servicesOff' });
  await tablet.ok('PUT', '/me/device', { issue: 'approximate' });
  assert.equal((await parent.cardOf(phone)).issue, 'approximate');

  await tablet.ok('POST', '/auth/sign-out');
  assert.deepEqual([(await parent.cardOf(phone)).issue, await reporting(phone)], ['signedOut', 'nowhere']);
});

test('an "on" that waited offline does not undo a later "off" from another phone', async () => {
  const [phone] = await server.family('Kid');
  server.advance(HOUR);
  await (await phone.signInAgain()).share(false);
  const { user } = await phone.ok('PATCH', '/me', { shareLocation: true, changedAt: ago(MINUTE) });
  assert.equal(user.shareLocation, false);
});

test('a colour change is announced, and a taken or unknown colour refused', async () => {
  const [first, second] = await server.family('A', 'B');
  const heard = await server.listen(first);
  assert.deepEqual(await second.refusal('PATCH', '/me', { color: MEMBER_COLORS[0] }), [409, 'color_taken']);
  assert.deepEqual(await second.refusal('PATCH', '/me', { color: '#123456' }), [400, 'invalid']);
  await second.ok('PATCH', '/me', { color: MEMBER_COLORS[5].toLowerCase(), nickname: '  Big   B ' });
  const { color, nickname } = await first.cardOf(second);
  assert.deepEqual([color, nickname], [MEMBER_COLORS[5], 'Big B']);
  assert.deepEqual(heard, [{ event: 'changed', payload: { topics: ['me', 'members'] } }]);
});
