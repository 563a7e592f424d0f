import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { until } from '../backend/testing/until.js';
import { addEntry, march, openEntry, openTab, rowOf, setClock } from './testing/entries.js';
import { assertAccessible, fill, goOffline, goOnline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
beforeEach(() => setClock(server, march(12, '17:30')));

const seePoints = (member, points) =>
  until(async () => {
    const { members } = await member.ok('GET', '/leaderboard');
    return members.find(({ id }) => id === member.id).totalPoints === points;
  }, `${points} points`);

test('acceptance 7: a to-do ticked on time tells the family and earns 15 points', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const mums = await openTab(await open(t, mum), 'To-dos');
  const kids = await openTab(await open(t, kid), 'To-dos');
  await see(mums, 'No to-dos');

  await tap(mums, 'Add a to-do');
  await fill(mums, 'Title', 'Feed the cat');
  await tap(mums, 'Mum', 'checkbox');
  await tap(mums, 'Kid', 'checkbox');
  await fill(mums, 'Due: time', '18:00');
  await tap(mums, 'Save');

  await see(kids, 'Today 18:00 · 10 points');
  await tap(kids, 'Feed the cat', 'checkbox');
  await mums
    .getByRole('alert')
    .getByText(/Kid .*Feed the cat/)
    .waitFor();
  await see(mums, /Done by Kid · 17:3\d/);
  await seePoints(kid, 15);
  assert.deepEqual(await kid.inbox('todo'), []);

  await kids.goto('/');
  await kids
    .getByRole('group', { name: 'Kid' })
    .getByText(/1 ?(\/|of) ?1/)
    .waitFor();
});

test('to-dos fall under today, upcoming and done, and the legend filters them', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await addEntry(mum, { title: 'Library books', due: march(10, '12:00') });
  await addEntry(mum, { title: 'Homework', due: march(12, '16:00'), assigneeIds: [kid.id] });
  await addEntry(mum, { title: 'Mend the gate' });
  await addEntry(mum, { title: 'Bins', due: march(14, '07:00'), repeat: 'weekly' });
  const page = await openTab(await open(t, mum), 'To-dos');

  await see(page, 'Today · 3');
  await see(page, 'Upcoming · 1');
  await rowOf(page, 'Library books').getByText('Missed').waitFor();
  await rowOf(page, 'Homework').getByText('Overdue').waitFor();
  await assertAccessible(page);

  await tap(page, 'Library books', 'checkbox');
  await see(page, 'Done · 1');
  await see(page, '1 of 3 done today');
  await seePoints(mum, 10);
  await tap(page, 'Library books', 'checkbox');
  await see(page, '0 of 3 done today');
  await seePoints(mum, 0);

  await tap(page, 'Today · 3');
  await seeNo(page, 'Mend the gate');
  await tap(page, 'Today · 3');
  await tap(page, 'Kid', 'checkbox');
  await see(page, 'Today · 1');
  await seeNo(page, 'Bins');
});

test('a tick can be taken back from its toast, and one made offline is pending until it is sent', async (t) => {
  const [kid] = await server.family('Kid');
  await addEntry(kid, { title: 'Piano', due: march(12, '20:00'), repeat: 'daily' });
  const page = await openTab(await open(t, kid), 'To-dos');
  await rowOf(page, 'Piano').filter({ hasText: 'Today' }).getByRole('checkbox').click();
  await page.getByText('+15 points · Tap to undo').click();
  await see(page, '0 of 1 done today');
  await seeNo(page, 'Pending');

  await goOffline(page);
  await openEntry(page, 'Piano');
  await tap(page, 'Mark as done');
  await see(page, 'Pending');
  await goOnline(page);
  await seeNo(page, 'Pending');
  await seePoints(kid, 15);
});

test("Member Detail lists that member's week, and adds to it", async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await addEntry(mum, { title: 'Judo', start: march(15, '10:00'), assigneeIds: [kid.id] });
  await addEntry(mum, { title: 'Piano', due: march(12, '19:00'), repeat: 'daily', assigneeIds: [kid.id] });
  await addEntry(mum, { title: 'Tax return', due: march(12, '20:00') });
  const page = await open(t, mum);
  await page.getByRole('group', { name: 'Kid' }).getByText('Kid').click();

  await see(page, 'Judo');
  assert.equal(await rowOf(page, 'Tax return').count(), 0);
  assert.equal(await rowOf(page, 'Piano').count(), 1);
  await tap(page, 'Add a plan or to-do');
  await fill(page, 'Title', 'Sleepover');
  await tap(page, 'Save');
  await rowOf(page, 'Sleepover').getByText('Kid').waitFor();
});

test("an entry's reminder shows on its assignee's open page, and opens the entry", async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const due = march(12, '18:00');
  await addEntry(mum, {
    title: 'Pack your bag',
    note: 'And the recorder',
    due,
    alertMinutes: 10,
    assigneeIds: [kid.id],
  });
  const page = await open(t, kid);
  await page.clock.install();
  await page.goto('/todos');
  await see(page, 'Today 18:00 · 10 points');
  await page.clock.runFor(2000);

  await page.clock.fastForward(20 * MINUTE);
  await page.getByRole('alert').filter({ hasText: 'Pack your bag' }).getByText('Due 18:00').click();
  await see(page, 'And the recorder');
});

test('a double tap ticks one to-do, and not the one that takes its place', async (t) => {
  const [mum] = await server.family('Mum');
  for (const title of ['Bins', 'Dishes']) await addEntry(mum, { title, due: march(12, '20:00') });
  const page = await openTab(await open(t, mum), 'To-dos');
  await page.getByRole('checkbox', { name: 'Bins' }).dblclick({ delay: 60 });
  await see(page, '1 of 2 done today');
  await seePoints(mum, 15);
  assert.equal(await page.getByRole('checkbox', { name: 'Dishes' }).isChecked(), false);
});
