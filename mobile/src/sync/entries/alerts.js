import { addDays } from '@family/rules/time/days';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { replaceScheduledNotifications } from '../../device/notifications';
import { t } from '../../i18n';
import { isInFamily, useSession } from '../../stores/session';
import { joinFacts } from '../../utils/joinFacts';
import { logFailure } from '../../utils/logFailure';
import { dayOf, formatDay, formatMoment, localTime } from '../../utils/time';
import { serverNow } from '../clock';
import { occurrencesIn } from './occurrences';
import { getView } from './view';
import { refreshEntries } from '.';

const MOST_ALERTS = 60;
const DAYS_AHEAD = 90;
// Android may hold an alert back this long, and one that is no longer listed gets cancelled.
const MAY_BE_HELD_MS = HOUR;

/** An all-day entry has no time to count back from, and midnight would wake people. */
export const allDayAlertTime = (day) => localTime(day).set({ hour: 9 }).toMillis();

function timeOf({ entry, firstDay, startsAt }) {
  return (entry.allDay ? allDayAlertTime(firstDay) : startsAt) - entry.alertMinutes * MINUTE;
}

/** Words such as "Tomorrow" are chosen for the moment `at` which the alert will be read. */
function toAlert({ key, entry, entryId, date, firstDay, startsAt }, at) {
  const time = entry.allDay ? formatDay(firstDay, at) : formatMoment(startsAt, at);
  const when = t(entry.type === 'todo' ? 'entries.when.due' : 'entries.alert.starts', { time });
  const data = { kind: 'reminder', entryId, date };
  // With its time in its id, an alert that is moved into the past is not taken for one that Android is holding back.
  return { id: `reminder ${key} ${at}`, title: entry.title, body: joinFacts(when, entry.place?.name), at, data };
}

/** One member's soonest alerts, and those that have only just come due. */
function alertsFor(userId, view, now) {
  const wanted = [...view.entries].filter(
    ([, entry]) => entry.alertMinutes !== null && entry.assigneeIds.includes(userId),
  );
  const since = now - MAY_BE_HELD_MS;
  const alerts = occurrencesIn(
    { ...view, entries: new Map(wanted) },
    dayOf(since),
    addDays(dayOf(now), DAYS_AHEAD),
    now,
  )
    .filter(({ status, startsAt }) => status !== 'done' && startsAt !== null)
    .map((occurrence) => ({ occurrence, at: timeOf(occurrence) }))
    .filter(({ at }) => at > since)
    .sort((a, b) => a.at - b.at);
  const dueCount = alerts.filter(({ at }) => at <= now).length;
  return alerts.slice(0, dueCount + MOST_ALERTS).map(({ occurrence, at }) => toAlert(occurrence, at));
}

/** Makes this phone's scheduled alerts match its entries. Never rejects. */
export async function scheduleEntryAlerts() {
  const view = getView();
  // Until the saved entries are read, scheduling would cancel good alerts.
  if (!isInFamily() || !view.isReady) return;
  const phoneAhead = Date.now() - serverNow();
  const alerts = alertsFor(useSession.getState().userId, view, serverNow());
  const byPhoneClock = alerts.map((alert) => ({ ...alert, at: alert.at + phoneAhead }));
  await replaceScheduledNotifications(byPhoneClock).catch(logFailure('schedule alerts'));
}

/** For the background check: a phone that stays in a pocket must still learn of new, moved and deleted plans. */
export const refreshEntryAlerts = () => refreshEntries().then(scheduleEntryAlerts);
