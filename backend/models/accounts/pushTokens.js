/** A device's token belongs to the sign-in that registered it last, and ends with that sign-in. */
export const savePushToken = (tx, { token, ...owner }) =>
  tx
    .insertInto('pushTokens')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
