export const listDueLateChecks = (db, now) =>
  db.selectFrom('entries').select(['id', 'familyId']).where('lateCheckAt', '<=', now).execute();

export const setLateCheck = (tx, id, lateCheckAt) =>
  tx.updateTable('entries').set({ lateCheckAt }).where('id', '=', id).execute();

/** Returns false if the family has already been told that this member is late for this start. */
export async function claimLateNotice(tx, { entryId, userId, start }) {
  const claimed = await tx
    .insertInto('lateNotices')
    .values({ entryId, userId, start })
    .onConflict((conflict) =>
      conflict.columns(['entryId', 'userId']).doUpdateSet({ start }).where('lateNotices.start', '!=', start),
    )
    .returning('start')
    .executeTakeFirst();
  return Boolean(claimed);
}
