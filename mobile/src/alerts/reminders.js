import { nextOccurrence } from '@family/rules/entries/repeats';
import { someVersion } from '@family/rules/entries/series';
import { addDays } from '@family/rules/time/days';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import debounce from 'lodash/debounce';
import unionBy from 'lodash/unionBy';
import { onForeground } from '../device/appState';
import { replaceScheduledNotifications } from '../device/notifications';
import { t } from '../i18n';
import { isInFamily, useSession } from '../stores/session';
import { joinFacts } from '../utils/joinFacts';
import { stopAll } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';
import { dayOf, formatDay, formatMoment, localTime } from '../utils/time';
import { serverNow } from '../sync/clock';
import { describer, occurrencesIn } from '../sync/entries/occurrences';
import { loadReplica } from '../sync/entries/replica';
import { getView, onEntriesChange } from '../sync/entries/view';
import { refreshEntries } from '../sync/entries';

const MOST_REMINDERS = 60;
const DAYS_AHEAD = 90;
// Android may hold a reminder back this long, and one that is no longer listed gets cancelled.
const MAY_BE_HELD_MS = HOUR;
// A sync or a save is a burst of changes.
const SETTLE_MS = 300;

/** An all-day entry has no time to count back from, and midnight would wake people. */
export const allDayReminderTime = (day) => localTime(day).set({ hour: 9 }).toMillis();

function timeOf({ entry, firstDay, startsAt }) {
  return (entry.allDay ? allDayReminderTime(firstDay) : startsAt) - entry.alertMinutes * MINUTE;
}

/** Words such as "Tomorrow" are chosen for the moment `at` which the reminder will be read. */
function toReminder({ key, entry, entryId, date, firstDay, startsAt }, at) {
  const time = entry.allDay ? formatDay(firstDay, at) : formatMoment(startsAt, at);
  const when = t(entry.type === 'todo' ? 'entries.when.due' : 'entries.reminder.starts', { time });
  const data = { kind: 'reminder', entryId, date };
  // With its time in its id, a reminder that is moved into the past is not taken for one that Android is holding back.
  return { id: `reminder ${key} ${at}`, title: entry.title, body: joinFacts(when, entry.place?.name), at, data };
}

/** A member's occurrences of the coming months, and of each entry the next after those, such as a birthday. */
function comingFor(userId, view, since, now) {
  const isTheirs = ({ entry }) => entry.alertMinutes !== null && entry.assigneeIds.includes(userId);
  const mayBeTheirs = (entry) =>
    someVersion(entry, ({ alertMinutes }) => Number.isInteger(alertMinutes)) &&
    someVersion(entry, ({ assigneeIds }) => assigneeIds?.includes(userId));
  const entries = [...view.entries].filter(([, entry]) => mayBeTheirs(entry));
  const [horizon, describe] = [addDays(dayOf(now), DAYS_AHEAD), describer(view, now)];
  const later = entries.flatMap(([, entry]) => {
    const next = nextOccurrence(entry, horizon, isTheirs);
    return next ? [describe(entry, next)] : [];
  });
  const near = occurrencesIn({ ...view, entries: new Map(entries) }, dayOf(since), horizon, now).filter(isTheirs);
  return unionBy(near, later, 'key');
}

/** One member's soonest reminders, and those that have only just come due. */
function remindersFor(userId, view, now) {
  const since = now - MAY_BE_HELD_MS;
  const reminders = comingFor(userId, view, since, now)
    .filter(({ status, startsAt }) => status !== 'done' && startsAt !== null)
    .map((occurrence) => ({ occurrence, at: timeOf(occurrence) }))
    .filter(({ at }) => at > since)
    .sort((a, b) => a.at - b.at);
  const dueCount = reminders.filter(({ at }) => at <= now).length;
  return reminders.slice(0, dueCount + MOST_REMINDERS).map(({ occurrence, at }) => toReminder(occurrence, at));
}

/** Makes this phone's scheduled reminders match its entries. Never rejects. */
async function scheduleReminders() {
  const view = getView();
  // Until the saved entries are read, scheduling would cancel good reminders.
  if (!isInFamily() || !view.isReady) return;
  const phoneAhead = Date.now() - serverNow();
  const reminders = remindersFor(useSession.getState().userId, view, serverNow());
  const byPhoneClock = reminders.map((reminder) => ({ ...reminder, at: reminder.at + phoneAhead }));
  await replaceScheduledNotifications(byPhoneClock).catch(logFailure('schedule reminders'));
}

/**
 * For a phone that stays in a pocket, which must still learn of new, moved and deleted plans. It tops up from the saved
 * entries first, as a silent server can outlast a background task.
 */
export async function refreshReminders() {
  await loadReplica();
  await scheduleReminders();
  await refreshEntries();
  await scheduleReminders();
}

/** Keeps the reminders in step with the entries, and tops them up as they go off, until the returned function is called. */
export function keepRemindersCurrent() {
  const refresh = debounce(scheduleReminders, SETTLE_MS, { maxWait: 2000 });
  const timer = setInterval(refresh, HOUR);
  refresh();
  return stopAll([onEntriesChange(refresh), onForeground(refresh), refresh.cancel, () => clearInterval(timer)]);
}
