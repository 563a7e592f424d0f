import uniq from 'lodash/uniq';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '../device/ids';
import { isInFamily } from '../stores/session';
import { serverNow } from './clock';
import { addOperation, allOperations, changeOperation, removeOperations, useOperationStore } from './operations';
import { cancelSending, definitions, isBackingOff, sendLane } from './sender';

/**
 * Says how to send one kind of write. `send(payload, {id, signal, onProgress})` may run more than once, so repeating it
 * must change nothing. If it rejects with a temporary `ApiError` it is tried again for as long as it takes; any other
 * error marks the operation as failed, and the next goes ahead. Operations in one `lane` are sent in order, and lanes
 * never wait for each other.
 * - One that keeps failing while the server is well shows as failed too, lets the next go ahead, and is tried again now
 *   and then. With `stepsAside: false` it keeps its place instead.
 * - `longestWaitMs` shortens the backoff, for what cannot wait.
 * - `onDiscard(payload)` frees whatever an operation that is given up still holds.
 */
export function defineOperation(kind, definition) {
  definitions.set(kind, { lane: 'changes', stepsAside: true, ...definition });
}

/** Puts an operation in line without waking its sender. Rejects if it could not be saved. */
export async function saveOperation(kind, payload) {
  if (!isInFamily()) throw new Error(`Only a family member can queue "${kind}"`);
  return addOperation({ id: newId(), kind, payload, status: 'pending', queuedAt: serverNow() });
}

/** Resolves with the operation once it is on disk, and rejects if it could not be saved. Sending follows by itself. */
export async function enqueue(kind, payload) {
  const { lane } = definitions.get(kind);
  const operation = await saveOperation(kind, payload);
  sendLane(lane);
  return operation;
}

const ofKinds = (operations, kinds) => operations.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind));

/** Unsent operations, oldest first: `{id, kind, payload, queuedAt, status: pending|sending|failed, progress, error}`. */
export const getOperations = (...kinds) => ofKinds(allOperations(), kinds);

export const useOperations = (...kinds) =>
  useOperationStore(useShallow(({ operations }) => ofKinds(operations, kinds)));

export const onOperationsChange = (listener) => useOperationStore.subscribe(({ operations }) => listener(operations));

/** Rewrites a waiting operation's payload, keeping its place in line. */
export const amendOperation = (id, payload) => changeOperation(id, { payload });

const findOperation = (id) => allOperations().find((operation) => operation.id === id);

export async function retryOperation(id) {
  const operation = findOperation(id);
  if (operation?.status !== 'failed') return;
  await changeOperation(id, { status: 'pending', error: undefined, setAsideAt: undefined });
  sendLane(definitions.get(operation.kind).lane);
}

export async function discardOperation(id) {
  const operation = findOperation(id);
  if (!operation) return;
  await removeOperations([operation]);
  cancelSending(id);
  await definitions.get(operation.kind).onDiscard?.(operation.payload);
}

const lanesOf = (kinds) => uniq(kinds.map((kind) => definitions.get(kind)?.lane).filter(Boolean));

/** Tries the given lanes now, or all of them. Resolves when each is empty or must wait. */
export async function flushQueue(lanes = lanesOf([...definitions.keys()])) {
  await Promise.all(lanes.map(sendLane));
}

/** For callers that come every few seconds: tries only the lanes that hold something and are not backing off. */
export const nudgeQueue = () =>
  flushQueue(lanesOf(allOperations().map(({ kind }) => kind)).filter((lane) => !isBackingOff(lane)));
