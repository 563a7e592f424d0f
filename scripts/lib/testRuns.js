import { availableParallelism } from 'node:os';
import { posix } from 'node:path';
import { runNode, StepFailed } from './run.js';

// A test mostly waits for its server or its browser, so each needs about one core.
export const WORKERS = Number(process.env.TEST_WORKERS) || availableParallelism();
const HUNG_AFTER_MS = 15 * 60_000;

export const runNodeTests = (files, env) =>
  runNode(
    ['--test', '--test-reporter=spec', `--test-concurrency=${WORKERS}`, `--test-timeout=${HUNG_AFTER_MS}`, ...files],
    { env },
  );

/** The files with any of `parts` in their path, or all if there are none. A mistyped part must not pass unnoticed. */
export function chooseFiles(files, parts) {
  const wanted = parts.map((part) => posix.normalize(part.replaceAll('\\', '/')));
  const unknown = wanted.find((part) => !files.some((file) => file.includes(part)));
  if (unknown) throw new StepFailed(`No test file has ${unknown} in its path.`);
  return files.filter((file) => wanted.length === 0 || wanted.some((part) => file.includes(part)));
}
