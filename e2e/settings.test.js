import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@family/rules/time/durations';
import { until } from '../backend/testing/until.js';
import { assertAccessible, fill, goOffline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const familyOf = async (member) => (await member.ok('GET', '/me')).family;
const seeWelcome = (page) => see(page, 'Know they got there');
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test('a change of profile reaches the family and leaves another device’s alone, and unsaved work is not dropped unasked', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const watcher = await open(t, ben);
  const page = await open(t, ann, { path: '/settings' });
  await see(page, 'gets them late');
  await assertAccessible(page);

  await tap(page, 'Edit your profile');
  await fill(page, 'Nickname', '');
  await tap(page, 'Save');
  await see(page, 'Nickname is required');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await fill(page, 'Nickname', ' Mum ');
  await tap(page, 'Jade', 'radio');
  await fill(page, 'Phone number (optional)', '+44 7700 900123');
  await ann.ok('PATCH', '/me', { character: 3 });
  await assertAccessible(page);
  await tap(page, 'Save');
  await page.getByRole('button', { name: /Mum.*Edit your profile/ }).waitFor();
  await see(watcher, 'Mum');
  const { character, phoneNumber } = await ben.cardOf(ann);
  assert.deepEqual([character, phoneNumber], [3, '+44 7700 900123']);
});

test('the theme is kept over a reload, and the credits name their sources', async (t) => {
  const page = await open(t, (await server.family('Ann'))[0], { path: '/settings' });
  await tap(page, 'Light', 'radio');
  await page.reload();
  await page.getByRole('radio', { name: 'Light', checked: true }).waitFor();
  await assertAccessible(page);
  await tap(page, 'About and credits');
  for (const credit of ['GeoNames', 'CC BY 4.0', 'Natural Earth', 'Rasmus Andersson']) await see(page, credit);
});

test('signing out asks first, and ends the session on the server', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { path: '/settings' });
  await see(page, ann.credentials.email);
  await tap(page, 'Sign out');
  await see(page, 'This device stops sharing your location');
  await confirm(page, 'Cancel');
  await tap(page, 'Sign out');
  await confirm(page, 'Sign out');
  await seeWelcome(page);
  assert.equal((await ann.call('GET', '/me')).status, 401);
});

test('signing out works offline, and deleting the account says that it cannot', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { path: '/settings' });
  await see(page, ann.credentials.email);
  await goOffline(page);
  await tap(page, 'Delete your account');
  await confirm(page, 'Delete for good');
  await page.getByRole('alert').filter({ hasText: /reach/ }).waitFor();
  await tap(page, 'Sign out');
  await confirm(page, 'Sign out');
  await seeWelcome(page);
});

test("the organiser changes the family's name and time zone, and a member only its invite code", async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const member = await open(t, ben, { path: '/settings/family' });
  await see(member, 'Only the organiser can change the name');
  assert.equal(await member.getByRole('button', { name: /Remove|Hand over|Add a|Family name|Time zone/ }).count(), 0);
  await tap(member, 'Make a new code');
  await confirm(member, 'Replace code');

  const page = await open(t, ann, { path: '/settings/family' });
  await tap(page, 'Family name');
  await fill(page, 'Family name', 'The Okafors');
  await tap(page, 'Save');
  await see(page, 'The Okafors');
  await tap(page, 'Time zone');
  await fill(page, 'City or country', 'sao paulo');
  await see(page, 'America/Sao Paulo');
  await tap(page, 'America/Sao Paulo', 'radio');
  await seeNo(page, 'City or country');

  await until(async () => (await familyOf(ann)).inviteCode !== ann.inviteCode, 'a new code');
  const { name, timeZone, inviteCode } = await familyOf(ann);
  assert.deepEqual([name, timeZone], ['The Okafors', 'America/Sao_Paulo']);
  await see(page, inviteCode);
});

test('the organiser removes a member, whose app returns to Create or Join', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben', 'Bartholomew-Jonathan');
  const removed = await open(t, ben);
  await see(removed, 'Ann');
  const page = await open(t, ann, { path: '/settings/family', size: 'small', theme: 'light' });
  await see(page, 'Organiser');
  await assertAccessible(page);
  await tap(page, 'Remove Ben');
  await see(page, 'Their location history and scheduled messages are deleted');
  await confirm(page, 'Remove member');
  await page.getByRole('button', { name: 'Remove Ben' }).waitFor({ state: 'detached' });
  await see(removed, 'Create a family');
});

test('an organiser hands over the role, and only then can leave', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const page = await open(t, ann, { path: '/settings/family' });
  await see(page, 'Organiser');
  await tap(page, 'Leave the family');
  await confirm(page, 'Choose an organiser');
  await tap(page, 'Make Ben the organiser');
  await confirm(page, 'Hand over');
  await seeNo(page, 'Hand over the organiser role');
  await tap(page, 'Leave the family');
  await see(page, 'Your account stays');
  await confirm(page, 'Leave for good');
  await see(page, 'Create a family');
  assert.deepEqual([await familyOf(ann), (await familyOf(ben)).organiserId], [null, ben.id]);
});

test('the last member is told that the family goes with their account', async (t) => {
  const [ann] = await server.family('Ann');
  await ann.ok('POST', '/billing/purchase', {});
  const page = await open(t, ann, { path: '/settings/family' });
  await see(page, 'Organiser');
  await tap(page, 'Delete your account');
  await see(page, 'so The Testers is deleted too');
  await see(page, 'This does not cancel your subscription');
  await confirm(page, 'Delete for good');
  await seeWelcome(page);
  assert.equal((await server.nobody.call('POST', '/auth/sign-in', ann.credentials)).status, 401);
});

test('an open app notices that the subscription has lapsed', async (t) => {
  const [ann] = await server.family('Ann');
  await ann.ok('POST', '/billing/purchase', {});
  const page = await open(t, ann);
  await page.clock.install();
  await page.goto('/plan');
  await see(page, 'You subscribe for the whole family');
  await server.advance(30 * DAY - MINUTE);
  await page.reload();
  await see(page, 'You subscribe for the whole family');
  await server.advance(2 * MINUTE);
  await page.clock.fastForward(2 * MINUTE);
  await see(page, 'You are on the free plan');
});
