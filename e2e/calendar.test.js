import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { until } from '../backend/testing/until.js';
import { offsetBy } from '../rules/location/geo.js';
import { MEMBER_COLORS } from '../rules/accounts/palette.js';
import { addEntry, march, openEntry, openTab, rowOf, setClock } from './testing/entries.js';
import { assertAccessible, fill, see, seeNo, shown, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
beforeEach(() => setClock(server, march(12, '15:40')));

const POOL = { name: 'Pool', lat: 35.0116, lng: 135.7681 };
const dayCell = (page, day) => page.getByRole('radio', { name: new RegExp(` ${day} March 2031`) });
const hexOf = (rgb) => `#${Buffer.from(rgb.match(/\d+/g).slice(0, 3).map(Number)).toString('hex')}`.toUpperCase();

async function seeColors(locator, testId, expected) {
  const read = () =>
    locator.getByTestId(testId).evaluateAll((nodes) => nodes.map((node) => getComputedStyle(node).backgroundColor));
  await until(async () => String((await read()).map(hexOf)) === String(expected), `the colours ${expected}`);
}

test("entries wear every assignee's colour, the legend filters them, and a new colour shows at once", async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const [mumColor, kidColor] = [(await mum.cardOf(mum)).color, (await mum.cardOf(kid)).color];
  await addEntry(mum, { title: 'Dinner out', start: march(12, '19:00'), assigneeIds: [kid.id, mum.id] });
  await addEntry(mum, { title: 'Yoga', start: march(13, '07:00'), end: march(13, '08:00') });
  const page = await openTab(await open(t, mum), 'Calendar');

  await seeColors(rowOf(page, 'Dinner out'), 'color-band', [mumColor, kidColor]);
  await seeColors(dayCell(page, 12), 'day-dot', [mumColor, kidColor]);
  await seeColors(dayCell(page, 13), 'day-dot', [mumColor]);
  await assertAccessible(page);

  await tap(page, 'Show the agenda');
  await see(page, '07:00 – 08:00');
  await tap(page, 'Kid', 'checkbox');
  await seeNo(page, 'Yoga');
  await see(page, 'Dinner out');

  await kid.ok('PATCH', '/me', { color: MEMBER_COLORS.at(-1) });
  await seeColors(rowOf(page, 'Dinner out'), 'color-band', [mumColor, MEMBER_COLORS.at(-1)]);
});

test('a long plan is on each of its days, and a repeat on each of its dates', async (t) => {
  const [mum] = await server.family('Mum');
  await addEntry(mum, { title: 'Camp', start: march(14, '17:00'), end: march(16, '11:00') });
  await addEntry(mum, { title: 'Rent', allDay: true, start: '2031-01-31', repeat: 'monthly' });
  const page = await openTab(await open(t, mum), 'Calendar');
  await see(page, 'Nothing planned');

  for (const [day, time] of [
    [14, 'From 17:00 · Day 1 of 3'],
    [15, 'All day · Day 2 of 3'],
    [16, 'Until 11:00 · Day 3 of 3'],
    [31, 'All day · Every month'],
  ]) {
    await dayCell(page, day).click();
    await see(page, time);
  }
  await tap(page, 'Previous month');
  await tap(page, /28 February 2031, 1 entry/, 'radio');
  await see(page, 'Rent');
  await tap(page, 'Go to today');
  await page.getByRole('radio', { name: /12 March 2031, nothing planned/, checked: true }).waitFor();
});

test('on a short screen the month is folded to one week, so that the day has room', async (t) => {
  const [mum] = await server.family('Mum');
  await addEntry(mum, { title: 'Yoga', start: march(19, '07:00') });
  const page = await openTab(await open(t, mum, { size: 'small' }), 'Calendar');
  await tap(page, 'Next week');
  await see(page, 'Yoga');
  assert.equal(await page.getByRole('radio').count(), 7);
  await assertAccessible(page);

  await tap(page, 'March 2031: show all weeks');
  await dayCell(page, 31).waitFor();
  await tap(page, 'Next month');
  await see(page, 'April 2031');
});

