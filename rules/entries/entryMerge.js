import { isDay } from '../time/days.js';
import { SCHEDULE_FIELDS, TIME_FIELDS, differs, filterFields, omitFields, pickFields } from './fieldSets.js';
import { findTimeFault } from './times.js';

// An edit is `{changes, at, by}`. It `isDated` if it said when it was made, and may carry its author's `seenTimes`.
// An entry's history has `stamps` for when each field was last changed, `timesSetBy` for who last changed a time, and
// the last few schedules that were `replaced`.

const REMEMBERED_SCHEDULES = 5;

/** Release 1.0 stamped the time fields together. */
const stampOf = (stamps, field) =>
  stamps[field] ?? (TIME_FIELDS.includes(field) ? stamps.times : undefined) ?? -Infinity;

/**
 * The `changes` that are no older than their fields' stamps. No stamp is ever made later than now, so one that is came
 * from a wrong clock, and counts for nothing. The `prefix` keeps one occurrence's stamps apart.
 */
export const laterChanges = (stamps, changes, { at, now, prefix = '' }) =>
  filterFields(changes, (field) => {
    const stamp = stampOf(stamps, prefix + field);
    return at >= stamp || stamp > now;
  });

export const stampsFor = (changes, { at, prefix = '' }) =>
  Object.fromEntries(Object.keys(changes).map((field) => [prefix + field, at]));

/** The form of a time says whether it is all-day, where the change does not. */
export function withAllDay(changes) {
  const time = changes.start ?? changes.due ?? changes.end;
  return time ? { allDay: isDay(time), ...changes } : changes;
}

const timesOf = (fields) => pickFields(fields, TIME_FIELDS);

/** The sound times that an edit meant. If it does not say what its author saw, they may have missed a recent change. */
function timesMeantBy({ changes, at, by, seenTimes, isDated }, entry, replaced) {
  const unseen = isDated ? replaced.filter((it) => it.by !== by || it.at > at).map((it) => it.schedule) : [];
  const seen = seenTimes ? [{ ...entry, ...seenTimes }] : [entry, ...unseen.reverse()];
  return seen.map((before) => timesOf({ ...before, ...changes })).find((times) => !findTimeFault(times));
}

/**
 * Merges an edit field by field. Gives the `changes` to apply and the new `history`, or the `fault` in its times.
 * Where two sound edits' times cannot stand together, those of the one that set the start stay, and `loserId` is the
 * author of the other.
 */
export function mergeEdit({ entry, history }, edit, now) {
  const { stamps, replaced = [], timesSetBy } = history;
  const meant = timesMeantBy(edit, entry, replaced);
  if (!meant) return { fault: findTimeFault({ ...entry, ...edit.seenTimes, ...edit.changes }) };

  const later = laterChanges(stamps, edit.changes, { at: edit.at, now });
  const clashes = Boolean(findTimeFault({ ...entry, ...later }));
  const loses = clashes && !('start' in later || 'due' in later);
  const won = loses ? omitFields(later, TIME_FIELDS) : later;
  const changes = clashes && !loses ? { ...won, ...meant } : won;
  const before = { schedule: pickFields(entry, SCHEDULE_FIELDS), at: edit.at, by: edit.by };
  const isRescheduled = differs(entry, pickFields(changes, SCHEDULE_FIELDS));
  return {
    changes,
    loserId: loses ? edit.by : clashes && timesSetBy,
    history: {
      ...history,
      stamps: { ...stamps, ...stampsFor(won, edit) },
      ...(differs(entry, timesOf(changes)) && { timesSetBy: edit.by }),
      ...(isRescheduled && { replaced: [...replaced, before].slice(-REMEMBERED_SCHEDULES) }),
    },
  };
}
