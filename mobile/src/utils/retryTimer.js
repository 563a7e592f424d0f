import { backoffMs } from './backoff';

/** Calls `retry` after a wait that grows with each `schedule`, until `reset`. */
export function createRetryTimer(retry) {
  let timer;
  let wait;
  let failures = 0;

  function cancel() {
    clearTimeout(timer);
    wait = undefined;
  }

  return {
    cancel,
    schedule(longestWaitMs = Infinity) {
      cancel();
      wait = { from: Date.now(), ms: Math.min(backoffMs(failures++), longestWaitMs) };
      timer = setTimeout(retry, wait.ms);
    },
    reset() {
      cancel();
      failures = 0;
    },
    /** Goes by the clock, as timers stand still in the background. */
    isWaiting: () => Boolean(wait) && Math.abs(Date.now() - wait.from) < wait.ms,
  };
}
