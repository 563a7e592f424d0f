import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerProcess } from '../testing/serverProcess.js';
import { startWorkload } from '../testing/workload.js';

const KILLS = 20;

test(`nothing acknowledged is lost or doubled across ${KILLS} hard kills under load`, async (t) => {
  const server = await startServerProcess();
  t.after(() => server.close());
  const workload = await startWorkload(server, 6);

  for (let kill = 0; kill < KILLS; kill++) {
    // Varied, so that the kills land on every kind of write.
    await workload.progress(2 + (kill % 7));
    await server.stop('SIGKILL');
    await server.start();
  }

  await workload.stopAndVerify();
  assert.ok(workload.setbacks().has('offline'));
});
