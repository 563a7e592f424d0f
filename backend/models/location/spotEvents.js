import { CLOCK_TOLERANCE_MS } from '@family/rules/stamps';
import { bulkQuery, preparedQuery } from '../../database/prepared.js';

export const toSpotEventRow = (userId, { spot, type, at, notBefore, passed, stay }, retentionMs) => ({
  userId,
  spotId: spot.id,
  spotName: spot.name,
  type,
  at,
  notBefore,
  passed,
  unheardMs: stay && stay.unheardMs,
  expiresAt: at + retentionMs,
});

export const insertSpotEvents = bulkQuery((db, rows) => db.insertInto('spotEvents').values(rows));

const confirm = preparedQuery((db, { userId, spotId, at, confirmedAt }) =>
  db
    .updateTable('spotEvents')
    .set({ confirmedAt })
    .where('userId', '=', userId)
    .where('at', '=', at)
    .where('spotId', '=', spotId)
    .returningAll(),
);

/** Returns the event, unless it has expired and gone in the meantime. */
export const confirmSpotEvent = async (tx, event) => (await confirm(tx, event))[0];

// Of two events at one instant, the departure happened first. One stamped by a fast clock must not lead the log.
const newestFirst = (db, userId, now) =>
  db
    .selectFrom('spotEvents')
    .selectAll()
    .where('userId', '=', userId)
    .where('at', '<=', now + CLOCK_TOLERANCE_MS)
    .where('expiresAt', '>', now)
    .orderBy('at', 'desc')
    .orderBy('type')
    .orderBy('id', 'desc');

export const listSpotEvents = (db, userId, { until, now, limit }) =>
  newestFirst(db, userId, now).where('at', '<=', until).limit(limit).execute();

export const findLastConfirmedEvent = (db, userId, now) =>
  newestFirst(db, userId, now).where('confirmedAt', 'is not', null).limit(1).executeTakeFirst();

export const deleteSpotEventsOf = (tx, userId) => tx.deleteFrom('spotEvents').where('userId', '=', userId).execute();
