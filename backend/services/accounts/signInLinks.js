import { randomUUID } from 'node:crypto';
import { isUnexpired } from '@family/rules/accounts/lifetimes';
import { LINK_LIFE_MS } from '@family/rules/accounts/signInLinkSchemas';
import { conflict, HttpError } from '../../errors.js';
import { findSession } from '../../models/accounts/sessions.js';
import { findLink, takeLink } from '../../models/accounts/signInLinks.js';
import { findUserByEmail, insertUser, updateUser } from '../../models/accounts/users.js';
import { checkPassword } from './accounts.js';
import { inAccountTransaction } from './accountTransaction.js';
import { forgetLinksTo } from './linkMail.js';
import { hashPassword } from './passwords.js';
import { isLive } from './sessions.js';
import { describeSignIn, endSignIns, repeatable, startSignIn } from './signIns.js';
import { needsInvite, requireRightToSignUp } from './signUpGate.js';
import { hashToken } from './tokens.js';

const linkExpired = () => new HttpError(401, 'link_expired', 'This link has expired or was already used');

function wrongPassword() {
  const message = 'That is not the password of this account';
  return new HttpError(401, 'wrong_credentials', message, { password: message });
}

/** Anyone can sign up with any address, so until a link proves it, the password may be a stranger's. */
const hasUnprovenPassword = (user) => Boolean(user?.passwordHash) && user.emailProvenAt === null;

/** The user's own sign-in with this id, if it is one. */
async function findOwnSession(db, user, id) {
  const session = user && id && (await findSession(db, id));
  return session && session.userId === user.id && isLive(session, Date.now()) ? session : undefined;
}

async function readLink({ db }, token) {
  const link = await findLink(db.read, hashToken(token), Date.now());
  if (!link || !isUnexpired(link.expiresAt, LINK_LIFE_MS, Date.now())) throw linkExpired();
  return { ...link, user: await findUserByEmail(db.read, link.email) };
}

/** Uses nothing up, so a mail scanner that opens the link does no harm. */
export async function previewLink(context, { token }, heldToken) {
  const { email, user, askerId } = await readLink(context, token);
  const isAskedHere = heldToken && hashToken(heldToken) === askerId;
  const asker = !isAskedHere && (await findOwnSession(context.db.read, user, askerId));
  return {
    email,
    asksPassword: hasUnprovenPassword(user),
    ...(asker && { askedBy: { deviceName: asker.deviceName } }),
    ...(!user && (await needsInvite(context)) && { needsInvite: true }),
  };
}

/** Only the reader of the address's mail gets this far, so guesses made at the sign-in screen do not stand in the way. */
async function checkOldPassword(context, email, password) {
  const limits = [{ key: `password-by-link:${email}`, max: 10, windowMs: LINK_LIFE_MS }];
  const checked = await checkPassword(context, { email, password }, limits, 'go on without the password');
  if (!checked) throw wrongPassword();
  return checked;
}

const findOrCreateUser = async ({ tx, now }, email) =>
  (await insertUser(tx, { id: randomUUID(), email, createdAt: now })) ?? findUserByEmail(tx, email);

/** A device whose `heldToken` is of this account keeps that sign-in, and so goes on sharing and hearing alerts. */
async function signInByLink(context, fields, { address, heldToken }) {
  const { token, password, endPassword, newPassword, keepAsker, device } = fields;
  const { email, askerId, user: known } = await readLink(context, token);
  if (!known) await requireRightToSignUp(context, fields, address);
  const checked = hasUnprovenPassword(known) && password ? await checkOldPassword(context, email, password) : undefined;
  const newHash = newPassword && (await hashPassword(newPassword));

  async function redeem(transaction, user) {
    const { tx, now } = transaction;
    if (!user || !(await takeLink(tx, hashToken(token), now))) throw linkExpired();
    const distrustsPassword = hasUnprovenPassword(user) && user.passwordHash !== checked?.passwordHash;
    if (distrustsPassword && !endPassword) {
      throw conflict('password_needed', "Enter this account's password, or go on without it", 'password');
    }
    const held = await findOwnSession(tx, user, heldToken && hashToken(heldToken));
    // Whoever knew a password that ends, or holds a lost phone, must not stay signed in.
    const keptIds = [held?.id, keepAsker && !distrustsPassword && askerId];
    if (distrustsPassword || newHash) await endSignIns(transaction, user, (id) => !keptIds.includes(id));
    await forgetLinksTo(transaction, email);

    const passwordHash = newHash ?? (distrustsPassword ? null : user.passwordHash);
    const changed = await updateUser(tx, user.id, { passwordHash, emailProvenAt: user.emailProvenAt ?? now });
    return held ? describeSignIn(tx, changed, heldToken, now) : startSignIn(transaction, changed, device);
  }
  return inAccountTransaction(context, (transaction) => findOrCreateUser(transaction, email), redeem);
}

export const redeemLink = repeatable(({ token, newPassword }) => [token, newPassword], signInByLink);
