import { nativeCalls, phonePart } from '../hardware';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const tasks = phonePart('tasks', () => ({ registered: new Map() }));
const native = nativeCalls();

export const registerTaskAsync = native((name, options) => {
  if (!tasks.defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!tasks.registered.has(name)) tasks.registered.set(name, { type: 'periodic', ...options });
});

export const unregisterTaskAsync = native((name) => void tasks.registered.delete(name));
