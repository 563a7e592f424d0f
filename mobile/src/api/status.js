import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isInFamily, useSession } from '../stores/session';
import { http } from './client';
import { keepFirstPage } from './pages';
import { queryClient } from './queryClient';

const STATUS_KEY = ['status'];
const NOBODY = [];

const SPOT_EVENTS = 'spotEvents';
const spotEventsKey = (memberId) => [SPOT_EVENTS, memberId];

/** The server gives no history of a member who has gone or is hidden, so this phone keeps none of what it gave before. */
function forgetHiddenHistory(members) {
  const { userId } = useSession.getState();
  const readable = members.filter(({ id, shareLocation }) => shareLocation || id === userId).map(({ id }) => id);
  queryClient.removeQueries({
    queryKey: [SPOT_EVENTS],
    type: 'inactive',
    predicate: ({ queryKey: [, memberId] }) => !readable.includes(memberId),
  });
}

async function fetchStatus({ signal }) {
  const { data } = await http.get('/status', { signal });
  forgetHiddenHistory(data.members);
  return data;
}

/** The query for `{members}`, which the socket keeps live. */
export function useStatus() {
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: fetchStatus,
    enabled: useSession(isInFamily),
    meta: { persist: true, topics: ['members', 'spots', 'events'] },
  });
}

/** The family in joining order; empty until it has loaded. */
export const useMembers = () => useStatus().data?.members ?? NOBODY;

export const useMember = (id) => useMembers().find((member) => member.id === id);

export const refetchStatus = () => queryClient.invalidateQueries({ queryKey: STATUS_KEY });

export const refetchMember = (id) =>
  Promise.all([refetchStatus(), queryClient.invalidateQueries({ queryKey: spotEventsKey(id) })]);

/** Asks these members' phones, or with no ids everyone else's, for a new fix. Gives `[{userId, requestedAt}]`. */
export const requestFixes = async (memberIds) => (await http.post('/location-requests', { memberIds })).data.requests;

export const useFixRequest = () => useMutation({ mutationFn: (memberIds) => requestFixes(memberIds) });

/** A member's arrivals and departures, newest first, a page at a time. Its `data` is the events loaded so far. */
export function useSpotEvents(memberId) {
  // Only the newest page outlives the screen, which keeps the saved cache small and the next visit to one request.
  useEffect(() => () => keepFirstPage(spotEventsKey(memberId)), [memberId]);
  return useInfiniteQuery({
    queryKey: spotEventsKey(memberId),
    queryFn: async ({ pageParam, signal }) =>
      (
        await http.get(`/members/${encodeURIComponent(memberId)}/spot-events`, {
          params: { cursor: pageParam },
          signal,
        })
      ).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
    // Nothing announces an unconfirmed event, so each visit asks again.
    staleTime: 0,
    meta: { persist: true, topics: ['members', 'events', 'plan'] },
  });
}

export async function patchMember(id, changes) {
  queryClient.setQueryData(
    STATUS_KEY,
    (status) =>
      status && { ...status, members: status.members.map((it) => (it.id === id ? { ...it, ...changes } : it)) },
  );
  // An answer that is already on its way may be older than this change, and would undo it.
  if (queryClient.isFetching({ queryKey: STATUS_KEY }) === 0) return;
  await queryClient.cancelQueries({ queryKey: STATUS_KEY }, { revert: false });
  await refetchStatus();
}
