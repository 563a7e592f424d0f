import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import lodash from 'lodash';
import { requirePostgres, startCluster, through } from '../testing/cluster.js';
import { uploadImage } from '../testing/entries.js';
import { payloadsOf, say } from '../testing/messages.js';
import { withStoredData } from '../testing/storedData.js';
import { until } from '../testing/until.js';
import { eventTypes, familyWithHome, fixAt } from '../testing/walking.js';

requirePostgres();
const cluster = await startCluster();
const { servers } = cluster;
const [first, second] = servers;
after(cluster.close);

const advance = (ms) => Promise.all(servers.map((server) => server.advance(ms)));
const listenOnBoth = (member) => Promise.all(servers.map((server) => server.listen(member)));
const onBoth = (member, act) => Promise.all(servers.map((server) => act(through(server, member))));
const pushesOf = (heard, kind) => payloadsOf(heard, 'push').filter(({ data }) => data.kind === kind);

/** Each process keeps its events in order, so once a last word from both has arrived, all before it has too. */
async function hearEverything(speaker, sockets) {
  const word = randomUUID();
  await onBoth(speaker, (member) => say(member, word));
  const hasBoth = (heard) => pushesOf(heard, 'message').filter(({ body }) => body.includes(word)).length === 2;
  await until(() => sockets.every(hasBoth), 'the last word');
}

test('two processes that start together on an empty database both come up, and share sign-ins', async () => {
  const member = await first.signUp();
  const replies = await onBoth(member, (client) => client.ok('GET', '/me'));
  assert.deepEqual(lodash.map(replies, 'user.id'), [member.id, member.id]);
});

test('the same uploads sent to both at once give each event and alert once, on both', async () => {
  const { parent, child } = await familyWithHome(first);
  const sockets = await listenOnBoth(parent);
  const crossings = lodash.times(10, (index) => (index % 2 === 0 ? 'arrive' : 'depart'));

  for (const side of ['depart', ...crossings]) {
    await advance(MINUTE);
    const point = fixAt(side === 'arrive' ? 10 : 900, first.now());
    assert.equal(lodash.sumBy(await onBoth(child, (phone) => phone.upload([point])), 'accepted'), 1);
  }

  await hearEverything(child, sockets);
  assert.deepEqual(await eventTypes(parent, child), crossings);
  assert.deepEqual(lodash.map(await parent.inbox('spot'), 'data.type'), crossings);
  for (const heard of sockets) {
    assert.deepEqual([payloadsOf(heard, 'spot:event').length, pushesOf(heard, 'spot').length], [10, 10]);
  }
});

test('each scheduled message is released once, though both processes find it due', async () => {
  const { parent, child } = await familyWithHome(first);
  const sockets = await listenOnBoth(child);
  const sendAt = new Date(first.now() + 5 * MINUTE).toISOString();
  for (const hour of lodash.range(20)) await say(parent, `Dinner at ${hour}`, { sendAt });

  await advance(5 * MINUTE);
  await onBoth(child, (member) => member.ok('GET', '/messages?with=everyone'));

  await until(() => sockets.every((heard) => payloadsOf(heard, 'message:released').length >= 20), 'the release');
  assert.equal((await child.inbox('message')).length, 20);
  await hearEverything(parent, sockets);
  for (const heard of sockets) assert.equal(payloadsOf(heard, 'message:released').length, 20);
});

test('a to-do ticked on both at once pays once', async () => {
  const { parent, child } = await familyWithHome(first);
  const id = randomUUID();
  await parent.ok('PUT', `/entries/${id}`, { type: 'todo', title: 'Bins', points: 10 });
  await onBoth(child, (member) => member.ok('PUT', `/occurrences/${id}`, { status: 'done' }));
  assert.equal(lodash.sumBy((await parent.ok('GET', '/leaderboard')).members, 'totalPoints'), 10);
  assert.equal((await parent.inbox('todo')).length, 1);
});

test('the spot limit holds against both at once', async () => {
  const [parent] = await first.family('Mum');
  const add = (member) => member.call('POST', '/spots', { name: 'Park', lat: 35, lng: 139 });
  const replies = (await Promise.all(lodash.times(4, () => onBoth(parent, add)))).flat();
  assert.deepEqual(lodash.countBy(replies, 'status'), { 201: 3, 402: 5 });
});

