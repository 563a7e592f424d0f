/** Returns undefined if the code is in use. */
export const insertPairing = (tx, pairing) =>
  tx
    .insertInto('pairings')
    .values(pairing)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

/** With the id of the member who showed it as `shownBy`. */
export const findPairing = (db, id) =>
  db
    .selectFrom('pairings')
    .innerJoin('sessions', 'sessions.id', 'pairings.shownBySessionId')
    .selectAll('pairings')
    .select('sessions.userId as shownBy')
    .where('pairings.id', '=', id)
    .executeTakeFirst();

export const deletePairingFor = (tx, userId) => tx.deleteFrom('pairings').where('userId', '=', userId).execute();

export const deletePairingsShownBy = (tx, userId) =>
  tx
    .deleteFrom('pairings')
    .where('shownBySessionId', 'in', tx.selectFrom('sessions').select('id').where('userId', '=', userId))
    .execute();
