import { repeats } from '@family/rules/entries/recurrence';
import { addDays, weekdayOf } from '@family/rules/time/days';
import isEqual from 'lodash/isEqual';
import { t } from '../../i18n';
import { firstWeekday, localTime } from '../../utils/time';

export const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const A_SUNDAY = '2023-01-01';

export const weekdayName = (weekday) => localTime(addDays(A_SUNDAY, weekday)).weekdayShort;

/** From 1 for Monday to 7 for Sunday, beginning as the phone's week does. */
export const weekdaysInOrder = () => [0, 1, 2, 3, 4, 5, 6].map((index) => ((firstWeekday() - 1 + index) % 7) + 1);

function listOf(names) {
  if (names.length === 1) return names[0];
  return t('entries.rule.and', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}

const isOnSchoolDays = ({ repeat, repeatEvery, repeatDays }) =>
  repeat === 'weekly' && repeatEvery === 1 && isEqual(repeatDays, SCHOOL_DAYS);

/** "Every 2 weeks" or "Weekdays", and false for an entry that does not repeat. */
export function describeInterval(entry) {
  if (isOnSchoolDays(entry)) return t('entries.repeats.weekdays');
  return repeats(entry) && t(`entries.rule.${entry.repeat}`, { count: entry.repeatEvery });
}

/** "Every 2 weeks on Mon and Thu, until 11 July", for a repeat that has the `date`. */
export function describeRepeat(entry, date, now) {
  const interval = describeInterval(entry);
  const days = listOf((entry.repeatDays ?? [weekdayOf(date)]).map(weekdayName));
  const rule =
    entry.repeat === 'weekly' && !isOnSchoolDays(entry) ? t('entries.rule.on', { interval, days }) : interval;
  if (!entry.repeatUntil) return rule;
  const last = localTime(entry.repeatUntil);
  const year = last.year === localTime(now).year ? undefined : 'numeric';
  return t('entries.rule.until', { rule, day: last.toLocaleString({ day: 'numeric', month: 'long', year }) });
}
