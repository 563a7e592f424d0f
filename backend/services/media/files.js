import { deleteAbandonedFolder, insertAbandonedFolder } from '../../models/media/media.js';

const leaveToSweep = (log) => (error) => log.warn({ code: error.code }, 'left a media file for the sweep');

/** Files go only once their rows are gone for good. Whatever a crash leaves behind, the sweep finds. */
export function removeFilesAfterCommit({ context: { media, log }, afterCommit }, rows) {
  afterCommit(async () => {
    for (const { familyId, file } of rows) await media.remove(familyId, file).catch(leaveToSweep(log));
  });
}

export async function removeAbandonedFolder({ db, media }, familyId) {
  await media.removeFamily(familyId);
  await db.write((tx) => deleteAbandonedFolder(tx, familyId));
}

export async function abandonFolder({ context, tx, family, afterCommit }) {
  await insertAbandonedFolder(tx, family.id);
  afterCommit(() => removeAbandonedFolder(context, family.id).catch(leaveToSweep(context.log)));
}
