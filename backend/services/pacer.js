import { setImmediate as letOthersRun } from 'node:timers/promises';

const TURN_MS = 2;

/** Gives a function to await between the steps of a long piece of work, so that it holds up no alert. */
export function createPacer() {
  let turnBegan = performance.now();
  return async function pace() {
    if (performance.now() - turnBegan < TURN_MS) return;
    await letOthersRun();
    turnBegan = performance.now();
  };
}
