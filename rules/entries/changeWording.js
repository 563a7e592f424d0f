import { DateTime } from 'luxon';

/** "Thu 13 Mar" */
const wordDay = (day) => DateTime.fromISO(day, { zone: 'utc', locale: 'en' }).toFormat('ccc d LLL');

function wordDates({ day, count, isWhole }) {
  if (isWhole) return '';
  return count === 1 ? ` on ${wordDay(day)}` : ` on ${count} dates from ${wordDay(day)}`;
}

/** The app's clock names any day but today by itself, and the server's `omitsDay`. */
function wordNewTime({ day, startsAt, placeName }, { clock, omitsDay }) {
  const parts = [(omitsDay || !startsAt) && wordDay(day), startsAt && clock(startsAt), placeName && `at ${placeName}`];
  return parts.filter(Boolean).join(' ');
}

/** The body of an alert about a change to someone's entry, by its `type`. */
export const ENTRY_CHANGES = {
  given: (name, data) => `${name} gave you ${data.entryTitle}${wordDates(data)}`,
  moved: (name, data, voice) =>
    `${name} moved ${data.entryTitle}${data.count === 1 ? ' to' : ', starting with'} ${wordNewTime(data, voice)}`,
  cancelled: (name, data) => `${name} cancelled ${data.entryTitle}${wordDates(data)}`,
  restored: (name, data) => `${name} restored ${data.entryTitle}${wordDates(data)}`,
  takenOff: (name, data) => `${name} took you off ${data.entryTitle}${wordDates(data)}`,
  several: (name, { count }) => `${name} changed ${count} of your plans and to-dos`,
  timeLost: (name, data) => `Your new time for ${data.entryTitle} was not kept, as it clashed with another change`,
};
