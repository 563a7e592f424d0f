import assert from 'node:assert/strict';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { through } from '../testing/cluster.js';
import { command, emptyInstallation } from '../testing/commands.js';
import { createHousehold } from '../testing/household.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { tidyUp } from '../testing/tidyUp.js';

async function succeed(...given) {
  const { code, output } = await command(...given);
  assert.equal(code, 0, output);
  return output;
}

/** Backs a household up, lets it live on, loses the installation, and restores the backup in its place. */
async function restoreAfter(t, { hasBackupDir }, liveOn) {
  const root = await mkdtemp(join(tmpdir(), 'family-restore-'));
  tidyUp(t, () => rm(root, { recursive: true }));
  const folders = { DATA_DIR: join(root, 'data'), BACKUP_DIR: hasBackupDir ? join(root, 'backups') : '' };
  const server = await startServerProcess(folders);
  tidyUp(t, () => server.close());
  const household = await createHousehold(server);
  const backup = join(root, 'elsewhere', 'backup');
  await succeed('backup', server.env, backup);
  await liveOn(household);
  await server.stop();
  await (hasBackupDir ? rm(folders.DATA_DIR, { recursive: true }) : rename(folders.DATA_DIR, join(root, 'data.old')));

  const env = { ...(await emptyInstallation(t)), ...folders };
  const output = await succeed('restore', env, backup);
  const restored = await startServerProcess(env);
  tidyUp(t, () => restored.close());
  return { ...household, output, restored, signIn: (member) => through(restored, member).signInAgain() };
}

const nicknamesSeenBy = async (member) => (await member.ok('GET', '/status')).members.map(({ nickname }) => nickname);

test('a restore undoes no switching off, sign-out or removal', async (t) => {
  const home = await restoreAfter(t, { hasBackupDir: false }, async ({ organiser, child, third }) => {
    await child.share(false);
    await child.ok('POST', '/auth/sign-out');
    await organiser.ok('DELETE', `/members/${third.id}`);
  });
  assert.match(home.output, /Took out 1 member.*sharing is off/s);
  for (const member of [home.organiser, home.child, home.third, home.paired]) {
    assert.equal((await through(home.restored, member).call('GET', '/me')).status, 401);
  }

  const [organiser, third] = [await home.signIn(home.organiser), await home.signIn(home.third)];
  const { shareLocation, location } = await organiser.cardOf(home.child);
  assert.deepEqual([shareLocation, location], [false, null]);
  assert.deepEqual(await third.refusal('GET', '/status'), [403, 'no_family']);
  assert.match((await organiser.inbox('restored'))[0].body, /sharing/i);
  const { inviteCode } = home.stranger;
  assert.deepEqual(await third.refusal('POST', '/families/preview', { inviteCode }), [404, 'not_found']);

  const child = await home.signIn(home.child);
  await child.share(true);
  assert.equal((await organiser.cardOf(child)).lastSpotEvent.spotName, home.spot.name);
  await organiser.ok('GET', `/media/${home.imageKey}`);
});

test('with the data folder lost, an account deleted since stays deleted, though it was the organiser', async (t) => {
  const home = await restoreAfter(t, { hasBackupDir: true }, async ({ organiser, child }) => {
    await organiser.ok('PATCH', '/family', { organiserId: child.id });
    await organiser.ok('DELETE', '/me');
  });
  assert.equal((await home.restored.nobody.call('POST', '/auth/sign-in', home.organiser.credentials)).status, 401);
  const child = await home.signIn(home.child);
  assert.deepEqual(await nicknamesSeenBy(child), ['Ottoline', 'Thaddeus', 'Peregrine']);
  assert.equal((await child.ok('GET', '/me')).family.organiserId, child.id);
});
