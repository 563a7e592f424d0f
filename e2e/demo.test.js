import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { Client } from '../backend/testing/client.js';
import { findFreePort } from '../backend/testing/serverProcess.js';
import { until } from '../backend/testing/until.js';
import { CAST } from '../scripts/demo/cast.js';
import { ensureWebBuild } from '../scripts/lib/expo.js';
import { fill, screenshot, see, shown, tap } from './testing/page.js';
import { startBrowser } from './testing/world.js';

await ensureWebBuild();
const port = await findFreePort();
const url = `http://127.0.0.1:${port}`;
const open = await startBrowser(url);

async function runDemo(t) {
  const scratch = mkdtempSync(join(tmpdir(), 'family-demo-'));
  const env = { ...process.env, PORT: port, TMPDIR: scratch, TEMP: scratch, TEST_CLOCK_AHEAD_MS: 0 };
  const execArgv = ['--import', new URL('../backend/testing/clock.js', import.meta.url).href];
  const child = fork(new URL('../scripts/demo.js', import.meta.url), { env, execArgv, silent: true });
  const stop = () => child.kill('SIGINT') && once(child, 'exit');
  t.after(async () => {
    await stop();
    rmSync(scratch, { recursive: true, force: true, maxRetries: 5 });
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  await until(() => output.includes('Ctrl+C') || child.exitCode !== null, 'the demo', 5 * MINUTE);
  assert.ok(output.includes(`running at ${url}`), output);
  const [, email, password] = /E-mail: +(\S+)\s+Password: +(\S+)/.exec(output);
  return {
    credentials: { email, password },
    stop,
    advance: (advanceMs) => child.send({ advanceMs }),
    leftovers: () => readdirSync(scratch),
  };
}

/** The demo's phones catch up with their own clock, which may run a few minutes ahead of the server's. */
async function advanceUntilAlert(page, advance) {
  const { stayMs, walkMs } = CAST[1].round;
  advance(stayMs + walkMs);
  await page.getByRole('alert').filter({ hasText: 'Sam arrived at' }).waitFor();
}

test('someone in the demo arrives somewhere more often than once a minute', () => {
  assert.ok(CAST.slice(1).some(({ round }) => round.stops.length > 1 && round.stayMs + round.walkMs <= 0.75 * MINUTE));
});

test('a newcomer signs in as the demo says, finds a family with a past, and sees an arrival', async (t) => {
  const { credentials, stop, advance, leftovers } = await runDemo(t);
  const page = await open(t, null, { path: '/sign-in', timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await fill(page, 'E-mail', credentials.email);
  await fill(page, 'Password', credentials.password);
  await tap(page, /^Sign in$/);
  await see(page, 'Nana');
  await see(page, 'Shared from another device');
  assert.equal(await shown(page, 'Another device shares').count(), 0, 'the first sight is the family, not a banner');
  await advanceUntilAlert(page, advance);
  await screenshot(page, 'demo');

  const maya = await new Client({ url }, { credentials }).signInAgain();
  const sam = (await maya.ok('GET', '/leaderboard')).members.find(({ badges }) => badges.length > 0);
  assert.ok((await maya.ok('GET', `/members/${sam.id}/spot-events`)).events.length > 12);
  assert.equal((await maya.ok('GET', '/messages?with=everyone')).messages.length, 7);
  const { places } = await maya.ok('GET', '/places?q=primary+school+thistlebury');
  assert.equal(places[0].name, 'Thistlebury Primary School');

  await stop();
  // Windows cannot send a program Ctrl+C: it is ended outright, with no chance to tidy.
  if (process.platform !== 'win32') assert.deepEqual(leftovers(), []);
});
