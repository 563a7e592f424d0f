import { bulkQuery } from '../database/bulk.js';

export const insertSpotEvents = bulkQuery((db, rows) => db.insertInto('spotEvents').values(rows));

/** Returns the event, unless it has expired and gone in the meantime. */
export const confirmSpotEvent = (tx, { userId, spotId, at, confirmedAt }) =>
  tx
    .updateTable('spotEvents')
    .set({ confirmedAt })
    .where('userId', '=', userId)
    .where('at', '=', at)
    .where('spotId', '=', spotId)
    .returningAll()
    .executeTakeFirst();

// Of two events at one instant, the departure happened first.
const newestFirst = (db, userId, now) =>
  db
    .selectFrom('spotEvents')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('at', 'desc')
    .orderBy('type')
    .orderBy('id', 'desc');

export const listSpotEvents = (db, userId, { until, now, limit }) =>
  newestFirst(db, userId, now).where('at', '<=', until).limit(limit).execute();

export const findLastConfirmedEvent = (db, userId, now) =>
  newestFirst(db, userId, now).where('confirmedAt', 'is not', null).limit(1).executeTakeFirst();

export const deleteSpotEventsOf = (tx, userId) => tx.deleteFrom('spotEvents').where('userId', '=', userId).execute();
