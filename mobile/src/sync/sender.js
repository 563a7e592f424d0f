import memoize from 'lodash/memoize';
import { exclusively } from '../device/tabs';
import { isServerAnswering } from '../stores/connection';
import { coalesce } from '../utils/coalesce';
import { logFailure } from '../utils/logFailure';
import { createRetryTimer } from '../utils/retryTimer';
import { allOperations, isCurrent, loadOperations, markOperation, removeOperations } from './operations';
import { ASIDE_FOR_MS, isDueAgain, recordFailure } from './queueFailures';

export const definitions = new Map();

const cancellers = new Map();

export const cancelSending = (id) => cancellers.get(id)?.abort();

const operationsIn = (name) => allOperations().filter(({ kind }) => definitions.get(kind)?.lane === name);

function nextIn(name) {
  const operations = operationsIn(name);
  return operations.find(({ status }) => status !== 'failed') ?? operations.find(isDueAgain);
}

/** Resolves with false if the operation must wait and be sent again. */
async function attempt(operation) {
  const { id, kind, payload } = operation;
  const { send, stepsAside } = definitions.get(kind);
  const wasOnline = isServerAnswering();
  const canceller = new AbortController();
  const onProgress = (progress) => markOperation(id, { progress });
  cancellers.set(id, canceller);
  markOperation(id, { status: 'sending' });
  try {
    await send(payload, { id, signal: canceller.signal, onProgress });
    await removeOperations([operation]);
    return true;
  } catch (error) {
    // An expired sign-in has already put the queue away for the account's return.
    if (canceller.signal.aborted || !isCurrent(operation)) return true;
    return await recordFailure(operation, error, { stepsAside, wasOnline });
  } finally {
    cancellers.delete(id);
  }
}

async function drain(name) {
  for (;;) {
    await loadOperations();
    const operation = nextIn(name);
    if (!operation) return true;
    if (!(await attempt(operation))) return false;
  }
}

const laneNamed = memoize((name) => {
  const send = coalesce(`queue/${name}`, run, exclusively);
  const retry = createRetryTimer(send);
  let asideTimer;

  async function run() {
    retry.cancel();
    clearTimeout(asideTimer);
    const isDrained = await drain(name).catch(logFailure('work through the queue'));
    if (!isDrained) return retry.schedule(definitions.get(nextIn(name)?.kind)?.longestWaitMs);
    retry.reset();
    if (operationsIn(name).some(({ setAsideAt }) => setAsideAt)) asideTimer = setTimeout(send, ASIDE_FOR_MS);
  }
  return { send, retry };
});

export const isBackingOff = (name) => laneNamed(name).retry.isWaiting();

/** Sends a lane in order, through one sender at a time. Resolves when the lane is empty or must wait, and never rejects. */
export const sendLane = (name) => laneNamed(name).send();
