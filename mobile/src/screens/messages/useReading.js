import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { isInForeground, onForeground } from '../../device/appState';
import { useThreads } from '../../hooks/useThreads';
import { queueReadMark } from '../../sync/messages';
import { logFailure } from '../../utils/logFailure';

/** While a thread is in view, what it shows counts as read. */
export function useReading(threadId, newestSent) {
  const isFocused = useIsFocused();
  const hasUnread = useThreads().threads.some((thread) => thread.with === threadId && thread.unread > 0);
  const newestId = newestSent?.id;

  useEffect(() => {
    if (!isFocused || !hasUnread || !newestId) return undefined;
    const mark = () => isInForeground() && queueReadMark(newestId).catch(logFailure('mark a thread as read'));
    mark();
    return onForeground(mark);
  }, [isFocused, hasUnread, newestId]);
}
