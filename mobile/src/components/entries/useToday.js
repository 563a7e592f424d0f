import { attendanceOf, isAttendanceShown } from '@family/rules/entries/attendance';
import { addDays } from '@family/rules/time/days';
import { MINUTE } from '@family/rules/time/durations';
import { useMemo } from 'react';
import { useSpots } from '../../api/spots';
import { useOccurrences, useTodos } from '../../hooks/useEntries';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { dayOf, formatMoment, localTime } from '../../utils/time';
import { assignedTo } from './assignees';

/** `{done, total}` of today's to-dos for any of `memberIds`: those still waiting, and those due or ticked today. */
export function useTodoProgress(memberIds) {
  const today = dayOf(useNow(MINUTE));
  const todos = useTodos();
  const midnight = localTime(today).toMillis();
  const done = assignedTo(memberIds, todos.done).filter(
    ({ firstDay, doneAt }) => firstDay === today || new Date(doneAt) >= midnight,
  ).length;
  return { done, total: done + assignedTo(memberIds, todos.today).length };
}

/** "At Pool · Swimming until 17:00" while a member is at the place of one of their plans, and otherwise null. */
export function usePlanWhereabouts(member) {
  const now = useNow();
  const { spots } = useSpots();
  const today = dayOf(now);
  // The half hour before a plan, or the hour after one with no end, may lie across midnight.
  const nearby = assignedTo([member.id], useOccurrences(addDays(today, -1), addDays(today, 1)));
  const attended = nearby.filter(
    (occurrence) =>
      isAttendanceShown(occurrence, now) && attendanceOf(member, occurrence.entry.place, now, spots).state === 'there',
  );
  const current = attended.findLast(({ startsAt }) => startsAt <= now) ?? attended[0];
  if (!current) return null;

  const { entry, startsAt, endsAt } = current;
  const isUnderWay = startsAt <= now && Boolean(endsAt);
  return t(isUnderWay ? 'entries.attendance.until' : 'entries.attendance.at', {
    place: entry.place.name,
    title: entry.title,
    time: formatMoment(isUnderWay ? endsAt : startsAt, now),
  });
}

/** Today's occurrences that have a place, less the to-dos that are done. */
export function useTodaysPlaces() {
  const today = dayOf(useNow(MINUTE));
  const occurrences = useOccurrences(today, today);
  return useMemo(() => occurrences.filter(({ entry, status }) => entry.place && status !== 'done'), [occurrences]);
}
