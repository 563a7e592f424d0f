import { kindOf } from '@family/rules/alerts/kinds';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import { acknowledgeAlerts, fetchUnacknowledged } from '../api/notifications';
import { readStored, writeStored } from '../device/storage';
import { exclusively } from '../device/tabs';
import { familyKey, familyScope, isInFamily } from '../stores/session';
import { refreshReminders } from './reminders';
import { noteCheck } from './lastCheck';
import { placeOf, showInTray } from './tray';

const KEY = 'shownAlerts';
// The server lists 20 at a time and each list is acknowledged, so an id this far back never comes again.
const REMEMBERED = 300;
const LIST_SIZE = 20;

let isOnScreen = () => false;

/** An alert whose `data` passes `test` is about what the member is already looking at, and counts as shown. */
export const skipAlertsOnScreen = (test) => void (isOnScreen = test);

const idsOf = (alerts) => alerts.map(({ id }) => id);

/** Shows the alerts that are new. Gives the alerts up to the first that could not be shown. */
function showOnce(alerts) {
  const scope = familyScope();
  return exclusively(KEY, async () => {
    const key = familyKey(KEY);
    let shown = (await readStored(key)) ?? [];
    const fresh = alerts.filter(({ id }) => !shown.includes(id));
    const [known, unknown] = partition(fresh, ({ read, data }) => read || isOnScreen(data));
    const isSameFamily = () => isInFamily() && familyScope() === scope;
    const remember = (some) => writeStored(key, (shown = [...shown, ...idsOf(some)].slice(-REMEMBERED)));

    if (known.length > 0 && isSameFamily()) await remember(known);
    // One notification for each place, as Android drops updates that follow each other quickly.
    for (const [place, together] of Object.entries(groupBy(unknown, placeOf))) {
      if (!isSameFamily() || !(await showInTray(place, together))) break;
      await remember(together);
    }
    return takeWhile(alerts, ({ id }) => shown.includes(id));
  });
}

/** Takes the server's list, oldest first. Acknowledging covers all earlier ids, so only such a list may lead to it. */
export async function deliverUnacknowledged(alerts) {
  const seen = alerts.length > 0 ? await showOnce(alerts) : [];
  await noteCheck();
  if (alerts.some(({ data }) => kindOf(data).changesReminders)) await refreshReminders();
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
