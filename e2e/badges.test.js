import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@family/rules/time/durations';
import { assertAccessible, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

/** With no due time, a to-do pays its points and no bonus. */
async function addTodo(member, title, points) {
  const fields = { type: 'todo', title, points, assigneeIds: [member.id] };
  return (await member.ok('PUT', `/entries/${randomUUID()}`, fields)).entry;
}

async function earn(member, points) {
  const { id } = await addTodo(member, 'An earlier chore', points);
  await member.ok('PUT', `/occurrences/${id}`, { status: 'done' });
}

const seeStanding = (page, name) => page.getByRole('group', { name, exact: true }).waitFor();

test('acceptance 8: a to-do takes a member from 45 points to the first badge, and others can praise it', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await earn(kid, 45);
  await addTodo(kid, 'Feed the cat', 10);
  const mumsPage = await open(t, mum);
  await tap(mumsPage, /Badges/);
  await seeStanding(mumsPage, 'Place 1: Kid, 45 points');
  await see(mumsPage, 'No badges yet');

  const kidsPage = await open(t, kid);
  await tap(kidsPage, 'To-dos', 'tab');
  await tap(kidsPage, /Feed the cat/, 'checkbox');

  await seeStanding(mumsPage, 'Place 1: Kid, 55 points');
  await see(mumsPage, 'Kid earned Sprout');
  await assertAccessible(mumsPage);
  await tap(mumsPage, 'Praise Kid for Sprout');
  await see(mumsPage, 'Praised by Mum');

  await tap(kidsPage, 'Status', 'tab');
  await kidsPage.getByRole('group', { name: 'Kid' }).getByRole('button').first().click();
  await kidsPage.getByRole('img', { name: 'Sprout badge, 50 points, earned' }).waitFor();
  await see(kidsPage, 'Praised by Mum');
  for (const page of [mumsPage, kidsPage])
    assert.equal(await page.getByRole('button', { name: /^Praise / }).count(), 0);
});

test('the leaderboard ranks this month apart from all time, and members who are level share a place', async (t) => {
  const [mum, kid, dad] = await server.family('Mum', 'Kid', 'Dad');
  await earn(mum, 40);
  await server.advance(32 * DAY);
  await earn(kid, 10);
  await earn(dad, 10);
  const page = await open(t, mum, { path: '/badges' });

  for (const name of ['Place 1: Kid, 10 points', 'Place 1: Dad, 10 points', 'Place 3: Mum, 0 points']) {
    await seeStanding(page, name);
  }
  await tap(page, 'All time', 'radio');
  await seeStanding(page, 'Place 1: Mum, 40 points');
  await see(page, '10 more points to Sprout');
});
