import { changesForRange } from '@family/rules/entries/exceptions';
import { differs } from '@family/rules/entries/fieldSets';
import { occurrenceKeyOf } from '@family/rules/entries/repeats';
import { isSeries } from '@family/rules/entries/series';
import groupBy from 'lodash/groupBy';

/**
 * The entries that skipping or restoring a `range` would change, each with the `count` of its dates. A holiday stops a
 * member's regular plans, but their chores and one-off plans, such as the flight, only if they are chosen.
 */
export function affectedBy(range, occurrences, entries) {
  return Object.entries(groupBy(occurrences, 'entryId'))
    .map(([id, ofEntry]) => {
      const entry = entries.get(id);
      const changes = changesForRange(entry, range);
      const isChanged = ({ date, status, isSkipped, entry: { assigneeIds } }) =>
        status !== 'done' && differs({ isSkipped, assigneeIds }, changes[occurrenceKeyOf(entry, date)] ?? {});
      const isUsual = !range.memberId || !range.isSkipped || (isSeries(entry) && entry.type === 'plan');
      return { entry, count: ofEntry.filter(isChanged).length, isUsual };
    })
    .filter(({ count }) => count > 0);
}
