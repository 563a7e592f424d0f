import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { unavailable } from '../../errors.js';
import { linkIn, startMailbox } from '../../testing/mailbox.js';
import { startTestApp } from '../../testing/testApp.js';
import { limitGuesses } from './attempts.js';

const mailbox = await startMailbox();
const server = await startTestApp({ ...mailbox.env, RATE_LIMIT_FACTOR: '1' });
const { nobody } = server;
after(() => Promise.all([server.close(), mailbox.close()]));
beforeEach(() => server.advance(HOUR));

const partsOf = (link) => Object.fromEntries(new URL(link).searchParams);
const guessOnce = (key, check) => limitGuesses(server.context, [{ key, max: 1, windowMs: HOUR }], {}, check);

async function lockOut(times, path, body) {
  for (let count = 1; count <= times; count++) {
    assert.notEqual((await nobody.call('POST', path, body)).status, 429);
    // Past the route's own limit for a minute.
    if (count % 15 === 0) server.advance(MINUTE);
  }
}

async function assertWait(path, body, minutes) {
  const { status, headers, body: reply } = await nobody.call('POST', path, body);
  assert.deepEqual([status, Math.ceil(headers['retry-after'] / 60)], [429, minutes]);
  assert.match(reply.error.message, new RegExp(`Try again in ${minutes} minutes, or `));
}

test("a sibling's wrong passwords leave the owner a link, which takes the right password", async () => {
  const { id, credentials } = await server.signUp();
  await lockOut(10, '/auth/sign-in', { ...credentials, password: 'a guess' });
  server.advance(3 * MINUTE);
  await assertWait('/auth/sign-in', credentials, 12);

  await nobody.ok('POST', '/auth/link', credentials);
  const { token } = partsOf(linkIn(mailbox.lastTo(credentials.email)));
  assert.equal((await nobody.ok('POST', '/auth/link/redeem', { token, ...credentials })).user.id, id);
});

test('whoever uses up the links to an address leaves its owner one that works', async () => {
  const { email } = (await server.signUp()).credentials;
  await lockOut(5, '/auth/link', { email });
  await assertWait('/auth/link', { email }, 60);
  server.advance(15 * MINUTE);
  await nobody.ok('POST', '/auth/link', { email });
  await assertWait('/auth/link', { email }, 45);
});

test("others' typos block a typed invite code, but not its link", async () => {
  const [mum] = await server.family('Mum');
  const { code: inviteCode, key } = partsOf((await mum.ok('GET', '/family/invite')).link);
  await lockOut(30, '/auth/invite', { inviteCode: 'ZZZZZZ' });
  await assertWait('/auth/invite', { inviteCode }, 58);
  await assertWait('/auth/invite', { inviteCode, inviteKey: 'a guess' }, 58);
  const joiner = await server.signUp();
  await joiner.ok('POST', '/families/join', { inviteCode, inviteKey: key, nickname: 'Gran', character: 1 });
});

test('wrong pairing codes are limited to 30 an hour for an address, and the link still works', async () => {
  const [mum] = await server.family('Mum');
  await lockOut(15, '/auth/pair', { code: 'ZZZZZZZZ' });
  await lockOut(15, '/auth/pair/preview', { code: 'ZZZZZZZZ' });
  const { code, link } = await mum.ok('POST', `/members/${(await mum.addMember('Pip')).id}/pairing`, {});
  await assertWait('/auth/pair', { code }, 58);
  await nobody.ok('POST', '/auth/pair', partsOf(link));
});

test('a guess that a busy server could not check does not count as wrong', async () => {
  await assert.rejects(
    guessOnce('busy', () => Promise.reject(unavailable())),
    { status: 503 },
  );
  assert.equal(await guessOnce('busy', async () => undefined), undefined);
  await assert.rejects(
    guessOnce('busy', async () => 'right'),
    { status: 429 },
  );
});

test('neither a lock-out nor a code from a fast clock outlasts its being put right', async () => {
  server.advance(20 * DAY);
  const [mum] = await server.family('Mum');
  await guessOnce('fast', async () => undefined);
  const { code } = await mum.ok('POST', `/members/${mum.id}/pairing`, {});
  await nobody.ok('POST', '/auth/link', mum.credentials);
  const { token } = partsOf(linkIn(mailbox.lastTo(mum.credentials.email)));

  server.advance(-20 * DAY);
  assert.equal(await guessOnce('fast', async () => 'right'), 'right');
  assert.deepEqual(await nobody.refusal('POST', '/auth/pair', { code }), [404, 'not_found']);
  assert.deepEqual(await nobody.refusal('POST', '/auth/link/preview', { token }), [401, 'link_expired']);
  assert.deepEqual(await nobody.refusal('POST', '/auth/invite', { inviteCode: mum.inviteCode }), [404, 'not_found']);
  assert.notEqual((await mum.ok('GET', '/family/invite')).code, mum.inviteCode);
});
