const lastHolders = new Map();

/** Runs `work` once all earlier work under the same name has ended. */
export function withLock(name, work) {
  const holder = Promise.allSettled([lastHolders.get(name)]).then(work);
  lastHolders.set(name, holder);
  return holder;
}
