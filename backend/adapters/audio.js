import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SECOND } from '@family/rules/time/durations';

const TIME_LIMIT_MS = 30 * SECOND;
// How Windows reports a process that ran out of memory. Elsewhere it ends by a signal.
const ABORTED_EXIT_CODE = 134;

/** A few kilobytes of MP4 can declare millions of samples, so a clip is read in a process with limits. Past them, null. */
async function runBounded(script, ...paths) {
  const command = ['--max-old-space-size=96', join(import.meta.dirname, script), ...paths];
  try {
    const { stdout } = await promisify(execFile)(process.execPath, command, { timeout: TIME_LIMIT_MS });
    return JSON.parse(stdout);
  } catch (error) {
    if (error.signal || error.code === ABORTED_EXIT_CODE) return null;
    throw error;
  }
}

/** Gives `{contentType, seconds}` by a file's own bytes, or null unless it is sound alone, as phones or browsers record. */
export const identifyAudio = (path) => runBounded('measureAudio.js', path);

/** Resolves with whether the clip at `from` could be written to `to` as MP4. */
export const convertToAac = (from, to) => runBounded('convertAudio.js', from, to);
