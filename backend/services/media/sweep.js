import { HOUR } from '@family/rules/time/durations';
import { findFamily } from '../../models/families/families.js';
import { deleteExpiredMedia, listAbandonedFolders, listMediaFiles } from '../../models/media/media.js';
import { inBatches } from '../steps.js';
import { inTransaction } from '../transactions.js';
import { removeAbandonedFolder, removeFilesAfterCommit } from './files.js';

// A file is on disk a moment before its row is.
const UPLOAD_GRACE_MS = HOUR;

const deleteSomeExpired = (context, limit) =>
  inTransaction(context, async (transaction) => {
    const rows = await deleteExpiredMedia(transaction.tx, transaction.now, limit);
    removeFilesAfterCommit(transaction, rows);
    return rows.length;
  });

async function removeStrayFiles({ db, media }, familyId) {
  const files = await media.listFilesBefore(familyId, Date.now() - UPLOAD_GRACE_MS);
  const known = new Set(await listMediaFiles(db.read, familyId));
  for (const file of files) if (!known.has(file)) await media.remove(familyId, file);
}

/** Removes uploads that were never attached, and files that a crash left with no row. */
export async function sweepMedia(context) {
  const { db, media, stopping } = context;
  await inBatches((limit) => deleteSomeExpired(context, limit), stopping);

  for (const { familyId } of await listAbandonedFolders(db.read)) await removeAbandonedFolder(context, familyId);

  for (const familyId of await media.listFamilyIds()) {
    if (stopping.aborted) return;
    // A server started on the wrong database, or on one that awaits a restore, must not take every file for stray.
    if (await findFamily(db.read, familyId)) await removeStrayFiles(context, familyId);
  }
}
