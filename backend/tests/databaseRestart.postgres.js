import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCluster, through } from '../testing/cluster.js';
import { untilHealthIs } from '../testing/health.js';
import { payloadsOf } from '../testing/messages.js';
import { startPostgres } from '../testing/postgresServer.js';
import { until } from '../testing/until.js';
import { familyWithHome, fixAt } from '../testing/walking.js';
import { startWorkload } from '../testing/workload.js';

// One of its own, since other tests are using the shared one.
const postgres = await startPostgres();
const cluster = await startCluster({ DATABASE_URL: postgres.url });
const [first, second] = cluster.servers;
after(() => cluster.close().finally(postgres.close));

const untilBothAre = (status) => Promise.all(cluster.servers.map((server) => untilHealthIs(server, status)));

test('sockets are dropped while a process cannot hear the others, and work again afterwards', async () => {
  const { parent, child } = await familyWithHome(first);
  const before = await second.listen(parent);

  await postgres.stop();
  await until(() => before.socket.disconnected, 'the socket to be dropped');
  await assert.rejects(second.listen(parent), /unavailable/);
  await postgres.start();
  await untilBothAre(200);

  const heard = await until(() => second.listen(parent).catch(() => undefined), 'a new socket');
  await child.upload([fixAt(900, first.now())]);
  await until(() => payloadsOf(heard, 'location:update').length === 1, 'the update from the other process');
  assert.notEqual((await through(second, parent).cardOf(child)).location, null);
});

test('under load it answers 503 through crashes and restarts, recovers by itself and loses nothing', async () => {
  const workload = await startWorkload(first, 4);
  const [{ parent }] = workload.phones;

  for (const signal of ['SIGQUIT', 'SIGINT', 'SIGQUIT']) {
    await workload.progress(10);
    await postgres.stop(signal);
    await untilBothAre(503);
    const { status, headers, body } = await parent.call('GET', '/status');
    assert.deepEqual([status, body.error.code, 'retry-after' in headers], [503, 'unavailable', true]);
    await postgres.start();
    await untilBothAre(200);
  }

  await workload.progress(10);
  await workload.stopAndVerify();
  assert.deepEqual(workload.setbacks(), new Set([503]));
});

test('after all those restarts, both processes still shut down cleanly', async () => {
  for (const server of cluster.servers) {
    await server.stop('SIGTERM');
    assert.equal(server.child.exitCode, 0, server.output.slice(-2000));
  }
});
