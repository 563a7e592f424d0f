import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { Client } from '../testing/client.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp({ RATE_LIMIT_FACTOR: '0.2' });
after(() => server.close());
const [member] = await server.family('Mum');

async function countUntilLimited(call) {
  for (let count = 0; count < 200; count++) {
    const { status, headers } = await call();
    if (status === 429) return [count, Number(headers['retry-after']) > 0];
  }
  return assert.fail('it was never limited');
}

for (const request of [
  ['GET', '/status'],
  ['POST', '/locations', { points: [] }],
]) {
  test(`bad tokens on ${request[1]} are limited by address, and a good one from there still works`, async () => {
    server.advance(MINUTE);
    const guess = () => new Client(server, { token: randomUUID() }).call(...request);
    assert.deepEqual(await countUntilLimited(guess), [20, true]);
    assert.deepEqual(await server.nobody.refusal(...request), [429, 'too_fast']);
    await member.ok(...request);
    server.advance(MINUTE);
    assert.equal((await guess()).status, 401);
  });
}

test('a limit does not outlast a clock that is put back', async () => {
  server.advance(9 * HOUR);
  assert.deepEqual(await countUntilLimited(() => member.call('GET', '/spots')), [120, true]);
  server.advance(-9 * HOUR);
  await member.ok('GET', '/spots');
});
