import { isDay } from '@family/rules/time/days';
import { mergeChanges } from '@family/rules/entries/entryMerge';
import { ENTRY_DEFAULTS, findTimeFault } from '@family/rules/entries/entrySchemas';
import { LIMITS } from '@family/rules/limits';
import { iso } from '@family/rules/time/iso';
import isEqual from 'lodash/isEqual.js';
import { conflict, invalid } from '../../errors.js';
import { findCalendar } from '../../models/entries/calendars.js';
import { findRecord } from '../../models/entries/entries.js';
import { inMemberTransaction } from '../transactions.js';
import { requireMembers } from '../families/members.js';
import { withImageKeys } from './images.js';
import { bury, entryNotFound, isLiveIn, publish, requireRecord, timeOfChange } from './records.js';

const REMEMBERED_CHANGE_IDS = 20;

async function newRecord({ tx, family, member }, id, { title, start }, createdAt) {
  if (!title) throw invalid('Title is required', 'title');
  if ((await findCalendar(tx, family.id)).entryCount >= LIMITS.entriesPerFamily) {
    const limit = LIMITS.entriesPerFamily.toLocaleString('en');
    throw conflict('too_many_entries', `A family can have at most ${limit} entries. Delete some old ones`);
  }
  const entry = {
    ...{ id, familyId: family.id, createdBy: member.id, createdAt: iso(createdAt), type: start ? 'plan' : 'todo' },
    ...{ ...ENTRY_DEFAULTS, assigneeIds: [member.id], timeZone: family.timeZone, imageKeys: [] },
  };
  return { id, familyId: family.id, entry, history: { stamps: {}, changeIds: [], removedImageKeys: [] } };
}

/** The form of a time says whether it is all-day, where the change does not. */
function withAllDay(changes) {
  const time = changes.start ?? changes.due ?? changes.end;
  return time ? { allDay: isDay(time), ...changes } : changes;
}

async function merge(transaction, record, changes, changedAt) {
  const { history } = record;
  const { entry, stamps } = mergeChanges({ entry: record.entry, stamps: history.stamps }, changes, changedAt);
  const fault = findTimeFault(entry);
  if (fault) throw invalid(fault.message, fault.path);
  const merged = { ...record, entry: { ...entry, imageKeys: record.entry.imageKeys }, history: { ...history, stamps } };
  return withImageKeys(transaction, merged, entry.imageKeys);
}

/**
 * Creates an entry or merges into it. A time that was capped is later with each resend, so a `changeId` is what makes
 * a repeat harmless even then.
 */
export const putEntry = (context, user, id, { changedAt, changeId, ...changes }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family } = transaction;
    const stored = await findRecord(tx, id);
    if (stored && !isLiveIn(family.id, stored)) throw entryNotFound();
    if (stored?.history.changeIds.includes(changeId)) return stored.entry;
    if (changes.assigneeIds) await requireMembers(tx, family.id, changes.assigneeIds, 'assigneeIds');

    const at = timeOfChange(changedAt, now);
    const record = await merge(
      transaction,
      stored ?? (await newRecord(transaction, id, changes, at)),
      withAllDay(changes),
      at,
    );
    if (isEqual(record, stored)) return stored.entry;
    const changeIds = [...record.history.changeIds, changeId].filter(Boolean).slice(-REMEMBERED_CHANGE_IDS);
    await publish(transaction, [{ ...record, history: { ...record.history, changeIds } }], {
      addedEntries: stored ? 0 : 1,
    });
    return record.entry;
  });

export const readEntry = async ({ db }, user, id) => (await requireRecord(db.read, user.familyId, id)).entry;

export const removeEntry = (context, user, id) =>
  inMemberTransaction(context, user, async (transaction) => {
    const record = await requireRecord(transaction.tx, transaction.family.id, id);
    await bury(transaction, [record]);
    return record.entry;
  });
