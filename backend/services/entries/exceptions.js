import { laterChanges, stampsFor } from '@family/rules/entries/entryMerge';
import { changesForRange, withExceptions } from '@family/rules/entries/exceptions';
import { OWN_TIMES, hasFields, pickFields } from '@family/rules/entries/fieldSets';
import { occurrenceKeyOf, occurrenceOn } from '@family/rules/entries/repeats';
import { isSeries } from '@family/rules/entries/series';
import { findTimeFault } from '@family/rules/entries/times';
import { isDay } from '@family/rules/time/days';
import { invalid } from '../../errors.js';
import { requireMembers } from '../families/members.js';
import { inMemberTransaction } from '../transactions.js';
import { refuseFault, withChanges } from './entries.js';
import { findLastTicked } from './past.js';
import { requireRecord, timeOfChange } from './records.js';
import { saveChange, wasApplied } from './saveChange.js';

/** Each date's fields merge by themselves, so two members' exceptions both hold. */
function withMergedExceptions({ entry, history, ...record }, changesByKey, changedAt, now) {
  const [won, stamps] = [{}, { ...history.stamps }];
  for (const [key, changes] of Object.entries(changesByKey)) {
    const when = { at: timeOfChange(changedAt, now), now, prefix: `${key}.` };
    won[key] = laterChanges(history.stamps, changes, when);
    Object.assign(stamps, stampsFor(won[key], when));
  }
  return { ...record, entry: withExceptions(entry, won), history: { ...history, stamps } };
}

function requireSoundTimes({ entry, start }, own) {
  const [isTodo, times] = [entry.type === 'todo', pickFields(own, OWN_TIMES)];
  const stray = Object.keys(times).find((field) => times[field] && isTodo !== (field === 'due'));
  if (stray) throw invalid(isTodo ? 'A to-do has only a due time' : 'A plan has a start and an end', stray);
  if (times.end) {
    const ownStart = times.start ?? start;
    refuseFault(findTimeFault({ allDay: isDay(ownStart), start: ownStart, end: times.end }));
  }
}

async function requireUnticked(tx, entry, { occurrence, completion }, moved) {
  if (completion?.status === 'done') throw invalid('This date is done, so it stays where it is', 'due');
  if (moved.day === occurrence.day) return;
  const lastTicked = await findLastTicked(tx, entry);
  if (occurrence.date > lastTicked && moved.day <= lastTicked) {
    throw invalid('Choose a day after the last one that was ticked', 'due');
  }
}

/** Gives one date its own fields. The only occurrence of an entry that does not repeat has the entry's. */
export async function withOwnFields(transaction, record, found, { changedAt, ...own }) {
  const { tx, now, family } = transaction;
  const { occurrence } = found;
  if (own.assigneeIds) await requireMembers(tx, family.id, own.assigneeIds, 'assigneeIds');
  const key = occurrenceKeyOf(record.entry, occurrence.date);
  if (!isSeries(record.entry)) {
    const { isSkipped: _, ...fields } = own;
    const edited = hasFields(fields) ? await withChanges(transaction, record, { ...fields, changedAt }) : record;
    return withMergedExceptions(edited, { [key]: pickFields(own, ['isSkipped']) }, changedAt, now);
  }
  requireSoundTimes(occurrence, own);
  const changed = withMergedExceptions(record, { [key]: own }, changedAt, now);
  const moved = occurrenceOn(changed.entry, key);
  if (moved.due !== occurrence.due) await requireUnticked(tx, record.entry, found, moved);
  return changed;
}

export const skipRange = (context, user, id, { changedAt, changeId, ...range }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family } = transaction;
    const stored = await requireRecord(tx, family.id, id);
    if (wasApplied(stored, changeId)) return stored.entry;
    if (range.memberId) await requireMembers(tx, family.id, [range.memberId], 'memberId');
    const record = withMergedExceptions(stored, changesForRange(stored.entry, range), changedAt, now);
    return saveChange(transaction, stored, record, changeId);
  });
