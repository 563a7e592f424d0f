import { mapVersions, someVersion } from '@family/rules/entries/series';
import lodash from 'lodash';
import { LruMap } from 'toad-cache';
import {
  findRecord,
  listFamilyIdsWithEntriesBy,
  listRecordsCreatedBy,
  searchForMentions,
} from '../../models/entries/entries.js';
import { deleteUntoldChangesOf } from '../../models/entries/untoldChanges.js';
import { deleteMediaOf, listImageAttachmentsOf } from '../../models/media/media.js';
import { eraseAlertsQuoting } from '../alerts/inbox.js';
import { withFamily } from '../transactions.js';
import { abandonFolder, removeFilesAfterCommit } from '../media/files.js';
import { ROWS_PER_BATCH } from '../steps.js';
import { markDeleted, publish } from './records.js';

// Each has rows of its own under it, and a repeat may have hundreds.
const ERASED_PER_BATCH = 25;

const edited = (record, fields) => ({ ...record, entry: { ...record.entry, ...fields } });

/** An entry for anyone is the family's, and so is one with a date that was handed on. */
const isOwnAlone = (entry, userId) =>
  entry.createdBy === userId &&
  !someVersion(entry, ({ assigneeIds: ids }) => ids && (ids.length !== 1 || ids[0] !== userId));

/** An entry that was its author's alone now looks like one for anyone. It stays theirs until somebody changes it. */
function withoutAssignee({ entry, history, ...record }, userId) {
  const dropAssignee = (fields) =>
    fields.assigneeIds ? { ...fields, assigneeIds: lodash.without(fields.assigneeIds, userId) } : fields;
  return {
    ...record,
    entry: mapVersions(entry, dropAssignee),
    history: isOwnAlone(entry, userId) ? { ...history, isLeftBehind: true } : history,
  };
}

// The version up to which a family's entries are known to be free of a member. One that is saved later has a higher one.
const searched = new LruMap(1000);

/** Takes the member off the next batch of the family's entries, and returns whether more may be left. */
export async function shedAssignments(transaction, member) {
  const { tx, family, afterCommit } = transaction;
  const key = `${family.id} ${member.id}`;
  const after = searched.get(key) ?? 0;
  const { found, upTo, isLast } = await searchForMentions(tx, family.id, member.id, { after, limit: ROWS_PER_BATCH });
  // One that holds the id as text would be found again under each new version, for ever.
  const assigned = found.filter(({ entry }) => someVersion(entry, ({ assigneeIds: ids }) => ids?.includes(member.id)));
  await publish(
    transaction,
    assigned.map((record) => withoutAssignee(record, member.id)),
  );
  afterCommit(() => searched.set(key, upTo));
  return !isLast;
}

/** Their points and badges go with them. */
export const memberLeft = (transaction, member, { isLast }) =>
  isLast ? abandonFolder(transaction) : deleteUntoldChangesOf(transaction.tx, member.id);

/** Returns whether more may be left. */
async function eraseAuthorOfSome(transaction, user) {
  const records = await listRecordsCreatedBy(transaction.tx, transaction.family.id, user.id, ERASED_PER_BATCH);
  const isTheirs = ({ entry, history }) => history.isLeftBehind || isOwnAlone(entry, user.id);
  const [theirsAlone, shared] = lodash.partition(records, isTheirs);
  await markDeleted(transaction, theirsAlone);
  await eraseAlertsQuoting(
    transaction,
    theirsAlone.map(({ id }) => id),
  );
  await publish(
    transaction,
    shared.map((record) => edited(record, { createdBy: null })),
  );
  return records.length === ERASED_PER_BATCH;
}

/** Erases or disowns a batch of what the user wrote, in whichever family. Returns whether more may be left. */
export async function shedAuthorship(transaction, user) {
  for (const id of (await listFamilyIdsWithEntriesBy(transaction.tx, user.id)).sort()) {
    const locked = await withFamily(transaction, id);
    if (locked.family && (await eraseAuthorOfSome(locked, user))) return true;
  }
  return false;
}

async function eraseImages(transaction, attachments) {
  const keys = attachments.map(({ mediaKey }) => mediaKey);
  const records = [];
  for (const id of new Set(attachments.map(({ holderId }) => holderId))) {
    const record = await findRecord(transaction.tx, id);
    if (record?.entry) records.push(edited(record, { imageKeys: lodash.difference(record.entry.imageKeys, keys) }));
  }
  await publish(transaction, records);
}

/** Their images go, in families that they have left too. Points, badges and praise go with the user's row. */
export async function accountDeleted(transaction, user) {
  const { tx } = transaction;
  const attachments = await listImageAttachmentsOf(tx, user.id);
  for (const id of lodash.uniq(attachments.map(({ familyId }) => familyId)).sort()) {
    const locked = await withFamily(transaction, id);
    if (!locked.family) continue;
    await eraseImages(
      locked,
      attachments.filter(({ familyId }) => familyId === id),
    );
  }
  removeFilesAfterCommit(transaction, await deleteMediaOf(tx, user.id));
}
