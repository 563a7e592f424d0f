import { notFound } from '../../errors.js';
import { takeVersions } from '../../models/entries/calendars.js';
import { deleteRowsUnder, findRecord, saveRecords } from '../../models/entries/entries.js';
import { detachAllImages } from '../media/attachments.js';
import { watchPlans } from '../warnings/lateReviews.js';

export const entryNotFound = () => notFound('Entry not found');

export const isLiveIn = (familyId, record) => record?.familyId === familyId && record.entry !== null;

export async function requireRecord(db, familyId, id) {
  const record = await findRecord(db, id);
  if (!isLiveIn(familyId, record)) throw entryNotFound();
  return record;
}

/** A phone's clock may run ahead, and a change from the future would beat every edit until then. */
export const timeOfChange = (changedAt, now) => Math.min(changedAt ?? now, now);

/** Saves records under new versions, so that every phone fetches them. */
export async function publish(transaction, records, { addedEntries } = {}) {
  const { tx, now, family, announce } = transaction;
  if (records.length === 0) return;
  const firstVersion = await takeVersions(tx, family.id, { now, versions: records.length, addedEntries });
  const versioned = records.map((record, index) => ({ ...record, version: firstVersion + index }));
  if ((await saveRecords(tx, versioned)) < records.length) throw entryNotFound();
  await watchPlans(transaction, records);
  announce('entries');
}

/** Leaves only the fact that each was deleted. The points that they paid stay. */
export async function markDeleted(transaction, records) {
  const ids = records.map(({ id }) => id);
  await deleteRowsUnder(transaction.tx, ids);
  await detachAllImages(transaction, ids);
  const tombstones = records.map(({ id, familyId }) => ({ id, familyId, entry: null }));
  await publish(transaction, tombstones, { addedEntries: -ids.length });
}
