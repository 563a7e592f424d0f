const purchases = (db) => db.selectFrom('purchases').selectAll();

export const findPurchase = (db, id) => purchases(db).where('id', '=', id).executeTakeFirst();

/** The one that lasts longest comes first. */
export const listPurchases = (db, familyId) =>
  purchases(db).where('familyId', '=', familyId).orderBy('expiresAt', 'desc').execute();

export const listPurchasesDue = (db, now, limit) =>
  purchases(db).where('checkAt', '<=', now).orderBy('checkAt').limit(limit).execute();

/** Saves a purchase for its family. Returns undefined, and changes nothing, if another family holds it. */
export const claimPurchase = (tx, { id, ...fields }) =>
  tx
    .insertInto('purchases')
    .values({ id, ...fields })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(fields).where('purchases.familyId', '=', fields.familyId),
    )
    .returning('id')
    .executeTakeFirst();

const thatOf =
  ({ id, familyId }) =>
  (row) =>
    row.and({ id, familyId });

export const updatePurchase = (tx, purchase, fields) =>
  tx.updateTable('purchases').set(fields).where(thatOf(purchase)).execute();

export const deletePurchase = (tx, purchase) => tx.deleteFrom('purchases').where(thatOf(purchase)).execute();
