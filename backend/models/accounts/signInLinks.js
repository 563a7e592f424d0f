const live = (id, now) => (row) => row('id', '=', id).and('expiresAt', '>', now);

export const insertLink = (tx, link) => tx.insertInto('signInLinks').values(link).execute();

export const findLink = (db, id, now) =>
  db.selectFrom('signInLinks').selectAll().where(live(id, now)).executeTakeFirst();

/** Deletes a link that still works and returns it, so that of two calls at once only one gets it. */
export const takeLink = (tx, id, now) =>
  tx.deleteFrom('signInLinks').where(live(id, now)).returningAll().executeTakeFirst();

export const deleteLinksTo = (tx, email) => tx.deleteFrom('signInLinks').where('email', '=', email).execute();

/** Addresses whose every link has expired. */
export const listLapsedAddresses = (db, now) =>
  db
    .selectFrom('signInLinks')
    .select('email')
    .groupBy('email')
    .having(({ fn }) => fn.max('expiresAt'), '<=', now)
    .execute();

export const deleteExpiredLinksTo = (tx, email, now) =>
  tx.deleteFrom('signInLinks').where('email', '=', email).where('expiresAt', '<=', now).execute();

export const findLiveLinkTo = (db, email, now) =>
  db.selectFrom('signInLinks').select('id').where('email', '=', email).where('expiresAt', '>', now).executeTakeFirst();
