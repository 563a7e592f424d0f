import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkInsOf } from '../backend/testing/checkIns.js';
import { until } from '../backend/testing/until.js';
import { HOME } from '../backend/testing/walking.js';
import { assertAccessible, goOffline, goOnline, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const card = (page, name) => page.getByRole('group', { name });

test('a child with sharing off is asked to check in, does, calls for help offline, is answered, and is safe', async (t) => {
  const [mum, mia] = await server.family('Mum', 'Mia');
  await mum.addSpot({ name: 'School', ...HOME });
  await mum.ok('PATCH', '/me', { phoneNumber: '+81 90 1234 5678' });
  await mia.ok('PATCH', '/me', { shareLocation: false });
  const mumsPage = await open(t, mum, { path: `/members/${mia.id}` });
  const miasPage = await open(t, mia, { at: HOME });
  await see(miasPage, 'Sharing stays off');

  await tap(mumsPage, 'Ask to check in');
  await card(mumsPage, 'You asked Mia to check in').getByText('Received by Mia').waitFor();
  await tap(mumsPage, 'Back');
  await card(miasPage, 'Mum asks you to check in').waitFor();
  await miasPage.getByRole('button', { name: "I'm here" }).dblclick();
  await card(mumsPage, 'Mia checked in').getByText('School').waitFor();
  assert.equal((await mum.inbox('checkIn')).length, 1);

  await goOffline(miasPage);
  await miasPage.getByRole('button', { name: 'I need help' }).hover();
  await miasPage.mouse.down();
  await see(miasPage, 'Calling your family in');
  await miasPage.mouse.up();
  await see(miasPage, 'Not sent: no connection');
  await miasPage.getByRole('button', { name: 'Text Mum' }).waitFor();
  await assertAccessible(miasPage);

  await goOnline(miasPage);
  await card(mumsPage, 'Mia needs help').getByRole('button', { name: 'Directions' }).waitFor();
  await see(miasPage, 'Received by Mum');
  await assertAccessible(mumsPage);
  await tap(mumsPage, "I'm on it");
  await card(miasPage, 'You called for help').getByText('Mum is on it').waitFor();
  await tap(miasPage, "I'm safe");
  await card(mumsPage, 'Mia needs help').waitFor({ state: 'detached' });
  await until(async () => (await checkInsOf(mum)).length === 1, 'only the check-in to be left');
});
