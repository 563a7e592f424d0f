import { hasFields } from '@family/rules/entries/fieldSets';
import { completionKeyOf } from '@family/rules/entries/occurrenceStatus';
import { repeats } from '@family/rules/entries/recurrence';
import { occurrenceOn } from '@family/rules/entries/repeats';
import { daysCovered } from '@family/rules/entries/times';
import lodash from 'lodash';
import { invalid } from '../../errors.js';
import { listCompletions } from '../../models/entries/completions.js';
import { inMemberTransaction } from '../transactions.js';
import { withOwnFields } from './exceptions.js';
import { viewOccurrence } from './occurrences.js';
import { withTickedDate } from './past.js';
import { requireRecord, timeOfChange } from './records.js';
import { saveChange, wasApplied } from './saveChange.js';
import { applyTick } from './ticks.js';

/** Gives the `occurrence`, its `occurrenceKey` and any `completion`. */
async function requireOccurrence(tx, entry, date) {
  if (repeats(entry) && !date) throw invalid('Say which date of the repeat', 'date');
  const occurrence = occurrenceOn(entry, date || daysCovered(entry).firstDay);
  if (!occurrence) throw invalid('It is no longer on that date', 'date');
  const stored = await listCompletions(tx, [entry.id], { from: occurrence.date, to: occurrence.date });
  const completions = lodash.keyBy(stored, 'occurrenceKey');
  const occurrenceKey = completionKeyOf(entry, occurrence.date, completions);
  return { occurrence, occurrenceKey, completion: completions[occurrenceKey] };
}

/** A skip that was made after a tick, by someone who had not seen it yet, gives way to it. */
function requireNotSkipped({ history }, { occurrence, occurrenceKey, completion }, { at, now }) {
  const skippedAt = history.stamps[`${occurrenceKey}.isSkipped`];
  const isTickedFirst = completion?.status === 'done' || (at < skippedAt && skippedAt <= now);
  if (occurrence.isSkipped && !isTickedFirst) throw invalid('This date was skipped. Restore it first', 'status');
}

/** Ticks, un-ticks, skips, restores or changes one occurrence. */
export const putOccurrence = (context, user, entryId, { status, date, changedAt, changeId, ...fields }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family } = transaction;
    const stored = await requireRecord(tx, family.id, entryId);
    const at = timeOfChange(changedAt, now);
    const entry = status === 'done' && date ? await withTickedDate(tx, stored, { date, at }) : stored.entry;
    let record = { ...stored, entry };
    let found = await requireOccurrence(tx, entry, date);

    const isRestored = status === 'open' && found.occurrence.isSkipped;
    const own = { ...((status === 'skipped' || isRestored) && { isSkipped: !isRestored }), ...fields };
    if (hasFields(own) && !wasApplied(stored, changeId)) {
      record = await withOwnFields(transaction, record, found, { ...own, changedAt });
      found = await requireOccurrence(tx, record.entry, date);
    }
    await saveChange(transaction, stored, record, changeId);

    if (status === 'done') requireNotSkipped(record, found, { at, now });
    const isTick = status === 'done' || (status === 'open' && found.occurrence.entry.type === 'todo');
    const completion = isTick
      ? await applyTick(transaction, record.entry, found, { status, at, changeId, changedAt })
      : found.completion;
    return viewOccurrence(found.occurrence, completion, now);
  });
