import { useInfiniteQuery } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

const INBOX_KEY = ['inbox'];

/** The inbox, newest first. */
export const useInbox = () =>
  useInfiniteQuery({
    queryKey: INBOX_KEY,
    queryFn: async ({ pageParam, signal }) =>
      (await http.get('/notifications', { params: { cursor: pageParam }, signal })).data,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ notifications }) => notifications),
    meta: { persist: true, topics: ['inbox'] },
  });

/** Forgets all but the newest page, as each page that is kept is saved, and fetched again with every alert. */
export function trimInbox() {
  queryClient.setQueryData(
    INBOX_KEY,
    (inbox) => inbox && { pages: inbox.pages.slice(0, 1), pageParams: inbox.pageParams.slice(0, 1) },
  );
}

export const fetchUnacknowledged = async () => (await http.get('/notifications/unacknowledged')).data.notifications;

export const acknowledgeAlerts = (throughId) => http.post('/notifications/acknowledge', { throughId });
