import { MINUTE } from '@family/rules/durations';
import { allDayAlertTime, joinFacts } from '../../../components/entries/wording';
import { t } from '../../../i18n';
import { formatDay, formatMoment } from '../../../utils/time';

const isWanted = ({ entry, status, isUndated }, userId) =>
  entry.alertMinutes !== null && entry.assigneeIds.includes(userId) && status === 'open' && !isUndated;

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

/** The soonest `most` alerts after `now` for one member. */
export const alertsFor = (userId, occurrences, { now, most }) =>
  occurrences
    .filter((occurrence) => isWanted(occurrence, userId))
    .map((occurrence) => ({ occurrence, at: timeOf(occurrence) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, most)
    .map(({ occurrence, at }) => toAlert(occurrence, at));
