import { addDays } from '@family/rules/time/days';
import chunk from 'lodash/chunk';
import dropRightWhile from 'lodash/dropRightWhile';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { localTime } from '../../../utils/time';

const MOST_LANES = 3;

/** The whole weeks that cover the month of `day`. `firstWeekday` runs from 1 for Monday to 7 for Sunday. */
export function monthWeeks(day, firstWeekday) {
  const first = localTime(day).startOf('month');
  const leadingDays = (first.weekday - firstWeekday + 7) % 7;
  const length = Math.ceil((leadingDays + first.daysInMonth) / 7) * 7;
  const days = times(length, (index) => addDays(first.toISODate(), index - leadingDays));
  return chunk(days, 7);
}

/** Maps each day from `from` to `to`, in order, to its occurrences. A long plan is on each of its days. */
export function groupByDay(occurrences, from, to) {
  const byDay = new Map();
  for (let day = from; day <= to; day = addDays(day, 1)) byDay.set(day, []);
  const days = [...byDay.keys()];
  for (const occurrence of occurrences) {
    const { firstDay, lastDay } = occurrence;
    const covered = firstDay === lastDay ? [firstDay] : days.filter((day) => day >= firstDay && day <= lastDay);
    for (const day of covered) byDay.get(day)?.push(occurrence);
  }
  return byDay;
}

/**
 * A week's cells, as `{day, occurrences, bars}`. A long plan keeps one lane all week, so that its bar is unbroken:
 * `bars` has the plan in each lane, or undefined. One that finds no free lane has no bar, and what is skipped is left out.
 */
export function layOutWeek(week, byDay) {
  const heldOn = (day) => byDay.get(day).filter(({ status }) => status !== 'skipped');
  const lanes = [];
  for (const plan of uniq(week.flatMap(heldOn))) {
    if (plan.firstDay === plan.lastDay) continue;
    const free = lanes.find((lane) => lane.at(-1).lastDay < plan.firstDay);
    if (free) free.push(plan);
    else if (lanes.length < MOST_LANES) lanes.push([plan]);
  }
  return week.map((day) => {
    const occurrences = heldOn(day);
    const bars = lanes.map((lane) => lane.find((plan) => occurrences.includes(plan)));
    return { day, occurrences, bars: dropRightWhile(bars, (plan) => !plan) };
  });
}

export const rowsOfDay = (day, occurrences) => [
  { key: day, day },
  ...occurrences.map((occurrence) => ({ key: `${day} ${occurrence.key}`, day, occurrence })),
];
