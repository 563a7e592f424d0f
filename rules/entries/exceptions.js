import { addDays } from '../time/days.js';
import { DETAIL_FIELDS, OWN_TIMES, changedFields, differs, filterFields, hasFields, pickFields } from './fieldSets.js';
import { occurrenceKeyOf, occurrenceOn, occurrencesBetween } from './repeats.js';
import { isSeries, partOn } from './series.js';

// An entry's `exceptions` hold, by occurrence key, whether one date `isSkipped`, and any times and details of its own.

/** Leaves out whatever is as usual for the date, so that it goes on following the series in that. */
function unusualIn(entry, key, own) {
  const isSkipped = own.isSkipped && { isSkipped: true };
  if (!isSeries(entry)) return { ...isSkipped };
  const details = changedFields(partOn(entry, key).entry, pickFields(own, DETAIL_FIELDS));
  const times = filterFields(own, (name, time) => OWN_TIMES.includes(name) && time !== null);
  const timesWith = (exception) =>
    pickFields(occurrenceOn({ ...entry, exceptions: { [key]: exception } }, key) ?? {}, OWN_TIMES);
  return { ...isSkipped, ...details, ...(hasFields(times) && differs(timesWith({}), timesWith(times)) && times) };
}

/** Applies `changesByKey`, each to one occurrence. A time of null gives the date its usual time again. */
export function withExceptions(entry, changesByKey) {
  const exceptions = { ...entry.exceptions };
  for (const [key, changes] of Object.entries(changesByKey)) {
    exceptions[key] = unusualIn(entry, key, { ...exceptions[key], ...changes });
  }
  return { ...entry, exceptions: filterFields(exceptions, (_, own) => hasFields(own)) };
}

/** A plan that others share goes on without the member who is away. */
function changesFor(assigneeIds, usualIds, { isSkipped, memberId }) {
  if (!memberId) return { isSkipped };
  const others = assigneeIds.filter((id) => id !== memberId);
  if (others.length < assigneeIds.length)
    return isSkipped && others.length > 0 ? { assigneeIds: others } : { isSkipped };
  const wasTakenOff = !isSkipped && usualIds.includes(memberId) && others.every((id) => usualIds.includes(id));
  return wasTakenOff && { assigneeIds: usualIds.filter((id) => id === memberId || others.includes(id)) };
}

/** The changes, by occurrence key, that skip or restore the days `from` to `to`, for everyone or for one `memberId`. */
export function changesForRange(entry, range) {
  const { from, to, memberId } = range;
  const changesByKey = {};
  for (const { date, day, entry: own } of occurrencesBetween(entry, from, to)) {
    if (day < from) continue;
    if (!isSeries(entry) && memberId && own.assigneeIds.some((id) => id !== memberId)) continue;
    changesByKey[occurrenceKeyOf(entry, date)] = changesFor(
      own.assigneeIds,
      partOn(entry, date).entry.assigneeIds,
      range,
    );
  }
  // The days between the dates count too, so that a holiday holds when a lesson later moves to another weekday.
  for (let day = from; isSeries(entry) && day <= to; day = addDays(day, 1)) {
    if (occurrenceOn(entry, day)) continue;
    const usualIds = partOn(entry, day).entry.assigneeIds;
    changesByKey[day] = changesFor(entry.exceptions[day]?.assigneeIds ?? usualIds, usualIds, range);
  }
  return filterFields(changesByKey, (_, changes) => changes);
}