test("the week's first day and the clock follow the locale, and all-day dates ignore the zone", async (t) => {
  const [mum] = await server.family('Mum');
  await addEntry(mum, { title: 'Call', start: march(13, '05:00') });
  await addEntry(mum, { title: 'Holiday', allDay: true, start: '2031-03-13' });
  const firstCell = (page) => page.getByRole('radio').first().getAttribute('aria-label');

  const british = await openTab(await open(t, mum), 'Calendar');
  assert.match(await firstCell(british), /^Monday/);

  const american = await openTab(await open(t, mum, { locale: 'en-US', timezoneId: 'America/New_York' }), 'Calendar');
  assert.match(await firstCell(american), /^Sunday/);
  await rowOf(american, 'Call')
    .getByText(/4:00\sPM/)
    .waitFor();
  assert.equal(await rowOf(american, 'Holiday').count(), 0);
  await tap(american, /March 13, 2031/, 'radio');
  await see(american, 'Holiday');
});

test("a plan with a place says who is there, who is on the way and who can't be told", async (t) => {
  const [mum, kid, gran] = await server.family('Mum', 'Kid', 'Gran');
  const moveTo = (member, place) => member.upload([{ ...place, accuracyM: 10, recordedAt: new Date(server.now()) }]);
  const plan = { start: march(12, '16:00'), end: march(12, '17:00'), place: POOL };
  await addEntry(mum, { ...plan, title: 'Swimming', assigneeIds: [mum.id, kid.id, gran.id] });
  await addEntry(mum, { title: 'Gala', start: march(12, '18:00'), place: POOL });
  await gran.share(false);
  await moveTo(mum, offsetBy(POOL, 3000, 90));
  await moveTo(kid, offsetBy(POOL, 1200, 0));
  const page = await openTab(await open(t, mum, { locale: 'en-IE' }), 'Calendar');

  await see(page, 'Not there yet · Kid · 1.2 km');
  assert.equal(await rowOf(page, 'Gala').getByText('there').count(), 0);
  await openEntry(page, 'Swimming');
  await see(page, 'Not there yet · 1.2 km away');
  await see(page, "Can't tell · location hidden");
  await see(page, /3(\.0)? km from you/);
  await assertAccessible(page);

  await setClock(server, march(12, '16:05'));
  await moveTo(kid, POOL);
  await see(page, /^There$/);
  await page.goto('/');
  await see(page, 'At Pool · Swimming until 17:00');
  assert.equal(await shown(page, 'At Pool').count(), 1);
});

test('an entry that is deleted while it is open says so', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const { id } = await addEntry(mum, { title: 'Picnic', start: march(20, '12:00') });
  const page = await open(t, kid, { path: `/entries/${id}` });
  await see(page, 'Picnic');
  await mum.ok('DELETE', `/entries/${id}`);
  await see(page, 'This is no longer here');
});

test('a long list draws only the rows in view, and keeps its place under an entry that changes', async (t) => {
  const [mum] = await server.family('Mum');
  for (let hour = 10; hour < 22; hour++)
    await addEntry(mum, { title: `Round ${hour}`, start: march(12, `${hour}:00`), repeat: 'daily' });
  const page = await openTab(await open(t, mum), 'Calendar');
  await tap(page, 'Show the agenda');
  await see(page, 'Tomorrow');
  const list = await rowOf(page, 'Round 10')
    .first()
    .evaluateHandle((node) => {
      while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
      return node;
    });
  const untilScrolled = () => page.waitForFunction((node) => node.scrollTop === 1500, list);
  await rowOf(page, 'Round 10').first().hover();
  await page.mouse.wheel(0, 1500);
  await untilScrolled();

  // A row that is clear of the header and the tab bar, so that clicking it scrolls nothing.
  const rowInView = (title) =>
    [...document.querySelectorAll(`[role=group][aria-label^="${title}"]`)].find((row) => {
      const { top, bottom } = row.getBoundingClientRect();
      return top > 200 && bottom < 650;
    });
  await (await page.waitForFunction(rowInView, 'Round')).click();
  await tap(page, 'Edit');
  await tap(page, 'All dates');
  await fill(page, 'Title', 'Tea');
  assert.ok((await list.evaluate((node) => node.clientHeight)) > 0, 'a covered list keeps its size');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await page.waitForFunction(rowInView, 'Tea');
  await untilScrolled();
  assert.ok((await page.getByRole('group').count()) < 50);
});
