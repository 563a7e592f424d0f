import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const origin = 'https://family.example.com';

test('a page on another site passes the preflight, and can read a refusal with its headers', async () => {
  const preflight = await fetch(`${server.url}/api/me`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH', 'access-control-request-headers': 'authorization' },
  });
  assert.equal(preflight.status, 204);
  assert.equal(preflight.headers.get('access-control-allow-origin'), '*');
  assert.match(preflight.headers.get('access-control-allow-methods'), /PATCH/);
  assert.equal(preflight.headers.get('access-control-allow-headers'), 'authorization');

  const { status, headers } = await fetch(`${server.url}/api/me`, { headers: { origin } });
  assert.equal(status, 401);
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.match(headers.get('access-control-expose-headers'), /x-server-time/);
  assert.equal(headers.get('cache-control'), 'no-store');
});
