const checkIns = (db) => db.selectFrom('checkIns').selectAll();
const involving = (userId) => (row) => row.or([row('userId', '=', userId), row('askedId', '=', userId)]);

export const findCheckIn = (db, id) => checkIns(db).where('id', '=', id).executeTakeFirst();

/** Those that nobody has ended, newest first. */
export const listOpenCheckIns = (db, familyId, now) =>
  checkIns(db)
    .where('familyId', '=', familyId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();

/** Returns undefined if the id is taken. */
export const insertCheckIn = (tx, checkIn) =>
  tx
    .insertInto('checkIns')
    .values(checkIn)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateCheckIn = (tx, id, fields) =>
  tx.updateTable('checkIns').set(fields).where('id', '=', id).returningAll().executeTakeFirst();

/** Returns the rows that went. */
export const deleteCheckInsInvolving = (tx, userId) =>
  tx.deleteFrom('checkIns').where(involving(userId)).returning('id').execute();

/** Returns the rows that now have no answer. */
export const clearAnswersBy = (tx, userId) =>
  tx
    .updateTable('checkIns')
    .set({ answeredBy: null, answeredAt: null })
    .where('answeredBy', '=', userId)
    .returningAll()
    .execute();
