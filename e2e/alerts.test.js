import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { addEntry } from '../backend/testing/entries.js';
import { until } from '../backend/testing/until.js';
import { HOME, walk } from '../backend/testing/walking.js';
import { assertAccessible, goOffline, goOnline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const choicesOf = async (member) => (await member.ok('GET', '/alert-choices')).choices;
const isTicked = (page, name, checked) => page.getByRole('checkbox', { name, checked }).waitFor();

test("a reader sees what is new by their own clock, and chooses from an alert, a member's page and a spot", async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const spot = await mum.addSpot({ name: 'School', ...HOME });
  await walk(kid, 300, 150);
  const [{ id, data }] = await mum.inbox('spot');
  await mum.ok('POST', '/notifications/acknowledge', { throughId: id });
  const page = await open(t, mum, { timezoneId: 'UTC' });
  const tablet = await open(t, mum);
  await tablet.getByRole('button', { name: 'Inbox, 2 new' }).waitFor();

  await tap(page, 'Inbox, 2 new');
  await see(page, `Kid arrived at School ${data.at.slice(11, 16)}`);
  await tablet.getByRole('button', { name: 'Inbox', exact: true }).waitFor();
  assert.equal(await page.getByText('New', { exact: true }).count(), 2);
  await assertAccessible(page);

  await tap(page, 'Choose alerts like this about Kid');
  await tap(page, 'Kid arrives at School', 'switch');
  await tap(page, 'All alerts about School');
  await isTicked(page, 'Kid arrives at School', false);
  await isTicked(page, 'Kid leaves School', true);

  await page.goto(`/spots/edit?spotId=${spot.id}`);
  await tap(page, /^My alerts\s*Some/);
  await tap(page, 'Nothing', 'checkbox');
  await until(
    async () => (await choicesOf(mum)).crossings[0].spotId && !(await choicesOf(mum)).crossings[0].type,
    'the choice',
  );

  await tap(tablet, /^Kid/);
  await tap(tablet, /^My alerts\s*Nothing/);
  await tap(tablet, '12 h', 'radio');
  await until(async () => (await choicesOf(mum)).silenceHours[kid.id] === 12, 'the hours');
  await assertAccessible(tablet);

  await goOffline(tablet);
  await tap(tablet, 'Everything', 'checkbox');
  await tablet.getByRole('button', { name: 'Dismiss' }).waitFor();
  await isTicked(tablet, 'Nothing', true);
  await goOnline(tablet);
});

test('Settings sets quiet hours and sends a test alert', async (t) => {
  const [mum] = await server.family('Mum', 'Kid');
  const page = await open(t, mum, { path: '/notifications' });
  await tap(page, 'Quiet hours', 'switch');
  await page.getByLabel('Quiet until').fill('06:30');
  await until(async () => (await choicesOf(mum)).quietHours?.until === '06:30', 'the quiet hours');
  assert.deepEqual((await choicesOf(mum)).quietHours, { from: '22:00', until: '06:30', timeZone: 'Asia/Tokyo' });
  await see(page, 'Connected: alerts come at once');
  await assertAccessible(page);
  await Promise.all([see(page, 'Alerts reach this device'), tap(page, 'Send me a test alert')]);
});

test('a warning stays on Status until its all-clear, and the others see who is on it', async (t) => {
  const [mum, dad, kid] = await server.family('Mum', 'Dad', 'Kid');
  const plan = { title: 'Swimming', start: iso(server.now()), place: { name: 'Pool', ...HOME }, lateAlert: true };
  await addEntry(mum, { ...plan, assigneeIds: [kid.id] });
  const [mumsPage, dadsPage] = [await open(t, mum), await open(t, dad)];
  await walk(kid, 400);
  await server.advance(10 * MINUTE);
  await mumsPage.getByRole('button', { name: 'Directions' }).waitFor();
  await assertAccessible(mumsPage);

  await tap(dadsPage, "I'm on it");
  await see(mumsPage, /^Dad is on it/);
  await seeNo(mumsPage, "I'm on it");
  await walk(kid, 150);
  await seeNo(mumsPage, /^Dad is on it/);
  assert.match((await mum.inbox('late')).at(-1).body, /^Kid arrived at Pool/);
});
