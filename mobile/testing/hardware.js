import { setImmediate as nextTurn } from 'node:timers/promises';

// Kept on the global object, as each launch of the app loads this module afresh.
globalThis.bench ??= { phone: { parts: {} }, run: { isKilled: false }, callsUnderWay: 0 };

/** The phone and the run of the app that modules being loaded now belong to. */
export const { bench } = globalThis;

/** For a fake to call as it loads: the state of one part of its phone, which outlives a kill of the app. */
export const phonePart = (name, create) => (bench.phone.parts[name] ??= create());

/** For a fake to call as it loads: wraps a native call so that, once the app is killed, it never acts or answers. */
export function nativeCalls() {
  const { run } = bench;
  const never = new Promise(() => {});
  return (call) =>
    async (...details) => {
      // Native calls answer on a later turn of the event loop, which is where races come from.
      bench.callsUnderWay += 1;
      await nextTurn();
      bench.callsUnderWay -= 1;
      return run.isKilled ? never : call(...details);
    };
}

/** Resolves once no app is waiting for a native call. */
export async function nativeCallsEnded() {
  do await nextTurn();
  while (bench.callsUnderWay > 0);
}

/** For a fake to call as it loads: subscribes to a part's events as native modules do, until removed or killed. */
export function nativeListeners(listeners) {
  const { run } = bench;
  return (listener) => {
    const guarded = (...details) => !run.isKilled && listener(...details);
    listeners.add(guarded);
    return { remove: () => listeners.delete(guarded) };
  };
}
