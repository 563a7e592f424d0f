import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { linkIn, startMailbox } from '../../testing/mailbox.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { until } from '../../testing/until.js';

const mailbox = await startMailbox();
const server = await startServerProcess({ ...mailbox.env, PUBLIC_URL: 'https://family.example' });
after(() => Promise.all([server.close(), mailbox.close()]));

const { nobody } = server;
const newAddress = () => `${randomUUID()}@example.com`;
const redeem = (body) => nobody.ok('POST', '/auth/link/redeem', body);
const refusalOf = (body) => nobody.refusal('POST', '/auth/link/redeem', body);
const canSignIn = async (credentials) => (await nobody.call('POST', '/auth/sign-in', credentials)).status === 200;
const isSignedIn = async (user) => (await user.call('GET', '/me')).status === 200;

async function tokenFor(email) {
  await nobody.ok('POST', '/auth/link', { email });
  return linkIn(mailbox.lastTo(email)).searchParams.get('token');
}

async function provenUser() {
  const user = await server.signUp();
  await redeem({ token: await tokenFor(user.credentials.email), password: user.credentials.password });
  return user;
}

test('a link goes by SMTP to the address as typed, is built from PUBLIC_URL, and makes a new account', async () => {
  const email = newAddress();
  assert.deepEqual(await nobody.ok('POST', '/auth/link', { email: ` ${email.toUpperCase()} ` }), { delivery: 'mail' });
  assert.match(mailbox.lastTo(email), /^From: Family <family@example.com>/m);
  const { origin, pathname, searchParams } = linkIn(mailbox.lastTo(email));
  assert.equal(origin + pathname, 'https://family.example/sign-in-link');
  const { user, family } = await redeem({ token: searchParams.get('token') });
  assert.deepEqual([user.email, family], [email, null]);
  assert.equal(await canSignIn({ email, password: 'anything at all' }), false);
});

test('asking tells nobody whether the address has an account', async () => {
  const { credentials } = await server.signUp();
  const ask = (email) => nobody.ok('POST', '/auth/link', { email });
  assert.deepEqual(await ask(credentials.email), await ask(newAddress()));
});

test('a link works once, even when redeemed twice at the same moment', async () => {
  const token = await tokenFor(newAddress());
  assert.deepEqual((await Promise.all([refusalOf({ token }), refusalOf({ token })])).sort(), [
    [200, undefined],
    [401, 'link_expired'],
  ]);
});

test('looking at a link does not use it, and using one ends the others', async () => {
  const email = newAddress();
  const [first, second] = [await tokenFor(email), await tokenFor(email)];
  assert.deepEqual(await nobody.ok('POST', '/auth/link/preview', { token: first }), { email, asksPassword: false });
  assert.equal((await nobody.call('GET', `/auth/link/redeem?token=${first}`)).status, 404);
  await redeem({ token: first });
  assert.deepEqual(await refusalOf({ token: second }), [401, 'link_expired']);
});

test('a link works for 15 minutes', async () => {
  const [early, late] = [await tokenFor(newAddress()), await tokenFor(newAddress())];
  await server.advance(14 * MINUTE);
  await redeem({ token: early });
  await server.advance(MINUTE);
  assert.deepEqual(await refusalOf({ token: late }), [401, 'link_expired']);
});

test('the first link to an address asks for its password, and a wrong one does not use the link up', async () => {
  const user = await server.signUp();
  const token = await tokenFor(user.credentials.email);
  assert.equal((await nobody.ok('POST', '/auth/link/preview', { token })).asksPassword, true);
  assert.deepEqual(await refusalOf({ token }), [409, 'password_needed']);
  assert.deepEqual(await refusalOf({ token, password: 'a wrong guess' }), [401, 'wrong_credentials']);
  assert.equal((await redeem({ token, password: user.credentials.password })).user.id, user.id);
  assert.deepEqual([await isSignedIn(user), await canSignIn(user.credentials)], [true, true]);
});

