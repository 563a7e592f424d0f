import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { until } from '../backend/testing/until.js';
import { addEntry, march, openEntry, openTab, rowOf, setClock, storedEntries } from './testing/entries.js';
import { assertAccessible, fill, goOffline, goOnline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
beforeEach(() => setClock(server, march(12, '08:00')));

const POOL = { name: 'Pool', lat: 35.0116, lng: 135.7681 };
const choose = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });
const valueOf = (page, label) => page.getByLabel(label, { exact: true }).inputValue();

async function assertStored(member, expected) {
  const read = async () => (await storedEntries(member)).find(({ title }) => title === expected.title);
  await until(read, `"${expected.title}" to reach the server`);
  const entry = await read();
  assert.deepEqual(entry, { ...entry, ...expected });
}

async function edit(page, title) {
  await openEntry(page, title);
  await tap(page, 'Edit');
}

test('every field of a plan reaches the server', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addSpot(POOL);
  const page = await openTab(await open(t, mum), 'Calendar');
  await tap(page, /14 March 2031/, 'radio');
  await tap(page, 'Add a plan');

  await fill(page, 'Title', '  Swimming ');
  await tap(page, 'Kid', 'checkbox');
  await fill(page, 'Starts: time', '16:15');
  await tap(page, 'Add a place');
  await tap(page, /Pool/);
  await tap(page, 'Tell the family if late', 'switch');
  await fill(page, 'Note', 'Bring <b>goggles</b>');
  await choose(page, 'Repeat', 'Every week');
  await choose(page, 'Reminder', '30 min before');
  await assertAccessible(page);
  await tap(page, 'Save');

  await openEntry(page, 'Swimming');
  await see(page, 'Bring <b>goggles</b>');
  await assertStored(kid, {
    type: 'plan',
    title: 'Swimming',
    assigneeIds: [mum.id, kid.id],
    start: march(14, '16:15'),
    end: march(14, '17:15'),
    due: null,
    timeZone: 'Asia/Tokyo',
    place: POOL,
    lateAlert: true,
    repeat: 'weekly',
    alertMinutes: 30,
  });
});

test('errors show beside their fields, and go when they are put right', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  await tap(page, 'Add a plan');
  await fill(page, 'Ends: time', '08:30');
  await see(page, 'The end must be on or after the start');
  await tap(page, 'Save');
  await see(page, 'Title is required');

  await fill(page, 'Title', 'Dentist');
  await fill(page, 'Ends: time', '09:00');
  await seeNo(page, /is required|must be on or after/);
  await tap(page, 'Save');
  await assertStored(mum, { title: 'Dentist', start: march(12, '09:00'), end: march(12, '09:00') });
});

