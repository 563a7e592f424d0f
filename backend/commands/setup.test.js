// The set-up and the check as an operator runs them, with the server behind a real Caddy.
import assert from 'node:assert/strict';
import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';
import { judgeDisk } from '../operations/check/onTheMachine.js';
import { readAddress } from '../operations/setup/address.js';
import { authorityIn, startCaddy } from '../testing/caddy.js';
import { Client, createFamily } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { findFreePort } from '../testing/serverProcess.js';
import { until } from '../testing/until.js';

const CLI = join(import.meta.dirname, '../cli.js');
const lacks = (program) => spawnSync(program, ['--help']).error && `${program} is not installed`;

const cwd = await mkdtemp(join(tmpdir(), 'family set-up 100% '));
after(() => rm(cwd, { recursive: true }));
const [port, proxyPort] = [await findFreePort(), await findFreePort()];
const url = `https://localhost:${proxyPort}`;
const read = (file) => readFile(join(cwd, file), 'utf8');

function run(args, { env, input = '' } = {}) {
  const options = { cwd, env: { PATH: process.env.PATH, ...env } };
  return new Promise((resolve) => {
    const report = (error, ...streams) => resolve({ code: error?.code ?? 0, output: streams.join('') });
    execFile(process.execPath, [CLI, ...args], options, report).stdin.end(input);
  });
}

async function startServer(env) {
  const settings = { PATH: process.env.PATH, RATE_LIMIT_FACTOR: 100, ...env };
  const server = spawn(process.execPath, [CLI, 'start'], { cwd, env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  await until(() => output.includes('is running at') || server.exitCode !== null, 'the server', 120_000);
  return { stop: () => server.kill('SIGKILL') && once(server, 'exit') };
}

/** Gives the lines of the faults, each with its cure. How full the disk is depends on the machine. */
async function findFaults(env, ...args) {
  const { code, output } = await run(['check', ...args], { env: { NODE_EXTRA_CA_CERTS: authorityIn(cwd), ...env } });
  assert.equal(code, output.includes('FAULT') ? 1 : 0, output);
  return (output.match(/^FAULT (?!Disk).*\n.*/gm) ?? []).join('\n');
}

test('an address is taken as people type it, unless phones could not use it', () => {
  for (const typed of [' Family.Example.org ', 'HTTPS://family.example.org/', 'family.example.org:443']) {
    assert.equal(readAddress(typed), 'https://family.example.org');
  }
  assert.throws(() => readAddress('http://family.example.org'), /unencrypted/);
  assert.throws(() => readAddress('192.0.2.1'), /only for a name/);
  assert.throws(() => readAddress('example.org/family'), /name of its own/);
  for (const typed of ['', 'two words', 'a{b}.org']) assert.throws(() => readAddress(typed), /such as/);
});

test('a nearly full disk is a fault', () => {
  assert.deepEqual([judgeDisk({ freeBytes: 1e9 }).level, judgeDisk({ freeBytes: 1e10 }).level], ['FAULT', 'ok']);
});

test('the set-up asks until it has an address, and a second run keeps what the operator added', async () => {
  assert.equal((await run(['setup'], { input: 'not an address\n' })).code, 1);
  assert.deepEqual(await readdir(cwd), []);

  const { output } = await run(['setup'], { input: '192.0.2.1\nold.example.org\n', env: { PORT: port } });
  assert.match(output, /only for a name.*\[Service\].*OnCalendar.*reverse_proxy/s);
  await appendFile(join(cwd, '.env'), '# Mine\nLOG_LEVEL=warn\n');
  await run(['setup', `localhost:${proxyPort}`]);
  assert.deepEqual(
    { ...parseEnv(await read('.env')) },
    {
      ...{ PUBLIC_URL: url, PORT: String(port), TRUSTED_PROXIES: '127.0.0.1', SIGN_UP: 'invite', LOG_LEVEL: 'warn' },
      ...{ DATA_DIR: join(cwd, 'data'), BACKUP_DIR: join(cwd, 'backups') },
    },
  );
});

test('systemd finds nothing wrong with the units', { skip: lacks('systemd-analyze') }, () => {
  const units = ['family.service', 'family-backup.service', 'family-backup.timer'].map((name) => `./deploy/${name}`);
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...units], { cwd, encoding: 'utf8' });
  assert.deepEqual([status, stderr.match(/.*family.*/g)], [0, null]);
});

test(
  'the check passes what the set-up made, and names the cure for each fault',
  { skip: lacks('caddy') },
  async (t) => {
    const site = await read('deploy/Caddyfile');
    assert.match(await findFaults({}, url), /cannot be reached \(ECONNREFUSED\)\n.*Start Caddy/);
    let caddy = await startCaddy(cwd, site);
    t.after(() => caddy.stop());
    await until(() => existsSync(authorityIn(cwd)), 'the authority');
    assert.match(await findFaults({ NODE_EXTRA_CA_CERTS: '' }, url), /cannot be reached.*\n.*get a certificate/);
    assert.match(await findFaults({}, url), /answers 502, but not from this server\n.*Start the server/);

    let server = await startServer();
    const mailbox = await startMailbox();
    t.after(() => Promise.all([server.stop(), mailbox.close()]));
    const direct = { url: `http://127.0.0.1:${port}` };
    await createFamily(direct, ['Mum']);
    const stranger = { email: 'stranger@example.com', password: 'correct horse' };
    assert.equal((await new Client(direct).call('POST', '/auth/sign-up', stranger)).status, 403);

    const wrongLogin = { ...mailbox.env, SMTP_URL: mailbox.env.SMTP_URL.replace('family:', 'other:') };
    assert.match(await findFaults(wrongLogin), /^FAULT Mail .*refuses the login\n.*\nFAULT Backups .*none in/);
    assert.equal((await run(['backup'])).code, 0);
    assert.equal(await findFaults(mailbox.env), '');

    const [backup] = await readdir(join(cwd, 'backups'));
    await writeFile(join(cwd, 'backups', backup, 'backup.json'), '{"createdAt":"2020-01-01T00:00:00Z"}');
    await Promise.all([caddy.stop(), server.stop()]);
    const fastClock = {
      NODE_OPTIONS: `--import=${import.meta.resolve('../testing/clock.js')}`,
      TEST_CLOCK_AHEAD_MS: 4e9,
    };
    server = await startServer({ TRUSTED_PROXIES: '192.0.2.1', ...fastClock });
    const withoutUpgrades = `reverse_proxy 127.0.0.1:${port} {\n header_up -Upgrade\n }`;
    caddy = await startCaddy(cwd, site.replace('16MiB', '1MiB').replace(/reverse_proxy.*/, withoutUpgrades));
    const faults = await findFaults();
    for (const expected of [
      /Sockets .*\n.*Upgrade and Connection/,
      /Uploads .*\n.*max_size/,
      /Addresses .*\n.*TRUSTED_PROXIES=127.0.0.1/,
      /Clock .*over 30 days after.*\n.*set-ntp/,
      /Backups .*from 2020.*\n.*family-backup.timer/,
    ]) {
      assert.match(faults, expected);
    }
  },
);
