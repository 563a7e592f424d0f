import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@family/rules/time/durations';
import { listTables } from '../database/catalog.js';
import { findTrack } from '../models/location/tracks.js';
import { listFiles } from '../operations/files.js';
import { runDueTimers } from '../services/timers/runner.js';
import { cleanUp } from '../services/upkeep/cleanup.js';
import { createHousehold } from '../testing/household.js';
import { DATA_FOLDER, DELETION, EXPIRY, LEAVING, OTHER_TABLES, PERSONAL_TABLES } from '../testing/inventory.js';
import { startTestApp } from '../testing/testApp.js';
import { findTraces, readEverything, readTable } from '../testing/traces.js';

const server = await startTestApp();
after(() => server.close());
const { context } = server;

const ENDINGS = {
  // The plan lapses, and the history is then three days long.
  async [EXPIRY]() {
    server.advance(35 * DAY);
    await runDueTimers(context);
    server.advance(4 * DAY);
    await cleanUp(context);
  },
  [LEAVING]: ({ child }) => child.ok('DELETE', `/members/${child.id}`),
  [DELETION]: ({ child }) => child.ok('DELETE', '/me'),
};

const hasTheirId = (row, { member }) => JSON.stringify(row).includes(member.id);

async function listTablesWithRowsOf(owner) {
  const tables = [];
  for (const [table, { isTheirs = hasTheirId }] of Object.entries(PERSONAL_TABLES)) {
    if ((await readTable(context, table)).some((row) => isTheirs(row, owner))) tables.push(table);
  }
  return tables;
}

/** Where the child was and when they arrived, in each form that is stored. */
function tracesOf({ points }) {
  const { recordedAt } = points.at(-1);
  const places = points.flatMap(({ lat }) => [lat.toFixed(7).slice(0, -1), String(Math.round(lat * 1e7))]);
  return [...places, recordedAt, `"since\\":${Date.parse(recordedAt)}`];
}

for (const [index, [ending, end]] of Object.entries(ENDINGS).entries()) {
  test(`once ${ending}, nothing is left that should end by then`, async () => {
    const household = await createHousehold(server);
    for (const { fill } of Object.values(PERSONAL_TABLES)) await fill?.(household);
    const owner = { member: household.child, trackId: (await findTrack(context.db.read, household.child.id)).id };
    assert.deepEqual(await listTablesWithRowsOf(owner), Object.keys(PERSONAL_TABLES), 'each needs a row to lose');
    assert.ok(findTraces(await readEverything(context), tracesOf(household)).length >= 4);

    await end(household);

    const passed = Object.keys(ENDINGS).slice(0, index + 1);
    const overdue = (await listTablesWithRowsOf(owner)).filter((it) => passed.includes(PERSONAL_TABLES[it].endedBy));
    assert.deepEqual(overdue, []);
    assert.deepEqual(findTraces(await readEverything(context), tracesOf(household)), []);
  });
}

test('testing/inventory.js lists every table and file, and no other table', async () => {
  assert.deepEqual(await listTables(context.db.read), [...Object.keys(PERSONAL_TABLES), ...OTHER_TABLES].sort());
  const files = await listFiles(context.config.dataDir);
  assert.deepEqual(
    files.filter((file) => !DATA_FOLDER.some((pattern) => pattern.test(file))),
    [],
  );
});
