import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import lodash from 'lodash';
import { fuzzRoutes, numRuns, seed, server } from '../../testing/fuzz.js';
import { createHousehold } from '../../testing/household.js';
import { oddValues } from '../../testing/oddValues.js';
import { fixAt } from '../../testing/walking.js';

fuzzRoutes((name) => !name.startsWith('GET') && name !== 'POST /media');

test('points with odd fields never fail their upload', async () => {
  const { child } = await createHousehold(server);
  const { anything, someOf } = oddValues([randomUUID()]);
  const fields = lodash.mapValues({ ...fixAt(0, 0), batteryPct: 0 }, () => ({ type: 'number' }));
  let time = server.now() + 150_000;
  const point = fc.oneof(
    anything,
    someOf(fields).map((odd) => ({ ...fixAt(0, time++), ...odd })),
  );
  for (const points of fc.sample(fc.array(point, { maxLength: 20 }), { seed, numRuns })) {
    await child.upload(points);
    await child.ok('GET', '/status');
  }
});