test('a photo uploaded to one is served by the other', async () => {
  const [parent] = await first.family('Mum');
  const key = await uploadImage(parent);
  const [here, there] = await onBoth(parent, (member) => member.ok('GET', `/media/${key}`));
  assert.ok(here.length > 0 && here.equals(there));
});

test('a socket on one process joins the family that its member joins on the other', async () => {
  const [parent] = await first.family('Mum');
  const newcomer = await first.signUp();
  const heard = await second.listen(newcomer);
  await newcomer.ok('POST', '/families/join', { inviteCode: parent.inviteCode, nickname: 'Kid', character: 1 });
  await parent.upload([fixAt(10, first.now())]);
  await until(() => payloadsOf(heard, 'location:update').length === 1, 'the update');
});

test('of two phones that race for one pairing code through different processes, one gets in', async () => {
  const [parent] = await first.family('Mum');
  const { code } = await parent.ok('POST', `/members/${(await parent.addMember('Pip')).id}/pairing`, {});
  const replies = await Promise.all([first, second].map(({ nobody }) => nobody.call('POST', '/auth/pair', { code })));
  assert.deepEqual(lodash.map(replies, 'status').sort(), [200, 404]);
});

test('a removal takes effect on both by the time that it is answered', async () => {
  const [parent, child, aunt] = await first.family('Mum', 'Kid', 'Aunt');
  const [removed, staying] = [await listenOnBoth(aunt), await listenOnBoth(child)];

  await parent.ok('DELETE', `/members/${aunt.id}`);
  await through(second, parent).upload([fixAt(10, second.now())]);

  assert.deepEqual(await through(second, aunt).refusal('GET', '/status'), [403, 'no_family']);
  await hearEverything(parent, staying);
  for (const heard of staying) assert.equal(payloadsOf(heard, 'location:update').length, 1);
  for (const heard of removed) assert.deepEqual(lodash.uniq(lodash.map(heard, 'event')), ['changed']);
});

test("signing out ends that sign-in's sockets on both, and no others", async () => {
  const { parent, child } = await familyWithHome(first);
  const tablet = await parent.signInAgain();
  const [ended, kept] = [await listenOnBoth(tablet), await listenOnBoth(parent)];

  await tablet.ok('POST', '/auth/sign-out');
  await through(second, child).upload([fixAt(10, second.now())]);

  assert.deepEqual(await through(second, tablet).refusal('GET', '/me'), [401, 'signed_out']);
  await until(() => ended.every(({ socket }) => socket.disconnected), 'both sockets to end');
  for (const heard of ended) assert.deepEqual(payloadsOf(heard, 'location:update'), []);
  await hearEverything(child, kept);
});

test('sharing turned off on one is off on the other', async () => {
  const { parent, child } = await familyWithHome(first);
  await through(second, child).upload([fixAt(10, second.now())]);
  const sockets = await listenOnBoth(parent);
  await hearEverything(child, sockets);
  sockets.forEach((heard) => heard.splice(0));

  await child.share(false);
  await advance(MINUTE);

  assert.equal((await through(second, child).upload([fixAt(900, second.now())])).accepted, 0);
  assert.equal((await through(second, parent).cardOf(child)).location, null);
  await hearEverything(child, sockets);
  for (const heard of sockets) assert.deepEqual(payloadsOf(heard, 'location:update'), []);
});

test('a socket ends even if the process that ended its sign-in died before it could say so', async () => {
  const { parent, child } = await familyWithHome(first);
  const [ended, kept] = [await second.listen(child), await second.listen(parent)];
  await withStoredData(first, (db) => db.deleteFrom('sessions').where('userId', '=', child.id).execute());
  await until(() => ended.socket.disconnected, 'the socket to end');
  await hearEverything(await child.signInAgain(), [kept]);
});

test('one process goes on when the other is killed', async () => {
  const { parent, child } = await familyWithHome(first);
  const heard = await second.listen(parent);
  await first.stop();
  await through(second, child).upload([fixAt(10, second.now())]);
  await until(() => payloadsOf(heard, 'location:update').length === 1, 'the update');
});
