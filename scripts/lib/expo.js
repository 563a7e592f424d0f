import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { finishWebBuild } from './finishWebBuild.js';
import { isShipped, MOBILE, ROOT, sourceFiles, WEB_BUILD } from './paths.js';
import { runTool, step } from './run.js';

const STAMP = join(WEB_BUILD, '.fingerprint');
const BUILT_WITH = ['package-lock.json', 'scripts/lib/finishWebBuild.js'];

export const exportApp = (args) =>
  runTool('expo', ['export', ...args], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    quiet: true,
  });

/** By content, because a checkout or a rebase changes times without changing the app. */
function fingerprint() {
  const hash = createHash('sha256');
  for (const path of [...BUILT_WITH, ...sourceFiles('rules'), ...sourceFiles('mobile')].filter(isShipped)) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/** Builds the browser version unless it is up to date, and says whether it did. */
export async function ensureWebBuild() {
  const current = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === current) return false;
  await step('Building the browser version', () => exportApp(['--platform', 'web', '--output-dir', WEB_BUILD]));
  await finishWebBuild(current);
  writeFileSync(STAMP, current);
  return true;
}
