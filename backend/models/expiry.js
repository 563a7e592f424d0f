const KEYS = { attempts: 'key', spotEvents: 'id', notifications: 'id' };

export const EXPIRING_TABLES = Object.keys(KEYS);

/** Deletes up to `limit` expired rows, and returns how many went. */
export async function deleteExpired(tx, table, now, limit) {
  const expired = tx.selectFrom(table).select(KEYS[table]).where('expiresAt', '<=', now).limit(limit);
  const { numDeletedRows } = await tx.deleteFrom(table).where(KEYS[table], 'in', expired).executeTakeFirst();
  return Number(numDeletedRows);
}

const HISTORY = [
  { table: 'points', owner: 'trackId', time: 'recordedAt' },
  { table: 'spotEvents', owner: 'userId', time: 'at' },
  { table: 'notifications', owner: 'userId', time: 'at' },
];

/** Gives a member's unexpired history a new retention. Points older than it are left for the batched cleanup. */
export async function restampHistory(tx, { trackId, userId }, retentionMs, now) {
  for (const { table, owner, time } of HISTORY) {
    const ownerId = { trackId, userId }[owner];
    const isKept = (row) => (table === 'points' ? row(time, '>', now - retentionMs) : row.lit(true));
    await tx.deleteFrom(table).where(owner, '=', ownerId).where(isKept).where('expiresAt', '<=', now).execute();
    await tx
      .updateTable(table)
      .set((row) => ({ expiresAt: row(time, '+', retentionMs) }))
      .where(owner, '=', ownerId)
      .where(isKept)
      .execute();
  }
}
