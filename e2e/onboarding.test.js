import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { offsetBy } from '@family/rules/location/geo';
import { NAMED_COLORS } from '@family/rules/accounts/palette';
import { until } from '../backend/testing/until.js';
import { assertAccessible, fill, moveTo, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const HOME = { lat: 35.01, lng: 135.76 };
const PARK = offsetBy(HOME, 1500, 90);

async function signUp(page) {
  await fill(page, 'E-mail', ` ${randomUUID().toUpperCase()}@Example.org `);
  await fill(page, 'Password', 'correct horse');
  await tap(page, 'Create account');
}

const cardOf = (page, nickname) => page.getByRole('group', { name: nickname, exact: true });

test('two members sign up through the screens, and see each other', async (t) => {
  const mum = await open(t, null, { at: HOME });
  await see(mum, 'Know they got there.');
  await assertAccessible(mum);
  await tap(mum, 'Create an account');
  await signUp(mum);
  await tap(mum, 'Create a family');
  await fill(mum, 'Family name', 'The Parks');
  await fill(mum, 'Nickname', 'Mum');
  await tap(mum, 'Jade', 'radio');
  await tap(mum, 'Professor owl', 'radio');
  await assertAccessible(mum);
  await tap(mum, 'Create family');
  await tap(mum, 'Share my location');
  await see(mum, 'Invite your family');
  const code = await mum.getByTestId('invite-code').innerText();

  const sam = await open(t, null, { at: PARK });
  await tap(sam, 'Create an account');
  await signUp(sam);
  await tap(sam, 'Join a family');
  await fill(sam, 'Invite code', 'ZZZZZZ');
  await tap(sam, 'Find family');
  await see(sam, 'Code not found');
  await fill(sam, 'Invite code', ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  await tap(sam, 'Find family');
  await see(sam, 'The Parks');
  assert.ok(await sam.getByRole('radio', { name: 'Jade, taken' }).isDisabled());
  await fill(sam, 'Nickname', 'Sam');
  await tap(sam, 'Join family');
  await tap(sam, 'Share my location');

  await see(cardOf(sam, 'Mum'), '±10 m');
  await see(cardOf(mum, 'Sam'), '±10 m');
  await moveTo(sam, { ...offsetBy(PARK, 400), accuracyM: 30 });
  await see(cardOf(mum, 'Sam'), '±30 m');
  await seeNo(mum, 'Invite your family');
});

test('an invite link survives a reload and signing up, and a colour taken meanwhile loses nothing', async (t) => {
  const [mum] = await server.family('Mum');
  const { link } = await mum.ok('GET', '/family/invite');
  const page = await open(t, null, { path: link });
  await see(page, mum.inviteCode);
  await see(page, server.url);
  await tap(page, 'Accept invite');
  await see(page, `with the code ${mum.inviteCode}`);
  await page.reload();
  await signUp(page);

  await see(page, 'You are joining');
  await fill(page, 'Nickname', 'Gran');
  await mum.ok('PATCH', '/me', { color: NAMED_COLORS.sky });
  await tap(page, 'Join family');
  await page
    .getByRole('alert')
    .filter({ hasText: /colour/i })
    .waitFor();
  await tap(page, 'Mint', 'radio');
  await tap(page, 'Join family');
  await tap(page, 'Not now');

  await see(cardOf(page, 'Gran'), 'Location hidden');
  const { members } = await mum.ok('GET', '/status');
  assert.equal(members.find(({ nickname }) => nickname === 'Gran').color, NAMED_COLORS.mint);
});

test('an invite link says when it is broken, dead, of another family or of one’s own', async (t) => {
  const [[mum], [stranger]] = [await server.family('Mum'), await server.family('Stranger')];
  const page = await open(t, mum, { path: `/join?code=${mum.inviteCode}&server=not%20an%20address` });
  await see(page, 'This invite link is incomplete');
  await page.goto(`/join?code=${stranger.inviteCode}`);
  await see(page, 'You are already in a family');
  await page.goto(`/join?code=${mum.inviteCode}`);
  await see(page, 'This is your own family’s invite');
  await tap(page, 'Close');
  await see(page, 'Invite your family');

  await mum.ok('POST', '/family/invite');
  await see(await open(t, null, { path: `/join?code=${mum.inviteCode}` }), 'This invite no longer works');
});

test('an invite is not kept for the next person, whose lost reply to Create leaves them in their family', async (t) => {
  const [[host], [mum]] = [await server.family('Host'), await server.family('Mum')];
  const page = await open(t, null, { path: `/join?code=${host.inviteCode}` });
  await tap(page, 'Accept invite');
  await tap(page, 'I already have an account');
  await fill(page, 'E-mail', mum.credentials.email);
  await fill(page, 'Password', mum.credentials.password);
  await tap(page, /^Sign in$/);
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await tap(page, 'Create an account');
  await see(page, 'Nothing is shared until you say so');
  await signUp(page);
  await tap(page, 'Create a family');
  await page.route('**/api/families', (route) => route.fetch().then(() => route.abort()));
  await fill(page, 'Family name', 'The Lodgers');
  await fill(page, 'Nickname', 'Lou');
  await tap(page, 'Create family');
  await see(page, 'Share my location');
});

test('a wrong password keeps what was typed, and the right one opens Status', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await open(t, null, { path: '/status' });
  await tap(page, 'Sign in');
  await fill(page, 'E-mail', mum.credentials.email);
  await fill(page, 'Password', 'not the password');
  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
  await fill(page, 'Password', mum.credentials.password);
  await page.keyboard.press('Enter');
  await cardOf(page, 'Mum').waitFor();
  assert.equal(new URL(page.url()).pathname, '/status');
});

test('a form that is being sent is not sent again by the Enter key', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await open(t, null, { path: '/sign-in' });
  const held = [];
  await page.route('**/auth/sign-in', (route) => held.push(route));
  await fill(page, 'E-mail', mum.credentials.email);
  await fill(page, 'Password', mum.credentials.password);
  const password = page.getByLabel('Password', { exact: true });
  await password.press('Enter');
  await until(() => held.length > 0, 'the request');
  await password.press('Enter');
  await held[0].continue();
  await cardOf(page, 'Mum').waitFor();
  assert.equal(held.length, 1);
});

test('the server changes only to an address that answers', async (t) => {
  const page = await open(t, null);
  await tap(page, /^Server:/);
  await fill(page, 'Server address', 'not an address');
  await tap(page, 'Use this server');
  await see(page, 'That does not look like an address');
  await page.route('**/elsewhere/**', (route) => route.abort());
  await fill(page, 'Server address', `${server.url}/elsewhere`);
  await tap(page, 'Use this server');
  await see(page, 'No Family Planner server answered');
  await fill(page, 'Server address', ` ${new URL(server.url).host}/ `);
  await tap(page, 'Use this server');
  await seeNo(page, 'Server address');
  await see(page, `Server: ${new URL(server.url).host}`);
});
