import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SECOND } from '@family/rules/time/durations';

const COMMAND = ['--max-old-space-size=96', join(import.meta.dirname, 'measureAudio.js')];
const TIME_LIMIT_MS = 30 * SECOND;
// How Windows reports a process that ran out of memory. Elsewhere it ends by a signal.
const ABORTED_EXIT_CODE = 134;

/**
 * What a file's own bytes say: `{contentType, seconds}`, or null unless it is sound alone, in a form that phones or
 * browsers record. A few kilobytes of MP4 can declare millions of samples, so the reading runs in a bounded process.
 */
export async function identifyAudio(path) {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [...COMMAND, path], { timeout: TIME_LIMIT_MS });
    return JSON.parse(stdout);
  } catch (error) {
    if (error.signal || error.code === ABORTED_EXIT_CODE) return null;
    throw error;
  }
}
