import { locking } from '../../database/dialect.js';
import { preparedQuery } from '../../database/prepared.js';

const families = (db) => db.selectFrom('families').selectAll();

const selectFamily = preparedQuery((db, { id }) => families(db).where('id', '=', id));

export const findFamily = async (db, id) => (await selectFamily(db, { id }))[0];

/** Every change to a family's data takes this lock first, so changes happen one after another in every process. */
export const lockFamily = (tx, id) => locking(tx, families(tx).where('id', '=', id)).executeTakeFirst();

export const findFamilyByInvite = (db, code) => families(db).where('inviteCode', '=', code).executeTakeFirst();

export const listFamiliesAfter = (db, id, limit) =>
  families(db).where('id', '>', id).orderBy('id').limit(limit).execute();

export const insertFamily = (tx, family) => tx.insertInto('families').values(family).returningAll().executeTakeFirst();

export const updateFamily = (tx, id, fields) =>
  tx.updateTable('families').set(fields).where('id', '=', id).returningAll().executeTakeFirst();

export const forgetSubscriber = (tx, userId) =>
  tx.updateTable('families').set({ planSubscriberId: null }).where('planSubscriberId', '=', userId).execute();

export const deleteFamily = (tx, id) => tx.deleteFrom('families').where('id', '=', id).execute();

export const hasAnyFamily = async (db) => Boolean(await families(db).limit(1).executeTakeFirst());
