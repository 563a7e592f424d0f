import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp({ RATE_LIMIT_FACTOR: '1' });
const { nobody } = server;
after(() => server.close());
beforeEach(() => server.advance(HOUR));

test('an address ignores case and stray spaces, and is used once', async () => {
  const { id, credentials } = await server.signUp(' Ana@Example.COM ');
  const typed = { ...credentials, email: 'ana@example.com\n' };
  assert.equal((await nobody.ok('POST', '/auth/sign-in', typed)).user.id, id);
  assert.deepEqual(await nobody.refusal('POST', '/auth/sign-up', typed), [409, 'email_taken']);
});

test('a wrong body names each wrong field', async () => {
  const { status, body } = await nobody.call('POST', '/auth/sign-up', {
    email: 'ana',
    password: 'short',
    constructor: 1,
  });
  assert.deepEqual([status, Object.keys(body.error.fields).sort()], [400, ['email', 'password']]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { credentials } = await server.signUp();
  const answer = async (change) => (await nobody.call('POST', '/auth/sign-in', { ...credentials, ...change })).body;
  const wrong = { error: { code: 'wrong_credentials', message: 'Wrong e-mail or password' } };
  assert.deepEqual([await answer({ password: 'another' }), await answer({ email: 'no@example.com' })], [wrong, wrong]);
});

test('ten wrong passwords, even at once, stop the guessing for a while', async () => {
  const { credentials } = await server.signUp();
  const guess = async () => (await nobody.call('POST', '/auth/sign-in', { ...credentials, password: 'guess' })).status;
  const statuses = await Promise.all(Array.from({ length: 12 }, guess));
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), 429, 429]);
  server.advance(15 * MINUTE);
  assert.equal((await nobody.call('POST', '/auth/sign-in', credentials)).status, 200);
});

test('passwords and tokens are stored hashed', async () => {
  const { id, token } = await server.signUp();
  const { read } = server.context.db;
  const user = await read.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  assert.match(user.passwordHash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(await read.selectFrom('sessions').selectAll().execute()).includes(token));
});

test('a session lasts 90 days from its last use, and an upload is a use', async () => {
  const [member] = await server.family('A');
  server.advance(89 * DAY);
  await member.upload([]);
  server.advance(89 * DAY);
  await member.ok('GET', '/me');
  server.advance(90 * DAY);
  assert.deepEqual(await member.refusal('GET', '/me'), [401, 'signed_out']);
  assert.deepEqual(await member.refusal('POST', '/locations', { points: [] }), [401, 'signed_out']);
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const [phone] = await server.family('A');
  const tablet = await phone.signInAgain();
  const heard = await server.listen(phone);
  await phone.ok('POST', '/auth/sign-out');
  await tablet.ok('PATCH', '/me', { nickname: 'B' });
  assert.deepEqual([await phone.refusal('GET', '/me'), heard], [[401, 'signed_out'], []]);
});
