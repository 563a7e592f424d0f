import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { isInForeground, onForeground } from '../../device/appState';
import { useThreads } from '../../hooks/useThreads';
import { useSession } from '../../stores/session';
import { queueReadMark } from '../../sync/messages';
import { logFailure } from '../../utils/logFailure';

const markThrough = ({ id }) => queueReadMark(id).catch(logFailure('mark a thread as read'));

/** The others' unread messages among those loaded, newest first, and whether earlier ones are unread too. */
function findUnread(sent, { unread, firstUnreadId }, readIds, myId) {
  if (!unread) return { messages: [] };
  const end = sent.findIndex(({ id }) => id === firstUnreadId || readIds.includes(id));
  const newer = end < 0 ? sent : sent.slice(0, readIds.includes(sent[end].id) ? end : end + 1);
  return { messages: newer.filter(({ senderId }) => senderId !== myId), startsEarlier: end < 0 };
}

/**
 * A read mark covers all that comes before it, so it moves only once the first unread message has been on screen, and
 * only as far as the newest that has. `sent` runs newest first, and `onInView` takes the ids of those in view.
 */
export function useReading(threadId, sent) {
  const isFocused = useIsFocused();
  const myId = useSession((session) => session.userId);
  const { threads, readIds } = useThreads();
  const [inView, setInView] = useState([]);
  const seen = useRef(new Set());
  const thread = threads.find((it) => it.with === threadId) ?? {};
  const { messages, startsEarlier } = findUnread(sent, thread, readIds, myId);
  const first = startsEarlier ? undefined : messages.at(-1);

  useEffect(() => {
    function look() {
      if (!isFocused || !isInForeground()) return;
      inView.forEach((id) => seen.current.add(id));
      if (seen.current.has(first?.id)) markThrough(messages.find(({ id }) => seen.current.has(id)));
    }
    look();
    return onForeground(look);
  });

  const oldestInView = sent.findLastIndex(({ id }) => inView.includes(id));
  const isFirstAbove = first ? sent.indexOf(first) > oldestInView : startsEarlier && oldestInView < sent.length - 1;
  return {
    onInView: setInView,
    hasUnreadAbove: oldestInView >= 0 && Boolean(isFirstAbove),
    markAllRead: () => markThrough(sent[0]),
  };
}