test('without the password, whoever signed up with the address loses it, their sessions and their socket', async () => {
  const [squatter] = await server.family('S');
  const { socket } = await server.listen(squatter);
  await redeem({ token: await tokenFor(squatter.credentials.email), endPassword: true });
  assert.deepEqual([await isSignedIn(squatter), await canSignIn(squatter.credentials)], [false, false]);
  await until(() => socket.disconnected, 'the socket to close');
});

test('later links ask for nothing and end nothing', async () => {
  const user = await provenUser();
  await redeem({ token: await tokenFor(user.credentials.email), endPassword: true });
  assert.deepEqual([await isSignedIn(user), await canSignIn(user.credentials)], [true, true]);
});

test('a new password ends the old one and its sessions, and a weak one changes nothing', async () => {
  const user = await provenUser();
  const { email } = user.credentials;
  const token = await tokenFor(email);
  assert.deepEqual(await refusalOf({ token, newPassword: 'short' }), [400, 'invalid']);
  await redeem({ token, newPassword: 'a longer password' });
  assert.deepEqual([await isSignedIn(user), await canSignIn(user.credentials)], [false, false]);
  assert.equal(await canSignIn({ email, password: 'a longer password' }), true);
});

test('a first password also signs out the other devices of an account that only used links', async () => {
  const email = newAddress();
  const { token: lostPhone } = await redeem({ token: await tokenFor(email) });
  await redeem({ token: await tokenFor(email), newPassword: 'a longer password' });
  const reply = await fetch(`${server.url}/api/me`, { headers: { authorization: `Bearer ${lostPhone}` } });
  assert.equal(reply.status, 401);
});

test('a mail that is refused is reported, and the log holds no token or address', async () => {
  const token = await tokenFor(newAddress());
  await redeem({ token });
  assert.deepEqual(await nobody.refusal('POST', '/auth/link', { email: 'unknown@example.com' }), [503, 'mail_failed']);
  await until(() => server.output.includes('could not send a sign-in link'), 'the log');
  assert.ok(!server.output.includes(token) && !server.output.includes('@example.com'));
});

test('a password changed on the sharing phone keeps it sharing, and signs out the others', async () => {
  const [phone] = await server.family('Ann');
  const other = await phone.signInAgain();
  const { email, password } = phone.credentials;
  const body = { token: await tokenFor(email), password, newPassword: 'a longer password' };
  const { token, user } = await phone.ok('POST', '/auth/link/redeem', body);
  assert.deepEqual([token, user.reporting, await isSignedIn(other)], [phone.token, 'here', false]);
  assert.equal((await phone.upload([])).sharing, true);
});

test('a link that opens elsewhere keeps the device that asked for it, if the user says so and knows the password', async () => {
  async function staysSignedIn(choiceOf) {
    const phone = await server.signUp();
    await phone.ok('POST', '/auth/link', phone.credentials);
    const token = linkIn(mailbox.lastTo(phone.credentials.email)).searchParams.get('token');
    assert.ok((await nobody.ok('POST', '/auth/link/preview', { token })).askedBy);
    await redeem({ token, newPassword: 'a longer password', ...choiceOf(phone.credentials) });
    return isSignedIn(phone);
  }
  assert.equal(await staysSignedIn(({ password }) => ({ password, keepAsker: true })), true);
  assert.equal(await staysSignedIn(({ password }) => ({ password })), false);
  assert.equal(await staysSignedIn(() => ({ endPassword: true, keepAsker: true })), false);
});

test('the device whose reply was lost gets its sign-in from a used link, and no other does', async () => {
  const body = { token: await tokenFor(newAddress()), retryKey: randomUUID() };
  const first = await redeem(body);
  assert.deepEqual(await redeem(body), first);
  assert.deepEqual(await refusalOf({ ...body, retryKey: randomUUID() }), [401, 'link_expired']);
});
