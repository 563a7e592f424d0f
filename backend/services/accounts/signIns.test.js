import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@family/rules/time/durations';
import { Client } from '../../testing/client.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { until } from '../../testing/until.js';

const server = await startServerProcess();
after(() => server.close());

const signInsOf = async (client) => (await client.ok('GET', '/me/sign-ins')).signIns;
const waitingFor = async (client) => (await client.ok('GET', '/notifications/unacknowledged')).notifications;

async function signInOn(deviceName, { credentials }) {
  return new Client(server, await server.nobody.ok('POST', '/auth/sign-in', { ...credentials, deviceName }));
}

test('a member sees their devices, and ending one closes its socket and no other', async () => {
  const [phone, kid] = await server.family('Mum', 'Kid');
  const tablet = await signInOn(' Kitchen   tablet ', phone);
  const listed = await signInsOf(tablet);
  assert.deepEqual(
    listed.map(({ deviceName, isCurrent, isSharing }) => [deviceName, isCurrent, isSharing]),
    [
      ['Kitchen tablet', true, false],
      [null, false, true],
    ],
  );

  const [lost, kept] = [await server.listen(phone), await server.listen(tablet)];
  await tablet.ok('DELETE', `/me/sign-ins/${listed[1].id}`);
  await until(() => lost.socket.disconnected, 'the socket to close');
  assert.deepEqual([await phone.refusal('GET', '/me'), kept.socket.connected], [[401, 'signed_out'], true]);
  assert.equal((await kid.cardOf(phone)).issue, 'signedOut');
});

test("a new sign-in is announced on the member's other devices alone, whatever their toggles", async () => {
  const [kid, phone] = await server.family('Kid', 'Mum');
  await phone.ok('PATCH', '/me', { notify: { family: false } });
  const tablet = await signInOn('iPad', phone);
  assert.deepEqual(
    (await waitingFor(phone)).map(({ body }) => body),
    ['Your account was signed in on iPad'],
  );
  assert.deepEqual([await waitingFor(tablet), await kid.inbox('signIn')], [[], []]);
});

test('a sign-in that has lapsed is not listed', async () => {
  const old = await server.signUp();
  await server.advance(60 * DAY);
  const recent = await old.signInAgain();
  await server.advance(31 * DAY);
  assert.equal((await signInsOf(recent)).length, 1);
});

test('a sign-up or sign-in that is repeated with its retry key makes one sign-in', async () => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a good password' };
  let reply;
  for (const path of ['/auth/sign-up', '/auth/sign-in']) {
    const body = { ...credentials, retryKey: randomUUID() };
    reply = await server.nobody.ok('POST', path, body);
    assert.deepEqual(await server.nobody.ok('POST', path, body), reply);
    assert.ok((await server.nobody.call('POST', path, { ...body, password: 'another password' })).status >= 400);
  }
  assert.equal((await signInsOf(new Client(server, reply))).length, 2);
});
