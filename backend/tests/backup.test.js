import assert from 'node:assert/strict';
import { appendFile, mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import Sqlite from 'better-sqlite3';
import lodash from 'lodash';
import { copyNewFiles, listFiles } from '../operations/files.js';
import { through } from '../testing/cluster.js';
import { command, emptyInstallation } from '../testing/commands.js';
import { createHousehold } from '../testing/household.js';
import { say } from '../testing/messages.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { withStoredData } from '../testing/storedData.js';
import { tidyUp } from '../testing/tidyUp.js';
import { eventTypes, fixAt, routePath } from '../testing/walking.js';
import { startWorkload } from '../testing/workload.js';

const shelf = await mkdtemp(join(tmpdir(), 'family-backups-'));
const server = await startServerProcess();
after(() => Promise.all([server.close(), rm(shelf, { recursive: true })]));
const household = await createHousehold(server);

async function succeed(...given) {
  const { code, output } = await command(...given);
  assert.equal(code, 0, output);
}

async function refusalOf(...given) {
  const { code, output } = await command(...given);
  assert.notEqual(code, 0);
  assert.doesNotMatch(output, /\n\s+at /, 'an operator should not be shown a stack');
  return output;
}

async function startRestored(t, backup, overrides) {
  const env = { ...(await emptyInstallation(t)), ...overrides };
  await succeed('restore', env, backup, '--keep-sign-ins');
  const restored = await startServerProcess(env);
  tidyUp(t, () => restored.close());
  await restored.advance(server.aheadMs);
  return restored;
}

const quiet = join(shelf, 'quiet');
await succeed('backup', server.env, quiet);
const asBackedUp = await household.read();
await say(household.child, 'Said after the backup');

test('a moved server shows all that was backed up, to the same sign-ins, and carries on from there', async (t) => {
  const restored = await startRestored(t, quiet);
  const [child, organiser] = [household.child, household.organiser].map((member) => through(restored, member));
  const withoutFeed = (replies) => lodash.omit(replies, '/entries/changes');
  assert.deepEqual(withoutFeed(await household.read(child)), withoutFeed(asBackedUp));
  const feed = await child.ok('GET', `/entries/changes?cursor=${asBackedUp['/entries/changes'].cursor}`);
  assert.deepEqual([feed.after, feed.entries], [0, asBackedUp['/entries/changes'].entries], 'phones start again');
  await child.signInAgain();

  await child.upload([fixAt(900, restored.now() + 4 * MINUTE)]);
  assert.deepEqual(await eventTypes(organiser, child), ['arrive', 'depart']);
  const lostId = Number((await household.organiser.inbox('message')).at(-1).id);
  assert.ok(Number((await organiser.inbox('spot')).at(-1).id) > lostId, 'no id that a phone has seen is used again');
});

test('any backup restores to SQLite', async (t) => {
  const restored = await startRestored(t, quiet, { DATABASE_URL: '' });
  assert.deepEqual((await household.read(through(restored, household.child)))['/status'], asBackedUp['/status']);
});

test('the database in a backup is one whole file', async () => {
  assert.deepEqual((await readdir(quiet)).sort(), ['backup.json', 'family.db', 'media']);
});

test('a backup is for its owner alone', { skip: process.platform === 'win32' && 'Windows has no modes' }, async () => {
  assert.equal((await stat(quiet)).mode & 0o077, 0);
});

test('imported places come along', async (t) => {
  new Sqlite(join(server.env.DATA_DIR, 'places.db')).exec("create table places as select 'Pool' as name").close();
  t.after(() => rm(join(server.env.DATA_DIR, 'places.db')));
  const env = await emptyInstallation(t);
  await succeed('backup', server.env, join(shelf, 'places'));
  await succeed('restore', env, join(shelf, 'places'));
  const places = new Sqlite(join(env.DATA_DIR, 'places.db'));
  assert.deepEqual(places.prepare('select name from places').all(), [{ name: 'Pool' }]);
  places.close();
});

test('a backup under load is one whole moment, with every file that it refers to, and fails no request', async (t) => {
  const workload = await startWorkload(server, 3);
  await workload.progress(30);
  const stepsBefore = workload.phones.map(({ steps }) => steps.length);
  await succeed('backup', server.env, join(shelf, 'busy'));
  await workload.stopAndVerify();
  assert.deepEqual(workload.setbacks(), new Set());

  const restored = await startRestored(t, join(shelf, 'busy'));
  for (const [index, { parent, child }] of workload.phones.entries()) {
    const { points } = await through(restored, parent).ok('GET', routePath(child));
    assert.ok(points.length >= stepsBefore[index]);
    assert.equal((await eventTypes(through(restored, parent), child)).length, points.length - 1);
  }
  const files = await listFiles(restored.env.DATA_DIR);
  const media = await withStoredData(restored, (db) => db.selectFrom('media').selectAll().execute());
  assert.deepEqual(
    media.filter(({ familyId, file }) => !files.includes(join('media', familyId, file))),
    [],
  );
});

test('a restore overwrites nothing', async () => {
  assert.match(await refusalOf('restore', server.env, quiet), /already holds an installation/);
  await household.read();
});

test('a damaged backup, or a folder that is none, restores nothing', async (t) => {
  const [env, damaged] = [await emptyInstallation(t), join(shelf, 'damaged')];
  await copyNewFiles(quiet, damaged);
  await rm(
    join(
      damaged,
      (await listFiles(damaged)).find((file) => file.startsWith('media')),
    ),
  );
  assert.match(await refusalOf('restore', env, damaged), /damaged: media.* is missing/);
  await copyNewFiles(quiet, damaged);
  await appendFile(join(damaged, 'family.db'), 'x');
  assert.match(await refusalOf('restore', env, damaged), /damaged: family.db has changed/);
  assert.match(await refusalOf('restore', env, shelf), /not a backup/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

test('a backup never replaces another, and one that fails leaves nothing behind', async (t) => {
  const before = await readdir(shelf);
  assert.match(await refusalOf('backup', server.env, quiet), /not empty/);
  assert.match(await refusalOf('backup', await emptyInstallation(t), join(shelf, 'none')), /Check DATA/);
  assert.match(await refusalOf('backup', server.env, join(server.env.DATA_DIR, 'media', '..old')), /inside the media/);
  assert.match(await refusalOf('backup', server.env), /npm run backup -- <folder>/);
  assert.deepEqual(await readdir(shelf), before);
});

test('with no folder named, backups go to BACKUP_DIR, which keeps the newest seven', async () => {
  const BACKUP_DIR = join(shelf, 'nightly');
  const older = lodash.times(8, (index) => `2020-01-0${index + 1}T040000Z`);
  for (const name of [...older, 'before the upgrade']) await mkdir(join(BACKUP_DIR, name), { recursive: true });
  await succeed('backup', { ...server.env, BACKUP_DIR });
  const [newest, ...kept] = lodash.sortBy(await readdir(BACKUP_DIR), (name) => /^(2020|before)/.test(name));
  assert.deepEqual(kept.sort(), [...older.slice(2), 'before the upgrade']);
  assert.ok((await readdir(join(BACKUP_DIR, newest))).includes('family.db'));
});

test('a backup that could not find the media says so', async (t) => {
  const media = join(server.env.DATA_DIR, 'media');
  await rename(media, `${media}-unmounted`);
  t.after(() => rename(`${media}-unmounted`, media));
  assert.match(await refusalOf('backup', server.env, join(shelf, 'bare')), /lacks \d+ media files/);
});
