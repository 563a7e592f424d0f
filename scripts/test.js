// npm test [-- part-of-a-path ...]: with no arguments, lints and runs every test.
import { join } from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { isTest, MOBILE, ROOT, sourceFiles } from './lib/paths.js';
import { main, runTool, step, StepFailed } from './lib/run.js';
import { chooseFiles, runNodeTests, WORKERS } from './lib/testRuns.js';

const jest = (files) =>
  runTool('jest', [`--maxWorkers=${WORKERS}`, '--runTestsByPath', ...files.map((file) => join(ROOT, file))], {
    cwd: MOBILE,
  });

async function browserTest(files) {
  await ensureChromium();
  await ensureWebBuild();
  await runNodeTests(files);
}

async function lint() {
  await runTool('eslint', ['.', '--max-warnings', '0'], { quiet: true });
  await runTool('prettier', ['--check', '--log-level', 'warn', '--end-of-line', 'auto', '.'], { quiet: true });
}

const SUITES = [
  { title: 'Rules, server and scripts', holds: (file) => !/^(mobile|e2e)\//.test(file), runner: runNodeTests },
  { title: 'App, as iOS and Android', holds: (file) => file.startsWith('mobile/'), runner: jest },
  { title: 'App, in a browser', holds: (file) => file.startsWith('e2e/'), runner: browserTest },
];

function chooseSuites(filters) {
  const files = chooseFiles(sourceFiles('.').filter(isTest), filters);
  return SUITES.filter(({ holds }) => files.some(holds)).map(({ title, holds, runner }) => ({
    title,
    work: () => runner(files.filter(holds)),
  }));
}

await main(async () => {
  const filters = process.argv.slice(2);
  const suites = chooseSuites(filters);
  await ensureInstalled();
  await ensureGazetteer();
  const failures = [];
  const attempt = (title, work) =>
    step(title, work).catch((error) => {
      if (!(error instanceof StepFailed)) throw error;
      failures.push(error.message);
    });

  const linting = filters.length === 0 && attempt('Lint', lint);
  for (const { title, work } of suites) await attempt(title, work);
  await linting;
  if (failures.length > 0) throw new StepFailed(failures.join('\n'));
  console.log('\nEverything passed.');
});
