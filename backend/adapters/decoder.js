// Both ends of a process that reads users' files, so that no decoder stalls the server, crashes it or keeps its memory.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { SECOND } from '@family/rules/time/durations';
import { HttpError } from '../errors.js';

// Starting one takes longer than most files do, and an entry's photos come one after another.
const WAITS_FOR_MORE_MS = 10 * SECOND;
const MOST_KEPT_BYTES = 150 * 2 ** 20;
// How Windows reports a process that ran out of memory. Elsewhere it ends by a signal.
const ABORTED_EXIT_CODE = 134;
// Stopping the server may send these to its children too, which is no fault of the file's.
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** The file took more time or memory than a decoder may use, or crashed it. It would do the same again. */
export class DecoderDied extends Error {}

const toError = ({ status, code, message, fields, ...rest }) =>
  status ? new HttpError(status, code, message, fields) : Object.assign(new Error(message), { code, ...rest });

async function failAtExit(child, listening) {
  const [code, signal] = await once(child, 'exit', listening);
  const hasDied = signal ? !STOP_SIGNALS.includes(signal) : code === ABORTED_EXIT_CODE;
  throw new (hasDied ? DecoderDied : Error)(`A decoder ended with ${signal ?? code}`);
}

async function ask(child, job, timeLimitMs) {
  const deadline = setTimeout(() => child.kill('SIGKILL'), timeLimitMs);
  const answered = new AbortController();
  const listening = { signal: answered.signal };
  try {
    const ending = Promise.race([once(child, 'message', listening), failAtExit(child, listening)]);
    // One that could not be started has no `send`, and says why in an event.
    child.send?.(job);
    return (await ending)[0];
  } finally {
    clearTimeout(deadline);
    answered.abort();
  }
}

/** Gives a function that runs a job in a module that uses `answerJobs`. A process has one job at a time. */
export function createDecoder(module, { timeLimitMs, execArgv = [] }) {
  const idle = new Map();

  function rest(child) {
    child.unref();
    child.channel?.unref();
    idle.set(child, setTimeout(() => wake(child).kill(), WAITS_FOR_MORE_MS).unref());
  }

  function wake(child) {
    clearTimeout(idle.get(child));
    idle.delete(child);
    child.ref();
    return child;
  }

  function start() {
    // A module that the server preloads could take the first job for its own message.
    const env = { ...process.env, NODE_OPTIONS: '' };
    const child = fork(module, { execArgv, env, stdio: ['ignore', 'ignore', 'ignore', 'ipc'] });
    return child.on('disconnect', () => wake(child));
  }

  return async function decode(job) {
    const [waiting] = idle.keys();
    const child = waiting ? wake(waiting) : start();
    const { result, failure, keptBytes } = await ask(child, job, timeLimitMs);
    if (keptBytes > MOST_KEPT_BYTES) child.kill();
    else if (child.connected) rest(child);
    if (failure) throw toError(failure);
    return result;
  };
}

export function answerJobs(work) {
  process.on('message', async (job) => {
    const answer = await work(job).then(
      (result) => ({ result }),
      (error) => ({ failure: { ...error, message: error.message } }),
    );
    process.send({ ...answer, keptBytes: process.memoryUsage.rss() });
  });
  // A library's own threads would keep it running after the server has gone.
  process.on('disconnect', () => process.exit());
}
