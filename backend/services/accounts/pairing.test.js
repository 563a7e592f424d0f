import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { Client } from '../../testing/client.js';
import { fromNow, say } from '../../testing/messages.js';
import { nameOf } from '../../testing/routeTable.js';
import { startTestApp } from '../../testing/testApp.js';
import { HOME, eventTypes, walk } from '../../testing/walking.js';

const server = await startTestApp({ PUBLIC_URL: 'https://family.example' });
const { nobody } = server;
after(() => server.close());

const NOT_FOUND = [404, 'not_found'];
const showCode = (by, member) => by.ok('POST', `/members/${member.id}/pairing`, {});
const tryCode = ({ code }) => nobody.refusal('POST', '/auth/pair', { code });
const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'a good password' });

async function household() {
  const [mum, dad] = await server.family('Mum', 'Dad');
  return { mum, dad, pip: await mum.addMember('Pip') };
}

test('a code carries the server, shows whose it is, works as typed, and the family is told', async () => {
  const { mum, dad, pip } = await household();
  const { code, link } = await showCode(mum, pip);
  assert.match(link, new RegExp(`^https://family.example/pair\\?code=${code}&key=\\w{24}$`));
  const stored = JSON.stringify(await server.context.db.read.selectFrom('pairings').selectAll().execute());
  assert.ok(!stored.includes(code) && !stored.includes(new URL(link).searchParams.get('key')));

  const typed = ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n`;
  const { familyName, member, replacesPhone } = await nobody.ok('POST', '/auth/pair/preview', { code: typed });
  assert.deepEqual([familyName, member.nickname, replacesPhone], ['The Testers', 'Pip', false]);
  const { user } = await nobody.ok('POST', '/auth/pair', { code: typed });
  assert.deepEqual([user.id, user.email, user.hasPhone, user.shareLocation], [pip.id, null, true, false]);
  for (const reader of [mum, dad]) assert.equal((await reader.inbox('family')).at(-1).data.type, 'paired');
});

test('a code that is used, expired or replaced is refused', async () => {
  const { mum, pip } = await household();
  const [replaced, used] = [await showCode(mum, pip), await showCode(mum, pip)];
  server.advance(9 * MINUTE);
  assert.deepEqual(
    [await tryCode(replaced), (await tryCode(used))[0], await tryCode(used)],
    [NOT_FOUND, 200, NOT_FOUND],
  );
  const expired = await showCode(mum, pip);
  server.advance(10 * MINUTE);
  assert.deepEqual(await tryCode(expired), NOT_FOUND);
});

test('a code ends for good when its maker hands over the role or signs out', async () => {
  const { mum, dad, pip } = await household();
  const first = await showCode(mum, pip);
  await mum.ok('PATCH', '/family', { organiserId: dad.id });
  assert.deepEqual(await tryCode(first), NOT_FOUND);
  await dad.ok('PATCH', '/family', { organiserId: mum.id });
  assert.deepEqual(await tryCode(first), NOT_FOUND);

  const second = await showCode(mum, pip);
  await mum.ok('POST', '/auth/sign-out');
  assert.deepEqual(await tryCode(second), NOT_FOUND);
});

test('of phones that race for one code, one gets in', async () => {
  const { mum, pip } = await household();
  const shown = await showCode(mum, pip);
  const statuses = await Promise.all(Array.from({ length: 6 }, async () => (await tryCode(shown))[0]));
  assert.deepEqual(statuses.sort(), [200, 404, 404, 404, 404, 404]);
});

test('the phone whose reply was lost gets the same sign-in again, and no other phone does', async () => {
  const { mum, pip } = await household();
  const body = { code: (await showCode(mum, pip)).code, retryKey: randomUUID() };
  const first = await nobody.ok('POST', '/auth/pair', body);
  assert.deepEqual(await nobody.ok('POST', '/auth/pair', body), first);
  assert.deepEqual(await nobody.refusal('POST', '/auth/pair', { ...body, retryKey: randomUUID() }), NOT_FOUND);
  await mum.pair(pip);
  assert.deepEqual(await nobody.refusal('POST', '/auth/pair', body), NOT_FOUND);
});

test('pairing again signs the old phone out, switches sharing off and keeps the history', async () => {
  const { mum, pip } = await household();
  await mum.addSpot({ name: 'Home', ...HOME });
  const lost = await mum.pair(pip);
  await lost.share(true);
  await walk(lost, 900, 0);
  const heard = await server.listen(lost);
  const ownCode = await showCode(lost, pip);

  const found = await mum.pair(pip);
  assert.deepEqual([await lost.refusal('GET', '/me'), await tryCode(ownCode)], [[401, 'signed_out'], NOT_FOUND]);
  const { shareLocation, location, issue } = await mum.cardOf(pip);
  assert.deepEqual([shareLocation, location, issue, await eventTypes(found, pip)], [false, null, null, ['arrive']]);
  heard.length = 0;
  await mum.ok('PATCH', `/members/${pip.id}`, { character: 4, shareLocation: true });
  assert.deepEqual([heard, (await mum.cardOf(pip)).shareLocation], [[], false]);
});

test('a member pairs a second device of their own, and the first goes on sharing and is told', async () => {
  const { dad } = await household();
  const { token, user } = await nobody.ok('POST', '/auth/pair', { ...(await showCode(dad, dad)), deviceName: 'iPad' });
  assert.deepEqual([user.id, user.reporting, user.pairedAt], [dad.id, 'elsewhere', null]);
  assert.equal((await dad.ok('GET', '/me')).user.reporting, 'here');
  assert.equal((await dad.inbox('signIn')).at(-1).data.deviceName, 'iPad');
  assert.equal((await new Client(server, { token }).ok('GET', '/me/sign-ins')).signIns.length, 2);
});

test('with an address and a password a paired member is an ordinary one', async () => {
  const { mum, dad, pip } = await household();
  const phone = await mum.pair(pip);
  const shownBefore = await showCode(mum, pip);
  assert.deepEqual(await phone.refusal('PUT', '/me/address', dad.credentials), [409, 'email_taken']);
  phone.credentials = newCredentials();
  for (let tries = 0; tries < 2; tries++) await phone.ok('PUT', '/me/address', phone.credentials);
  assert.deepEqual(await phone.refusal('PUT', '/me/address', newCredentials()), [409, 'has_address']);

  assert.deepEqual(await tryCode(shownBefore), NOT_FOUND);
  assert.deepEqual(await mum.refusal('POST', `/members/${pip.id}/pairing`, {}), [403, 'forbidden']);
  assert.deepEqual(await mum.refusal('PATCH', `/members/${pip.id}`, { nickname: 'Squeak' }), [403, 'forbidden']);
  await mum.ok('DELETE', `/members/${pip.id}`);
  assert.equal((await (await phone.signInAgain()).ok('GET', '/me')).family, null);
});

test('no sign-in that a new phone can lead to reads a private message from before it', async () => {
  const { mum, dad, pip } = await household();
  const old = await mum.pair(pip);
  await say(dad, 'Secret received', { recipientId: pip.id });
  await say(old, 'Secret sent', { recipientId: dad.id });
  await say(old, 'Secret scheduled', { recipientId: dad.id, sendAt: fromNow(server, 5 * MINUTE) });

  const phone = await mum.pair(pip);
  const second = await phone.pair(phone);
  phone.credentials = newCredentials();
  await phone.ok('PUT', '/me/address', phone.credentials);
  const readers = [phone, second, await phone.signInAgain()];
  const heard = await Promise.all(readers.map((reader) => server.listen(reader)));

  const lists = server.app.apiRoutes.map(nameOf).filter((name) => /^GET [^:]+$/.test(name));
  const paths = [...lists.map((name) => name.slice(4)), `/messages?with=${dad.id}`];
  async function leaksTo(reader) {
    const replies = await Promise.all(paths.map(async (path) => text(await reader.send('GET', path))));
    return paths.filter((_, at) => replies[at].includes('Secret'));
  }
  for (const moment of ['before the scheduled one is sent', 'after it']) {
    for (const reader of readers) assert.deepEqual(await leaksTo(reader), [], moment);
    server.advance(5 * MINUTE);
  }
  assert.doesNotMatch(JSON.stringify(heard), /Secret/);
  assert.ok((await leaksTo(dad)).includes('/threads'));
});
