import { sql } from 'kysely';

/** Counts one attempt, and returns the `count` that the key's window now holds, and when it `expiresAt`. */
export async function countAttempt(tx, key, now, windowMs) {
  // A window that ends further off than its length was opened while the clock was ahead.
  const isOver = (row) => row('expiresAt', '<=', now).or('expiresAt', '>', now + 2 * windowMs);
  await tx.deleteFrom('attempts').where('key', '=', key).where(isOver).execute();
  return tx
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`attempts.count + 1` }))
    .returning(['count', 'expiresAt'])
    .executeTakeFirst();
}

export const refundAttempt = (tx, key) =>
  tx
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', key)
    .execute();
