import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { markAlertsRead } from '../../api/notifications';
import { isInForeground, onForeground } from '../../device/appState';
import { logFailure } from '../../utils/logFailure';

/** Marks the inbox as read while it is being looked at. Gives the ids that were new, which keep their mark meanwhile. */
export function useNewAlerts({ data: alerts = [], dataUpdatedAt }) {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState([]);
  // Release 1.0 saved its inbox with no `read`.
  const unreadIds = alerts.filter(({ read }) => read === false).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...new Set([...newIds, ...unreadIds])]);

  const [throughId] = unreadIds;
  // Offline it fails, and is tried again when the inbox is next fetched.
  useEffect(() => {
    if (!isFocused || !throughId) return undefined;
    const mark = () => void markAlertsRead({ throughId }).catch(logFailure('mark alerts as read'));
    if (isInForeground()) mark();
    return onForeground(mark);
  }, [isFocused, throughId, dataUpdatedAt]);
  return newIds;
}
