import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { linkIn, startMailbox } from '../../testing/mailbox.js';
import { startTestApp } from '../../testing/testApp.js';

const mailbox = await startMailbox();
const server = await startTestApp({ ...mailbox.env, SIGN_UP: 'invite' });
after(() => Promise.all([server.close(), mailbox.close()]));

const { nobody } = server;
// The first family needs no invite.
const [mum] = await server.family('Mum');
const { inviteCode } = mum;
const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'a good password' });

async function linkFor(email, invite) {
  await nobody.ok('POST', '/auth/link', { email, ...invite });
  return Object.fromEntries(linkIn(mailbox.lastTo(email)).searchParams);
}

test('signing up takes a live invite, and without one tells nobody whose address has an account', async () => {
  const signUp = (body) => nobody.refusal('POST', '/auth/sign-up', body);
  for (const credentials of [newCredentials(), mum.credentials]) {
    assert.deepEqual(await signUp(credentials), [403, 'invite_needed']);
    assert.deepEqual(await signUp({ ...credentials, inviteCode: 'ZZZZZZ' }), [404, 'not_found']);
  }
  assert.deepEqual(await signUp({ ...newCredentials(), inviteCode: inviteCode.toLowerCase() }), [201, undefined]);
});

test('a mailed link makes an account only with an invite, which it carries', async () => {
  const { token, code } = await linkFor(newCredentials().email, { inviteCode });
  assert.equal((await nobody.ok('POST', '/auth/link/preview', { token })).needsInvite, true);
  assert.deepEqual(await nobody.refusal('POST', '/auth/link/redeem', { token }), [403, 'invite_needed']);
  assert.equal((await nobody.ok('POST', '/auth/link/redeem', { token, inviteCode: code })).family, null);
});

test('nothing but a code gets into a mailed link as its invite', async () => {
  const carried = await linkFor(newCredentials().email, { inviteCode: 'A&SERVER=EVIL.EXAMPLE' });
  assert.deepEqual(Object.keys(carried), ['token']);
});

test('members sign in as ever, and children are added and paired', async () => {
  const { token } = await linkFor(mum.credentials.email);
  await nobody.ok('POST', '/auth/link/redeem', { token, password: mum.credentials.password });
  const phone = await (await mum.signInAgain()).pair(await mum.addMember('Pip'));
  assert.equal((await phone.ok('PUT', '/me/address', newCredentials())).user.hasAddress, true);
});
