// For each plan and assignee, `lateNotices` holds the start of the last occurrence that was judged.

export async function listJudgedIds(db, entryId, start) {
  const judged = db
    .selectFrom('lateNotices')
    .select('userId')
    .where('entryId', '=', entryId)
    .where('start', '=', start);
  return (await judged.execute()).map(({ userId }) => userId);
}

export const saveJudged = (tx, { entryId, userId, start }) =>
  tx
    .insertInto('lateNotices')
    .values({ entryId, userId, start })
    .onConflict((conflict) => conflict.columns(['entryId', 'userId']).doUpdateSet({ start }))
    .execute();
