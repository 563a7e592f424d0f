import { bulkQuery } from '../../database/prepared.js';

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

export const isSpotIdTaken = async (db, id) =>
  Boolean(await db.selectFrom('spots').select('id').where('id', '=', id).executeTakeFirst());

const countChange = (tx, familyId) =>
  tx
    .updateTable('families')
    .set((row) => ({ spotsVersion: row('spotsVersion', '+', 1) }))
    .where('id', '=', familyId)
    .execute();

export async function saveSpot(tx, spot) {
  const row = { ...spot, watchedUserIds: JSON.stringify(spot.watchedUserIds) };
  await tx
    .insertInto('spots')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await countChange(tx, spot.familyId);
}

export async function deleteSpot(tx, { id, familyId }) {
  await tx.deleteFrom('spots').where('id', '=', id).execute();
  await countChange(tx, familyId);
}
