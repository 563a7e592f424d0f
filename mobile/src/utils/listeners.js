import { logFailure } from './logFailure';

/** A set of listeners. `notify` waits for them all, and one that fails does not stop the others. */
export function createListeners(subject) {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (...details) =>
      Promise.all(
        [...listeners]
          .map(async (listener) => listener(...details))
          .map((run) => run.catch(logFailure(`handle ${subject}`))),
      ),
  };
}
