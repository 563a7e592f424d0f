import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApp } from '../../testing/testApp.js';
import { HOME, eventLog, routePath, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

test("removal ends access at once and deletes the member's history", async () => {
  const [mum, child, lodger] = await server.family('Mum', 'Kid', 'Lodger');
  await mum.ok('POST', '/billing/purchase', {});
  await mum.addSpot({ name: 'Home', ...HOME, watchedUserIds: [child.id, lodger.id] });
  await walk(lodger, 900, 0);
  await walk(child, 900, 0);
  assert.deepEqual(await child.refusal('DELETE', `/members/${lodger.id}`), [403, 'forbidden']);

  const heard = await server.listen(lodger);
  await mum.ok('DELETE', `/members/${lodger.id}`);
  await walk(child, 900);
  assert.deepEqual(heard, [{ event: 'changed', payload: { topics: ['me'] } }]);
  assert.deepEqual(await lodger.refusal('GET', '/status'), [403, 'no_family']);
  assert.deepEqual(await lodger.inbox('spot'), []);
  assert.equal((await walk(lodger, 0)).accepted, 0);
  assert.ok((await mum.inbox('spot')).every(({ data }) => data.userId === child.id));
  assert.deepEqual((await mum.ok('GET', '/spots')).spots[0].watchedUserIds, [child.id]);

  const rejoin = (inviteCode) => lodger.call('POST', '/families/join', { inviteCode, nickname: 'L', character: 0 });
  assert.equal((await rejoin(mum.inviteCode)).status, 404);
  const { body } = await rejoin((await mum.ok('GET', '/family/invite')).code);
  assert.equal(body.user.shareLocation, false);
  assert.deepEqual([await eventLog(lodger, lodger), (await lodger.ok('GET', routePath(lodger))).points], [[], []]);
});

test('the organiser hands over the role before leaving or deleting the account', async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const [stranger] = await server.family('Stranger');
  await mum.addSpot({ name: 'Home', ...HOME });
  assert.deepEqual(await mum.refusal('DELETE', `/members/${mum.id}`), [409, 'organiser_stays']);
  assert.deepEqual(await mum.refusal('DELETE', '/me'), [409, 'organiser_stays']);
  assert.deepEqual(await dad.refusal('PATCH', '/family', { organiserId: dad.id }), [403, 'forbidden']);
  assert.deepEqual(await mum.refusal('PATCH', '/family', { organiserId: stranger.id }), [400, 'invalid']);

  await mum.ok('PATCH', '/family', { organiserId: dad.id });
  await mum.ok('DELETE', '/me');
  assert.deepEqual(await mum.refusal('GET', '/me'), [401, 'signed_out']);
  assert.equal((await dad.ok('GET', '/spots')).spots[0].createdBy, null);
});

test('those who stay are told who went, but not the name of a deleted account', async () => {
  const [mum, dad, child, lodger, aunt] = await server.family('Mum', 'Dad', 'Kid', 'Lodger', 'Aunt');
  await child.ok('DELETE', `/members/${child.id}`);
  await mum.ok('DELETE', `/members/${lodger.id}`);
  await aunt.ok('DELETE', '/me');

  const newsFor = async (member) => (await member.inbox('family')).map(({ body }) => body);
  const deleted = 'A member deleted their account and left the family';
  assert.deepEqual(await newsFor(dad), ['Kid left the family', 'Lodger was removed from the family', deleted]);
  assert.deepEqual(await newsFor(mum), ['Dad joined the family', 'Kid left the family', deleted]);
  assert.deepEqual(await newsFor(child), []);
});

test('the last one out deletes the family', async () => {
  const [member] = await server.family('Solo');
  await member.addSpot({ name: 'Home', ...HOME });
  await member.ok('DELETE', `/members/${member.id}`);
  const rows = (table, column) =>
    server.context.db.read.selectFrom(table).selectAll().where(column, '=', member.familyId).execute();
  assert.deepEqual([await rows('families', 'id'), await rows('spots', 'familyId')], [[], []]);
  assert.equal((await member.ok('GET', '/me')).family, null);
});

test('a write meant for an earlier family does not reach the present one', async () => {
  const [{ token }] = await server.family('A');
  const headers = { authorization: `Bearer ${token}`, 'x-family-id': 'earlier' };
  const reply = await fetch(`${server.url}/api/family/invite`, { method: 'POST', headers });
  assert.deepEqual([reply.status, (await reply.json()).error.code], [409, 'other_family']);
});
