import { randomUUID } from 'node:crypto';
import { iso } from '@family/rules/time/iso';
import { notFound } from '../../errors.js';
import { deleteSession, findSession, listSessionsOf, updateSessions } from '../../models/accounts/sessions.js';
import { raiseAlert } from '../alerts/raise.js';
import { announceTo, inTransaction } from '../transactions.js';
import { inAccountTransaction } from './accountTransaction.js';
import { describeMe } from './me.js';
import { authenticate, disconnectSessions, isLive, startSession } from './sessions.js';
import { hashToken } from './tokens.js';

const listLive = async (db, userId, now) => (await listSessionsOf(db, userId)).filter((it) => isLive(it, now));

/** The reply that every way of signing in shares. */
export const describeSignIn = async (db, user, token, now) => ({
  token,
  ...(await describeMe(db, { ...user, session: { id: hashToken(token) } }, now)),
});

/**
 * Wraps `signIn(context, fields, caller)`, whose reply may be lost after its code or link is used up. The token follows
 * from the device's `retryKey` and the `secretOf(fields)`, so a repeat can be given it again though it is stored hashed.
 * `signIn` finds the `device` for `startSignIn` among its fields.
 */
export const repeatable =
  (secretOf, signIn) =>
  async (context, { deviceName, retryKey, ...fields }, caller) => {
    const token = retryKey && hashToken(JSON.stringify([retryKey, secretOf(fields)]));
    const user = token && (await authenticate(context, hashToken(token)));
    if (user) return describeSignIn(context.db.read, user, token, Date.now());
    return signIn(context, { ...fields, device: { deviceName, token } }, caller);
  };

/** Starts a sign-in on a `device`, which is `{ deviceName, token }`, and tells the user's others. */
export async function startSignIn(transaction, user, device) {
  const { tx, now, family } = transaction;
  // Before the session starts, so that the new device is not told of itself.
  if (family && (await listLive(tx, user.id, now)).length > 0) {
    const data = { kind: 'signIn', userId: user.id, deviceName: device.deviceName };
    await raiseAlert(transaction, { key: randomUUID(), to: [user.id], data });
  }
  const token = await startSession(transaction, user.id, device);
  announceTo(transaction, [user.id], 'signIns');
  return describeSignIn(tx, user, token, now);
}

/** Ends the user's sign-ins whose id `isEnded`, with their sockets, push tokens and pairing codes. */
export async function endSignIns(transaction, user, isEnded = () => true) {
  const { tx } = transaction;
  const ids = (await listSessionsOf(tx, user.id)).map(({ id }) => id).filter(isEnded);
  for (const id of ids) await deleteSession(tx, id);
  disconnectSessions(transaction, ids);
  if (user.familyId) transaction.announce('me', 'members');
  else announceTo(transaction, [user.id], 'signIns');
}

export async function listSignIns({ db }, user) {
  const sessions = await listLive(db.read, user.id, Date.now());
  return {
    signIns: sessions.map(({ id, deviceName, lastUsedAt }) => ({
      id,
      deviceName,
      lastUsedAt: iso(lastUsedAt),
      isCurrent: id === user.session.id,
      isSharing: user.shareLocation && id === user.sharingSessionId,
    })),
  };
}

export const nameDevice = (context, user, deviceName) =>
  inTransaction(context, async (transaction) => {
    await updateSessions(transaction.tx, [user.session.id], { deviceName });
    announceTo(transaction, [user.id], 'signIns');
  });

export const endSignIn = (context, user, sessionId) =>
  inAccountTransaction(
    context,
    () => user,
    async (transaction, current) => {
      if ((await findSession(transaction.tx, sessionId))?.userId !== user.id) throw notFound('Sign-in not found');
      await endSignIns(transaction, current, (id) => id === sessionId);
    },
  );
