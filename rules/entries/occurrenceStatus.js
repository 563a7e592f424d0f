import { addDays, startOfDay } from '../time/days.js';
import { repeats } from './repeats.js';

// A mark records that an occurrence was ticked or un-ticked: `{slot, date, status, doneBy, doneAt, changedAt}`.

/** The slot of the only occurrence of an entry that does not repeat. It is not a date, so it lasts through edits. */
export const ONLY_SLOT = 'only';

export const slotOf = (entry, date) => (repeats(entry) ? date : ONLY_SLOT);

/** Finds an occurrence's mark among its entry's, by slot, even if the repeat was switched on or off after the tick. */
export function findMark(entry, date, marks = {}) {
  const only = marks[ONLY_SLOT];
  if (!repeats(entry)) return only ?? marks[date];
  return marks[date] ?? (only?.date === date ? only : undefined);
}

const endOfDay = (day, zone) => startOfDay(addDays(day, 1), zone) - 1;

/** The last moment at which a tick is on time, or null if the to-do is never due. */
export function deadlineOf(entry, { date, due }) {
  if (due === null) return null;
  return entry.allDay ? endOfDay(date, entry.timeZone) : Date.parse(due);
}

/** A to-do is missed when its due day ends. One with no due time waits, unless a repeat has taken its place. */
export function statusOf(entry, { date, due }, mark, now) {
  if (entry.type !== 'todo') return { status: 'open', doneBy: null, doneAt: null };
  if (mark?.status === 'done') return { status: 'done', doneBy: mark.doneBy, doneAt: mark.doneAt };
  const isMissed = (due !== null || repeats(entry)) && now > endOfDay(date, entry.timeZone);
  return { status: isMissed ? 'missed' : 'open', doneBy: null, doneAt: null };
}
