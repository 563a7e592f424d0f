import { ALERT_TOGGLES } from '@family/rules/accounts/accountSchemas';
import { locking } from '../../database/dialect.js';
import { preparedQuery } from '../../database/prepared.js';

const ALL_ON = Object.fromEntries(ALERT_TOGGLES.map((toggle) => [toggle, true]));

/** `hasPhone` is false for a member whom the organiser added, until a phone is paired for them. */
export const toUser = (row) =>
  row && {
    ...row,
    hasPhone: row.email !== null || row.pairedAt !== null,
    shareLocation: Boolean(row.shareLocation),
    notify: { ...ALL_ON, ...JSON.parse(row.notify) },
  };

const users = (db) => db.selectFrom('users').selectAll();

export const findUser = async (db, id) => toUser(await users(db).where('id', '=', id).executeTakeFirst());

export const lockUser = async (tx, id) => toUser(await locking(tx, users(tx).where('id', '=', id)).executeTakeFirst());

export const findUserByEmail = async (db, email) =>
  toUser(await users(db).where('email', '=', email).executeTakeFirst());

const selectMembers = preparedQuery((db, { familyId }) =>
  users(db).where('familyId', '=', familyId).orderBy('joinedAt').orderBy('id'),
);

/** A family's members, in the order in which they joined. */
export const listMembers = async (db, familyId) => (await selectMembers(db, { familyId })).map(toUser);

/** Returns the new user, or undefined if the address or the id is taken. */
export async function insertUser(tx, fields) {
  const row = await tx
    .insertInto('users')
    .values({ notify: '{}', shareLocation: false, sharingChangedAt: 0, ...fields })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return toUser(row);
}

export async function updateUser(tx, id, { notify, ...fields }) {
  const row = await tx
    .updateTable('users')
    .set({ ...fields, notify: notify && JSON.stringify(notify) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return toUser(row);
}

export const deleteUser = (tx, id) => tx.deleteFrom('users').where('id', '=', id).execute();
