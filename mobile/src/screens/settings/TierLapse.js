import { useEffect } from 'react';
import { useMe } from '../../api/me';
import { refetchTopics } from '../../api/queryClient';
import { useNow } from '../../hooks/useNow';

/** A subscription lapses with no event from the server, so an open app asks again once its end has passed. */
export function TierLapse() {
  const { plan } = useMe().family ?? {};
  const now = useNow();
  const isOverdue = plan?.tier === 'regular' && Date.parse(plan.expiresAt) <= now;
  useEffect(() => {
    if (isOverdue) refetchTopics(['plan']);
  }, [isOverdue, now]);
  return null;
}
