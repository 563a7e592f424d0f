const lastTurns = new Map();

/** Runs `work` once all earlier work under the same name has ended. */
export function takeTurns(name, work) {
  const turn = Promise.allSettled([lastTurns.get(name)]).then(work);
  lastTurns.set(name, turn);
  return turn;
}
