import { test } from 'node:test';
import fc from 'fast-check';
import { formWith } from '../../testing/entries.js';
import { expectNoFault, fuzzRoutes, numRuns, seed, server } from '../../testing/fuzz.js';
import { createHousehold } from '../../testing/household.js';
import { wav } from '../../testing/messages.js';

fuzzRoutes((name) => name === 'POST /media');

test('damaged images and clips never give a 500', async () => {
  const { child, image } = await createHousehold(server);
  const damage = fc.tuple(fc.constantFrom(image, wav(0.05)), fc.nat(500), fc.array(fc.tuple(fc.nat(200), fc.nat(255))));
  for (const [original, length, changes] of fc.sample(damage, { seed, numRuns })) {
    const bytes = Buffer.from(original.subarray(0, length));
    for (const [at, byte] of changes) bytes[at] = byte;
    await expectNoFault(child, ['POST', '/media', formWith(bytes)]);
  }
});
