import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { metresBetween, offsetBy } from '@family/rules/location/geo';
import { until } from '../backend/testing/until.js';
import { assertAccessible, goOffline, goOnline, moveTo, see, seeNo, shown, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const SCHOOL = { lat: 35.01, lng: 135.76 };
const north = (metres) => offsetBy(SCHOOL, metres);

const seenAt = (viewer, member, place) =>
  until(async () => {
    const { location } = await viewer.cardOf(member);
    return location && metresBetween(location, place) < 5;
  }, 'the position');

const pointsQueued = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('/queue/'))
      .flatMap(([, operation]) => JSON.parse(operation).payload.rows ?? []),
  );

async function moveUnsent(page, place) {
  const { length } = await pointsQueued(page);
  await moveTo(page, place);
  await until(async () => (await pointsQueued(page)).length > length, 'a buffered point');
}

async function arriveAtSchool(member) {
  const at = (place) => ({ ...place, accuracyM: 10, recordedAt: new Date(server.now()).toISOString() });
  await member.upload([at(north(900))]);
  await server.advance(10 * MINUTE);
  await member.upload([at(SCHOOL)]);
}

test('a browser shares while it is open, says so calmly, and keeps its points through an outage and a reload', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.ok('POST', '/billing/purchase', {});
  const page = await open(t, kid, { at: north(0), keepsOfflineCopy: true });
  await see(page, 'Sharing while this page is open');
  await seenAt(mum, kid, north(0));
  await page.waitForFunction(() => Object.keys(localStorage).every((key) => !key.includes('/queue/')));

  await goOffline(page);
  await moveUnsent(page, north(100));
  await page.reload();
  await see(page, 'Offline');
  await moveUnsent(page, north(200));
  await goOnline(page);

  await seenAt(mum, kid, north(200));
  await seeNo(page, 'Offline');
  const [from, to] = [-MINUTE * 10, MINUTE].map((ms) => new Date(server.now() + ms).toISOString());
  const { points } = await mum.ok('GET', `/members/${kid.id}/route?from=${from}&to=${to}`);
  // A reload between saving a point and noting that it was saved records the place twice.
  const places = new Set(points.map((point) => Math.round(metresBetween(point, SCHOOL) / 100)));
  assert.deepEqual([...places], [0, 1, 2]);
});

test('switching off while offline discards the unsent points, in every tab, and says so', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const page = await open(t, kid, { at: north(0), path: '/settings' });
  await seenAt(mum, kid, north(0));
  const second = await page.context().newPage();
  await second.goto('/settings');
  await see(second, 'Your family can see where you are');

  await goOffline(page);
  await see(page, 'Showing what was last loaded');
  await moveUnsent(page, north(500));
  await moveUnsent(page, north(900));
  await tap(page, 'Share my location', 'switch');
  await see(page, 'An unsent journey was erased');
  await see(second, /Stopped\./);
  await until(async () => (await pointsQueued(page)).length === 0, 'an empty buffer');

  await goOnline(page);
  await see(page, 'Hidden from your family');
  await see(second, 'Hidden from your family');
  assert.equal((await mum.cardOf(kid)).shareLocation, false);
});

test('a pause hides a member until a time that the family sees, and can be made to last', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const page = await open(t, kid, { at: north(0) });
  await seenAt(mum, kid, north(0));
  await tap(page, 'Pause sharing');
  await see(page, 'Until the morning');
  await assertAccessible(page);
  await tap(page, /For an hour/);
  await see(page, 'Stay hidden after that');
  await until(async () => (await mum.cardOf(kid)).hiddenUntil, 'the pause');

  await tap(page, 'Stay hidden after that');
  await see(page, 'Hidden from your family');
  assert.equal((await mum.cardOf(kid)).hiddenUntil, null);
});

test('a blocked location gets a banner, and the family is told why', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const page = await open(t, kid);
  await see(page, /Location is (blocked|not allowed yet)/);
  await until(async () => (await mum.cardOf(kid)).issue === 'permission', 'the issue');

  await moveTo(page, SCHOOL);
  await page.context().grantPermissions(['geolocation']);
  await seenAt(mum, kid, SCHOOL);
});

test('an alert shows as it happens, once, opens its member and stays in the inbox', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addSpot({ name: 'School', ...SCHOOL });
  const reader = await mum.signInAgain();
  const page = await open(t, reader, { path: '/inbox' });
  await see(page, /Kid joined/);

  // The toast soon goes, so the tap is already waiting when it comes.
  const toast = page.getByRole('alert').filter({ hasText: 'Kid arrived at School' });
  await Promise.all([toast.click(), arriveAtSchool(kid)]);
  await page.waitForURL(new RegExp(kid.id));
  const unacknowledged = async () => (await reader.ok('GET', '/notifications/unacknowledged')).notifications;
  await until(async () => (await unacknowledged()).length === 0, 'the acknowledgement');

  await page.goto('/inbox');
  await see(page, /Kid arrived at School/);
  assert.equal(await shown(page, /Kid arrived at School/).count(), 1);
  await assertAccessible(page);
});

test('the inbox can be read offline without having been opened before', async (t) => {
  const [mum] = await server.family('Mum', 'Kid');
  const page = await open(t, mum);
  await page.waitForFunction(() => Object.values(localStorage).some((saved) => saved.includes('Kid joined')));
  await goOffline(page);
  await tap(page, 'Inbox');
  await see(page, /Kid joined/);
});

test('a browser beside the reporting phone raises no banner, and can take over', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const page = await open(t, await kid.signInAgain(), { at: SCHOOL });
  await see(page, 'Shared from another device');
  await seeNo(page, 'Another device shares your location');
  await tap(page, 'Share from this browser');
  await seenAt(mum, kid, SCHOOL);
});

test('a toggle that is off stops that alert', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addSpot({ name: 'School', ...SCHOOL });
  const page = await open(t, mum, { path: '/notifications' });
  await tap(page, 'Arrivals', 'switch');
  await until(async () => !(await mum.ok('GET', '/me')).user.notify.arrivals, 'the toggle');
  await page.getByRole('switch', { name: 'Arrivals', checked: false }).waitFor();
  await assertAccessible(page);

  await arriveAtSchool(kid);
  assert.equal((await mum.cardOf(kid)).lastSpotEvent.type, 'arrive');
  assert.deepEqual(await mum.inbox('spot'), []);
});

test('a browser that does not move sends the extra fix that settles a doubtful arrival', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addSpot({ name: 'School', ...SCHOOL, radiusM: 100 });
  await kid.upload([{ ...north(900), accuracyM: 10, recordedAt: new Date(server.now()).toISOString() }]);
  await server.advance(10 * MINUTE);
  await open(t, kid, { at: { ...SCHOOL, accuracyM: 300 } });
  await until(async () => (await mum.inbox('spot')).length === 1, 'the alert', 2 * MINUTE);
});
