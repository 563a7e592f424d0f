import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { HOUR } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { DateTime } from 'luxon';
import { until } from '../backend/testing/until.js';
import { assertAccessible, screenshot, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
const HOME = { lat: 35.0216, lng: 135.7556 };
const ZOOMING = '.leaflet-zoom-anim';

const report = (member, place, agoMs = 0) =>
  member.upload([
    { ...place, accuracyM: 25, batteryPct: 64, recordedAt: new Date(server.now() - agoMs).toISOString() },
  ]);
const pin = (page, name) => page.getByRole('button', { name });

async function isOnScreen(locator) {
  const box = await locator.boundingBox();
  return box.x > 0 && box.x + box.width < 390 && box.y > 0 && box.y + box.height < 844;
}

/** Runs in the page, since a zoom is over too soon for Playwright's mouse to be sure of catching it. */
function dragDuringNextZoom(zooming) {
  const map = document.querySelector('.leaflet-container');
  const send = (type, clientY) =>
    map.dispatchEvent(new MouseEvent(type, { bubbles: true, cancelable: true, clientX: 200, clientY }));
  const dragged = new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector(zooming)) return;
      observer.disconnect();
      send('pointerdown', 200);
      send('mousedown', 200);
      send('mousemove', 240);
      send('mouseup', 240);
      resolve();
    });
    observer.observe(map, { subtree: true, attributeFilter: ['class'] });
  });
  return { dragged };
}

test('markers show age and staleness, cluster, and open a sheet', async (t) => {
  const [mum, dad, kid, gran] = await server.family('Mum', 'Dad', '<i>Kid</i>', 'Gran');
  await mum.addSpot({ name: 'Home', ...HOME });
  await server.advance(3 * HOUR);
  await report(mum, HOME);
  await report(dad, offsetBy(HOME, 15));
  await report(kid, offsetBy(HOME, 1200, 30));
  await report(gran, offsetBy(HOME, 1200, 200), 2.5 * HOUR);
  const page = await open(t, mum, { path: '/map' });

  await pin(page, 'Gran on the map, last seen 2 h ago').waitFor();
  await pin(page, 'Spot: Home').waitFor();
  assert.equal(await page.getByTestId('accuracy-circle').count(), 4);
  await see(page, '64%');
  await see(page, 'At Home');
  await see(page, '© GeoNames');
  await assertAccessible(page);
  await screenshot(page, 'map');

  await tap(page, 'Mum, Dad on the map, close together');
  await see(page, '2 close together');
  await page.keyboard.press('Escape');
  await tap(page, 'Show the whole family');
  await tap(page, '<i>Kid</i> on the map');
  await see(page, '±30 m');
  await tap(page, 'Make a spot here');
  await page.getByTestId('edited-circle').waitFor();
  await tap(page, 'Back');

  await tap(page, 'Spots', 'checkbox');
  await page.getByTestId('spot-circle').waitFor({ state: 'detached' });
});

test('the map follows live movement until it is dragged, even in mid-move, and fits the family again on request', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await report(mum, HOME);
  await report(kid, HOME);
  const page = await open(t, mum, { path: '/map' });
  await pin(page, /close together/).waitFor();

  await report(kid, offsetBy(HOME, 3000, 90));
  await until(() => isOnScreen(pin(page, /^Kid on the map/)), 'the map to follow');
  await page.locator(ZOOMING).waitFor({ state: 'detached' });

  const watcher = await page.evaluateHandle(dragDuringNextZoom, ZOOMING);
  await report(kid, offsetBy(HOME, 6000, 90));
  await watcher.evaluate(({ dragged }) => dragged);
  const mumAfterDrag = await pin(page, /^Mum on the map/).boundingBox();
  await report(kid, offsetBy(HOME, 12_000, 90));
  await until(async () => !(await isOnScreen(pin(page, /^Kid on the map/))), 'Kid to leave the map');
  await pin(page, /^Mum on the map/).hover();
  assert.deepEqual(await pin(page, /^Mum on the map/).boundingBox(), mumAfterDrag);

  await tap(page, 'Show the whole family');
  await until(() => isOnScreen(pin(page, /^Kid on the map/)), 'the map to fit');
});

test("today's entries are a layer, and a pin opens its entry", async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const noon = DateTime.fromMillis(server.now(), { zone: 'Asia/Tokyo' }).plus({ days: 1 }).set({ hour: 12 });
  await server.advance(noon - server.now());
  await report(mum, HOME);
  await report(kid, offsetBy(HOME, 1500));
  const place = { name: 'Pool', ...offsetBy(HOME, 800, 20) };
  const plan = (title, assigneeIds, hours) => {
    const [start, end] = [hours, hours + 1].map((later) => noon.plus({ hours: later }).toISO());
    return mum.ok('PUT', `/entries/${randomUUID()}`, { type: 'plan', title, assigneeIds, start, end, place });
  };
  await plan('Swimming', [kid.id], 2);
  await plan('Sauna', [mum.id], 4);
  await plan('Gala', [kid.id], 24);
  const page = await open(t, mum, { path: '/map' });

  await pin(page, /^Today: Swimming, Sauna$/).waitFor();
  await screenshot(page, 'map-entries');
  await tap(page, 'Today', 'checkbox');
  await page.getByTestId('entry-pin').waitFor({ state: 'detached' });
  await tap(page, 'Today', 'checkbox');
  await tap(page, /^Today: Swimming/);
  await tap(page, /^Sauna/);
  await page.waitForURL(/entr/);
});

test('the map draws coasts and names without asking any other host', async (t) => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  await report(mum, HOME);
  await report(dad, { lat: 34.3, lng: 134.6 });
  const page = await open(t, mum, { path: '/map', theme: 'light' });
  await page.locator('.town-name[data-clear]').first().waitFor();
  await see(page, 'Osaka');

  const fetched = await until(async () => {
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    return urls.some((url) => url.includes('countries-10m')) && urls;
  }, 'the coastlines');
  assert.deepEqual(
    fetched.filter((url) => !url.startsWith(server.url)),
    [],
  );
});

test("the operator's tiles and their credit take the place of the app's own map", async (t) => {
  const asked = [];
  const tileServer = createServer((request, response) => {
    asked.push(request.url);
    response.writeHead(204).end();
  }).listen(0, '127.0.0.1');
  await once(tileServer, 'listening');
  t.after(() => tileServer.close().closeAllConnections());
  await server.stop();
  server.env.MAP_TILE_URL = `http://127.0.0.1:${tileServer.address().port}/{z}/{x}/{y}.png`;
  server.env.MAP_TILE_CREDIT = '© Our <own> survey';
  await server.start();

  const [mum] = await server.family('Mum');
  await report(mum, HOME);
  const page = await open(t, mum, { path: '/map' });

  await see(page, '© Our <own> survey');
  await until(() => asked.includes('/16/57481/25953.png'), 'the tile under Mum');
});
