import { execFile, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './serverProcess.js';
import { until } from './until.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
// Tests kill processes, never the machine, so syncing would only slow them.
const SETTINGS = ['listen_addresses=127.0.0.1', 'unix_socket_directories=', 'max_connections=300', 'fsync=off'];

export class PostgresMissing extends Error {}

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(delimiter), ...versions.map((name) => join(DEBIAN_FOLDER, name, 'bin'))];
  const found = folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
  if (found) return found;
  throw new PostgresMissing(
    `PostgreSQL's initdb and postgres are neither on PATH nor under ${DEBIAN_FOLDER}. ` +
      'Install them, for example with `apt-get install postgresql` or `brew install postgresql`.',
  );
}

/** PostgreSQL refuses to run as root. */
export function findOwner() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(spawnSync('id', [flag, 'nobody'], { encoding: 'utf8' }).stdout);
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A real PostgreSQL on loopback, in a temporary folder that `close` removes. */
export async function startPostgres() {
  const programs = findPrograms();
  const [folder, port, password] = [await mkdtemp(join(tmpdir(), 'family-pg-')), await findFreePort(), randomUUID()];
  const options = { cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' }, ...findOwner() };
  let child;

  const postgres = {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,

    async start() {
      const args = ['-D', 'data', '-p', port, ...SETTINGS.flatMap((setting) => ['-c', setting])];
      let output = '';
      child = spawn(join(programs, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
      child.stderr.on('data', (chunk) => (output = (output + chunk).slice(-100_000)));
      await until(() => output.includes('ready to accept') || child.exitCode !== null, 'PostgreSQL', 120_000);
      if (child.exitCode !== null) throw new Error(`PostgreSQL did not start:\n${output}`);
      return postgres;
    },

    /** By default as in a crash, so that the next start must recover. `SIGINT` is an orderly stop. */
    async stop(signal = 'SIGQUIT') {
      if (child?.kill(signal)) await once(child, 'exit');
    },

    async close() {
      await postgres.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };

  try {
    await writeFile(join(folder, 'password'), password);
    if (options.uid) await chown(folder, options.uid, options.gid);
    const access = ['--username=postgres', '--auth=scram-sha-256', '--pwfile=password'];
    await promisify(execFile)(join(programs, 'initdb'), ['-D', 'data', '-E', 'UTF8', '--no-sync', ...access], options);
    return await postgres.start();
  } catch (error) {
    await postgres.close();
    throw error;
  }
}
