import lodash from 'lodash';

const IDS_PER_STATEMENT = 500;

export const findMedia = (db, key) => db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();

/** Returns the row, or undefined if the key is taken. */
export const insertMedia = (tx, media) =>
  tx
    .insertInto('media')
    .values(media)
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returningAll()
    .executeTakeFirst();

export const setMediaExpiry = (tx, key, expiresAt) =>
  tx.updateTable('media').set({ expiresAt }).where('key', '=', key).execute();

export async function sumMediaBytes(db, familyId) {
  const { bytes } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum('bytes').as('bytes'))
    .where('familyId', '=', familyId)
    .executeTakeFirst();
  return bytes ?? 0;
}

export const listMediaFiles = async (db, familyId) =>
  (await db.selectFrom('media').select('file').where('familyId', '=', familyId).execute()).map(({ file }) => file);

export const insertAttachment = (tx, mediaKey, holderId) =>
  tx
    .insertInto('attachments')
    .values({ mediaKey, holderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export async function listHolderIds(db, mediaKey) {
  const rows = await db.selectFrom('attachments').select('holderId').where('mediaKey', '=', mediaKey).execute();
  return rows.map(({ holderId }) => holderId);
}

/** The entries that show any of a user's images, as `{holderId, mediaKey, familyId}`. */
export const listImageAttachmentsOf = (db, uploaderId) =>
  db
    .selectFrom('media')
    .innerJoin('attachments', 'mediaKey', 'key')
    .select(['holderId', 'mediaKey', 'familyId'])
    .where('uploaderId', '=', uploaderId)
    .where('kind', '=', 'image')
    .execute();

// Each of these returns the `{familyId, file}` of the rows that went.
const deleteMedia = (tx) => tx.deleteFrom('media').returning(['familyId', 'file']);

/** Takes media of one `kind` off its holders, all of it or only one `key`, and deletes what no other holds. */
export async function deleteAttachments(tx, { kind, holderIds, key }) {
  const deleted = [];
  for (const ids of lodash.chunk(holderIds, IDS_PER_STATEMENT)) {
    const detached = await tx
      .deleteFrom('attachments')
      .where('holderId', 'in', ids)
      .$if(Boolean(key), (query) => query.where('mediaKey', '=', key))
      // Phones choose ids, so an entry can have the same one as a message.
      .where(({ exists, selectFrom }) =>
        exists(selectFrom('media').select('key').whereRef('key', '=', 'mediaKey').where('kind', '=', kind)),
      )
      .returning('mediaKey')
      .execute();
    const detachedKeys = detached.map(({ mediaKey }) => mediaKey);
    if (detachedKeys.length === 0) continue;
    const stillHeld = tx.selectFrom('attachments').select('mediaKey').where('mediaKey', 'in', detachedKeys);
    deleted.push(
      ...(await deleteMedia(tx).where('key', 'in', detachedKeys).where('key', 'not in', stillHeld).execute()),
    );
  }
  return deleted;
}

export const deleteMediaOf = (tx, uploaderId) => deleteMedia(tx).where('uploaderId', '=', uploaderId).execute();

export function deleteExpiredMedia(tx, now, limit) {
  const expired = tx.selectFrom('media').select('key').where('expiresAt', '<=', now).limit(limit);
  // Asked twice, so that PostgreSQL looks again at a row that was attached meanwhile.
  return deleteMedia(tx).where('key', 'in', expired).where('expiresAt', '<=', now).execute();
}

export const insertAbandonedFolder = (tx, familyId) => tx.insertInto('abandonedFolders').values({ familyId }).execute();

export const listAbandonedFolders = (db) => db.selectFrom('abandonedFolders').selectAll().execute();

export const deleteAbandonedFolder = (tx, familyId) =>
  tx.deleteFrom('abandonedFolders').where('familyId', '=', familyId).execute();
