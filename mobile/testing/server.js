import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { create } from 'axios';
import { until } from './until';

const ROOT = path.join(__dirname, '../..');
export const PASSWORD = 'correct horse battery';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the real server on a fresh database. A member is `{id, email, token, user, family, api}`. */
export async function startServer(settings = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'family-phone-'));
  const clock = pathToFileURL(path.join(ROOT, 'backend/testing/clock.js')).href;
  const child = spawn(process.execPath, ['--import', clock, 'backend/server.js'], {
    cwd: ROOT,
    env: {
      PORT: port,
      DATA_DIR: dataDir,
      BILLING: 'local',
      RATE_LIMIT_FACTOR: '100000',
      TEST_CLOCK_AHEAD_MS: 0,
      ...settings,
    },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  let aheadMs = 0;
  const client = (token) => create({ baseURL: `${url}/api`, headers: token && { Authorization: `Bearer ${token}` } });
  await until(() => child.exitCode === null && client().get('/health'));
  if (child.exitCode !== null) throw new Error('The server stopped as it started');

  async function enter(route, email) {
    const { token } = (await client().post(route, { email, password: PASSWORD })).data;
    const api = client(token);
    const { user, family } = (await api.get('/me')).data;
    return { id: user.id, email, token, user, family, api };
  }

  const signUp = () => enter('/auth/sign-up', `${randomUUID()}@example.org`);

  async function addMember(route, fields) {
    const member = await signUp();
    return { ...member, ...(await member.api.post(route, { character: 0, ...fields })).data };
  }

  return {
    url,
    port,
    dataDir,
    signUp,
    /** The same member on another device. */
    signInAgain: ({ email }) => enter('/auth/sign-in', email),
    /** Gives one member for each nickname, the organiser first. */
    async createFamily(nickname, ...others) {
      const members = [await addMember('/families', { name: 'The Parks', timeZone: 'UTC', nickname })];
      const { inviteCode } = members[0].family;
      for (const other of others) members.push(await addMember('/families/join', { inviteCode, nickname: other }));
      return members;
    },
    /** Puts the server's clock this many milliseconds ahead of the machine's. */
    async shiftClock(shift) {
      child.send({ advanceMs: shift - aheadMs });
      [{ aheadMs }] = await once(child, 'message');
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
