// npm test [-- part-of-a-path ...]: with no arguments, lints and runs every test.
import { join } from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { isTest, MOBILE, ROOT, sourceFiles } from './lib/paths.js';
import { main, runTool, step, StepFailed } from './lib/run.js';
import { chooseFiles, runNodeTests, WORKERS } from './lib/testRuns.js';

// Each of Jest's workers compiles and loads the whole app, so a few that run for long cost less than many.
const JEST_OPTIONS = [`--maxWorkers=${Math.ceil(WORKERS / 4)}`, '--passWithNoTests', '--runTestsByPath'];

const jestAs = (platform) => (files) =>
  runTool('jest', ['--selectProjects', platform, ...JEST_OPTIONS, ...files.map((file) => join(ROOT, file))], {
    cwd: MOBILE,
    held: true,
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
  { title: 'App, as Android', paths: /^mobile\//, runner: jestAs('android'), isAside: true },
  { title: 'App, as iOS', paths: /^mobile\//, runner: jestAs('ios'), isAside: true },
  { title: 'App, in a browser', paths: /^e2e\//, runner: browserTest },
  { title: 'Rules, server and scripts', paths: /^(?!mobile\/|e2e\/)/, runner: runNodeTests },
];

function chooseSuites(filters) {
  const files = chooseFiles(sourceFiles('.').filter(isTest), filters);
  return SUITES.map((suite) => ({ ...suite, files: files.filter((file) => suite.paths.test(file)) })).filter(
    (suite) => suite.files.length > 0,
  );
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

  const aside = filters.length === 0 ? [attempt('Lint', lint)] : [];
  for (const { title, runner, files, isAside } of suites) {
    const running = attempt(title, () => runner(files));
    if (isAside) aside.push(running);
    else await running;
  }
  await Promise.all(aside);
  if (failures.length > 0) throw new StepFailed(failures.join('\n'));
  console.log('\nEverything passed.');
});
