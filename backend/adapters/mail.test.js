import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { readConfig } from '../config.js';
import { dropLapsedLinks } from '../services/accounts/linkMail.js';
import { linkIn } from '../testing/mailbox.js';
import { startTestApp } from '../testing/testApp.js';
import { until } from '../testing/until.js';

const email = 'ann@example.com';

async function withoutSmtp(t, env) {
  const server = await startTestApp(env);
  t.after(() => server.close());
  const folder = join(server.context.config.dataDir, 'mail');
  return {
    server,
    folder,
    ask: () => server.nobody.call('POST', '/auth/link', { email }),
    files: async () => (await readdir(folder)).map((name) => join(folder, name)),
    rows: () => server.context.db.read.selectFrom('signInLinks').selectAll().execute(),
  };
}

test('with no SMTP server, the link waits in a folder that only its owner can read, until it is used', async (t) => {
  const { server, folder, ask, files, rows } = await withoutSmtp(t);
  assert.deepEqual((await ask()).body, { delivery: 'operator' });
  const [file] = await files();
  // Windows has no modes: there the folder inherits the data folder's permissions.
  if (process.platform !== 'win32') {
    assert.deepEqual([(await stat(folder)).mode & 0o777, (await stat(file)).mode & 0o777], [0o700, 0o600]);
  }
  const token = linkIn(await readFile(file, 'utf8')).searchParams.get('token');
  assert.ok(!JSON.stringify(await rows()).includes(token), 'the token is stored hashed');
  await server.nobody.ok('POST', '/auth/link/redeem', { token });
  await until(async () => (await files()).length === 0, 'the mail to go');
});

test('an expired link and its mail are deleted', async (t) => {
  const { server, ask, files, rows } = await withoutSmtp(t);
  await ask();
  await dropLapsedLinks(server.context);
  assert.equal((await files()).length, 1);
  server.advance(15 * MINUTE);
  await dropLapsedLinks(server.context);
  assert.deepEqual([await files(), await rows()], [[], []]);
});

test('one caller can ask for five links an hour to an address', async (t) => {
  const { ask } = await withoutSmtp(t, { RATE_LIMIT_FACTOR: '1' });
  for (let count = 0; count < 5; count += 1) assert.equal((await ask()).status, 200);
  assert.equal((await ask()).status, 429);
});

test('wrong mail settings are named', () => {
  assert.throws(() => readConfig({ SMTP_URL: 'mail.example.com', MAIL_FROM: email }), /SMTP_URL must start with smtp/);
  assert.throws(() => readConfig({ SMTP_URL: 'smtps://mail.example.com' }), /MAIL_FROM is needed with SMTP_URL/);
});
