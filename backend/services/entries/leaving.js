import { mapVersions, someVersion } from '@family/rules/entries/series';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import {
  findRecord,
  listFamilyIdsWithEntriesBy,
  recordsCreatedBy,
  recordsMentioning,
} from '../../models/entries/entries.js';
import { deleteUntoldChangesOf } from '../../models/entries/untoldChanges.js';
import { deleteMediaOf, listImageAttachmentsOf } from '../../models/media/media.js';
import { eraseAlertsQuoting } from '../alerts/inbox.js';
import { withFamily } from '../transactions.js';
import { abandonFolder, removeFilesAfterCommit } from '../media/files.js';
import { createPacer } from './pacer.js';
import { markDeleted, publish } from './records.js';

const edited = (record, fields) => ({ ...record, entry: { ...record.entry, ...fields } });

/** An entry for anyone is the family's, and so is one with a date that was handed on. */
const isOwnAlone = (entry, userId) =>
  entry.createdBy === userId &&
  !someVersion(entry, ({ assigneeIds: ids }) => ids && (ids.length !== 1 || ids[0] !== userId));

/** An entry that was its author's alone now looks like one for anyone. It stays theirs until somebody changes it. */
function withoutAssignee({ entry, history, ...record }, userId) {
  const dropAssignee = (fields) =>
    fields.assigneeIds ? { ...fields, assigneeIds: without(fields.assigneeIds, userId) } : fields;
  return {
    ...record,
    entry: mapVersions(entry, dropAssignee),
    history: isOwnAlone(entry, userId) ? { ...history, isLeftBehind: true } : history,
  };
}

/** Takes the member off the family's entries. Their points and badges go with them. */
export async function memberLeft(transaction, member, { isLast }) {
  if (isLast) return abandonFolder(transaction);
  await deleteUntoldChangesOf(transaction.tx, member.id);
  const pace = createPacer();
  for await (const records of recordsMentioning(transaction.tx, transaction.family.id, member.id)) {
    await publish(
      transaction,
      records.map((record) => withoutAssignee(record, member.id)),
    );
    await pace();
  }
}

async function eraseAuthor(transaction, user) {
  const pace = createPacer();
  const isTheirs = ({ entry, history }) => history.isLeftBehind || isOwnAlone(entry, user.id);
  for await (const records of recordsCreatedBy(transaction.tx, transaction.family.id, user.id)) {
    const [theirsAlone, shared] = partition(records, isTheirs);
    await markDeleted(transaction, theirsAlone);
    await eraseAlertsQuoting(
      transaction,
      theirsAlone.map(({ id }) => id),
    );
    await publish(
      transaction,
      shared.map((record) => edited(record, { createdBy: null })),
    );
    await pace();
  }
}

async function eraseImages(transaction, attachments) {
  const keys = attachments.map(({ mediaKey }) => mediaKey);
  const records = [];
  for (const id of new Set(attachments.map(({ holderId }) => holderId))) {
    const record = await findRecord(transaction.tx, id);
    if (record.entry) records.push(edited(record, { imageKeys: difference(record.entry.imageKeys, keys) }));
  }
  await publish(transaction, records);
}

/** Covers the families that the user has left, too. Points, badges and praise go with the user's row. */
export async function accountDeleted(transaction, user) {
  const { tx } = transaction;
  const attachments = await listImageAttachmentsOf(tx, user.id);
  const familyIds = union(
    await listFamilyIdsWithEntriesBy(tx, user.id),
    attachments.map(({ familyId }) => familyId),
  );
  for (const id of familyIds.sort()) {
    const locked = await withFamily(transaction, id);
    if (!locked.family) continue;
    await eraseAuthor(locked, user);
    await eraseImages(
      locked,
      attachments.filter(({ familyId }) => familyId === id),
    );
  }
  removeFilesAfterCommit(transaction, await deleteMediaOf(tx, user.id));
}
