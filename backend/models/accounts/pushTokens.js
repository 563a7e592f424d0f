/** A device's token belongs to whoever registered it last. */
export const savePushToken = (tx, userId, token) =>
  tx
    .insertInto('pushTokens')
    .values({ token, userId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId }))
    .execute();

export const deletePushTokensOf = (tx, userId) => tx.deleteFrom('pushTokens').where('userId', '=', userId).execute();
