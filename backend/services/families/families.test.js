import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../../models/accounts/users.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const lastTold = async (reader) => (await reader.inbox('family')).at(-1).body;

test("the name and the time zone are the organiser's to change, and the others are told", async () => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  for (const change of [{ name: 'The Stinkers' }, { timeZone: 'Pacific/Fiji' }]) {
    assert.deepEqual(await kid.refusal('PATCH', '/family', change), [403, 'forbidden']);
  }
  await mum.ok('PATCH', '/family', { name: 'The Okafors' });
  assert.equal(await lastTold(kid), 'Mum renamed the family to The Okafors');
  await mum.ok('PATCH', '/family', { timeZone: 'Europe/Paris' });
  assert.match(await lastTold(kid), /Europe\/Paris/);
});

test('a new organiser is told, once if the hand-over is repeated', async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  for (let tries = 0; tries < 2; tries++) await mum.ok('PATCH', '/family', { organiserId: dad.id });
  assert.deepEqual(
    (await dad.inbox('family')).map(({ data }) => data.type),
    ['organiser'],
  );
});

test('a nickname is refused if another member has it in any case or spacing, by every way of getting one', async () => {
  const [mum, kid] = await server.family('Große Zoë', 'Kid');
  const [joiner, pip] = [await server.signUp(), await mum.addMember('Pip')];
  for (const nickname of ['große zoë', ' GROSSE   ZOË ', 'GroßeZoe\u0308', 'Große\u200b Zoë']) {
    const body = { nickname, character: 1, inviteCode: mum.inviteCode };
    const refusals = [
      await joiner.refusal('POST', '/families/join', body),
      await kid.refusal('PATCH', '/me', body),
      await mum.refusal('POST', '/members', body),
      await mum.refusal('PATCH', `/members/${pip.id}`, body),
    ];
    assert.deepEqual(refusals, Array(4).fill([409, 'nickname_taken']), nickname);
  }
  assert.equal((await kid.ok('PATCH', '/me', { nickname: 'KID' })).user.nickname, 'KID');
});

test('two members who already share a nickname can still save their profiles', async () => {
  const [, twin] = await server.family('Sam', 'Twin');
  await server.context.db.write((tx) => updateUser(tx, twin.id, { nickname: 'Sam' }));
  assert.equal((await twin.ok('PATCH', '/me', { nickname: 'Sam', character: 5 })).user.character, 5);
});

test('a phone number is kept as pasted, shown to the family, and removed when emptied', async () => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.ok('PATCH', '/me', { phoneNumber: '\u202a+44 (0)20\u00a07946\u20110000\u202c' });
  assert.equal((await kid.cardOf(mum)).phoneNumber, '+44 (0)20 7946-0000');
  for (const phoneNumber of ['call me', '*#06#', '12', 5550100]) {
    assert.deepEqual(await mum.refusal('PATCH', '/me', { phoneNumber }), [400, 'invalid']);
  }
  await mum.ok('PATCH', '/me', { phoneNumber: ' ' });
  assert.equal((await kid.cardOf(mum)).phoneNumber, null);
});
