import { acknowledgeAlerts, fetchUnacknowledged } from '../api/notifications';
import { showNotification } from '../device/notifications';
import { readStored, writeStored } from '../device/storage';
import { exclusively } from '../device/tabs';
import { familyKey, familyScope, isInFamily } from '../stores/session';

const KEY = 'shownAlerts';
// The server lists 20 at a time and each list is acknowledged, so an id this far back never comes again.
const REMEMBERED = 300;
const LIST_SIZE = 20;
const CHANNELS = { spot: 'spots', message: 'messages', late: 'reminders' };

let isOnScreen = () => false;

/** An alert whose `data` passes `test` is about what the member is already looking at, and counts as shown. */
export const skipAlertsOnScreen = (test) => void (isOnScreen = test);

const showAlert = async ({ id, title, body, data }) =>
  isOnScreen(data) ||
  showNotification({ id: `inbox-${id}`, title, body, data, channel: CHANNELS[data.kind] ?? 'family' });

/** Shows each alert that is new, in order. Gives the alerts up to the first that could not be shown. */
function showOnce(alerts) {
  const scope = familyScope();
  return exclusively(KEY, async () => {
    const key = familyKey(KEY);
    let shown = (await readStored(key)) ?? [];
    for (const [index, alert] of alerts.entries()) {
      if (shown.includes(alert.id)) continue;
      if (!isInFamily() || familyScope() !== scope || !(await showAlert(alert))) return alerts.slice(0, index);
      shown = [...shown, alert.id].slice(-REMEMBERED);
      await writeStored(key, shown);
    }
    return alerts;
  });
}

/** Takes the server's list, oldest first. Acknowledging covers all earlier ids, so only such a list may lead to it. */
export async function deliverUnacknowledged(alerts) {
  const seen = alerts.length > 0 ? await showOnce(alerts) : [];
  if (seen.length === 0) return;
  await acknowledgeAlerts(seen.at(-1).id);
  if (seen.length === LIST_SIZE) await collectAlerts();
}

export const collectAlerts = async () => deliverUnacknowledged(await fetchUnacknowledged());

/** A push may have overtaken alerts that this phone missed, so it is shown at once and acknowledged by way of the list. */
export async function deliverPush(alert) {
  await showOnce([alert]);
  await collectAlerts();
}
