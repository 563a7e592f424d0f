import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findUser } from '../../models/accounts/users.js';
import { findFamily } from '../../models/families/families.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const exists = async ({ id }) => Boolean(await findUser(server.context.db.read, id));

test('an added member is on Status and the leaderboard, with no phone and no fault', async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const { status, body } = await mum.call('POST', '/members', { nickname: 'Pip', character: 2 });
  const { hasPhone, hasAddress, shareLocation, issue } = await dad.cardOf(body.member);
  assert.deepEqual([status, hasPhone, hasAddress, shareLocation, issue], [201, false, false, false, null]);
  assert.ok((await dad.ok('GET', '/leaderboard')).members.some(({ id }) => id === body.member.id));
  assert.equal((await dad.inbox('family')).at(-1).body, 'Pip was added to the family');
});

test("a repeat with the phone's id adds one member, and another's id changes nothing", async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const [stranger] = await server.family('Stranger');
  const body = { id: randomUUID(), nickname: 'Pip', character: 2 };
  const [first, second] = await Promise.all([mum.ok('POST', '/members', body), mum.ok('POST', '/members', body)]);
  assert.deepEqual(second, first);
  assert.deepEqual(await mum.refusal('POST', '/members', { ...body, id: dad.id }), [403, 'forbidden']);
  assert.deepEqual(await stranger.refusal('POST', '/members', body), [404, 'not_found']);
  assert.equal((await mum.ok('GET', '/status')).members.length, 3);
});

test('added members count towards the 30', async () => {
  const [mum] = await server.family('Mum');
  for (let count = 1; count < 30; count++) await mum.addMember(`Kid ${count}`);
  assert.deepEqual(await mum.refusal('POST', '/members', { nickname: 'More', character: 0 }), [409, 'family_full']);
});

test('removal and leaving delete an account that has no address, and nothing left names it', async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const [removed, leaver] = [await mum.addMember('Pip'), await mum.pair(await mum.addMember('Squeak'))];
  await mum.ok('DELETE', `/members/${removed.id}`);
  await leaver.ok('DELETE', `/members/${leaver.id}`);
  assert.deepEqual([await exists(removed), await exists(leaver)], [false, false]);
  assert.deepEqual(await leaver.refusal('GET', '/me'), [401, 'signed_out']);
  const told = await dad.inbox('family');
  assert.deepEqual(
    told.map(({ data }) => data.type),
    ['erased', 'deleted'],
  );
  assert.doesNotMatch(JSON.stringify(told), /Pip|Squeak/);
});

for (const [exit, pathOf] of Object.entries({ deleting: () => '/me', leaving: ({ id }) => `/members/${id}` })) {
  test(`members with no address do not keep the organiser from ${exit}, and end with the family`, async () => {
    const [mum, dad] = await server.family('Mum', 'Dad');
    const [toddler, child] = [await mum.addMember('Pip'), await mum.pair(await mum.addMember('Squeak'))];
    assert.deepEqual(await mum.refusal('PATCH', '/family', { organiserId: child.id }), [409, 'address_needed']);
    assert.deepEqual(await mum.refusal('DELETE', pathOf(mum)), [409, 'organiser_stays']);
    assert.ok(await exists(toddler));

    await dad.ok('DELETE', `/members/${dad.id}`);
    await mum.ok('DELETE', pathOf(mum));
    const family = await findFamily(server.context.db.read, mum.familyId);
    assert.deepEqual([family, await exists(toddler), await exists(child)], [undefined, false, false]);
    assert.equal(await exists(mum), exit === 'leaving');
  });
}
