import { exclusively } from '../device/tabs';
import { backoffMs } from '../utils/backoff';
import { logFailure } from '../utils/logFailure';
import {
  allOperations,
  changeOperation,
  isCurrent,
  loadOperations,
  markOperation,
  removeOperations,
} from './operations';

export const definitions = new Map();

const lanes = new Map();
const cancellers = new Map();

export const cancelSending = (id) => cancellers.get(id)?.abort();

const nextIn = (name) =>
  allOperations().find((it) => it.status !== 'failed' && definitions.get(it.kind)?.lane === name);

/** Resolves with false if the operation must wait and be sent again. */
async function attempt(operation) {
  const { id, kind, payload } = operation;
  const canceller = new AbortController();
  const onProgress = (progress) => markOperation(id, { progress });
  cancellers.set(id, canceller);
  markOperation(id, { status: 'sending' });
  try {
    await definitions.get(kind).send(payload, { id, signal: canceller.signal, onProgress });
    await removeOperations([operation]);
  } catch (error) {
    // An expired sign-in has already put the queue away for the account's return.
    if (canceller.signal.aborted || !isCurrent(operation)) return true;
    if (error.isTemporary) {
      markOperation(id, { status: 'pending', progress: undefined });
      return false;
    }
    const { status, code, message, fields } = error;
    await changeOperation(id, { status: 'failed', progress: undefined, error: { status, code, message, fields } });
  } finally {
    cancellers.delete(id);
  }
  return true;
}

async function drain(name) {
  for (;;) {
    await loadOperations();
    const operation = nextIn(name);
    if (!operation) return true;
    if (!(await attempt(operation))) return false;
  }
}

async function run(name, lane) {
  clearTimeout(lane.retry);
  const isDrained = await drain(name).catch(logFailure('work through the queue'));
  lane.failures = isDrained ? 0 : lane.failures + 1;
  lane.wait = isDrained ? undefined : { from: Date.now(), ms: backoffMs(lane.failures - 1) };
  if (lane.wait) lane.retry = setTimeout(() => sendLane(name), lane.wait.ms);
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
