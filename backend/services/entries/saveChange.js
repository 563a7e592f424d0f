import lodash from 'lodash';
import { conflict } from '../../errors.js';
import { noteChange } from './changeAlerts.js';
import { publish } from './records.js';

const REMEMBERED_CHANGE_IDS = 20;
// Room for some three thousand skipped days.
const LONGEST_RECORD = 200_000;

/** A time that was capped is later with each resend, so a `changeId` is what makes a repeat harmless even then. */
export const wasApplied = (record, changeId) => Boolean(record?.history.changeIds.includes(changeId));

function requireRoom(stored, record) {
  const { length } = JSON.stringify(record);
  if (length > LONGEST_RECORD && length > JSON.stringify(stored).length) {
    throw conflict('too_many_changes', 'This repeat has too many changed dates. Add a new entry for the later ones');
  }
}

/** Saves what a member has made of a `stored` record, or of none, and gives its entry. */
export async function saveChange(transaction, stored, record, changeId) {
  if (lodash.isEqual(record, stored)) return stored.entry;
  if (stored && !lodash.isEqual(record.entry, stored.entry)) requireRoom(stored, record);
  const { isLeftBehind: _, ...history } = record.history;
  const changeIds = [...history.changeIds, changeId].filter(Boolean).slice(-REMEMBERED_CHANGE_IDS);
  await publish(transaction, [{ ...record, history: { ...history, changeIds } }], { addedEntries: stored ? 0 : 1 });
  await noteChange(transaction, stored?.entry ?? null, record.entry);
  return record.entry;
}
