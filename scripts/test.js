// npm test [-- part-of-a-path ...]: with no arguments, lints and runs every test.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { isTest, MOBILE, ROOT, sourceFiles } from './lib/paths.js';
import { main, runNode, runTool, step, StepFailed } from './lib/run.js';

// Most tests keep a server busy as well as themselves, and some a browser too.
const workers = Math.max(1, Math.floor(availableParallelism() / 2));
const HUNG_AFTER_MS = 15 * 60_000;

const nodeTest = (files) =>
  runNode([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${workers}`,
    `--test-timeout=${HUNG_AFTER_MS}`,
    ...files,
  ]);

const jest = (files) =>
  runTool('jest', [`--maxWorkers=${workers}`, '--runTestsByPath', ...files.map((file) => join(ROOT, file))], {
    cwd: MOBILE,
  });

async function browserTest(files) {
  await ensureChromium();
  await ensureWebBuild();
  await nodeTest(files);
}

async function lint() {
  await runTool('eslint', ['.', '--max-warnings', '0']);
  await runTool('prettier', ['--check', '--log-level', 'warn', '--end-of-line', 'auto', '.']);
}

const SUITES = [
  { title: 'Rules, server and scripts', holds: (file) => !/^(mobile|e2e)\//.test(file), runner: nodeTest },
  { title: 'App, as iOS and Android', holds: (file) => file.startsWith('mobile/'), runner: jest },
  { title: 'App, in a browser', holds: (file) => file.startsWith('e2e/'), runner: browserTest },
];

function plan(filters) {
  const isWanted = (file) => filters.length === 0 || filters.some((part) => file.includes(part.replaceAll('\\', '/')));
  const files = sourceFiles('.').filter(isTest).filter(isWanted);
  if (files.length === 0) throw new StepFailed(`No test file has ${filters.join(' or ')} in its path.`);
  const suites = SUITES.filter(({ holds }) => files.some(holds)).map(({ title, holds, runner }) => ({
    title,
    work: () => runner(files.filter(holds)),
  }));
  return filters.length === 0 ? [{ title: 'Lint', work: lint }, ...suites] : suites;
}

await main(async () => {
  const steps = plan(process.argv.slice(2));
  await ensureInstalled();
  await ensureGazetteer();
  const failures = [];
  for (const { title, work } of steps) {
    try {
      await step(title, work);
    } catch (error) {
      if (!(error instanceof StepFailed)) throw error;
      failures.push(error.message);
    }
  }
  if (failures.length > 0) throw new StepFailed(failures.join('\n'));
  console.log('\nEverything passed.');
});
