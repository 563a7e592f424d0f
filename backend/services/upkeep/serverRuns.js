import { uptime } from 'node:os';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import { extendRun, insertRun, listRunsSince } from '../../models/upkeep/serverRuns.js';

const RECORD_EVERY_MS = 30 * SECOND;
const LONGEST_PAUSE_MS = 2 * MINUTE;

// Unlike the clock this never jumps, and unlike `performance.now` it goes on while the computer sleeps.
const sinceBootMs = () => uptime() * SECOND;

/** Returns a function to call often, which keeps the record of when this process was at work. */
export function createRunRecorder(db) {
  let run;
  return async function record(now, { everyMs = RECORD_EVERY_MS } = {}) {
    if (run && Math.abs(now - run.endedAt) < everyMs) return;
    // A computer that slept, or could not reach its database, was down. A clock that went back starts afresh too.
    const isSameRun = run && now >= run.endedAt && sinceBootMs() - run.recordedAtMs < LONGEST_PAUSE_MS;
    const id = await db.write((tx) =>
      isSameRun ? extendRun(tx, run.id, now).then(() => run.id) : insertRun(tx, { startedAt: now, endedAt: now }),
    );
    run = { id, endedAt: now, recordedAtMs: sinceBootMs() };
  };
}

/** The `{ from, to }` spans between two times in which no process was at work, oldest first. */
export async function listDowntime(db, from, to) {
  const spans = [];
  let upUntil = from;
  // The asker is running, so the time since the last record is not among them.
  for (const { startedAt, endedAt } of await listRunsSince(db, from)) {
    const end = Math.min(startedAt, to);
    if (end > upUntil) spans.push({ from: upUntil, to: end });
    upUntil = Math.max(upUntil, endedAt);
  }
  return spans;
}

export const downtimeBetween = async (db, from, to) =>
  (await listDowntime(db, from, to)).reduce((sum, span) => sum + span.to - span.from, 0);
