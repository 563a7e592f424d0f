import { hasAttendance } from '../entries/attendance.js';
import { nextOccurrence } from '../entries/repeats.js';
import { someVersion } from '../entries/series.js';
import { dayIn } from '../time/days.js';
import { HOUR, MINUTE } from '../time/durations.js';

const FIX_ASKED_BEFORE_MS = 2 * MINUTE;
/** A plan that is saved any longer after its check was due is being recorded, and not watched. */
export const SAVED_IN_TIME_MS = 20 * MINUTE;
/** A check that the server was down for is still made up to this long after it was due. */
export const CHECKED_IN_TIME_MS = 3 * HOUR;
// The longest grace and the longest delay, with room to spare.
const LOOK_BACK_MS = 8 * HOUR;

export const isEverWatched = (entry) => Boolean(entry) && someVersion(entry, ({ lateAlert }) => lateAlert);

function toCheck(occurrence) {
  const plan = occurrence.entry;
  if (!plan.lateAlert || !hasAttendance(plan)) return undefined;
  const start = Date.parse(occurrence.start);
  const dueAt = start + plan.lateGraceMinutes * MINUTE;
  return { plan, date: occurrence.date, start, dueAt, askAt: dueAt - FIX_ASKED_BEFORE_MS };
}

/** The first check of a watched plan that is due from `time` on: phones are asked at `askAt` and judged at `dueAt`. */
export function nextLateCheck(entry, time) {
  if (!isEverWatched(entry)) return undefined;
  const isAhead = (occurrence) => toCheck(occurrence)?.dueAt >= time;
  const occurrence = nextOccurrence(entry, dayIn(entry.timeZone, time - LOOK_BACK_MS), isAhead);
  return occurrence && toCheck(occurrence);
}

/** The check of the occurrence at `start`, unless it has been moved, skipped or deleted, or is no longer watched. */
export function lateCheckFor(entry, start) {
  const check = nextLateCheck(entry, start);
  return check?.start === start ? check : undefined;
}

/**
 * Gives 'came', 'notArrived' or 'noSign' for an `attendance`. Only a position from the start on, or the one that the
 * phone was asked for, shows that a member is elsewhere.
 */
export function outcomeOf({ state, lastSeen }, { start, askAt }) {
  if (state === 'there') return 'came';
  return state === 'notThere' && lastSeen.recordedAt >= Math.min(start, askAt) ? 'notArrived' : 'noSign';
}
