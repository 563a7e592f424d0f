import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestApp } from '../testing/testApp.js';

const PROXY = '192.0.2.1';
const SIGN_INS_PER_MINUTE = 20;

/** Returns a function that tries to sign in, within the process, as if from an address. It gives the status. */
async function startWith(t, env) {
  const server = await startTestApp({ RATE_LIMIT_FACTOR: '1', ...env });
  t.after(() => server.close());
  return async (remoteAddress, forwardedFor) => {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await server.app.inject({ method: 'POST', url: '/api/auth/sign-in', remoteAddress, headers, body: {} }))
      .statusCode;
  };
}

async function countUntilLimited(attempt) {
  let count = 0;
  while (count <= SIGN_INS_PER_MINUTE && (await attempt(count)) !== 429) count += 1;
  return count;
}

test('with no trusted proxy, a forwarded address is ignored', async (t) => {
  const signIn = await startWith(t, {});
  assert.equal(await countUntilLimited((count) => signIn(PROXY, `203.0.113.${count}`)), SIGN_INS_PER_MINUTE);
});

test('behind the trusted proxy each client has its own limit', async (t) => {
  const signIn = await startWith(t, { TRUSTED_PROXIES: `::1, ${PROXY}/32` });
  assert.equal(await countUntilLimited(() => signIn(PROXY, '203.0.113.1')), SIGN_INS_PER_MINUTE);
  assert.equal(await signIn(PROXY, '203.0.113.2'), 400);
});

test('a client cannot choose its address, through the proxy or around it', async (t) => {
  const signIn = await startWith(t, { TRUSTED_PROXIES: PROXY });
  const throughIt = (count) => signIn(PROXY, `198.51.100.${count}, 203.0.113.1`);
  const aroundIt = (count) => signIn('203.0.113.2', `198.51.100.${count}`);
  assert.equal(await countUntilLimited(throughIt), SIGN_INS_PER_MINUTE);
  assert.equal(await countUntilLimited(aroundIt), SIGN_INS_PER_MINUTE);
});
