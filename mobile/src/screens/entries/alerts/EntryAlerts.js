import { addDays } from '@family/rules/days';
import { HOUR } from '@family/rules/durations';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { onForeground } from '../../../device/appState';
import { replaceScheduledNotifications } from '../../../device/notifications';
import { isInFamily, useSession } from '../../../stores/session';
import { serverNow } from '../../../sync/clock';
import { getEntriesReady, getOccurrences, onEntriesChange } from '../../../sync/entries/view';
import { logFailure } from '../../../utils/logFailure';
import { dayOf } from '../../../utils/time';
import { alertsFor } from './alertsFor';

const MOST_ALERTS = 60;
const DAYS_AHEAD = 90;
// A sync or a save is a burst of changes.
const SETTLE_MS = 300;

async function putAlertsRight() {
  // Until the saved entries are read, scheduling would cancel good alerts.
  if (!isInFamily() || !getEntriesReady()) return;
  const now = serverNow();
  const occurrences = getOccurrences(dayOf(now), addDays(dayOf(now), DAYS_AHEAD));
  const alerts = alertsFor(useSession.getState().userId, occurrences, { now, most: MOST_ALERTS });
  const phoneAhead = Date.now() - serverNow();
  await replaceScheduledNotifications(alerts.map((alert) => ({ ...alert, at: alert.at + phoneAhead })));
}

/** Keeps this phone's scheduled alerts in step with the entries, and tops them up as they go off. */
export function EntryAlerts() {
  useEffect(() => {
    const refresh = debounce(() => putAlertsRight().catch(logFailure('schedule alerts')), SETTLE_MS, { maxWait: 2000 });
    const stops = [onEntriesChange(refresh), onForeground(refresh), refresh.cancel];
    const timer = setInterval(refresh, HOUR);
    refresh();
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(timer);
    };
  }, []);
  return null;
}
