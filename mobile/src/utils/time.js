import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { getCalendars, getLocales } from 'expo-localization';
import lowerFirst from 'lodash/lowerFirst';
import { DateTime } from 'luxon';
import { t } from '../i18n';

const NEARBY_DAYS = { '-1': 'common.time.yesterday', 0: 'common.time.today', 1: 'common.time.tomorrow' };
const SUNDAY = 1;

// Read once, since each read crosses to native code and lists format a time for every row.
const [{ languageTag: locale }] = getLocales();
const [calendar] = getCalendars();
const hourCycle = { true: 'h23', false: 'h12' }[calendar.uses24hourClock];
const CLOCK = hourCycle === 'h23' ? DateTime.TIME_24_SIMPLE : { ...DateTime.TIME_SIMPLE, hourCycle };

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** The first day of the phone's week, from 1 for Monday to 7 for Sunday. */
export function firstWeekday() {
  // In a browser only the locale knows. Hermes has no week info, so phones keep their own setting.
  const tag = Intl.Locale && new Intl.Locale(locale);
  return (tag?.getWeekInfo?.() ?? tag?.weekInfo)?.firstDay ?? (((calendar.firstWeekday ?? SUNDAY) + 5) % 7) + 1;
}

/** Epoch milliseconds, an ISO instant or date, a Date or a DateTime, in the phone's zone and locale. */
export function localTime(moment) {
  if (typeof moment === 'string') return DateTime.fromISO(moment, { locale });
  return DateTime.fromMillis(Number(moment), { locale });
}

/** "2030-01-31" */
export const dayOf = (moment) => localTime(moment).toISODate();

/** "15:42" or "3:42 PM" */
export const formatClock = (moment) => localTime(moment).toLocaleString(CLOCK);

const nearbyDayOf = (moment, now) =>
  NEARBY_DAYS[Math.round((localTime(moment).startOf('day') - localTime(now).startOf('day')) / DAY)];

/** "Today", "Yesterday", "Tomorrow" or "Thu 31 Jan", with the year if it is another. */
export function formatDay(moment, now) {
  const nearby = nearbyDayOf(moment, now);
  if (nearby) return t(nearby);
  const day = localTime(moment);
  const year = day.year === localTime(now).year ? undefined : 'numeric';
  return day.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year });
}

/** "15:42" for today, else "Yesterday 15:42". */
export const formatMoment = (moment, now) =>
  dayOf(moment) === dayOf(now) ? formatClock(moment) : `${formatDay(moment, now)} ${formatClock(moment)}`;

/** As `formatMoment`, for after other words: "since yesterday 15:42". */
export function formatMomentInSentence(moment, now) {
  const text = formatMoment(moment, now);
  return nearbyDayOf(moment, now) ? lowerFirst(text) : text;
}

/** "12 min", "7 h 30 min" or "2 days 3 h" */
export function formatSpan(ms) {
  const units = [
    ['days', Math.floor(ms / DAY)],
    ['hours', Math.floor((ms % DAY) / HOUR)],
    ['minutes', ms < DAY ? Math.floor((ms % HOUR) / MINUTE) : 0],
  ].filter(([, count]) => count > 0);
  return (units.length ? units : [['minutes', 1]])
    .map(([unit, count]) => t(`common.time.${unit}`, { count }))
    .join(' ');
}

/** "Just now", "12 min ago", "1 h 35 min ago", then in whole hours and days */
export function formatAge(moment, now) {
  const age = now - localTime(moment);
  if (age < MINUTE) return t('common.time.justNow');
  const unit = [DAY, HOUR].find((size) => age >= 2 * size) ?? MINUTE;
  return t('common.time.ago', { span: formatSpan(age - (age % unit)) });
}
