import { mergeEdit, withAllDay } from '@family/rules/entries/entryMerge';
import { SCHEDULE_FIELDS, differs, pickFields, withDefaults } from '@family/rules/entries/fieldSets';
import { findRuleFault } from '@family/rules/entries/recurrence';
import { LIMITS } from '@family/rules/limits';
import { iso } from '@family/rules/time/iso';
import { conflict, invalid } from '../../errors.js';
import { findCalendar } from '../../models/entries/calendars.js';
import { findRecord } from '../../models/entries/entries.js';
import { inMemberTransaction } from '../transactions.js';
import { requireMembers } from '../families/members.js';
import { noteChange, tellOfLostTime } from './changeAlerts.js';
import { withImageKeys } from './images.js';
import { withPastKept } from './past.js';
import { entryNotFound, isLiveIn, markDeleted, requireRecord, timeOfChange } from './records.js';
import { saveChange, wasApplied } from './saveChange.js';

async function newRecord({ tx, family, member }, id, { title, start }, createdAt) {
  if (!title) throw invalid('Title is required', 'title');
  if ((await findCalendar(tx, family.id)).entryCount >= LIMITS.entriesPerFamily) {
    const limit = LIMITS.entriesPerFamily.toLocaleString('en');
    throw conflict('too_many_entries', `A family can have at most ${limit} entries. Delete some old ones`);
  }
  const entry = withDefaults({
    ...{ id, familyId: family.id, createdBy: member.id, createdAt: iso(createdAt), type: start ? 'plan' : 'todo' },
    ...{ assigneeIds: [member.id], timeZone: family.timeZone, imageKeys: [] },
  });
  return { id, familyId: family.id, entry, history: { stamps: {}, changeIds: [], removedImageKeys: [] } };
}

export function refuseFault(fault) {
  if (fault) throw invalid(fault.message, fault.path);
}

/** Gives the record with a member's changes merged into it. */
export async function withChanges(transaction, record, { changedAt, fromDate, seenTimes, ...fields }) {
  const { member, now } = transaction;
  const when = { at: timeOfChange(changedAt, now), isDated: Boolean(changedAt) };
  const merged = mergeEdit(record, { changes: withAllDay(fields), by: member.id, seenTimes, ...when }, now);
  refuseFault(merged.fault);
  const { imageKeys = record.entry.imageKeys, ...changes } = merged.changes;
  if (differs(record.entry, pickFields(changes, SCHEDULE_FIELDS))) {
    refuseFault(findRuleFault({ ...record.entry, ...changes }, { mayOverlap: true }));
  }
  const entry = await withPastKept(transaction, record.entry, changes, fromDate);
  if (merged.loserId) await tellOfLostTime(transaction, entry, merged.loserId);
  return withImageKeys(transaction, { ...record, entry, history: merged.history }, imageKeys);
}

async function create(transaction, id, { fromDate: _, ...edit }) {
  const blank = await newRecord(transaction, id, edit, timeOfChange(edit.changedAt, transaction.now));
  const record = await withChanges(transaction, blank, edit);
  // Nobody ever saw the blank entry's schedule.
  return { ...record, history: { ...record.history, replaced: [] } };
}

/** Creates an entry or merges into it. */
export const putEntry = (context, user, id, { changeId, ...edit }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, family } = transaction;
    const stored = await findRecord(tx, id);
    if (stored && !isLiveIn(family.id, stored)) throw entryNotFound();
    if (wasApplied(stored, changeId)) return stored.entry;
    if (edit.assigneeIds) await requireMembers(tx, family.id, edit.assigneeIds, 'assigneeIds');
    const record = await (stored ? withChanges(transaction, stored, edit) : create(transaction, id, edit));
    return saveChange(transaction, stored, record, changeId);
  });

export const readEntry = async ({ db }, user, id) => (await requireRecord(db.read, user.familyId, id)).entry;

export const removeEntry = (context, user, id) =>
  inMemberTransaction(context, user, async (transaction) => {
    const record = await requireRecord(transaction.tx, transaction.family.id, id);
    await noteChange(transaction, record.entry, null);
    await markDeleted(transaction, [record]);
    return record.entry;
  });
