import { daysBetween } from '@family/rules/time/days';
import { MINUTE } from '@family/rules/time/durations';
import { t } from '../../i18n';
import { allDayReminderTime } from '../../alerts/reminders';
import { joinFacts } from '../../utils/joinFacts';
import { dayOf, formatClock, formatDay, formatMoment, formatSpan } from '../../utils/time';

const range = (from, to) => (to && to !== from ? t('entries.when.range', { from, to }) : from);

/** The time of an occurrence in a list of one `day`, which for a long plan may be any of its days. */
export function describeTimeOn(day, { entry, startsAt, endsAt, firstDay, lastDay }) {
  if (startsAt === null) return t('entries.when.anyTime');
  if (firstDay === lastDay) {
    if (entry.allDay) return t('entries.when.allDay');
    if (entry.type === 'todo') return t('entries.when.due', { time: formatClock(startsAt) });
    return range(formatClock(startsAt), endsAt && formatClock(endsAt));
  }
  const edge =
    (day === firstDay && t('entries.when.from', { time: formatClock(startsAt) })) ||
    (day === lastDay && t('entries.when.until', { time: formatClock(endsAt) }));
  return joinFacts(
    (!entry.allDay && edge) || t('entries.when.allDay'),
    t('entries.when.dayOfSpan', { day: daysBetween(firstDay, day) + 1, days: daysBetween(firstDay, lastDay) + 1 }),
  );
}

/** The days and times of an occurrence, such as "Tomorrow 16:00 – 17:00". */
export function describeWhen({ entry, isUndated, startsAt, endsAt, firstDay, lastDay }, now) {
  if (startsAt === null) return joinFacts(!isUndated && formatDay(firstDay, now), t('entries.when.anyTime'));
  if (entry.allDay) return range(formatDay(firstDay, now), formatDay(lastDay, now));
  const inFull = (moment) => `${formatDay(moment, now)} ${formatClock(moment)}`;
  if (entry.type === 'todo' || !endsAt || endsAt === startsAt) return inFull(startsAt);
  return range(inFull(startsAt), dayOf(endsAt) === dayOf(startsAt) ? formatClock(endsAt) : inFull(endsAt));
}

export function describeTick({ doneBy, doneAt }, members, now) {
  const doer = members.find(({ id }) => id === doneBy);
  const time = formatMoment(doneAt, now);
  return doer ? t('entries.tick.by', { name: doer.nickname, time }) : t('entries.tick.byUnknown', { time });
}

export const describeGrace = (minutes) =>
  minutes === 0 ? t('entries.grace.none') : t('entries.grace.after', { span: formatSpan(minutes * MINUTE) });

export function describeReminder({ alertMinutes, allDay }) {
  if (alertMinutes === null) return t('entries.reminder.none');
  const span = formatSpan(alertMinutes * MINUTE);
  if (!allDay) return alertMinutes === 0 ? t('entries.reminder.atTime') : t('entries.reminder.before', { span });
  const time = formatClock(allDayReminderTime(0) - alertMinutes * MINUTE);
  const days = daysBetween(dayOf(allDayReminderTime(0) - alertMinutes * MINUTE), dayOf(0));
  if (days === 0) return t('entries.reminder.thatMorning', { time });
  return t('entries.reminder.beforeMorning', { span: t('common.time.days', { count: days }), time });
}
