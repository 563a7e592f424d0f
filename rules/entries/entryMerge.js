/** Fields that only make sense together. Merged singly, one phone's start could land after another's end. */
const TIME_FIELDS = ['type', 'start', 'end', 'due', 'allDay', 'timeZone'];

const groupOf = (field) => (TIME_FIELDS.includes(field) ? 'times' : field);

/**
 * Merges the `changes` made at `changedAt` into an entry. `stamps` holds when each field was last changed: the later
 * change wins, and of two at the same moment, the one merged last.
 */
export function mergeChanges({ entry, stamps }, changes, changedAt) {
  const won = Object.entries(changes).filter(([field]) => changedAt >= (stamps[groupOf(field)] ?? -Infinity));
  return {
    entry: { ...entry, ...Object.fromEntries(won) },
    stamps: { ...stamps, ...Object.fromEntries(won.map(([field]) => [groupOf(field), changedAt])) },
  };
}

export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(before[field]),
    ),
  );

/** Adds the rest of the time fields to changes that touch any of them. */
export function withWholeTimeGroup(entry, changes) {
  if (!TIME_FIELDS.some((field) => field in changes)) return changes;
  const times = Object.entries(entry).filter(([field]) => TIME_FIELDS.includes(field));
  return { ...Object.fromEntries(times), ...changes };
}
