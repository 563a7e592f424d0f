import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import { startServerProcess } from '../../testing/serverProcess.js';
import { until } from '../../testing/until.js';
import { HOME, fixAt, ride } from '../../testing/walking.js';

test('a restart loses no held arrival, and time that the server was down is no silence', async (t) => {
  const server = await startServerProcess();
  t.after(() => server.close());
  const [parent, stopper, passer] = await server.family('Mum', 'Stopper', 'Passer');
  await parent.addSpot({ name: 'Home', ...HOME });
  for (const member of [stopper, passer]) await ride(member, 400, 100);
  const unsent = { ...fixAt(-300, server.now() + 15 * SECOND), speedMps: 10 };

  await server.stop();
  server.aheadMs += 10 * MINUTE;
  await server.start();
  await passer.upload([unsent]);
  await until(async () => {
    await server.advance(MINUTE);
    return (await parent.inbox('spot')).length > 0;
  }, 'the arrival');
  assert.deepEqual(
    (await parent.inbox('spot')).map(({ data }) => data.userId),
    [stopper.id],
  );
});
