import { useMemo } from 'react';
import { firstWeekday } from '../../../utils/time';
import { DayList } from './DayList';
import { monthWeeks, rowsOfDay } from './days';
import { MonthGrid } from './MonthGrid';
import { useDays } from './useDays';

/** The grid, folded to one week or not, and under it the chosen day. */
export function MonthView({ day, today, now, isFolded, memberIds, onChoose }) {
  const weeks = useMemo(
    () => monthWeeks(day, firstWeekday()).filter((week) => !isFolded || week.includes(day)),
    [day, isFolded],
  );
  const byDay = useDays(weeks[0][0], weeks.at(-1).at(-1), memberIds);
  const rows = useMemo(() => rowsOfDay(day, byDay.get(day)), [day, byDay]);
  return (
    <DayList
      rows={rows}
      now={now}
      isFiltered={memberIds.length > 0}
      header={<MonthGrid weeks={weeks} byDay={byDay} day={day} today={today} onChoose={onChoose} />}
    />
  );
}
