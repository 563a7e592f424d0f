import { HOUR } from '@family/rules/time/durations';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { onForeground } from '../../device/appState';
import { scheduleEntryAlerts } from '../../sync/entries/alerts';
import { onEntriesChange } from '../../sync/entries/view';

// A sync or a save is a burst of changes.
const SETTLE_MS = 300;

/** While the app is open, keeps this phone's alerts in step with the entries, and tops them up as they go off. */
export function EntryAlerts() {
  useEffect(() => {
    const refresh = debounce(scheduleEntryAlerts, SETTLE_MS, { maxWait: 2000 });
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
