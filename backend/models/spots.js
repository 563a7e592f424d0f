import { bulkQuery } from '../database/bulk.js';

const toSpot = (row) => ({
  ...row,
  watchedUserIds: JSON.parse(row.watchedUserIds),
  notifyArrive: Boolean(row.notifyArrive),
  notifyDepart: Boolean(row.notifyDepart),
});

const select = bulkQuery((db, familyIds) =>
  db.selectFrom('spots').selectAll().where('familyId', 'in', familyIds).orderBy('familyId').orderBy('position'),
);

export const listSpotsOfFamilies = async (db, familyIds) => (await select(db, familyIds)).rows.map(toSpot);

/** A family's spots, oldest first. */
export const listSpots = (db, familyId) => listSpotsOfFamilies(db, [familyId]);

export function saveSpot(tx, spot) {
  const row = { ...spot, watchedUserIds: JSON.stringify(spot.watchedUserIds) };
  return tx
    .insertInto('spots')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export const deleteSpot = (tx, id) => tx.deleteFrom('spots').where('id', '=', id).execute();
