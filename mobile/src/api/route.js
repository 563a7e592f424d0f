import { MINUTE, SECOND } from '@family/rules/time/durations';
import { traceRoute } from '@family/rules/location/route';
import { iso } from '@family/rules/time/iso';
import { useQueries } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { serverNow } from '../sync/clock';
import { onRealtime } from '../sync/socket';
import { http } from './client';
import { queryClient } from './queryClient';

const LIVE_REFETCH_MS = 30 * SECOND;

const routeQuery = (memberId, { from, to }) => ({
  queryKey: ['route', from, to, memberId],
  queryFn: async ({ signal }) => {
    const params = { from: iso(from), to: iso(to) };
    const { data } = await http.get(`/members/${memberId}/route`, { params, signal });
    return { memberId, legs: traceRoute(data.points) };
  },
  // A day is thousands of points: too many to keep for long, or to compare with the last answer.
  gcTime: 5 * MINUTE,
  structuralSharing: false,
  meta: { topics: ['plan', 'members'] },
});

const refetchRoutes = (...key) => queryClient.invalidateQueries({ queryKey: ['route', ...key] });

const combine = (results) => ({
  routes: results.flatMap(({ data }) => data ?? []),
  isLoading: results.some(({ isLoading }) => isLoading),
  error: results.find(({ error }) => error)?.error,
});

/** Each member's `{memberId, legs}` between two instants, kept up to date while that span is not over. */
export function useRoutes(memberIds, { from, to }) {
  useEffect(() => {
    if (to < serverNow()) return undefined;
    const moved = new Set();
    const follow = throttle(() => {
      for (const memberId of moved) void refetchRoutes(from, to, memberId);
      moved.clear();
    }, LIVE_REFETCH_MS);
    const stopListening = onRealtime('location:update', ({ userId }) => {
      moved.add(userId);
      follow();
    });
    return () => {
      stopListening();
      follow.cancel();
    };
  }, [from, to]);

  const result = useQueries({ queries: memberIds.map((id) => routeQuery(id, { from, to })), combine });
  return { ...result, refetch: () => refetchRoutes(from, to) };
}
