import { AsyncLocalStorage } from 'node:async_hooks';
import sortBy from 'lodash/sortBy';
import { nativeCallsEnded } from '../hardware';

/**
 * A clock that stands still while anything real is under way, and otherwise leaps to the next timer. A timer that is set
 * inside `runAs(owner, …)` is virtual, and fires only while `owner.isAwake()`.
 */
export function startVirtualTime(startAt) {
  const real = { now: Date.now, setTimeout: globalThis.setTimeout, clearTimeout: globalThis.clearTimeout };
  const owners = new AsyncLocalStorage();
  const timers = new Set();
  let now = startAt;
  let underWay = 0;

  function addTimer(fire, ms, owner) {
    const timer = { fire, at: now + (ms ?? 0), owner };
    timers.add(timer);
    return timer;
  }

  async function settle() {
    do await nativeCallsEnded();
    while (underWay > 0);
  }

  Date.now = () => now;
  globalThis.setTimeout = (fire, ms, ...details) =>
    owners.getStore() ? addTimer(() => fire(...details), ms, owners.getStore()) : real.setTimeout(fire, ms, ...details);
  globalThis.clearTimeout = (timer) => timers.delete(timer) || real.clearTimeout(timer);

  return {
    machineNow: real.now,
    runAs: (owner, work) => owners.run(owner, work),
    /** A wait in native code, which goes on while the app sleeps. */
    pause: (ms) => new Promise((resolve) => addTimer(resolve, ms)),
    /** Holds the clock until `work` has ended. */
    hold(work) {
      underWay += 1;
      return owners.run(undefined, work).finally(() => (underWay -= 1));
    },
    async runUntil(end) {
      for (;;) {
        await settle();
        const due = [...timers].filter(({ at, owner }) => at <= end && (owner?.isAwake() ?? true));
        const [next] = sortBy(due, 'at');
        if (!next) break;
        timers.delete(next);
        now = Math.max(now, next.at);
        owners.run(next.owner, next.fire);
      }
      now = end;
    },
    release() {
      Date.now = real.now;
      Object.assign(globalThis, { setTimeout: real.setTimeout, clearTimeout: real.clearTimeout });
    },
  };
}
