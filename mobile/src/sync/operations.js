import sortBy from 'lodash/sortBy';
import { create } from 'zustand';
import { readManyStored, removeStored, storedKeys, writeStored } from '../device/storage';
import { QUEUE_FOLDER } from '../stores/familyStorage';
import { familyKey, isInFamily } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { withLock } from '../utils/withLock';

/** A mirror of the queue on disk, oldest first. Each operation has a key of its own, so no writer overwrites another. */
export const useOperationStore = create(() => ({ operations: [] }));

export const allOperations = () => useOperationStore.getState().operations;

const folder = () => familyKey(QUEUE_FOLDER);
const others = (keys) => allOperations().filter(({ key }) => !keys.includes(key));

/** Work that began for one family may end after the phone has moved on to another. */
export const isCurrent = ({ key }) => key.startsWith(folder());

function setMirror(operations) {
  useOperationStore.setState({ operations: sortBy(operations.filter(isCurrent), 'order', 'id') });
}

/** Brings the mirror in line with the disk, reading only what it does not hold and the key said to have changed. */
export const loadOperations = (changedKey) =>
  withLock('operations', async () => {
    const keys = new Set(isInFamily() ? await storedKeys(folder()) : []);
    const isKept = ({ key }) => keys.has(key) && key !== changedKey;
    const held = new Set(
      allOperations()
        .filter(isKept)
        .map(({ key }) => key),
    );
    const read = await readManyStored([...keys].filter((key) => !held.has(key)));
    if (read.length === 0 && held.size === allOperations().length) return;
    setMirror([...allOperations().filter(isKept), ...read.map(([key, stored]) => ({ ...stored, key }))]);
  });

/** Gives the next place in line, even if the phone's clock was set back. */
const nextOrder = () => Math.max(Date.now(), (allOperations().at(-1)?.order ?? 0) + 1);

async function write(operation) {
  const { key, progress, ...stored } = operation;
  const status = stored.status === 'sending' ? 'pending' : stored.status;
  if (isCurrent(operation)) await writeStored(key, { ...stored, status });
  setMirror([...others([key]), operation]);
  return operation;
}

export function addOperation(fields) {
  const key = `${folder()}${fields.id}`;
  return withLock('operations', () => write({ ...fields, key, order: nextOrder() }));
}

/** Does nothing to an operation that has gone meanwhile. */
export const changeOperation = (id, changes) =>
  withLock('operations', async () => {
    const operation = allOperations().find((it) => it.id === id);
    if (operation) await write({ ...operation, ...changes });
  });

/** For what is true only while this process lives, such as an upload's progress. */
export const markOperation = (id, marks) =>
  setMirror(allOperations().map((it) => (it.id === id ? { ...it, ...marks } : it)));

export async function removeOperations(operations) {
  if (operations.length === 0) return;
  const keys = operations.map(({ key }) => key);
  return withLock('operations', async () => {
    await removeStored(keys);
    setMirror(others(keys));
  });
}

const reload = (changedKey) => loadOperations(changedKey).catch(logFailure('read the queue'));

export const followQueueWrite = (key) => isCurrent({ key }) && reload(key);

export function resetOperations() {
  setMirror([]);
  reload();
}
