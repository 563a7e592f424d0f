import { test } from 'node:test';
import { fill, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld({ SIGN_UP: 'invite' });

async function signUp(page, email) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', 'a good password');
  await tap(page, 'Create account');
}

test('a server that takes accounts only by invite asks for the code once, and not at all after a link', async (t) => {
  const [mum] = await server.family('Mum');
  const typing = await open(t, null, { path: '/sign-up' });
  await signUp(typing, 'gran@example.com');
  await see(typing, 'only by invite');
  await fill(typing, 'Invite code', mum.inviteCode.toLowerCase());
  await tap(typing, 'Create account');
  await see(typing, 'You are joining');

  const invited = await open(t, null, { path: (await mum.ok('GET', '/family/invite')).link });
  await tap(invited, 'Accept invite');
  await signUp(invited, 'gramps@example.com');
  await see(invited, 'You are joining');
});
