const marks = (db) => db.selectFrom('readMarks').selectAll('readMarks');

export const listMarksOf = (db, userId) => marks(db).where('userId', '=', userId).execute();

export const listMarksIn = (db, familyId, thread) =>
  marks(db)
    .innerJoin('users', 'users.id', 'readMarks.userId')
    .where('users.familyId', '=', familyId)
    .where('thread', '=', thread)
    .execute();

/** A mark never moves back. Returns whether it moved. */
export async function raiseMark(tx, mark) {
  const raised = await tx
    .insertInto('readMarks')
    .values(mark)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'thread'])
        .doUpdateSet({ position: mark.position })
        .where('readMarks.position', '<', mark.position),
    )
    .returning('position')
    .executeTakeFirst();
  return Boolean(raised);
}

export const deleteMarksOf = (tx, userId) => tx.deleteFrom('readMarks').where('userId', '=', userId).execute();

export const deleteMark = (tx, userId, thread) =>
  tx.deleteFrom('readMarks').where('userId', '=', userId).where('thread', '=', thread).execute();
