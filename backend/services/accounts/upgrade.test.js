import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../config.js';
import { migrate } from '../../database/migrate.js';
import { withDatabase } from '../../operations/databases.js';
import { Client } from '../../testing/client.js';
import { createStorage } from '../../testing/storage.js';
import { startTestApp } from '../../testing/testApp.js';
import { hashPassword } from './passwords.js';
import { hashToken } from './tokens.js';

const credentials = { email: 'mum@example.com', password: 'a good password' };

/** Rows as release 1.0 wrote them, in its schema, on whichever database the tests run. */
async function storeAsRelease1(db) {
  await migrate({ schemaOwner: db }, '010-socket-attachments');
  const now = Date.now();
  const user = { notify: '{}', shareLocation: false, sharingChangedAt: 0, createdAt: now };
  const passwordHash = await hashPassword(credentials.password);
  const rows = [
    ['users', { ...user, id: 'mum', email: credentials.email, passwordHash }],
    ['users', { ...user, id: 'gone', email: 'gone@example.com' }],
    ['sessions', { id: hashToken('tablet'), userId: 'mum', lastUsedAt: now - 1000, acknowledgedId: 0 }],
    ['sessions', { id: hashToken('phone'), userId: 'mum', lastUsedAt: now, acknowledgedId: 0 }],
    ['pushTokens', { token: 'in use', userId: 'mum' }],
    ['pushTokens', { token: 'signed out', userId: 'gone' }],
  ];
  for (const [table, row] of rows) await db.insertInto(table).values(row).execute();
}

test("release 1.0's accounts and sign-ins go on working, beside members with no address", async (t) => {
  const storage = await createStorage();
  await withDatabase(readConfig(storage.env), storeAsRelease1);
  const server = await startTestApp(storage.env);
  t.after(() => server.close().then(storage.remove));

  const mum = new Client(server, { token: 'phone', credentials });
  await mum.ok('POST', '/families', { name: 'Us', timeZone: 'UTC', nickname: 'Mum', character: 0 });
  for (const nickname of ['Pip', 'Squeak']) await mum.addMember(nickname);
  await mum.ok('PUT', '/me/device-name', { deviceName: 'Pixel 8' });
  const { signIns } = await (await mum.signInAgain()).ok('GET', '/me/sign-ins');
  assert.deepEqual(
    signIns.map(({ deviceName }) => deviceName),
    [null, 'Pixel 8', null],
  );
  assert.deepEqual(await server.nobody.refusal('POST', '/auth/sign-up', credentials), [409, 'email_taken']);
  assert.deepEqual(await server.context.db.read.selectFrom('pushTokens').selectAll().execute(), [
    { token: 'in use', userId: 'mum', sessionId: hashToken('phone') },
  ]);
});
