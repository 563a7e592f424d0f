import { SCHEDULE_FIELDS, differs, pickFields } from '@family/rules/entries/fieldSets';
import { occurrenceOn } from '@family/rules/entries/repeats';
import { isSeries, partOn } from '@family/rules/entries/series';
import { daysCovered, timesMovedBy } from '@family/rules/entries/times';
import { daysBetween, earlierOf } from '@family/rules/time/days';
import { changeDate, reviseEntry } from '../../../sync/entries/actions';
import { draftOf } from './draft';

const withTimes = (entry, { start, end, due }) => ({ ...entry, start, end, due });

/** While a repeat stays on its day, it keeps its first date: from 28 February, one on the 31st is still on the 31st. */
function scheduleFrom(date, before, draft, version) {
  const schedule = pickFields(draft, SCHEDULE_FIELDS);
  const { firstDay } = daysCovered({ ...version, ...draft });
  const fromDate = earlierOf(date, firstDay);
  if (firstDay !== date || differs(before, pickFields(draft, ['repeat', 'repeatEvery']))) return { schedule, fromDate };
  const back = daysBetween(date, daysCovered(version).firstDay);
  return { schedule: { ...schedule, ...timesMovedBy(back, { ...version, ...draft }) }, fromDate };
}

/**
 * Which dates of an entry an edit is for. Each gives the draft to `open`, and can `save` the `changes` that turn the
 * fields `before` into the `draft`.
 */
const SCOPES = {
  date: {
    open(entry, date) {
      const occurrence = occurrenceOn(entry, date);
      return draftOf({ ...withTimes(occurrence.entry, occurrence), repeat: 'none' });
    },
    // A start alone would take the end along.
    save: ({ entry, date, changes, draft }) =>
      changeDate({ entryId: entry.id, date }, 'start' in changes ? { ...changes, end: draft.end } : changes),
  },
  later: {
    open: (entry, date) =>
      draftOf(withTimes(partOn(entry, date).entry, occurrenceOn({ ...entry, exceptions: {} }, date))),
    save({ entry, date, changes, before, draft }) {
      const isRescheduled = SCHEDULE_FIELDS.some((field) => field in changes);
      if (!isRescheduled) return reviseEntry(entry.id, changes, { fromDate: date });
      const { schedule, fromDate } = scheduleFrom(date, before, draft, partOn(entry, date).entry);
      return reviseEntry(entry.id, { ...changes, ...schedule }, { fromDate });
    },
  },
  all: {
    open: draftOf,
    save: ({ entry, changes, before }) => reviseEntry(entry.id, changes, { seen: before }),
  },
};

/** A link may ask for anything, and the date may have gone since. */
export function scopeOf(entry, { scope, date }) {
  const hasDate = isSeries(entry) && typeof date === 'string' && Boolean(occurrenceOn(entry, date));
  return hasDate && (scope === 'date' || scope === 'later') ? scope : 'all';
}

export const openDraft = (scope, entry, date) => SCOPES[scope].open(entry, date);

export const saveInScope = (scope, edit) => SCOPES[scope].save(edit);
