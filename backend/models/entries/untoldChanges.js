// Each row is an entry as it was `before` others changed it, for one of its assignees, who has not been told yet.

/** A row that is already there keeps its first state and time. */
export const saveUntoldChanges = (tx, rows) =>
  tx
    .insertInto('untoldChanges')
    .values(rows.map((row) => ({ ...row, before: JSON.stringify(row.before) })))
    .onConflict((conflict) =>
      conflict.columns(['readerId', 'entryId']).doUpdateSet(({ ref }) => ({ changedBy: ref('excluded.changedBy') })),
    )
    .execute();

/** Each reader's `{readerId, since}`, for the change that has waited longest. */
export const listLongestWaits = (db, readerIds) =>
  db
    .selectFrom('untoldChanges')
    .select(({ fn }) => ['readerId', fn.min('since').as('since')])
    .where('readerId', 'in', readerIds)
    .groupBy('readerId')
    .execute();

export async function takeUntoldChanges(tx, readerId) {
  const rows = await tx.deleteFrom('untoldChanges').where('readerId', '=', readerId).returningAll().execute();
  return rows.map((row) => ({ ...row, before: JSON.parse(row.before) }));
}

export const deleteUntoldChange = (tx, readerId, entryId) =>
  tx.deleteFrom('untoldChanges').where('readerId', '=', readerId).where('entryId', '=', entryId).execute();

export const deleteUntoldChangesOf = (tx, userId) =>
  tx
    .deleteFrom('untoldChanges')
    .where((row) => row.or([row('readerId', '=', userId), row('changedBy', '=', userId)]))
    .execute();
