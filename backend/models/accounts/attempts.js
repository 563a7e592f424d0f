import { sql } from 'kysely';

/** Counts one attempt, and returns how many the key's window now holds. */
export async function countAttempt(tx, key, now, windowMs) {
  await tx.deleteFrom('attempts').where('key', '=', key).where('expiresAt', '<=', now).execute();
  const { count } = await tx
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`attempts.count + 1` }))
    .returning('count')
    .executeTakeFirst();
  return count;
}

export const refundAttempt = (tx, key) =>
  tx
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', key)
    .execute();
