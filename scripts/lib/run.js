import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { readJson, ROOT } from './paths.js';

const PROGRESS_EVERY_MS = 15_000;

/** A failure whose message says all there is to say, so it is shown without a stack. */
export class StepFailed extends Error {}

/** Runs a script's body, and turns a failed step into one line and an exit code. */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    if (!(error instanceof StepFailed)) throw error;
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}

/** Announces a long step, and shows that it is still going. */
export async function step(title, work) {
  const startedAt = Date.now();
  const seconds = () => Math.round((Date.now() - startedAt) / 1000);
  console.log(`\n▸ ${title}`);
  const progress = setInterval(() => console.log(`  ${title}: ${seconds()} s so far`), PROGRESS_EVERY_MS);
  try {
    const result = await work();
    console.log(`✓ ${title} (${seconds()} s)`);
    return result;
  } catch (error) {
    if (error instanceof StepFailed) error.message = `✗ ${title}: ${error.message}`;
    throw error;
  } finally {
    clearInterval(progress);
  }
}

/** With `quiet`, the program's output is shown only if it fails. With `held`, it is shown in one piece at the end. */
export async function run(program, args, { cwd = ROOT, env, quiet = false, held = false, shell = false } = {}) {
  const child = spawn(program, args, {
    cwd,
    shell,
    env: { ...process.env, ...env },
    stdio: quiet || held ? 'pipe' : 'inherit',
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [code, signal] = await once(child, 'close');
  if (held || code !== 0) process.stderr.write(Buffer.concat(output));
  if (code === 0) return;
  throw new StepFailed(signal ? `stopped by ${signal}` : `failed with exit code ${code}`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** On Windows npm is a batch file, which needs a shell. Under `npm run` we know its script and can do without. */
export function runNpm(args, options) {
  const script = process.env.npm_execpath;
  if (script?.endsWith('npm-cli.js')) return runNode([script, ...args], options);
  return run('npm', args, { ...options, shell: process.platform === 'win32' });
}

/** Runs an installed package's command with this Node, the same way on every system. */
export function runTool(name, args, options = {}) {
  const manifest = createRequire(join(options.cwd ?? ROOT, 'package.json')).resolve(`${name}/package.json`);
  const { bin } = readJson(manifest);
  return runNode([join(dirname(manifest), bin[name] ?? bin), ...args], options);
}
