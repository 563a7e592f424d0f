import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { listOccurrences } from '../backend/testing/entries.js';
import { until } from '../backend/testing/until.js';
import { addEntry, march, openEntry, openTab, rowOf, setClock } from './testing/entries.js';
import { assertAccessible, fill, goOffline, goOnline, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const SCHOOL = { name: 'School', lat: 35.0116, lng: 135.7681 };
const choose = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });
const showDay = (page, day) => tap(page, new RegExp(` ${day} March 2031`), 'radio');

async function enterSchool(page) {
  await showDay(page, 3);
  await tap(page, 'Add a plan');
  await fill(page, 'Title', 'Lessons');
  await tap(page, 'Mum', 'checkbox');
  await tap(page, 'Kid', 'checkbox');
  await choose(page, 'Repeat', 'Yearly or custom…');
  await tap(page, 'Mon', 'checkbox');
  await see(page, 'Choose at least one day of the week');
  await choose(page, 'Repeat', 'Weekdays');
  await tap(page, 'Has a last date', 'switch');
  await fill(page, 'Last date: date', '2031-03-01');
  await see(page, 'The last date must be on or after the first');
  await fill(page, 'Last date: date', '2031-03-19');
  await see(page, 'Weekdays, until 19 March');
  await tap(page, 'Add a place');
  await tap(page, /School/);
  await tap(page, /Tell the family if Kid is late/, 'switch');
  await choose(page, 'Late from', '5 min after the start');
  await choose(page, 'Reminder', '30 min before');
  await assertAccessible(page);
  await tap(page, 'Save');
}

async function skipHalfTerm(page) {
  await showDay(page, 10);
  await openEntry(page, 'Lessons');
  await tap(page, /Skip a range/);
  await tap(page, 'All for Kid', 'radio');
  await tap(page, /Swimming/, 'switch');
  await assertAccessible(page);
  await tap(page, 'Skip 5 dates');
  await see(page, 'Restore this date');
  await tap(page, 'Back');
}

async function moveOneLesson(page) {
  await showDay(page, 12);
  await openEntry(page, 'Swimming');
  await tap(page, 'Edit');
  await tap(page, /^This date/);
  await fill(page, 'Starts: date', '2031-03-13');
  await tap(page, 'Save');
  await see(page, 'Usual day: Wed 12 Mar');
}

test("a parent enters a term, and the child's calendar, reminders and late checks agree with it", async (t) => {
  await setClock(server, march(2, '12:00'));
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addSpot(SCHOOL);
  const swimming = { start: march(5, '16:00'), end: march(5, '17:00'), repeat: 'weekly', alertMinutes: 30 };
  await addEntry(mum, { ...swimming, title: 'Swimming', assigneeIds: [kid.id] });
  const mums = await openTab(await open(t, mum), 'Calendar');
  await enterSchool(mums);
  await goOffline(mums);
  await skipHalfTerm(mums);
  await moveOneLesson(mums);
  await goOnline(mums);

  const halfTerm = async () => {
    const listed = await listOccurrences(kid, '2031-03-10', '2031-03-14');
    return listed.filter(({ status }) => status !== 'skipped').map(({ start }) => start);
  };
  await until(async () => (await halfTerm()).join() === march(13, '16:00'), 'half-term to hold only the moved lesson');

  // The child's phone is hidden, so each plan that is checked gives a warning. One with no holiday shows when they are.
  await addEntry(mum, {
    title: 'Club',
    start: march(10, '09:01'),
    place: SCHOOL,
    lateAlert: true,
    lateGraceMinutes: 5,
    assigneeIds: [kid.id],
  });
  const warnings = async () =>
    (await mum.ok('GET', '/notifications')).notifications
      .filter(({ data }) => data.kind === 'late')
      .map(({ data }) => `${data.entryTitle} ${data.date}`);
  for (const [day, warning] of [
    [7, 'Lessons 2031-03-07'],
    [10, 'Club 2031-03-10'],
  ]) {
    await setClock(server, march(day, '09:07'));
    await until(async () => (await warnings()).includes(warning), warning);
    assert.deepEqual(
      (await warnings()).filter((it) => it.endsWith(warning.slice(-10))),
      [warning],
    );
  }

  await setClock(server, march(13, '08:00'));
  const kids = await open(t, kid);
  await kids.clock.install();
  await kids.goto('/calendar');
  await rowOf(kids, 'Lessons').getByText('Skipped').waitFor();
  await rowOf(kids, 'Swimming').getByText('Moved').waitFor();
  for (const day of [12, 20]) await kids.getByRole('radio', { name: ` ${day} March 2031, nothing planned` }).waitFor();
  await kids.clock.runFor(2000);
  const reminders = kids.getByRole('alert').filter({ hasText: 'Starts' });
  await kids.clock.fastForward(31 * MINUTE);
  assert.equal(await reminders.count(), 0);
  await kids.clock.fastForward(7 * 60 * MINUTE);
  await reminders.filter({ hasText: 'Swimming' }).waitFor();
});
