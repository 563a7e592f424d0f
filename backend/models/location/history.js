import { deletePointsUntil } from './points.js';
import { findTrack } from './tracks.js';

const LOGS = [
  ['spotEvents', 'userId'],
  ['notifications', 'userId'],
  ['notifications', 'aboutUserId'],
];

/** Deletes up to `limit` of the rows that a member's location has left, and returns how many went. */
export async function deleteHistoryOf(tx, userId, limit) {
  const track = await findTrack(tx, userId);
  let count = track ? await deletePointsUntil(tx, track.id, Number.MAX_SAFE_INTEGER, limit) : 0;
  for (const [table, column] of LOGS) {
    const some = tx
      .selectFrom(table)
      .select('id')
      .where(column, '=', userId)
      .limit(limit - count);
    count += Number((await tx.deleteFrom(table).where('id', 'in', some).executeTakeFirst()).numDeletedRows);
  }
  return count;
}
