import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetBy } from '@family/rules/location/geo';
import { until } from '../backend/testing/until.js';
import { walk } from '../backend/testing/walking.js';
import { assertAccessible, fill, moveTo, see, seeNo, tap, tapToLeave } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const SCHOOL = { lat: 35.01, lng: 135.76 };
const STREET = offsetBy(SCHOOL, 600, 90);

const cardOf = (page, nickname) => page.getByRole('group', { name: nickname, exact: true });
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

async function addEntryFor(page, nickname, { tab, action, title }) {
  await tap(page, tab, 'tab');
  await tap(page, action);
  await fill(page, 'Title', title);
  await tap(page, nickname, 'checkbox');
  await tap(page, 'Mum', 'checkbox');
  if (tab === 'Calendar') await tap(page, 'All day', 'switch');
  await tapToLeave(page, 'Save');
}

test('a parent adds two children, gives one a chore and a plan, pairs the other by link, and hears them arrive', async (t) => {
  const [mum] = await server.family('Mum');
  await mum.addSpot({ name: 'School', ...SCHOOL });
  const page = await open(t, mum, { path: '/settings/family', permissions: ['clipboard-read', 'clipboard-write'] });
  for (const nickname of ['Pip', 'Mia']) {
    await tap(page, 'Add a member');
    await fill(page, 'Nickname', ' mum');
    await tap(page, 'Add to the family');
    await see(page, 'Someone in the family already has this nickname');
    await fill(page, 'Nickname', nickname);
    await tapToLeave(page, 'Add to the family');
  }
  await assertAccessible(page);
  await tapToLeave(page, 'Back');

  await addEntryFor(page, 'Pip', { tab: 'To-dos', action: 'Add a to-do', title: 'Feed the fish' });
  await addEntryFor(page, 'Pip', { tab: 'Calendar', action: 'Add a plan', title: 'Nursery' });
  await tap(page, 'Status', 'tab');
  for (const text of ['No phone', 'Feed the fish', 'Nursery']) await see(cardOf(page, 'Pip'), text);

  await cardOf(page, 'Mia').getByText('No phone').click();
  await tap(page, 'Give Mia a phone');
  await tap(page, 'Share link');
  await see(page, 'Link copied');
  await assertAccessible(page);
  const [link] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));

  // Two taps and no typing, even though the first reply is lost.
  const mia = await open(t, null, { path: link, at: STREET });
  await see(mia, 'Are you Mia?');
  await see(mia, 'The Testers');
  await assertAccessible(mia);
  await mia.route('**/auth/pair', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(mia, 'Yes, that’s me');
  await mia.getByRole('alert').waitFor();
  await tap(mia, 'Yes, that’s me');
  await tap(mia, 'Share my location');

  await see(page, 'Mia’s phone is paired');
  await until(async () => (await mum.ok('GET', '/status')).members.some(({ location }) => location), 'a position');
  await moveTo(mia, SCHOOL);
  await see(page.getByRole('alert'), /Mia arrived at School/);
  await see(await open(t, null, { path: link }), 'This code no longer works');
});

test('a paired member pairs a second device by its typed code, signs it out, and adds an address', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await open(t, await mum.pair(await mum.addMember('Gran')), { path: '/settings' });
  await tap(page, 'Signed-in devices');
  await tap(page, 'Pair another device');
  const code = await page.getByTestId('pairing-code').innerText();

  const tablet = await open(t, null, { userAgent: 'Mozilla/5.0 (iPad) Safari/604.1' });
  await tap(tablet, 'I have a pairing code');
  await fill(tablet, 'Pairing code', 'ZZZZ ZZZZ');
  await tap(tablet, 'Continue');
  await see(tablet, 'Code not found');
  await fill(tablet, 'Pairing code', code.toLowerCase());
  await tap(tablet, 'Continue');
  await tap(tablet, 'Yes, that’s me');
  await tap(tablet, 'Not now');
  await cardOf(tablet, 'Mum').waitFor();

  await see(page, 'Your account was signed in on Safari, iPad');
  await tapToLeave(page, 'Done');
  await assertAccessible(page);
  await tap(page, 'Sign out Safari, iPad');
  await confirm(page, 'Sign it out');
  await see(tablet, 'Know they got there');

  await page.goto('/settings/family');
  await tap(page, 'Leave the family');
  await see(page, 'leaving deletes your account');
  await page.goto('/settings');
  await tap(page, 'Add an e-mail address');
  await fill(page, 'E-mail', 'gran@example.com');
  await fill(page, 'Password', 'a good password');
  await tap(page, 'Save');
  await see(page, 'Change your password');
  await seeNo(page, 'Add an e-mail address');
});

test('the organiser edits and removes a member with no address, and is told who would end with the family', async (t) => {
  const [mum] = await server.family('Mum');
  const [pip] = [await mum.addMember('Pip'), await mum.addMember('Mia')];
  const page = await open(t, mum, { path: '/settings/family' });
  await tap(page, /^Pip/);
  await fill(page, 'Nickname', 'Pippa');
  await tapToLeave(page, 'Save');
  await tap(page, /^Pippa/);
  await tap(page, 'Remove Pippa');
  await see(page, 'so this deletes their account');
  await confirm(page, 'Remove member');
  await tap(page, 'Delete your account');
  await see(page, 'and the accounts of: Mia.');
  assert.equal(await mum.cardOf(pip), undefined);
  await confirm(page, 'Delete for good');
  await see(page, 'Know they got there');
});

test('a new family’s first steps tick themselves off, say whose phone is ready, and go for good', async (t) => {
  const [mum] = await server.family('Mum');
  await mum.share(false);
  const page = await open(t, mum, { at: SCHOOL });
  const steps = page.getByRole('region', { name: 'First steps' });
  await see(steps, 'Mum’s phone is not ready. Location sharing is off');
  await assertAccessible(page);
  await tap(steps, 'Share your location');
  await see(steps, 'You share your location');

  const pip = await mum.addMember('Pip');
  await see(steps, 'Pip has no phone');
  const phone = await mum.pair(pip);
  await phone.share(true);
  await walk(phone, 0);
  await see(steps, 'Pip’s phone is ready');
  await tap(steps, 'Add Home');
  assert.equal(await page.getByLabel('Name', { exact: true }).inputValue(), 'Home');
  await tapToLeave(page, 'Back');
  await mum.addSpot({ name: 'Home', ...SCHOOL });
  await see(steps, 'You have a spot');
  await tap(steps, 'Send a test alert');
  await see(page, 'Alerts reach this device');
  await steps.waitFor({ state: 'detached' });

  await mum.share(false);
  await page.reload();
  await see(cardOf(page, 'Mum'), 'Location hidden');
  assert.equal(await steps.count(), 0);
});
