import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { openDatabase } from '../../database/index.js';
import { migrate } from '../../database/migrate.js';
import { deleteNotificationsQuoting } from '../../models/alerts/notifications.js';
import { listUnreadIds } from '../../models/alerts/reading.js';
import { createStorage } from '../../testing/storage.js';

const alert = (data) => ({
  ...{ userId: 'mum', aboutUserId: 'mum', title: 'Title', body: 'Body', data: JSON.stringify(data) },
  ...{ at: 1, createdAt: 1, expiresAt: 1000 },
});

const STORED = {
  families: {
    ...{ id: 'family', name: 'Family', timeZone: 'UTC', organiserId: 'mum' },
    ...{ inviteCode: 'ABCDEF', inviteExpiresAt: 1, historyDays: 3, createdAt: 1 },
  },
  users: {
    ...{ id: 'mum', email: 'mum@example.com', familyId: 'family', notify: '{}' },
    ...{ shareLocation: false, sharingChangedAt: 0, createdAt: 1 },
  },
  sessions: { id: 'phone', userId: 'mum', lastUsedAt: 1, acknowledgedId: 1 },
  notifications: [
    alert({ kind: 'spot', spotId: 'home' }),
    alert({ kind: 'todo', entryId: 'bins' }),
    alert({ kind: 'message', messageId: 'hello' }),
  ],
  entries: { id: 'swimming', familyId: 'family', version: 1, lateCheckAt: 1_900_000_600_000 },
};

test("release 1.0's alerts know what they quote and what was shown, and its late checks become timers", async (t) => {
  const { env, remove } = await createStorage();
  const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL }, pino({ level: 'silent' }));
  t.after(() => db.close().then(remove));
  await migrate(db, '010-socket-attachments');
  for (const [table, rows] of Object.entries(STORED))
    await db.write((tx) => tx.insertInto(table).values(rows).execute());
  await migrate(db);

  assert.deepEqual(await listUnreadIds(db.read, 'mum', 2, 10), [3, 2]);
  await db.write((tx) => deleteNotificationsQuoting(tx, ['bins', 'hello']));
  assert.deepEqual(await db.read.selectFrom('notifications').select('id').execute(), [{ id: 1 }]);
  assert.deepEqual(await db.read.selectFrom('timers').select(['kind', 'key', 'dueAt']).execute(), [
    { kind: 'lateCheck', key: 'swimming', dueAt: 1_900_000_480_000 },
  ]);
});
