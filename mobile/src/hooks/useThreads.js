import sumBy from 'lodash/sumBy';
import { useThreadsQuery } from '../api/messages';
import { useSession } from '../stores/session';
import { READ } from '../sync/messages';
import { useOperations } from '../sync/queue';

/** The family's threads. One that was read on this phone counts as read before the server has been told. */
export function useThreads() {
  const query = useThreadsQuery();
  const readIds = useOperations(READ)
    .filter(({ status }) => status !== 'failed')
    .map(({ payload }) => payload.messageId);
  const threads = (query.data ?? []).map((thread) =>
    readIds.includes(thread.lastMessage?.id) ? { ...thread, unread: 0, unreadBySender: {} } : thread,
  );
  return { query, threads, readIds };
}

export const useUnreadTotal = () => sumBy(useThreads().threads, 'unread');

/** How many of a member's messages one has not read. For oneself, all of them, from anyone. */
export function useUnreadFrom(memberId) {
  const isMe = useSession((session) => session.userId === memberId);
  return sumBy(useThreads().threads, ({ unread, unreadBySender }) => (isMe ? unread : (unreadBySender[memberId] ?? 0)));
}
