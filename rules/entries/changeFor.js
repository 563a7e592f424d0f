import { LIMITS } from '../limits.js';
import { addDays, dayIn } from '../time/days.js';
import { nextOccurrence, occurrenceKeyOf, occurrenceOn, occurrencesBetween } from './repeats.js';
import { isSeries } from './series.js';

/** A member's dates from today on, by occurrence key. A single to-do is theirs however overdue it is. */
function datesOf(memberId, entry, now) {
  if (!entry) return new Map();
  const isTheirs = (occurrence) => !occurrence.isSkipped && occurrence.entry.assigneeIds.includes(memberId);
  const today = dayIn(entry.timeZone, now);
  const isSingleTodo = !isSeries(entry) && entry.type === 'todo';
  const near = isSingleTodo
    ? [occurrenceOn(entry)]
    : occurrencesBetween(entry, today, addDays(today, LIMITS.calendarDays));
  const theirs = near.some(isTheirs) ? near.filter(isTheirs) : [nextOccurrence(entry, today, isTheirs)].filter(Boolean);
  return new Map(theirs.map((occurrence) => [occurrenceKeyOf(entry, occurrence.date), occurrence]));
}

const whenAndWhere = ({ start, end, due, entry }) => [start, end, due, entry.place?.name].join();

/** Whether an entry has this date, for whomever it is. */
function takesPlace(entry, { date }) {
  const occurrence = entry && occurrenceOn(entry, date);
  return Boolean(occurrence) && !occurrence.isSkipped;
}

/**
 * What the change from one state of an entry to another means for a member, if anything: its `type`, the `occurrences`
 * that it concerns, and whether those are all that the member has or had (`isWhole`). Either state may be null.
 */
export function changeFor(memberId, before, after, now) {
  const [had, has] = [datesOf(memberId, before, now), datesOf(memberId, after, now)];
  const missingFrom = (dates, others) => [...dates].filter(([key]) => !others.has(key)).map(([, it]) => it);
  const [gained, lost] = [missingFrom(has, had), missingFrom(had, has)];
  const moved = [...has].filter(([key, it]) => !had.has(key) || whenAndWhere(it) !== whenAndWhere(had.get(key)));

  if (moved.length > gained.length || (gained.length > 0 && lost.length > 0)) {
    return { type: 'moved', occurrences: moved.map(([, it]) => it), isWhole: moved.length === has.size };
  }
  if (gained.length > 0) {
    const wasSkipped = before && occurrenceOn(before, gained[0].date)?.isSkipped;
    return { type: wasSkipped ? 'restored' : 'given', occurrences: gained, isWhole: had.size === 0 };
  }
  if (lost.length > 0) {
    return { type: takesPlace(after, lost[0]) ? 'takenOff' : 'cancelled', occurrences: lost, isWhole: has.size === 0 };
  }
}
