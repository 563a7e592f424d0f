import { addDays, earlierOf, laterOf } from '../time/days.js';
import {
  DETAIL_FIELDS,
  SCHEDULE_FIELDS,
  differs,
  hasFields,
  omitFields,
  pickFields,
  changedFields,
} from './fieldSets.js';
import { FIRST_DAY, LAST_DAY, datesOfRule, repeats } from './recurrence.js';

// An entry's own fields describe its latest dates. Its `earlier` list, of `{until, fields}`, holds how the dates up to
// each `until` differ: by any details, and by either the whole schedule or none of it.

/** Whether an entry's occurrences are told apart by their dates. A repeat that is switched off keeps its past ones. */
export const isSeries = (entry) => repeats(entry) || entry.earlier.length > 0;

/** The stretches of dates over which an entry is the same, in order, as `{from, until, entry}`. */
export function partsOf(entry) {
  const { earlier } = entry;
  const fromOf = (index) => (index === 0 ? FIRST_DAY : addDays(earlier[index - 1].until, 1));
  return [
    ...earlier.map(({ until, fields }, index) => ({ from: fromOf(index), until, entry: { ...entry, ...fields } })),
    { from: fromOf(earlier.length), until: LAST_DAY, entry },
  ];
}

export const partOn = (entry, date) => partsOf(entry).find(({ until }) => date <= until);

export const datesOfPart = (part, from, to, first) =>
  datesOfRule(part.entry, laterOf(from, part.from), earlierOf(to, part.until), first);

export const hasDateBefore = (part, day) => !datesOfPart(part, FIRST_DAY, addDays(day, -1)).next().done;

/** Whether any of an entry's dates may have details for which `holds`. Each call is given only the fields that differ. */
export const someVersion = (entry, holds) =>
  [entry, ...entry.earlier.map(({ fields }) => fields), ...Object.values(entry.exceptions)].some(holds);

/** Gives each `earlier` stretch the fields `before(fields)` if it is up to the day `until`, and else `after(fields)`. */
function rewrite(earlier, until, before, after) {
  const { fields = {} } = earlier.find((it) => it.until >= until) ?? {};
  return [
    ...[...earlier.filter((it) => it.until < until), { until, fields }].map((it) => ({
      ...it,
      fields: before(it.fields),
    })),
    ...earlier.filter((it) => it.until > until).map((it) => ({ ...it, fields: after(it.fields) })),
  ];
}

const isSame = (a, b) => !differs(a, b) && !differs(b, a);

/** Joins neighbours that are alike. */
function tidied(entry) {
  const earlier = entry.earlier
    .map(({ until, fields }) => ({
      until,
      fields: { ...pickFields(fields, SCHEDULE_FIELDS), ...changedFields(entry, pickFields(fields, DETAIL_FIELDS)) },
    }))
    .filter(({ fields }, index, all) => !isSame(fields, all[index + 1]?.fields ?? {}));
  return { ...entry, earlier };
}

const keeping = (entry, names) => (fields) => ({ ...pickFields(entry, names), ...fields });
const dropping = (names) => (fields) => omitFields(fields, names);
const unchanged = (fields) => fields;

function withDetails(entry, details, keptUntil) {
  const names = Object.keys(details);
  const earlier = keptUntil
    ? rewrite(entry.earlier, keptUntil, keeping(entry, names), dropping(names))
    : entry.earlier.map((it) => ({ ...it, fields: omitFields(it.fields, names) }));
  return { ...entry, ...details, earlier };
}

function withSchedule(entry, schedule, { keptUntil, replacesLater }) {
  const later = replacesLater ? dropping(SCHEDULE_FIELDS) : unchanged;
  const earlier = keptUntil
    ? rewrite(entry.earlier, keptUntil, keeping(entry, SCHEDULE_FIELDS), later)
    : entry.earlier.map((it) => ({ ...it, fields: later(it.fields) }));
  return { ...entry, ...schedule, earlier };
}

/**
 * Applies an edit to the dates `from` one on, or to all. A new schedule never reaches the `lastTicked` date or any
 * before it, and without `from` it replaces only the latest schedule.
 */
export function withEdit(entry, changes, { from, lastTicked } = {}) {
  if (!isSeries(entry) && !repeats({ ...entry, ...changes })) return { ...entry, ...changes };
  const isFromDate = Boolean(from) && isSeries(entry);
  const keptUntil = isFromDate && partsOf(entry).some((part) => hasDateBefore(part, from)) ? addDays(from, -1) : '';
  const schedule = pickFields(changes, SCHEDULE_FIELDS);
  const detailed = withDetails(entry, omitFields(changes, SCHEDULE_FIELDS), keptUntil);
  const isRescheduled = differs(entry, schedule) || (isFromDate && hasFields(schedule));
  const scope = { keptUntil: laterOf(keptUntil, lastTicked ?? ''), replacesLater: isFromDate };
  return tidied(isRescheduled ? withSchedule(detailed, schedule, scope) : detailed);
}

/** Puts back a `schedule` that was replaced, for the dates after the `lastTicked` one and up to `until`. */
export function withScheduleRestored(entry, schedule, { lastTicked, until }) {
  const kept = rewrite(entry.earlier, lastTicked ?? FIRST_DAY, keeping(entry, SCHEDULE_FIELDS), unchanged);
  const earlier = rewrite(lastTicked ? kept : entry.earlier, until, unchanged, unchanged).map((it) =>
    it.until > (lastTicked ?? '') && it.until <= until ? { ...it, fields: { ...it.fields, ...schedule } } : it,
  );
  return tidied({ ...entry, earlier });
}

/** Applies `change(fields)` to an entry and to each set of fields in which some of its dates differ. */
export const mapVersions = (entry, change) => ({
  ...change(entry),
  earlier: entry.earlier.map((it) => ({ ...it, fields: change(it.fields) })),
  exceptions: Object.fromEntries(Object.entries(entry.exceptions).map(([key, own]) => [key, change(own)])),
});
