import { addDays } from '@family/rules/days';
import { MINUTE } from '@family/rules/durations';
import { allDayAlertTime, joinFacts } from '../../../components/entries/wording';
import { t } from '../../../i18n';
import { occurrencesIn } from '../../../sync/entries/occurrences';
import { dayOf, formatDay, formatMoment } from '../../../utils/time';

const MOST_ALERTS = 60;
const DAYS_AHEAD = 90;

function timeOf({ entry, firstDay, startsAt }) {
  return (entry.allDay ? allDayAlertTime(firstDay) : startsAt) - entry.alertMinutes * MINUTE;
}

/** Words such as "Tomorrow" are chosen for the moment `at` which the alert will be read. */
function toAlert({ key, entry, entryId, date, firstDay, startsAt }, at) {
  const time = entry.allDay ? formatDay(firstDay, at) : formatMoment(startsAt, at);
  const when = t(entry.type === 'todo' ? 'entries.when.due' : 'entries.alert.starts', { time });
  const data = { kind: 'reminder', entryId, date };
  return { id: `reminder ${key}`, title: entry.title, body: joinFacts(when, entry.place?.name), at, data };
}

/** One member's soonest alerts after `now`, from the phone's `view` of the entries. */
export function alertsFor(userId, view, now) {
  const wanted = [...view.entries].filter(
    ([, entry]) => entry.alertMinutes !== null && entry.assigneeIds.includes(userId),
  );
  const today = dayOf(now);
  return occurrencesIn({ ...view, entries: new Map(wanted) }, today, addDays(today, DAYS_AHEAD), now)
    .filter(({ status, startsAt }) => status === 'open' && startsAt !== null)
    .map((occurrence) => ({ occurrence, at: timeOf(occurrence) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_ALERTS)
    .map(({ occurrence, at }) => toAlert(occurrence, at));
}
