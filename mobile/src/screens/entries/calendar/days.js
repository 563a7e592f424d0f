import { addDays } from '@family/rules/days';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { localTime } from '../../../utils/time';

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

export const rowsOfDay = (day, occurrences) => [
  { key: day, day },
  ...occurrences.map((occurrence) => ({ key: `${day} ${occurrence.key}`, day, occurrence })),
];
