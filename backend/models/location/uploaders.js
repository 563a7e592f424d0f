import { bulkQuery } from '../../database/prepared.js';
import { isPostgres } from '../../database/dialect.js';

const signIns = (db, sessionIds) =>
  db.selectFrom('sessions').innerJoin('users', 'users.id', 'sessions.userId').where('sessions.id', 'in', sessionIds);

// In the order of their ids, so that two batches cannot deadlock.
const lockFamilies = (tx, sessionIds) =>
  tx
    .selectFrom('families')
    .select('id')
    .where('id', 'in', signIns(tx, sessionIds).select('users.familyId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

const select = bulkQuery((db, sessionIds) =>
  signIns(db, sessionIds)
    .leftJoin('families', 'families.id', 'users.familyId')
    .leftJoin('tracks', 'tracks.userId', 'users.id')
    .select((row) => [
      'sessions.id as sessionId',
      'sessions.userId',
      'lastUsedAt',
      'acknowledgedId',
      'familyId',
      'shareLocation',
      'sharingChangedAt',
      row('sharingSessionId', '=', row.ref('sessions.id')).as('isReporting'),
      'planExpiresAt',
      'historyDays',
      'spotsVersion',
      'tracks.id as trackId',
      'tracks.state as trackState',
      'tail',
      row
        .exists(
          row
            .selectFrom('notifications')
            .select('notifications.id')
            .whereRef('notifications.userId', '=', 'sessions.userId')
            .whereRef('notifications.id', '>', 'acknowledgedId'),
        )
        .as('hasUnacknowledged'),
      row
        .exists(row.selectFrom('warnings').select('warnings.id').whereRef('warnings.userId', '=', 'sessions.userId'))
        .as('hasWarnings'),
    ]),
);

/** All that an upload needs to know of its sender, for a whole batch, with the senders' families locked. */
export async function lockUploaders(tx, sessionIds) {
  if (isPostgres(tx)) await lockFamilies(tx, sessionIds);
  return (await select(tx, sessionIds)).rows;
}
