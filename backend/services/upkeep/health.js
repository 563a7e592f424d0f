import { setTimeout as sleep } from 'node:timers/promises';
import { unavailable } from '../../errors.js';
import { probeDatabase } from '../../models/upkeep/health.js';

const ANSWER_HOLDS_MS = 1000;
const PATIENCE_MS = 5000;

async function giveUp() {
  await sleep(PATIENCE_MS, undefined, { ref: false });
  throw unavailable('The database is not answering');
}

/** The check writes, since a full disk can still be read. Anyone may ask, so callers share an answer for a second. */
export function createHealthCheck({ db }) {
  let answer;
  const expire = () => setTimeout(() => (answer = undefined), ANSWER_HOLDS_MS).unref();
  return () => (answer ??= Promise.race([db.write(probeDatabase), giveUp()]).finally(expire));
}
