import { addDays, dayIn, laterOf, startOfDay } from '../time/days.js';
import { LAST_DAY, repeats } from './recurrence.js';
import { ONLY_KEY } from './repeats.js';
import { datesOfPart, isSeries, partsOf } from './series.js';
import { daysCovered } from './times.js';

// A completion is what an occurrence's ticks and un-ticks add up to: `{date, status, doneBy, doneAt, changedAt}`.
// An entry's `completions` are by occurrence key.

/** The key under which an occurrence's completion is, or will be, even if the repeat was switched on or off since. */
export function completionKeyOf(entry, date, completions = {}) {
  if (!isSeries(entry)) return !completions[ONLY_KEY] && completions[date] ? date : ONLY_KEY;
  return !completions[date] && completions[ONLY_KEY]?.date === date ? ONLY_KEY : date;
}

export const findCompletion = (entry, date, completions) => completions?.[completionKeyOf(entry, date, completions)];

/** The latest date of the `ticked` completions. An entry that does not repeat takes its tick along when it is moved. */
export function lastTickedOf(entry, ticked) {
  if (ticked.length === 0) return undefined;
  return isSeries(entry) ? ticked.map(({ date }) => date).reduce(laterOf) : daysCovered(entry).firstDay;
}

/** A repeat can be ticked no further ahead than its next date after today. Skipping or moving dates does not alter that. */
export function canBeTicked(entry, date, now) {
  const tomorrow = addDays(dayIn(entry.timeZone, now), 1);
  if (!isSeries(entry) || date <= tomorrow) return true;
  const next = partsOf(entry).map((part) => datesOfPart(part, tomorrow, LAST_DAY).next().value);
  return date === next.find(Boolean);
}

const endOfDay = (day, zone) => startOfDay(addDays(day, 1), zone) - 1;

/** The last moment at which a tick is on time, or null if the to-do is never due. */
export function deadlineOf({ entry, day, due }) {
  if (due === null) return null;
  return entry.allDay ? endOfDay(day, entry.timeZone) : Date.parse(due);
}

const notDone = (status) => ({ status, doneBy: null, doneAt: null });

/** A to-do is missed when its due day ends. One with no due time waits, unless a repeat has taken its place. */
export function statusOf({ entry, day, due, isSkipped }, completion, now) {
  const isTodo = entry.type === 'todo';
  if (isTodo && completion?.status === 'done') {
    return { status: 'done', doneBy: completion.doneBy, doneAt: completion.doneAt };
  }
  if (isSkipped) return notDone('skipped');
  return notDone(isTodo && (due !== null || repeats(entry)) && now > endOfDay(day, entry.timeZone) ? 'missed' : 'open');
}
