import { MINUTE, SECOND } from '@family/rules/time/durations';
import { traceRoute } from '@family/rules/location/route';
import { iso } from '@family/rules/time/iso';
import { useQueries } from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import throttle from 'lodash/throttle';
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

const throttledRefetch = memoize((queryHash, queryKey) =>
  throttle(() => queryClient.invalidateQueries({ queryKey }), LIVE_REFETCH_MS),
);

/** Takes a `location:update`, and brings up to date any route of that member's which reaches its time. */
export function followRoute({ userId, location }) {
  for (const { queryHash, queryKey } of queryClient.getQueryCache().findAll({ queryKey: ['route'] })) {
    const [, , to, memberId] = queryKey;
    if (memberId === userId && to >= Date.parse(location?.recordedAt)) throttledRefetch(queryHash, queryKey)();
  }
}

/** Each member's `{memberId, legs}` between two instants. */
export function useRoutes(memberIds, { from, to }) {
  const result = useQueries({ queries: memberIds.map((id) => routeQuery(id, { from, to })), combine });
  return { ...result, refetch: () => refetchRoutes(from, to) };
}
