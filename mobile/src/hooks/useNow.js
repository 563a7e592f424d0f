import { SECOND } from '@family/rules/time/durations';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onClockChange, serverNow } from '../sync/clock';

/** The server's time in epoch milliseconds. It ticks, and catches up when the app comes to the front. */
export function useNow(everyMs = 15 * SECOND) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const listener = AppState.addEventListener('change', tick);
    const stopFollowing = onClockChange(tick);
    return () => {
      stopFollowing();
      clearInterval(timer);
      listener.remove();
    };
  }, [everyMs]);
  return now;
}
