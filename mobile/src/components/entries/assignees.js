/** In joining order, so that an entry's colours are in the same order everywhere. */
export const assigneesOf = ({ assigneeIds }, members) => members.filter(({ id }) => assigneeIds.includes(id));

/** The occurrences that are for any of `memberIds`. With none chosen, all of them. */
export const assignedTo = (memberIds, occurrences) =>
  memberIds.length === 0
    ? occurrences
    : occurrences.filter(({ entry }) => entry.assigneeIds.some((id) => memberIds.includes(id)));
