import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { isDuplicate } from '../../database/dialect.js';
import { HttpError, conflict } from '../../errors.js';
import { deletePairingFor } from '../../models/accounts/pairings.js';
import { findUserByEmail, insertUser, updateUser } from '../../models/accounts/users.js';
import { inMemberTransaction, inTransaction } from '../transactions.js';
import { inAccountTransaction } from './accountTransaction.js';
import { limitGuesses } from './attempts.js';
import { describeMe, readMe } from './me.js';
import { hashPassword, isPassword } from './passwords.js';
import { repeatable, startSignIn } from './signIns.js';
import { requireRightToSignUp } from './signUpGate.js';

const wrongCredentials = () => new HttpError(401, 'wrong_credentials', 'Wrong e-mail or password');
const emailTaken = (cure) => conflict('email_taken', `This address already has an account. ${cure}`, 'email');

async function createAccount(context, { email, password, device, ...invite }, address) {
  await requireRightToSignUp(context, invite, address);
  const passwordHash = await hashPassword(password);
  return inTransaction(context, async (transaction) => {
    const user = await insertUser(transaction.tx, {
      id: randomUUID(),
      email,
      passwordHash,
      createdAt: transaction.now,
    });
    if (!user) throw emailTaken('Sign in instead');
    return startSignIn(transaction, user, device);
  });
}

/** Returns the user if the password is theirs. Wrong guesses count against the `limits`. */
export const checkPassword = (context, { email, password }, limits, wayIn) =>
  limitGuesses(context, limits, { cause: 'Too many wrong passwords', wayIn }, async () => {
    const user = await findUserByEmail(context.db.read, email);
    return (await isPassword(user?.passwordHash, password)) ? user : undefined;
  });

const limitsOn = (email, address) => [
  { key: `password:${email}:${address}`, max: 10, windowMs: 15 * MINUTE },
  { key: `password:${email}`, max: 100, windowMs: HOUR },
];

async function signInByPassword(context, { email, password, device }, address) {
  const checked = await checkPassword(
    context,
    { email, password },
    limitsOn(email, address),
    'sign in by a mailed link',
  );
  if (!checked) throw wrongCredentials();
  return inAccountTransaction(
    context,
    ({ tx }) => findUserByEmail(tx, email),
    (transaction, user) => {
      // The password may have been ended while it was being checked.
      if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
      return startSignIn(transaction, user, device);
    },
  );
}

const credentialsOf = ({ email, password }) => [email, password];

export const signUp = repeatable(credentialsOf, createAccount);
export const signIn = repeatable(credentialsOf, signInByPassword);

/** Makes a paired member an ordinary one. A repeat changes nothing. */
export async function addAddress(context, user, { email, password }, address) {
  // A repeat tells whether a password is right, so it counts as a guess.
  if (user.email === email && (await checkPassword(context, { email, password }, limitsOn(email, address)))) {
    return readMe(context, user);
  }
  const passwordHash = await hashPassword(password);
  return inMemberTransaction(context, user, async ({ tx, now, member, announce }) => {
    if (member.email) throw conflict('has_address', 'This account already has an address');
    await deletePairingFor(tx, member.id);
    announce('me', 'members');
    const changed = await updateUser(tx, member.id, { email, passwordHash }).catch((error) => {
      throw isDuplicate(error) ? emailTaken('Use another') : error;
    });
    return describeMe(tx, { ...changed, session: user.session }, now);
  });
}
