import { conflict } from '../../errors.js';
import { lockUser } from '../../models/accounts/users.js';
import { inTransaction, withFamily } from '../transactions.js';

/**
 * For a change to an account that may or may not be in a family. `find(transaction)` gives the user, if there is one,
 * and `work(transaction, user)` gets them locked. Their family is locked first, as in every other transaction.
 */
export const inAccountTransaction = (context, find, work) =>
  inTransaction(context, async (plain) => {
    const found = await find(plain);
    const transaction = found?.familyId ? await withFamily(plain, found.familyId) : plain;
    const user = found && (await lockUser(plain.tx, found.id));
    if (user && user.familyId !== found.familyId)
      throw conflict('in_family', 'Your family has just changed. Try again');
    return work(transaction, user);
  });