test('a date can be typed key by key, and a plan can become an all-day to-do', async (t) => {
  const [mum] = await server.family('Mum');
  await addEntry(mum, { title: 'Passport', start: march(12, '14:30'), end: march(12, '15:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await edit(page, 'Passport');

  // The first two digits are the day or the month, as the machine's own locale has it.
  await page.getByLabel('Starts: date').pressSequentially('03032031');
  assert.equal(await valueOf(page, 'Ends: date'), '2031-03-03');
  await tap(page, 'All day', 'switch');
  await tap(page, 'All day', 'switch');
  assert.deepEqual([await valueOf(page, 'Starts: time'), await valueOf(page, 'Ends: time')], ['14:30', '15:00']);

  await tap(page, 'All day', 'switch');
  await tap(page, 'To-do', 'radio');
  await page.getByRole('slider', { name: 'Points' }).fill('25');
  await fill(page, 'Title', 'Renew the passport');
  await tap(page, 'Save');
  const todo = { type: 'todo', allDay: true, start: null, end: null, due: '2031-03-03', points: 25 };
  await assertStored(mum, { title: 'Renew the passport', ...todo });
});

test('unsaved work is not dropped without asking', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  await tap(page, 'Add a plan');
  await tap(page, 'Back');
  await tap(page, 'Add a plan');

  await fill(page, 'Title', 'Half a thought');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await page.goBack();
  await tap(page, 'Keep editing');
  assert.equal(await valueOf(page, 'Title'), 'Half a thought');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'Nothing planned');
});

test("a save sends only what was changed, so it keeps another member's edit", async (t) => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const { id } = await addEntry(mum, { title: 'Vet', start: march(12, '11:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await edit(page, 'Vet');
  await fill(page, 'Title', 'Vet with Rex');

  await dad.ok('PUT', `/entries/${id}`, { note: 'Take the carrier', start: march(12, '12:00') });
  await tap(page, 'Save');
  await see(page, 'Take the carrier');
  await assertStored(mum, { title: 'Vet with Rex', note: 'Take the carrier', start: march(12, '12:00') });
});

test('an end that clashes with a start that another member has moved meanwhile is not kept, and says so', async (t) => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const { id } = await addEntry(mum, { title: 'Vet', start: march(12, '11:00'), end: march(12, '12:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await edit(page, 'Vet');
  await fill(page, 'Ends: time', '12:30');
  await fill(page, 'Title', 'Vet with Rex');

  await dad.ok('PUT', `/entries/${id}`, { start: march(12, '15:00'), end: march(12, '16:00') });
  // The entry's own screen lies hidden beneath the editor, and shows when the phone has heard.
  await page.getByText('Today 15:00 – 16:00').waitFor({ state: 'attached' });
  await tap(page, 'Save');
  await assertStored(dad, { title: 'Vet with Rex', start: march(12, '15:00'), end: march(12, '16:00') });
  await see(page, /Your new time for Vet with Rex was not kept/);
});

test('a weekly plan must end before it repeats, and one for another day says where it went', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  await tap(page, 'Add a plan');
  await fill(page, 'Title', 'Judo');
  await fill(page, 'Starts: date', '2031-03-13');
  await fill(page, 'Ends: date', '2031-06-26');
  await choose(page, 'Repeat', 'Every week');
  await see(page, 'Choose when the first one ends');
  await fill(page, 'Ends: date', '2031-03-13');
  // The toast is brief, so the page itself watches for it, from before it comes.
  const noticed = page.waitForFunction(() => document.body.textContent.includes('Added for Tomorrow'));
  await Promise.all([noticed, tap(page, 'Save')]);
});

test('work on an entry that someone deletes can still be saved, and deleting asks first', async (t) => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const { id } = await addEntry(mum, { title: 'Party', start: march(12, '11:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await edit(page, 'Party');
  await fill(page, 'Note', 'Twelve guests');
  await dad.ok('DELETE', `/entries/${id}`);
  await see(page, 'Someone has deleted this');
  await tap(page, 'Save');
  await assertStored(dad, { title: 'Party', note: 'Twelve guests' });

  await edit(page, 'Party');
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await see(page, 'Nothing planned');
  await until(async () => (await storedEntries(dad)).length === 0, 'the delete');
});

/** Gives Mum's page, on a plan that she assigned to Dad while offline, and he has since been removed. */
async function refusedChange(t) {
  const [mum, dad] = await server.family('Mum', 'Dad');
  await addEntry(mum, { title: 'Cinema', start: march(12, '19:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await edit(page, 'Cinema');
  await goOffline(page);
  await fill(page, 'Title', 'Cinema night');
  await tap(page, 'Dad', 'checkbox');
  await tap(page, 'Save');
  await see(page, 'Pending');
  await mum.ok('DELETE', `/members/${dad.id}`);
  await goOnline(page);

  await see(page, 'This change was not saved for the family');
  return { mum, page };
}

test('a change that was refused for an assignee who has left goes through when it is saved again', async (t) => {
  const { mum, page } = await refusedChange(t);
  await tap(page, 'Edit');
  await tap(page, 'Save');
  await assertStored(mum, { title: 'Cinema night', assigneeIds: [mum.id] });
});

test('a change that the server refuses is marked on the entry, and can be given up', async (t) => {
  const { page } = await refusedChange(t);
  await tap(page, 'Back');
  await rowOf(page, 'Cinema night').getByText('Not saved').click();
  await tap(page, 'Discard the change');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await seeNo(page, /not saved/i);
});
