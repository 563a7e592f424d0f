import { randomUUID } from 'node:crypto';
import { HOUR } from '@family/rules/time/durations';
import { LINK_LIFE_MS, LINK_MINUTES } from '@family/rules/accounts/signInLinkSchemas';
import { conflict, HttpError } from '../../errors.js';
import { deletePushTokensOf } from '../../models/accounts/pushTokens.js';
import { deleteSessionsOf } from '../../models/accounts/sessions.js';
import {
  deleteExpiredLinksTo,
  deleteLinksTo,
  findLink,
  insertLink,
  listLapsedAddresses,
  takeLink,
} from '../../models/accounts/signInLinks.js';
import { findUserByEmail, insertUser, lockUser, updateUser } from '../../models/accounts/users.js';
import { admit, checkPassword } from './accounts.js';
import { spendAttempt } from './attempts.js';
import { inTransaction } from '../transactions.js';
import { hashPassword } from './passwords.js';
import { disconnectSessions } from './sessions.js';
import { hashToken, newToken } from './tokens.js';

const linkExpired = () => new HttpError(401, 'link_expired', 'This link has expired or was already used');

function wrongPassword() {
  const message = 'That is not the password of this account';
  return new HttpError(401, 'wrong_credentials', message, { password: message });
}

/** Anyone can sign up with any address, so until a link proves it, the password may be a stranger's. */
const hasUnprovenPassword = (user) => Boolean(user?.passwordHash) && user.emailProvenAt === null;

const mailWith = (link) => ({
  subject: 'Your sign-in link for Family Planner',
  text: [
    'Open this link to sign in to Family Planner:',
    link,
    `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this mail and pass it on to nobody.`,
  ].join('\n\n'),
});

/** Does the same whether or not the address has an account, so the reply tells nobody which. */
export async function requestLink(context, { email }, address) {
  const { config, db, log, mailer } = context;
  const limits = [
    { key: `link:${email}:${address}`, max: 5, windowMs: HOUR },
    { key: `link:${email}`, max: 15, windowMs: HOUR },
    { key: `link-from:${address}`, max: 30, windowMs: HOUR },
  ];
  await spendAttempt(context, limits, 'Too many links were asked for. Try again in an hour');
  const token = newToken();
  await db.write((tx) => insertLink(tx, { id: hashToken(token), email, expiresAt: Date.now() + LINK_LIFE_MS }));
  try {
    await mailer.send({ to: email, ...mailWith(`${config.publicUrl}/sign-in-link?token=${token}`) });
  } catch ({ code, responseCode }) {
    // A mail server's own words often quote the address.
    log.error({ code, responseCode }, 'could not send a sign-in link');
    throw new HttpError(503, 'mail_failed', 'The mail could not be sent. Check the address, or try again later');
  }
  return { delivery: mailer.delivery };
}

/** Uses nothing up, so a mail scanner that opens the link does no harm. */
export async function previewLink({ db }, { token }) {
  const link = await findLink(db.read, hashToken(token), Date.now());
  if (!link) throw linkExpired();
  return { email: link.email, asksPassword: hasUnprovenPassword(await findUserByEmail(db.read, link.email)) };
}

async function lockOrCreateUser({ tx, now }, email) {
  const created = await insertUser(tx, { id: randomUUID(), email, createdAt: now });
  return created ?? lockUser(tx, (await findUserByEmail(tx, email)).id);
}

async function endSignIns(transaction, user) {
  const { context, tx, afterCommit } = transaction;
  disconnectSessions(transaction, await deleteSessionsOf(tx, user.id));
  await deletePushTokensOf(tx, user.id);
  if (user.familyId) afterCommit(() => context.realtime.toFamily(user.familyId, 'changed', { topics: ['members'] }));
}

/** Ends every link to an address, and the mail that holds them if it is still here. */
export async function forgetLinksTo({ context, tx, afterCommit }, email) {
  await deleteLinksTo(tx, email);
  afterCommit(() =>
    context.mailer.withdraw(email).catch((error) => context.log.warn({ err: error }, 'could not delete a mail')),
  );
}

export async function redeemLink(context, { token, password, endPassword, newPassword }, address) {
  const { email, asksPassword } = await previewLink(context, { token });
  const checked = asksPassword && password ? await checkPassword(context, { email, password }, address) : undefined;
  if (asksPassword && password && !checked) throw wrongPassword();
  const newHash = newPassword && (await hashPassword(newPassword));

  return inTransaction(context, async (transaction) => {
    const user = await lockOrCreateUser(transaction, email);
    if (!(await takeLink(transaction.tx, hashToken(token), transaction.now))) throw linkExpired();
    const distrustsPassword = hasUnprovenPassword(user) && user.passwordHash !== checked?.passwordHash;
    if (distrustsPassword && !endPassword) {
      throw conflict('password_needed', "Enter this account's password, or go on without it", 'password');
    }
    // Whoever knew a password that ends, or holds a lost phone, must not stay signed in.
    if (distrustsPassword || newHash) await endSignIns(transaction, user);
    await forgetLinksTo(transaction, email);
    const passwordHash = newHash ?? (distrustsPassword ? null : user.passwordHash);
    const emailProvenAt = user.emailProvenAt ?? transaction.now;
    return admit(transaction, await updateUser(transaction.tx, user.id, { passwordHash, emailProvenAt }));
  });
}

export async function dropLapsedLinks({ db, mailer }) {
  for (const { email } of await listLapsedAddresses(db.read, Date.now())) {
    await mailer.withdraw(email);
    await db.write((tx) => deleteExpiredLinksTo(tx, email, Date.now()));
  }
}

export const jobs = [{ name: 'sign-in links', pattern: '*/5 * * * *', run: dropLapsedLinks }];
