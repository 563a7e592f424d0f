// Retakes the README's picture from the demo: node scripts/take-screenshots.js
import { join } from 'node:path';
import { MINUTE } from '@family/rules/time/durations';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { openDemo } from './demo/index.js';
import { ensureChromium, findChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { fill, see, SIZES, tap } from './lib/page.js';
import { ROOT } from './lib/paths.js';

const FILE = join(ROOT, 'docs/images/screens.png');
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, CORNER] = [SIZES.phone.width, SIZES.phone.height, 20, 28].map((points) => points * SCALE);
// Long enough for the map's names to load and a screen's entrance to end.
const SETTLE_MS = 2000;

const SCREENS = [
  (page) => page.getByText('At Park since').waitFor({ timeout: 2 * MINUTE }),
  (page) => tap(page, 'Map', 'tab').then(() => page.locator('.street-tiles .leaflet-tile-loaded').first().waitFor()),
  (page) => tap(page, 'Calendar', 'tab').then(() => see(page, 'Swimming')),
  (page) => tap(page, 'Messages', 'tab').then(() => tap(page, /^Everyone/)),
];

async function takeShots(page, { credentials }) {
  await page.goto('/sign-in');
  await fill(page, 'E-mail', credentials.email);
  await fill(page, 'Password', credentials.password);
  await tap(page, /^Sign in$/);
  await tap(page, 'Hide the first steps');
  const shots = [];
  for (const show of SCREENS) {
    await show(page);
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }
  return shots;
}

async function saveSideBySide(shots) {
  const corners = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
  const round = (shot) =>
    sharp(shot)
      .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
      .toBuffer();
  const rounded = await Promise.all(shots.map(round));
  await sharp(rounded, { join: { across: shots.length, shim: GAP, background: '#0000' } })
    .png({ palette: true, effort: 10 })
    .toFile(FILE);
}

await ensureChromium();
await ensureWebBuild();
const browser = await chromium.launch({ executablePath: await findChromium() });
const demo = await openDemo();
try {
  const [you] = await demo.moveIn();
  // An alert would cover whichever screen it came on.
  await you.ok('PATCH', '/me', { notify: { arrivals: false, departures: false } });
  const [newest] = (await you.ok('GET', '/notifications')).notifications;
  await you.ok('POST', '/notifications/read', { throughId: newest.id });
  const device = { viewport: SIZES.phone, deviceScaleFactor: SCALE, hasTouch: true, locale: 'en-GB' };
  await saveSideBySide(await takeShots(await browser.newPage({ baseURL: demo.url, ...device }), you));
  console.log(`Wrote ${FILE}`);
} finally {
  await browser.close();
  await demo.close();
}
