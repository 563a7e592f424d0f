import { EVERYTHING } from '@family/rules/alerts/choices';

export const toChoices = (stored) => ({ ...EVERYTHING, ...JSON.parse(stored ?? '{}') });

export async function findChoices(db, userId) {
  const row = await db.selectFrom('alertChoices').select('choices').where('userId', '=', userId).executeTakeFirst();
  return toChoices(row?.choices);
}

export function saveChoices(tx, userId, given) {
  const choices = JSON.stringify(given);
  return tx
    .insertInto('alertChoices')
    .values({ userId, choices })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ choices }))
    .execute();
}

export const deleteChoices = (tx, userId) => tx.deleteFrom('alertChoices').where('userId', '=', userId).execute();
