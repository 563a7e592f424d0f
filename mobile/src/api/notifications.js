import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../device/ids';
import { http } from './client';
import { keepFirstPage } from './pages';
import { queryClient } from './queryClient';

const INBOX_KEY = ['inbox'];
const UNREAD_KEY = ['unreadAlerts'];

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

export const trimInbox = () => keepFirstPage(INBOX_KEY);

/** Gives `{count, ids}`. */
export const fetchUnread = async ({ signal } = {}) => (await http.get('/notifications/unread', { signal })).data;

export const useUnreadCount = () =>
  useQuery({ queryKey: UNREAD_KEY, queryFn: fetchUnread, meta: { persist: true, topics: ['inbox'] } }).data?.count ?? 0;

/** Takes `{ids}` or `{throughId}`. */
export async function markAlertsRead(which) {
  const { data } = await http.post('/notifications/read', which);
  queryClient.setQueryData(UNREAD_KEY, data);
}

export const fetchUnacknowledged = async () => (await http.get('/notifications/unacknowledged')).data.notifications;

export const acknowledgeAlerts = (throughId) => http.post('/notifications/acknowledge', { throughId });

/** A second try after a lost reply sends the same id, and so no second alert. */
export function useTestAlert() {
  const [id, setId] = useState(newId);
  return useMutation({ mutationFn: () => http.post('/notifications/test', { id }), onSuccess: () => setId(newId()) });
}
