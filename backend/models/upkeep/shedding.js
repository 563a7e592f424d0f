import { sql } from 'kysely';

// Rows that go with their owner, as `[table, column]`. One with `keptAs`, its table's key, only loses the reference.
const LOGS = [
  ['spotEvents', 'userId'],
  ['notifications', 'userId'],
  ['notifications', 'aboutUserId'],
];
const SCORES = [
  ['pointEvents', 'userId'],
  ['ticks', 'userId', { keptAs: ['id'] }],
  ['ticks', 'earnerId', { keptAs: ['id'] }],
  ['marks', 'doneBy', { keptAs: ['entryId', 'slot'] }],
];
const FAMILY_CONTENT = [
  ['messages', 'familyId'],
  ['entries', 'familyId'],
];

async function shedSome(tx, holders, ownerId, limit) {
  let count = 0;
  for (const [table, column, { keptAs } = {}] of holders) {
    if (count === limit) break;
    const key = keptAs ?? ['id'];
    const some = tx
      .selectFrom(table)
      .select(key)
      .where(column, '=', ownerId)
      .limit(limit - count);
    const change = keptAs ? tx.updateTable(table).set({ [column]: null }) : tx.deleteFrom(table);
    const result = await change
      .where(sql`(${sql.join(key.map((name) => sql.ref(name)))})`, 'in', some)
      .executeTakeFirst();
    count += Number(result.numUpdatedRows ?? result.numDeletedRows);
  }
  return count;
}

// Each does ahead, for up to `limit` rows, what deleting the owner would do. It returns how many.

export const shedLogsOf = (tx, userId, limit) => shedSome(tx, LOGS, userId, limit);
export const shedScoresOf = (tx, userId, limit) => shedSome(tx, SCORES, userId, limit);
export const shedContentOf = (tx, familyId, limit) => shedSome(tx, FAMILY_CONTENT, familyId, limit);
