import assert from 'node:assert/strict';
import { after } from 'node:test';
import { chromium } from 'playwright-core';
import { createFamily } from '../../backend/testing/client.js';
import { startServerProcess } from '../../backend/testing/serverProcess.js';
import { findChromium } from '../../scripts/lib/chromium.js';
import { ensureWebBuild } from '../../scripts/lib/expo.js';
import { screenshot, SIZES } from './page.js';

const PATIENCE_MS = 30_000;
const FAKE_MICROPHONE = ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'];

/** What the app itself would have stored. It is written once, so a reload after signing out stays signed out. */
function storedState(origin, member, theme) {
  const stored = {
    appearance: JSON.stringify({ state: { appearance: theme }, version: 0 }),
    ...(member && {
      token: member.token,
      session: JSON.stringify({ userId: member.id, familyId: member.familyId ?? null }),
    }),
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

async function setTextSize(page, scale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
}

/** Chromium for the rest of this test file. Returns `open`, which gives a page on the server at `url`. */
export async function startBrowser(url, { deniesMicrophone = false } = {}) {
  const executablePath = await findChromium();
  assert.ok(executablePath, 'Chromium was not found. Run `npm test`, which installs it, or set CHROMIUM_PATH.');
  // The headless shell takes the user's answer only from here, and not from a page's permissions.
  const answer = `--use-fake-ui-for-media-stream${deniesMicrophone ? '=deny' : ''}`;
  const browser = await chromium.launch({ executablePath, args: [...FAKE_MICROPHONE, answer] });
  after(() => browser.close());

  /**
   * A phone of its own, signed in as `member` (as the same sign-in), or fresh if that is null. It closes with the
   * test `t`, which fails if the page threw an error.
   * - `at`: `{ lat, lng, accuracyM? }`, where the phone is. It also grants the location permission.
   * - `size`: a key of `SIZES`. `textScale`: the browser's text size setting, where 2 is the largest that counts.
   * - `permissions`: more of them, such as `microphone` or `clipboard-read`.
   * - `keepsOfflineCopy`: lets the service worker run, for a reload while offline.
   * - Anything else, such as `locale` or `timezoneId`, goes to Playwright's `newContext`.
   */
  return async function open(t, member, options = {}) {
    const { path = '/', theme = 'dark', size = 'phone', textScale, ...device } = options;
    const { at, permissions = [], keepsOfflineCopy, ...rest } = device;
    const context = await browser.newContext({
      baseURL: url,
      viewport: SIZES[size],
      locale: 'en-GB',
      timezoneId: 'Asia/Tokyo',
      storageState: storedState(url, member, theme),
      permissions: at ? ['geolocation', ...permissions] : permissions,
      geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: at.accuracyM ?? 10 },
      serviceWorkers: keepsOfflineCopy ? 'allow' : 'block',
      ...rest,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    const errors = [];
    context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
    const page = await context.newPage();
    if (textScale) await setTextSize(page, textScale);

    t.after(async () => {
      if (t.passed === false && !page.isClosed()) await screenshot(page, `failed ${t.name} ${member?.nickname ?? ''}`);
      await context.close();
      assert.deepEqual(errors, [], 'the page threw errors');
    });
    await page.goto(path);
    if (keepsOfflineCopy) await page.evaluate(() => navigator.serviceWorker.ready);
    return page;
  };
}

/** A toast of each join would slide over the header as the page opens, and could take a tap meant for it. */
async function settledFamily(server, nicknames) {
  const members = await createFamily(server, nicknames);
  for (const member of members) {
    const [newest] = (await member.ok('GET', '/notifications')).notifications;
    if (newest) await member.ok('POST', '/notifications/acknowledge', { throughId: newest.id });
  }
  return members;
}

/** The real server, with an up-to-date browser version, and Chromium. Await it at the top of a test file. */
export async function startWorld(env) {
  await ensureWebBuild();
  const server = await startServerProcess(env);
  after(() => server.close());
  server.family = (...nicknames) => settledFamily(server, nicknames);
  return { server, open: await startBrowser(server.url) };
}
