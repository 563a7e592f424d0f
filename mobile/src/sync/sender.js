import { exclusively } from '../device/tabs';
import { useConnection } from '../stores/connection';
import { backoffMs } from '../utils/backoff';
import { logFailure } from '../utils/logFailure';
import { allOperations, isCurrent, loadOperations, markOperation, removeOperations } from './operations';
import { ASIDE_FOR_MS, isDueAgain, recordFailure } from './queueFailures';

export const definitions = new Map();

const lanes = new Map();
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
  const wasOnline = !useConnection.getState().offline;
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

function waitAfter(failures, name) {
  const { longestWaitMs = Infinity } = definitions.get(nextIn(name)?.kind) ?? {};
  return { from: Date.now(), ms: Math.min(backoffMs(failures - 1), longestWaitMs) };
}

async function run(name, lane) {
  clearTimeout(lane.retry);
  const isDrained = await drain(name).catch(logFailure('work through the queue'));
  lane.failures = isDrained ? 0 : lane.failures + 1;
  lane.wait = isDrained ? undefined : waitAfter(lane.failures, name);
  if (lane.wait || operationsIn(name).some(({ setAsideAt }) => setAsideAt)) {
    lane.retry = setTimeout(() => sendLane(name), lane.wait?.ms ?? ASIDE_FOR_MS);
  }
}

/** Goes by the clock, as timers stand still in the background. */
export function isBackingOff(name) {
  const wait = lanes.get(name)?.wait;
  return Boolean(wait) && Math.abs(Date.now() - wait.from) < wait.ms;
}

/** Sends a lane in order, through one sender at a time. Resolves when the lane is empty or must wait, and never rejects. */
export function sendLane(name) {
  if (!lanes.has(name)) lanes.set(name, { failures: 0 });
  const lane = lanes.get(name);
  // Callers that arrive during a run share the one run that follows it.
  lane.next ??= exclusively(`queue/${name}`, () => {
    lane.next = undefined;
    return run(name, lane);
  });
  return lane.next;
}
