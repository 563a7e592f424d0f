import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { untilHealthIs } from './health.js';
import { until } from './until.js';
import { startWorkload } from './workload.js';

const mountAt = (folder, andThen) => [
  ...['--user', '--map-root-user', '--mount', 'sh', '-c'],
  ...[`mount -t tmpfs -o size=48m,mode=700 none "$0" && ${andThen}`, folder],
];

/** Why this user cannot have a small disk here, if they cannot. It is a test's `skip`. */
export const whyNoSmallDisk = (owner) =>
  spawnSync('unshare', mountAt(tmpdir(), 'nsenter --version'), { cwd: '/', ...owner }).status !== 0 &&
  'this system does not let a user mount a disk in a namespace of their own';

/**
 * A real file system that can be filled. It is mounted in a Linux namespace of its own, so it needs no root and ends
 * with the test. It is at `folder` for a command that starts with `launcher`, and at `fromOutside` for any other.
 */
export async function mountSmallDisk(owner = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'family-disk-'));
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const asOwner = (command, ...given) => spawn(command, given, { cwd: '/', ...owner });
  const holder = asOwner('unshare', ...mountAt(folder, 'echo && cat'));
  await once(holder.stdout, 'data');
  const fromOutside = `/proc/${holder.pid}/root${folder}`;
  const ballast = join(fromOutside, 'ballast');

  return {
    folder,
    fromOutside,
    launcher: ['nsenter', `--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials'],
    /** Takes all the room that is left. */
    fill: () => once(asOwner('sh', '-c', 'cat /dev/zero >> "$0"', ballast), 'exit'),
    free: () => once(asOwner('rm', ballast), 'exit'),
    async close() {
      holder.stdin.end();
      await once(holder, 'exit');
      await rm(folder, { recursive: true });
    },
  };
}

/** Fills the disk twice under load. Each time writes must get 503 and reads go on, and in the end nothing is lost. */
export async function assertSurvivesFilling(server, disk) {
  const workload = await startWorkload(server, 3);
  const [{ parent }] = workload.phones;
  for (let round = 0; round < 2; round++) {
    await workload.progress(10);
    for (const { setbacks } of workload.phones) setbacks.clear();
    await disk.fill();
    await until(() => workload.phones.every(({ setbacks }) => setbacks.size > 0), 'every phone to be refused', 120_000);
    assert.deepEqual(workload.setbacks(), new Set([503]));
    for (const path of ['/status', '/notifications', '/messages?with=everyone']) await parent.ok('GET', path);
    await disk.free();
    await untilHealthIs(server, 200);
  }
  await workload.stopAndVerify();
}
