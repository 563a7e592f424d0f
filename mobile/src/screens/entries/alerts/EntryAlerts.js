import { HOUR } from '@family/rules/durations';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { onForeground } from '../../../device/appState';
import { replaceScheduledNotifications } from '../../../device/notifications';
import { isInFamily, useSession } from '../../../stores/session';
import { serverNow } from '../../../sync/clock';
import { getView, onEntriesChange } from '../../../sync/entries/view';
import { logFailure } from '../../../utils/logFailure';
import { alertsFor } from './alertsFor';

// A sync or a save is a burst of changes.
const SETTLE_MS = 300;

async function putAlertsRight() {
  const view = getView();
  // Until the saved entries are read, scheduling would cancel good alerts.
  if (!isInFamily() || !view.isReady) return;
  const alerts = alertsFor(useSession.getState().userId, view, serverNow());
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
