import { addDays, addMonths, daysBetween, earlierOf, laterOf, monthsBetween, weekdayOf } from '../time/days.js';
import { DAY } from '../time/durations.js';
import { daysCovered, lengthOf } from './times.js';

export const [FIRST_DAY, LAST_DAY] = ['1900-01-01', '2999-12-31'];

const mondayOf = (day) => addDays(day, 1 - weekdayOf(day));

// Each date is counted from the first, so that monthly from 31 January gives 28 February and then 31 March.
const everyMonths = (months, longestDays) => ({
  longestDays,
  between: (first, day) => monthsBetween(first, day) / months,
  datesIn: (first, period) => [addMonths(first, period * months)],
});

const PERIODS = {
  daily: { longestDays: 1, between: daysBetween, datesIn: (first, period) => [addDays(first, period)] },
  weekly: {
    longestDays: 7,
    between: (first, day) => daysBetween(mondayOf(first), day) / 7,
    datesIn: (first, period, weekdays) =>
      weekdays?.map((weekday) => addDays(first, 7 * period + weekday - weekdayOf(first))) ?? [
        addDays(first, 7 * period),
      ],
  },
  monthly: everyMonths(1, 31),
  yearly: everyMonths(12, 366),
};

export const REPEATS = ['none', ...Object.keys(PERIODS)];

export const repeats = (entry) => entry.repeat !== 'none';

/** The dates that an entry's rule gives from one day to another, in order. `first` is the day of its own times. */
export function* datesOfRule(entry, from, to, first = daysCovered(entry).firstDay) {
  if (!repeats(entry)) {
    if (first >= from && first <= to) yield first;
    return;
  }
  const { between, datesIn } = PERIODS[entry.repeat];
  const { repeatEvery, repeatDays, repeatUntil } = entry;
  const [earliest, latest] = [laterOf(from, first), earlierOf(to, repeatUntil ?? LAST_DAY)];
  if (earliest > latest) return;
  for (let period = Math.floor(between(first, earliest) / repeatEvery) * repeatEvery; ; period += repeatEvery) {
    for (const date of datesIn(first, period, repeatDays)) {
      if (date > latest) return;
      if (date >= earliest) yield date;
    }
  }
}

/** The days that one date can have to itself before the next. */
function gapDays({ repeat, repeatEvery, repeatDays }) {
  const period = PERIODS[repeat].longestDays * repeatEvery;
  if (repeat !== 'weekly' || !repeatDays) return period;
  return Math.min(...repeatDays.map((day, index) => (repeatDays[index + 1] ?? repeatDays[0] + period) - day));
}

// Two phones' edits can add up to dates that overlap, and both must be kept. Without a bound, one day could hold
// a thousand years of them.
const LONGEST_OVERLAP_DAYS = 31;

export const longestDaysOf = (entry) => Math.max(LONGEST_OVERLAP_DAYS, gapDays(entry));

/** What is wrong with an entry's rule, as `{path, message}`, if anything is. Its times must be sound. */
export function findRuleFault(entry, { mayOverlap }) {
  if (!repeats(entry)) return undefined;
  if (lengthOf(entry) > (mayOverlap ? longestDaysOf(entry) : gapDays(entry)) * DAY) {
    return { path: 'end', message: 'Choose when the first one ends. It must be before the plan repeats' };
  }
  if (entry.repeatUntil && datesOfRule(entry, FIRST_DAY, LAST_DAY).next().done) {
    return { path: 'repeatUntil', message: 'The last date must be on or after the first' };
  }
}
