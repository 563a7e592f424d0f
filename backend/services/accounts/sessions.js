import { DAY, HOUR } from '@family/rules/time/durations';
import { findNewestNotificationId } from '../../models/alerts/notifications.js';
import { findSignIn, insertSession, updateSessions } from '../../models/accounts/sessions.js';
import { hashToken, newToken } from './tokens.js';

export const SESSION_LIFE_MS = 90 * DAY;

export const isLive = ({ lastUsedAt }, now) => now - lastUsedAt < SESSION_LIFE_MS;

// Recording every use would turn each read into a write.
export const isDueForTouch = ({ lastUsedAt }, now) => now - lastUsedAt > HOUR;

/** Returns the new sign-in's token. It is told of nothing that happened before it. */
export async function startSession({ context, tx }, userId, { deviceName, token = newToken() }) {
  const acknowledgedId = await findNewestNotificationId(tx, userId);
  // Or one that starts while the clock is behind would end when it is put right.
  const lastUsedAt = context.clock.latest();
  await insertSession(tx, { id: hashToken(token), userId, deviceName, lastUsedAt, acknowledgedId });
  return token;
}

/** The user behind a session id, with `session` on it, or undefined. */
export async function authenticate({ db, log, clock }, sessionId) {
  const now = clock.earliest();
  const user = await findSignIn(db.read, sessionId);
  if (!user || !isLive(user.session, now)) return undefined;
  if (isDueForTouch(user.session, now)) {
    // Reading must go on working while the disk is full.
    await db
      .write((tx) => updateSessions(tx, [sessionId], { lastUsedAt: now }))
      .catch((error) => log.warn({ err: error }, 'could not record the use of a session'));
  }
  return user;
}

/** Closes the sockets of sessions that a transaction has deleted. */
export const disconnectSessions = ({ context, afterCommit }, sessionIds) =>
  afterCommit(() => context.realtime.endSessions(sessionIds));
