import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createHousehold } from '../testing/household.js';
import { ROUTES, exampleOf, toCall } from '../testing/routeTable.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { withStoredData } from '../testing/storedData.js';
import { until } from '../testing/until.js';

test('the log holds no token, password, address, name, coordinates or message text', async (t) => {
  const server = await startServerProcess({ LOG_LEVEL: 'debug' });
  t.after(() => server.close());
  const household = await createHousehold(server);
  const { organiser, child, third, stranger, nobody, spot, entry, announcement, direct, inviteCode } = household;
  const secrets = [
    ...[organiser, child, third, stranger].flatMap(({ token, credentials }) => [token, ...Object.values(credentials)]),
    ...[child.nickname, spot.name, entry.title, announcement.text, direct.text, inviteCode, '35.6', '139.7'],
  ];
  await server.listen(organiser);

  // A fault whose error, on PostgreSQL, quotes the row.
  await withStoredData(server, (db) => db.schema.createIndex('fault').on('messages').column('text').unique().execute());
  assert.equal((await child.call('PUT', `/messages/${randomUUID()}`, { text: direct.text })).status, 500);
  await nobody.call('POST', '/auth/sign-in', { ...child.credentials, password: `${child.credentials.password}!` });
  await nobody.call('GET', `/no-such-route?token=${child.token}`);
  await fetch(`${server.url}/join?code=${inviteCode}`).then((page) => page.arrayBuffer());
  const isFinal = (name) => ['POST /auth/sign-out', 'DELETE /me'].includes(name);
  for (const name of Object.keys(ROUTES).sort((a, b) => isFinal(a) - isFinal(b))) {
    const example = await exampleOf(name, household);
    if (example.body?.token) secrets.push(example.body.token);
    await third.call(...toCall(name, example));
  }

  await until(() => server.output.includes('DELETE /api/me"'), 'the last line');
  assert.match(server.output, /a request failed/);
  assert.match(server.output, /"push"/);
  assert.deepEqual(
    secrets.filter((secret) => server.output.includes(secret)),
    [],
  );
});
