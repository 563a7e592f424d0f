import { threadOf } from '@family/rules/messages/messageSchemas';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect } from 'react';
import { isInFamily, useSession } from '../stores/session';
import { http } from './client';
import { keepFirstPage } from './pages';
import { queryClient } from './queryClient';

const THREADS_KEY = ['threads'];
const threadKey = (threadId) => ['thread', threadId];

const refetchThreads = () => queryClient.invalidateQueries({ queryKey: THREADS_KEY });

const threadQuery = (threadId) => ({
  queryKey: threadKey(threadId),
  queryFn: async ({ pageParam, signal }) =>
    (await http.get('/messages', { params: { with: threadId, cursor: pageParam }, signal })).data,
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist: true, topics: ['messages'] },
});

async function fetchThreads({ signal }) {
  const { threads } = (await http.get('/threads', { signal })).data;
  // What shows as unread can then be read with no network.
  for (const thread of threads.filter(({ unread }) => unread > 0))
    queryClient.prefetchInfiniteQuery(threadQuery(thread.with));
  return threads;
}

/** The query for `[{with, lastMessage, unread, unreadBySender, firstUnreadId}]`: Everyone, then each other member. */
export function useThreadsQuery() {
  return useQuery({
    queryKey: THREADS_KEY,
    queryFn: fetchThreads,
    enabled: useSession(isInFamily),
    meta: { persist: true, topics: ['messages', 'unread', 'members'] },
  });
}

const loadedMessages = ({ pages }) =>
  uniqBy(
    pages.flatMap((page) => page.messages),
    'id',
  );

/** A thread, a page at a time. Its `data` is the messages loaded so far, newest first, with one's scheduled ones. */
export function useThreadQuery(threadId) {
  useEffect(() => () => keepFirstPage(threadKey(threadId)), [threadId]);

  return useInfiniteQuery({
    ...threadQuery(threadId),
    select: loadedMessages,
    // Adding a message to a saved thread makes it look fresh, though earlier ones may have been missed.
    staleTime: 0,
  });
}

function withMessage({ pages: [newest, ...older], pageParams }, message) {
  // Nothing follows "sent", so the reply to a repeated request never moves a message.
  const isSettled = (it) => it.id === message.id && it.status === 'sent';
  if ([newest, ...older].some((page) => page.messages.some(isSettled))) return undefined;
  const messages = [message, ...newest.messages.filter(({ id }) => id !== message.id)];
  return { pages: [{ ...newest, messages }, ...older], pageParams };
}

export async function storeMessage(message) {
  const queryKey = threadKey(threadOf(message, useSession.getState().userId));
  const stored = queryClient.setQueryData(queryKey, (data) => data && withMessage(data, message));
  refetchThreads();
  // An answer that is already on its way may be older than this message, and would undo it.
  if (stored && queryClient.isFetching({ queryKey }) === 0) return;
  await queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.invalidateQueries({ queryKey });
}

export async function putMessage({ id, ...fields }, signal) {
  await storeMessage((await http.put(`/messages/${id}`, fields, { signal })).data.message);
}

export async function cancelOnServer(message) {
  await http.delete(`/messages/${message.id}`);
  await storeMessage({ ...message, status: 'cancelled' });
}

export async function cancelEvenIfUnsent(message) {
  await http.post(`/messages/${message.id}/cancel`);
  await storeMessage({ ...message, status: 'cancelled' });
}

export async function postReadMark(messageId) {
  await http.post(`/messages/${messageId}/read`);
  await refetchThreads();
}
