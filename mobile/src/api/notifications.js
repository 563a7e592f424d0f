import { useInfiniteQuery } from '@tanstack/react-query';
import { onRealtime } from '../sync/socket';
import { http } from './client';
import { refetchTopics } from './queryClient';

/** The inbox, newest first. */
export const useInbox = () =>
  useInfiniteQuery({
    queryKey: ['inbox'],
    queryFn: async ({ pageParam, signal }) =>
      (await http.get('/notifications', { params: { cursor: pageParam }, signal })).data,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ notifications }) => notifications),
    meta: { persist: true, topics: ['inbox'] },
  });

onRealtime('push', () => refetchTopics(['inbox']));

export const fetchUnacknowledged = async () => (await http.get('/notifications/unacknowledged')).data.notifications;

export const acknowledgeAlerts = (throughId) => http.post('/notifications/acknowledge', { throughId });
