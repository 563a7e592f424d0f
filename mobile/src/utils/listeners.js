import { logFailure } from './logFailure';

/** Waits for all the `handlers`. One that fails is logged, and does not stop the others. */
export const callAll = (handlers, subject, ...details) =>
  Promise.all(
    handlers.map(async (handler) => handler(...details)).map((run) => run.catch(logFailure(`handle ${subject}`))),
  );

/** Joins the functions that each end a subscription into one, which ends the last first. */
export const stopAll = (stops) => () => [...stops].reverse().forEach((stop) => stop?.());

export function createListeners(subject) {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (...details) => callAll([...listeners], subject, ...details),
  };
}
