import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT } from './paths.js';
import { runNpm, step, StepFailed } from './run.js';

/** npm records what it installed as its last act, so an interrupted install counts as none. */
export function isInstalled(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson(join(root, 'package-lock.json')).packages)
    .filter(([path, wanted]) => path.includes('node_modules/') && !wanted.optional)
    .every(([path, wanted]) => installed[path]?.version === wanted.version && existsSync(join(root, path)));
}

function checkNodeVersion() {
  const oldest = readJson(join(ROOT, 'package.json')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new StepFailed(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
  }
}

export async function ensureInstalled() {
  checkNodeVersion();
  if (isInstalled(ROOT)) return;
  // The bundler is a development dependency, and NODE_ENV=production would leave it out.
  await step('Installing packages (a few minutes, once)', () =>
    runNpm(['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']),
  );
}
