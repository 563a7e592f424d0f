import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { HttpError, conflict } from '../../errors.js';
import { findUserByEmail, insertUser, lockUser } from '../../models/accounts/users.js';
import { limitGuesses } from './attempts.js';
import { inTransaction } from '../transactions.js';
import { describeMe } from './me.js';
import { hashPassword, isPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { hashToken } from './tokens.js';

const wrongCredentials = () => new HttpError(401, 'wrong_credentials', 'Wrong e-mail or password');

/** Starts a session, and gives the reply that every way of signing in shares. */
export async function admit(transaction, user) {
  const token = await startSession(transaction, user.id);
  return {
    token,
    ...(await describeMe(transaction.tx, { ...user, session: { id: hashToken(token) } }, transaction.now)),
  };
}

export async function signUp(context, { email, password }) {
  const passwordHash = await hashPassword(password);
  return inTransaction(context, async (transaction) => {
    const user = await insertUser(transaction.tx, {
      id: randomUUID(),
      email,
      passwordHash,
      createdAt: transaction.now,
    });
    if (!user) throw conflict('email_taken', 'This address already has an account. Sign in instead', 'email');
    return admit(transaction, user);
  });
}

/** Returns the user if the password is theirs. Wrong guesses are limited. */
export function checkPassword(context, { email, password }, address) {
  const limits = [
    { key: `password:${email}:${address}`, max: 10, windowMs: 15 * MINUTE },
    { key: `password:${email}`, max: 100, windowMs: HOUR },
  ];
  return limitGuesses(context, limits, 'Too many wrong passwords. Try again later', async () => {
    const user = await findUserByEmail(context.db.read, email);
    return (await isPassword(user?.passwordHash, password)) ? user : undefined;
  });
}

export async function signIn(context, credentials, address) {
  const checked = await checkPassword(context, credentials, address);
  if (!checked) throw wrongCredentials();
  return inTransaction(context, async (transaction) => {
    // The password may have been ended while it was being checked.
    const user = await lockUser(transaction.tx, checked.id);
    if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
    return admit(transaction, user);
  });
}
