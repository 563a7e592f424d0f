import { withLock } from './withLock';

/** Gives a function that runs `work`, one run at a time. Callers that arrive during a run share the one that follows it. */
export function coalesce(name, work, lock = withLock) {
  let next;
  return () =>
    (next ??= lock(name, () => {
      next = undefined;
      return work();
    }));
}
