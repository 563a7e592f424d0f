import { Platform } from 'react-native';
import { bench, nativeCalls, phonePart } from '../hardware';

// `registered` maps a task's name to its options, and outlives the app. `defined` belongs to the run that loaded last.
const tasks = phonePart('tasks', () => ({ registered: new Map() }));
const native = nativeCalls();
const { parts } = bench.phone;
const defined = new Map();
Object.assign(tasks, { defined, run: bench.run });

export const defineTask = (name, executor) => void defined.set(name, executor);
export const isTaskRegisteredAsync = native((name) => tasks.registered.has(name));

// Android leaves out a Long and a Float, which the intervals are until the task has been read back from disk.
export const getTaskOptionsAsync = native((name) => {
  const { type, timeInterval, deferredUpdatesInterval, isRestored, ...options } = tasks.registered.get(name) ?? {};
  return type
    ? { ...options, ...((Platform.OS === 'ios' || isRestored) && { timeInterval, deferredUpdatesInterval }) }
    : null;
});

export const unregisterTaskAsync = native((name) => {
  if (tasks.registered.get(name)?.type === 'location') parts.location.foregroundService = null;
  if (!tasks.registered.delete(name)) throw new Error(`Task '${name}' not found`);
});
