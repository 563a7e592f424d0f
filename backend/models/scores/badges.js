/** Skips the badges that their members already have, and returns the rest. */
export const insertBadges = (tx, badges) =>
  tx
    .insertInto('badges')
    .values(badges)
    .onConflict((conflict) => conflict.doNothing())
    .returning('badgeCode')
    .execute();

/** The badges of a family's members, oldest first, each with the members who have praised it. */
export async function listBadges(db, familyId) {
  const memberIds = db.selectFrom('users').select('id').where('familyId', '=', familyId);
  const [badges, praises] = await Promise.all([
    db.selectFrom('badges').selectAll().where('userId', 'in', memberIds).orderBy('id').execute(),
    db.selectFrom('praises').selectAll().where('userId', 'in', memberIds).orderBy('id').execute(),
  ]);
  return badges.map((badge) => ({
    ...badge,
    praisedBy: praises.filter(({ badgeId }) => badgeId === badge.id).map(({ userId }) => userId),
  }));
}

export const insertPraise = (tx, badgeId, userId) => tx.insertInto('praises').values({ badgeId, userId }).execute();
