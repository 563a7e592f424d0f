const LOGS = [
  ['spotEvents', 'userId'],
  ['notifications', 'userId'],
  ['notifications', 'aboutUserId'],
];
const FAMILY_CONTENT = [
  ['messages', 'familyId'],
  ['entries', 'familyId'],
];

async function deleteSome(tx, holders, ownerId, limit) {
  let count = 0;
  for (const [table, column] of holders) {
    if (count === limit) break;
    const some = tx
      .selectFrom(table)
      .select('id')
      .where(column, '=', ownerId)
      .limit(limit - count);
    count += Number((await tx.deleteFrom(table).where('id', 'in', some).executeTakeFirst()).numDeletedRows);
  }
  return count;
}

// Each deletes up to `limit` of the rows that are about to go with their owner, and returns how many went.

export const deleteLogsOf = (tx, userId, limit) => deleteSome(tx, LOGS, userId, limit);
export const deleteContentOf = (tx, familyId, limit) => deleteSome(tx, FAMILY_CONTENT, familyId, limit);
