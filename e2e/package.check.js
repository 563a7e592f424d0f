// Run by `npm run test:package`. It is kept out of `npm test` because it installs from the registry.
// With INSTALL_FROM=git it installs the last commit by its git URL, which takes minutes longer than the tarball.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { offsetBy } from '@family/rules/location/geo';
import { createFamily } from '../backend/testing/client.js';
import { findFreePort } from '../backend/testing/serverProcess.js';
import { until } from '../backend/testing/until.js';
import { readJson, ROOT } from '../scripts/lib/paths.js';
import { runNpm } from '../scripts/lib/run.js';
import { installCommands, makeTarball } from '../scripts/lib/tarball.js';
import { see } from './testing/page.js';
import { startBrowser } from './testing/world.js';

const NAME = 'family-location-planner';
// An install script that has not been allowed fails the install, where npm 11 would only warn.
const NPM_SETTINGS = { npm_config_strict_allow_scripts: 'true', npm_config_audit: 'false', npm_config_fund: 'false' };
const HOME = { lat: 35.0116, lng: 135.7681 };

const scratch = mkdtempSync(join(tmpdir(), 'family-package-'));
const cwd = join(scratch, 'server');
const installed = join(cwd, 'node_modules', NAME);
const port = await findFreePort();
const url = `http://127.0.0.1:${port}`;
const env = { PORT: port, HOST: '', PUBLIC_URL: '', DATA_DIR: '', DATABASE_URL: '', BILLING: '' };
const open = await startBrowser(url);
after(() => rmSync(scratch, { recursive: true, force: true }));

const command = (...args) => runNpm(['exec', '--no', '--', NAME, ...args], { cwd, env });

/** Started without npm in between, so that the test can stop it. */
async function startInstalled(t) {
  const script = join(installed, readJson(join(installed, 'package.json')).bin[NAME]);
  const child = spawn(process.execPath, [script], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => child.kill() && once(child, 'exit'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await until(() => output.includes(url) || child.exitCode !== null, 'the installed server', 180_000);
  assert.equal(child.exitCode, null, output);
}

test('installed in an empty folder, the package starts and delivers an arrival alert to a browser', async (t) => {
  mkdirSync(cwd);
  const source = process.env.INSTALL_FROM === 'git' ? `git+${pathToFileURL(ROOT)}` : await makeTarball(scratch);
  for (const args of installCommands(source)) await runNpm(args, { cwd, env: NPM_SETTINGS });
  await startInstalled(t);

  const [ann, ben] = await createFamily({ url }, ['Ann', 'Ben']);
  await ann.addSpot({ name: 'Home', ...HOME });
  const page = await open(t, ben);
  const fix = (place, aheadMs) => ({
    ...place,
    accuracyM: 10,
    recordedAt: new Date(Date.now() + aheadMs).toISOString(),
  });
  await ann.upload([fix(offsetBy(HOME, 400, 0), 0)]);
  await see(page, 'Near Kyoto');
  await ann.upload([fix(HOME, 60_000)]);
  await see(page, 'Ann arrived at Home');

  const missing = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ responseStatus }) => responseStatus === 404)
      .map(({ name }) => name),
  );
  assert.deepEqual(missing, []);

  await command('grant-plan', ann.credentials.email, '30');
  assert.equal((await ben.ok('GET', '/spots')).limit, 50);
  await command('backup', 'saved');
  assert.deepEqual([existsSync(join(cwd, 'data')), existsSync(join(cwd, 'saved'))], [true, true]);
});
