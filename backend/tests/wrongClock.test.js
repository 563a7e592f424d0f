import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@family/rules/time/durations';
import { countRows } from '../database/catalog.js';
import { createHousehold } from '../testing/household.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { withStoredData } from '../testing/storedData.js';
import { until } from '../testing/until.js';

async function restartAt(server, aheadMs) {
  await server.stop('SIGTERM');
  server.aheadMs = aheadMs;
  await server.start();
}

async function startWithHousehold(t) {
  const server = await startServerProcess();
  t.after(() => server.close());
  return createHousehold(server);
}

test('one start years ahead is logged, erases and sends nothing, and signs nobody out', async (t) => {
  const { server, child, read } = await startWithHousehold(t);
  const [before, rows] = [await read(), await withStoredData(server, countRows)];

  await restartAt(server, 1100 * DAY);
  await until(() => server.output.includes('30 days past the last run'), 'the warning');
  await child.ok('GET', '/messages?with=everyone');
  await restartAt(server, 1100 * DAY);
  await server.stop('SIGTERM');
  assert.deepEqual(await withStoredData(server, countRows), rows);

  await restartAt(server, 0);
  assert.deepEqual(await read(), before);
});

test('a long break that is real is cleaned up after an hour', async (t) => {
  const { server } = await startWithHousehold(t);
  await restartAt(server, 100 * DAY);
  await server.advance(HOUR);
  const isClean = ({ points, sessions }) => points + sessions === 0;
  await until(async () => isClean(await withStoredData(server, countRows)), 'the cleanup');
});

test('a sign-in made while the clock was behind lasts once it is put right', async (t) => {
  const { server, child } = await startWithHousehold(t);
  await restartAt(server, -1100 * DAY);
  const again = await child.signInAgain();
  await server.advance(1100 * DAY);
  await again.ok('GET', '/me');
});
