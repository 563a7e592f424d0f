import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '@family/rules/location/geo';
import { MINUTE } from '@family/rules/time/durations';
import { DateTime } from 'luxon';
import { importExtract } from '../backend/adapters/gazetteer/testing/importExtract.js';
import { SCHOOL_GROUNDS, twinTowns } from '../backend/adapters/gazetteer/testing/twinTowns.js';
import { until } from '../backend/testing/until.js';
import { assertAccessible, fill, screenshot, see, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
const towns = twinTowns();

const fixAt = (place, time) => ({ ...towns.at(place), accuracyM: 10, recordedAt: new Date(time).toISOString() });

/** Whether any street tile has a pixel of this colour. */
const isPainted = (page, rgb) =>
  page.locator('.street-tiles canvas').evaluateAll(
    (tiles, [red, green, blue]) =>
      tiles.some((tile) => {
        const { data } = tile.getContext('2d').getImageData(0, 0, tile.width, tile.height);
        return data.some(
          (value, at) => at % 4 === 0 && value === red && data[at + 1] === green && data[at + 2] === blue,
        );
      }),
    rgb,
  );

test('an organiser is told how to add their region, and then finds the school and sees streets', async (t) => {
  const [parent, child] = await server.family('A', 'B');
  const page = await open(t, parent, { path: '/spots/edit', theme: 'light' });
  const hosts = new Set();
  page.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
  await tap(page, 'Search');
  await fill(page, 'Search places', 'quillfeather');
  await see(page, 'npm run import-places');

  await importExtract(towns, server.env.DATA_DIR);
  await parent.upload([fixAt([300, 0], server.now())]);
  await page.reload();
  await tap(page, 'Search');
  await fill(page, 'Search places', '12 high st');
  await page.getByRole('button', { name: /^12 High Street Address · Eastmoor \d+ (ft|m)/ }).waitFor();
  await see(page, 'Streets and places © OpenStreetMap contributors');
  await assertAccessible(page);
  await fill(page, 'Search places', 'school');
  await tap(page, /^Quillfeather Academy School · Eastmoor/);

  const schoolGroundsInLight = [0xea, 0xe4, 0xf8];
  await until(() => isPainted(page, schoolGroundsInLight), "the school's grounds on the map");
  await see(page, '© OpenStreetMap contributors');
  await screenshot(page, 'street map');
  await tap(page, 'Save spot');
  const spot = await until(async () => (await parent.ok('GET', '/spots')).spots[0], 'the spot');
  assert.ok(SCHOOL_GROUNDS.every((corner) => metresBetween(spot, towns.at(corner)) < spot.radiusM));

  await parent.ok('POST', '/billing/purchase', {});
  const noon = DateTime.fromMillis(server.now(), { zone: 'Asia/Tokyo' }).plus({ days: 1 }).set({ hour: 12, minute: 0 });
  await server.advance(noon + 60 * MINUTE - server.now());
  const walk = [
    [0, [300, -500]],
    [15, [300, -500]],
    [18, [300, -300]],
    [21, [300, -150]],
    [24, [300, 0]],
  ];
  await child.upload(walk.map(([minutes, place]) => fixAt(place, noon + minutes * MINUTE)));
  await page.goto(`/route?memberId=${child.id}`);
  await page.getByRole('img', { name: "B at 12:00 – 12:15, Near St Mary's Road" }).waitFor();
  await screenshot(page, 'named stay');
  await page.goto('/');
  await see(page, /near High Street/i);
  assert.deepEqual([...hosts], [server.url]);
});
