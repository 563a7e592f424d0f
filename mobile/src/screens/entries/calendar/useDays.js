import { useMemo } from 'react';
import { assignedTo } from '../../../components/entries/assignees';
import { useCalendar } from '../../../hooks/useEntries';
import { groupByDay } from './days';

export function useDays(from, to, memberIds) {
  const occurrences = useCalendar(from, to);
  return useMemo(() => groupByDay(assignedTo(memberIds, occurrences), from, to), [occurrences, memberIds, from, to]);
}
